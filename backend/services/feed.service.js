// A post view is `{ post, isLiked, isOwn }`: a post as one viewer sees it.
import { Op } from 'sequelize';
import { AUTHOR_INCLUDE } from '../models/shared-definitions.js';
import { findItemPage } from './page.service.js';

const POST_INCLUDES = [AUTHOR_INCLUDE, { association: 'photo', attributes: ['width', 'height'] }];

async function findLikedPostIds({ models, transaction }, viewerId, posts) {
  if (!viewerId) return new Set();

  const likes = await models.Like.findAll({
    where: { userId: viewerId, postId: posts.map(({ id }) => id) },
    raw: true,
    transaction,
  });
  return new Set(likes.map(({ postId }) => postId));
}

/** Returns `{ postViews, nextCursor }` for the posts that match `where`. */
export async function findPostViews(context, { viewerId, where, cursor }) {
  const { items: posts, nextCursor } = await findItemPage(context.models.Post, {
    where,
    cursor,
    include: POST_INCLUDES,
    raw: true,
    nest: true,
    transaction: context.transaction,
  });
  const likedPostIds = await findLikedPostIds(context, viewerId, posts);
  const postViews = posts.map((post) => ({
    post,
    isLiked: likedPostIds.has(post.id),
    isOwn: post.userId === viewerId,
  }));
  return { postViews, nextCursor };
}

/** `viewerId` is undefined for a guest. */
export async function getFeedPage(context, { viewerId, cursor }) {
  const blocks = viewerId
    ? await context.models.Block.findAll({ where: { userId: viewerId }, raw: true })
    : [];
  const where = {
    status: 'visible',
    userId: { [Op.notIn]: blocks.map(({ authorId }) => authorId) },
  };
  return findPostViews(context, { viewerId, where, cursor });
}

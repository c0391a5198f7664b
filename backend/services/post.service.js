import { isPostEditable } from '@trofare/common/posts.js';
import { ApiError, createFieldError, createNotFoundError } from '../utils/errors.js';
import { getPostView } from './feed.service.js';
import { changeItem } from './item.service.js';
import { isPhotoAttachable } from './photo.service.js';
import { getRow } from './row.service.js';
import { lockRow, runUserTransaction } from './transaction.service.js';

async function assertAttachmentsExist(
  { models, transaction, now },
  userId,
  { stationId, routeId, photoKey },
) {
  if (stationId) await getRow(models.Station, stationId, { transaction });
  if (routeId) await getRow(models.Route, routeId, { transaction });
  if (photoKey) {
    const photo = await getRow(models.Photo, photoKey, { transaction });
    if (!isPhotoAttachable(photo, userId, now)) throw createNotFoundError('photo', photoKey);
  }
}

/** Stores a post at most once. Resolves to `{ postView, isNew }`. */
export function createPost(context, userId, input) {
  return runUserTransaction(context, { userId }, async (scope) => {
    const { models, transaction, now } = scope;
    const earlierPost = await models.Post.findByPk(input.id, { transaction });
    if (earlierPost && earlierPost.userId !== userId) {
      throw new ApiError(409, 'conflict', `id ${input.id} belongs to another post`);
    }
    if (await models.DeletedPost.findByPk(input.id, { transaction })) {
      throw new ApiError(409, 'post_deleted', `post ${input.id} was deleted`);
    }
    if (!earlierPost) {
      await assertAttachmentsExist(scope, userId, input);
      await models.Post.create({ ...input, userId, createdAt: now }, { transaction });
    }
    return { postView: await getPostView(scope, userId, input.id), isNew: !earlierPost };
  });
}

export async function updatePost(context, { id, authorId }, changes) {
  await changeItem(context, { kind: 'post', id, authorId }, async (scope, { item: post }) => {
    if (!isPostEditable(post, scope.now)) {
      throw new ApiError(409, 'edit_window_closed', `post ${id} is more than 15 minutes old`);
    }
    if (changes.text === null && !post.photoKey) {
      throw createFieldError('text', 'text is required for a post without a photo');
    }
    await assertAttachmentsExist(scope, authorId, changes);
    await post.update(changes, { transaction: scope.transaction });
  });
  return getPostView(context, authorId, id);
}

export function setPostLike(context, { userId, postId, isLiked }) {
  return runUserTransaction(context, { userId, targetKey: postId }, async (scope) => {
    const { models, transaction } = scope;
    const post = await lockRow(scope, models.Post, postId);
    if (post.status === 'hidden') throw createNotFoundError('post', postId);

    const like = await models.Like.findOne({ where: { postId, userId }, transaction });
    if (isLiked && !like) {
      await models.Like.create({ postId, userId }, { transaction });
      await post.increment('likeCount', { transaction });
    }
    if (!isLiked && like) {
      await like.destroy({ transaction });
      await post.decrement('likeCount', { transaction });
    }
  });
}

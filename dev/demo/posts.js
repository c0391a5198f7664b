import { blockPostAuthor } from '@trofare/backend/services/block.service.js';
import { flagItem } from '@trofare/backend/services/flag.service.js';
import { storePhoto } from '@trofare/backend/services/photo.service.js';
import { createPost } from '@trofare/backend/services/post.service.js';
import { createBackdatedItem } from './backdating.js';
import { renderPicture } from './pictures/index.js';
import { POSTS } from './post-contents.js';
import { COMMUTER_NAME, RIDER_NAMES } from './users.js';

/** Returns the post's id. A tag is dropped if its station or route was deleted. */
async function addPost(demo, { author, ageMinutes, text, picture, stationId, routeId }) {
  const { context, userIdsByName, stationsById, routesById } = demo;
  const photoKey =
    picture && (await storePhoto(context, userIdsByName.get(author), await renderPicture(picture)));
  const { postView } = await createBackdatedItem(demo, createPost, {
    author,
    ageMinutes,
    text,
    photoKey,
    stationId: stationsById.get(stationId)?.id,
    routeId: routesById.get(routeId)?.id,
  });
  return postView.id;
}

async function addLikes({ context, userIdsByName }, postId, { author, likeCount = 0 }) {
  const likes = RIDER_NAMES.filter((name) => name !== author)
    .slice(0, likeCount)
    .map((name) => ({ postId, userId: userIdsByName.get(name) }));
  await context.models.Like.bulkCreate(likes);
  await context.models.Post.update({ likeCount: likes.length }, { where: { id: postId } });
}

export async function addPosts(demo) {
  const { context, userIdsByName } = demo;
  // The feed is in insertion order.
  for (const post of POSTS.toReversed()) {
    const id = await addPost(demo, post);
    await addLikes(demo, id, post);
    for (const name of post.flaggerNames ?? []) {
      await flagItem(context, userIdsByName.get(name), { kind: 'post', id });
    }
    if (post.isAuthorBlocked) await blockPostAuthor(context, userIdsByName.get(COMMUTER_NAME), id);
  }
}

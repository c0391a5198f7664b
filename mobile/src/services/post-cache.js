import { patchQueryData } from './cache-updates';
import { getUserKey } from './query-keys';

export function getPostListsKey(userId) {
  return getUserKey(userId, 'posts');
}

export function applyLike(post, isLiked) {
  if (post.isLiked === isLiked) return post;
  return { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) };
}

/** Replaces the posts of every page that is cached for `userId` with `getPatchedPosts(posts)`. */
export function patchCachedPosts(queryClient, userId, getPatchedPosts) {
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: getPostListsKey(userId) })) {
    patchQueryData(queryClient, queryKey, (list) => ({
      ...list,
      pages: list.pages.map((page) => ({ ...page, items: getPatchedPosts(page.items) })),
    }));
  }
}

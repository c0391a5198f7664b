import { useMutationState } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { setPostLike } from '../services/api/post.api';
import { applyLike, getPostListsKey, patchCachedPosts } from '../services/post-cache';
import { getUserKey } from '../services/query-keys';
import { selectUserId } from '../store/session.slice';
import { useOnlineMutation } from './useOnlineMutation';
import { useServices } from './useServices';
import { useSignInGuard } from './useSignInGuard';

/**
 * The cache holds only likes that the server has confirmed. `applyPendingLike(post)` adds the user's
 * latest unconfirmed tap, so a refresh cannot undo a tap and a failure needs no rollback.
 */
export function usePostLikes() {
  const { http, queryClient, device } = useServices();
  const runSignedIn = useSignInGuard();
  const userId = useSelector(selectUserId);
  const listFilters = { queryKey: getPostListsKey(userId) };
  const pendingFilters = { mutationKey: getUserKey(userId, 'like'), status: 'pending' };
  const pendingLikes = useMutationState({
    filters: pendingFilters,
    select: ({ state }) => state.variables,
  });

  function hasLaterTap({ postId }) {
    const isSamePost = ({ state }) => state.variables.postId === postId;
    return queryClient.isMutating({ ...pendingFilters, predicate: isSamePost }) > 1;
  }

  async function storeLike({ postId, isLiked }) {
    // A read that began before the like must not overwrite it, so it starts again.
    const wasFetching = queryClient.isFetching(listFilters) > 0;
    await queryClient.cancelQueries(listFilters);
    patchCachedPosts(queryClient, userId, (posts) =>
      posts.map((post) => (post.id === postId ? applyLike(post, isLiked) : post)),
    );
    if (wasFetching) queryClient.invalidateQueries(listFilters);
  }

  const { mutate } = useOnlineMutation({
    mutationKey: pendingFilters.mutationKey,
    // Mutations of one scope run in sequence, so the server receives the last tap last.
    scope: { id: 'post-likes' },
    async mutationFn(like) {
      if (hasLaterTap(like)) return;

      await setPostLike(http, like);
      await storeLike(like);
    },
    onError({ code }) {
      if (code === 'post_not_found') queryClient.invalidateQueries(listFilters);
    },
  });

  function applyPendingLike(post) {
    const like = pendingLikes.findLast(({ postId }) => postId === post.id);
    return like ? applyLike(post, like.isLiked) : post;
  }

  function toggleLike(post) {
    device.haptics.playSelection();
    runSignedIn('like this post', () => mutate({ postId: post.id, isLiked: !post.isLiked }));
  }

  return { applyPendingLike, toggleLike };
}

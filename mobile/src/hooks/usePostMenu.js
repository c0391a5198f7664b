import { useNavigation } from '@react-navigation/native';
import { isPostEditable } from '@trofare/common/posts.js';
import { useSelector } from 'react-redux';
import { blockPostAuthor } from '../services/api/post.api';
import { refreshItemQueries } from '../services/item-refresh';
import { patchCachedPosts } from '../services/post-cache';
import { selectUserId } from '../store/session.slice';
import { insertWordBreaks } from '../utils/display-names';
import { useDialog } from './useDialog';
import { useItemActions } from './useItemActions';
import { useNow } from './useNow';
import { useOnlineMutation } from './useOnlineMutation';
import { useServices } from './useServices';
import { useSignInGuard } from './useSignInGuard';
import { useToast } from './useToast';

/** Returns `openPostMenu(post)`. */
export function usePostMenu() {
  const services = useServices();
  const navigation = useNavigation();
  const now = useNow();
  const userId = useSelector(selectUserId);
  const { showMenu, showConfirmation } = useDialog();
  const { showToast } = useToast();
  const runSignedIn = useSignInGuard();
  const { createFlagAction, createDeleteAction, listAdminActions } = useItemActions('post');

  const { mutate: blockAuthor } = useOnlineMutation({
    mutationFn: (post) => blockPostAuthor(services.http, post.id),
    onSuccess(_reply, post) {
      const { displayName } = post.author;
      patchCachedPosts(services.queryClient, userId, (posts) =>
        posts.filter(({ author }) => author.displayName !== displayName),
      );
      refreshItemQueries(services, 'post', post);
      showToast({
        title: `${insertWordBreaks(displayName)} is blocked`,
        message: 'You can unblock riders in Me.',
      });
    },
  });

  function createBlockAction(post) {
    const confirmation = {
      title: `Block ${insertWordBreaks(post.author.displayName)}?`,
      message: 'You will no longer see their posts. They will not be told.',
      confirmLabel: 'Block',
      isDestructive: true,
      onConfirm: () => blockAuthor(post),
    };
    return {
      icon: 'account-cancel',
      label: 'Block this rider',
      onPress: () => runSignedIn('block this rider', () => showConfirmation(confirmation)),
    };
  }

  function listActions(post) {
    if (!post.isOwn) {
      return [createFlagAction(post), createBlockAction(post), ...listAdminActions(post)];
    }
    if (!isPostEditable(post, now)) return [createDeleteAction(post)];

    const openEditor = () => navigation.navigate('Compose', { post });
    return [{ icon: 'pencil', label: 'Edit post', onPress: openEditor }, createDeleteAction(post)];
  }

  return function openPostMenu(post) {
    const title = post.isOwn ? 'Your post' : `Post by ${insertWordBreaks(post.author.displayName)}`;
    showMenu({ title, actions: listActions(post) });
  };
}

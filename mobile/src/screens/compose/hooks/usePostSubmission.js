import { useStore } from 'react-redux';
import { useItemSubmission } from '../../../hooks/useItemSubmission';
import { RequestError } from '../../../services/api/request-error';
import { selectIsOnline } from '../../../store/connection.slice';
import { selectUserId } from '../../../store/session.slice';

/** Returns `submitPost(values)`, which publishes Compose's values or edits the post `editedId`. */
export function usePostSubmission(editedId, { getPhotoKey, clearPhotoKeys }) {
  const store = useStore();
  const submitItem = useItemSubmission({
    kind: 'post',
    editedId,
    successMessage: 'Your post is on the feed.',
  });

  return async function submitPost({ text, photo, tagIds }) {
    // The outbox takes only text posts.
    if (photo && !selectIsOnline(store.getState())) throw new RequestError({ code: 'offline' });

    // Without a session, submitItem opens sign-in and rejects, so there is nothing to upload for.
    const photoKey = photo && selectUserId(store.getState()) ? await getPhotoKey(photo) : null;
    try {
      await submitItem({ text: text.trim() || null, photoKey, ...tagIds });
    } catch (error) {
      // The server expires an upload that no post uses.
      if (error.code === 'photo_not_found') clearPhotoKeys();
      throw error;
    }
  };
}

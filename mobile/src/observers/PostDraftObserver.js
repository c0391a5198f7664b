import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../hooks/useServices';
import { deletePostDraft, loadPostDraft } from '../services/post-draft';
import { selectUserId } from '../store/session.slice';

/** Resolves to the user's draft with the photo that the picker returned meanwhile, or to null. */
async function recoverDraft({ storage, photos }, userId) {
  const draft = await loadPostDraft(storage, userId);
  if (!draft) return null;

  // An unreadable photo must not cost the user the text.
  const result = await photos.recoverPhoto().catch(() => null);
  await deletePostDraft(storage, userId);
  return { ...draft, photo: result?.photo ?? draft.photo };
}

/** Reopens Compose after the system killed the app behind the camera, the gallery or Settings. */
export function PostDraftObserver() {
  const navigation = useNavigation();
  const { device } = useServices();
  const userId = useSelector(selectUserId);

  useEffect(() => {
    if (!userId) return;

    recoverDraft(device, userId).then((draft) => {
      if (draft) navigation.navigate('Compose', { draft });
    });
  }, [device, navigation, userId]);

  return null;
}

import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { deletePostDraft, savePostDraft } from '../../../services/post-draft';
import { selectUserId } from '../../../store/session.slice';

/**
 * Sets the `photo` of `form` from the camera or the gallery. The form is stored as a draft before
 * the user leaves the app: Android can kill it behind a picker, and iOS when a permission changes.
 */
export function usePhotoPicker(form) {
  const navigation = useNavigation();
  const { storage, photos, openSettings } = useServices().device;
  const { showErrorToast } = useToast();
  const userId = useSelector(selectUserId);
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  // Not on unmount, which also happens when Android destroys the activity.
  useEffect(
    () => navigation.addListener('beforeRemove', () => deletePostDraft(storage, userId)),
    [navigation, storage, userId],
  );

  async function attachPhoto(launchPicker) {
    setIsPicking(true);
    try {
      await savePostDraft(storage, userId, form.getValues());
      const { photo, isPermissionDenied } = await launchPicker();
      setIsCameraDenied(isPermissionDenied);
      if (photo) {
        form.setValue('photo', photo, { shouldDirty: true });
        if (form.getFieldState('text').invalid) await form.trigger('text');
      }
    } catch {
      showErrorToast({ code: 'invalid_photo' });
    }
    setIsPicking(false);
    await deletePostDraft(storage, userId);
  }

  async function openCameraSettings() {
    await savePostDraft(storage, userId, form.getValues());
    await openSettings();
    setIsCameraDenied(false);
  }

  return {
    isPicking,
    isCameraDenied,
    openCamera: () => attachPhoto(photos.takePhoto),
    openGallery: () => attachPhoto(photos.pickPhoto),
    openCameraSettings,
  };
}

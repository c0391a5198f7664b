import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { uploadPhoto } from '../../../services/api/post.api';

/** `getPhotoKey(photo)` uploads each photo once, however often its post is sent again. */
export function usePhotoUpload() {
  const { http, device } = useServices();
  const [photoKeysByUri] = useState(() => new Map());
  const [abortController, setAbortController] = useState(null);
  const [progress, setProgress] = useState(0);

  async function sendPhoto(uri) {
    const controller = new AbortController();
    setAbortController(controller);
    setProgress(0);
    try {
      const formPart = await device.photos.createFormPart(uri);
      return await uploadPhoto(http, formPart, {
        signal: controller.signal,
        onProgress: setProgress,
      });
    } finally {
      setAbortController(null);
    }
  }

  async function getPhotoKey({ uri }) {
    if (!photoKeysByUri.has(uri)) photoKeysByUri.set(uri, await sendPhoto(uri));
    return photoKeysByUri.get(uri);
  }

  return {
    isUploading: abortController !== null,
    progress,
    getPhotoKey,
    clearPhotoKeys: () => photoKeysByUri.clear(),
    abortUpload: () => abortController.abort(),
  };
}

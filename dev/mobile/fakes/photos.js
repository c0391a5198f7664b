const FAKE_PHOTO = { uri: 'file:///cache/photo.jpg', width: 1600, height: 1200 };

/** Tests set `nextPhoto` (null cancels the picker), `pendingPhoto` and `isCameraAllowed`. */
export function createFakePhotoServices() {
  const photos = {
    nextPhoto: FAKE_PHOTO,
    pendingPhoto: null,
    isCameraAllowed: true,

    takePhoto: async () => ({
      photo: photos.isCameraAllowed ? photos.nextPhoto : null,
      isPermissionDenied: !photos.isCameraAllowed,
    }),
    pickPhoto: async () => ({ photo: photos.nextPhoto, isPermissionDenied: false }),
    recoverPhoto: async () => ({ photo: photos.pendingPhoto, isPermissionDenied: false }),
    createFormPart: async (uri) => ({ uri }),
  };
  return { photos };
}

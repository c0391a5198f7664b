// A photo is `{ uri, width, height }`: a JPEG file within the upload limits.
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@trofare/common/limits.js';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const JPEG_QUALITIES = [0.7, 0.5, 0.3];
const PICKER_OPTIONS = { mediaTypes: ['images'] };
const PERMISSION_DENIED_RESULT = { photo: null, isPermissionDenied: true };

async function renderResizedImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  try {
    // The picker can report a size of 0, so the decoded, upright image is measured.
    const originalImage = await context.renderAsync();
    const { width, height } = originalImage;
    if (Math.max(width, height) <= MAX_PHOTO_EDGE_PIXELS) return originalImage;

    originalImage.release();
    context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_EDGE_PIXELS });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** `getFileSize(uri)` gives a file's size in bytes, and `createFormPart(uri)` its multipart value. */
export function createPhotoService({ getFileSize, createFormPart }) {
  async function encodePhoto(uri) {
    const image = await renderResizedImage(uri);
    try {
      for (const compress of JPEG_QUALITIES) {
        const photo = await image.saveAsync({ format: SaveFormat.JPEG, compress });
        if ((await getFileSize(photo.uri)) <= MAX_PHOTO_BYTES) return photo;
      }
      throw new Error(`photo exceeds ${MAX_PHOTO_BYTES} bytes at quality ${JPEG_QUALITIES.at(-1)}`);
    } finally {
      image.release();
    }
  }

  /** `photo` is null when the user picked none. */
  async function toPhotoResult(pickerResult) {
    const asset = pickerResult?.assets?.[0];
    return { photo: asset ? await encodePhoto(asset.uri) : null, isPermissionDenied: false };
  }

  async function takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return PERMISSION_DENIED_RESULT;

    try {
      return await toPhotoResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // Android 7 to 9 also ask for the storage permission as the camera opens.
      if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return PERMISSION_DENIED_RESULT;
      throw error;
    }
  }

  return {
    takePhoto,
    /** Opens the system's photo picker, which needs no permission. */
    pickPhoto: async () => toPhotoResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
    /** Recovers the result of a picker that was open when Android killed the app. */
    recoverPhoto: async () => toPhotoResult(await ImagePicker.getPendingResultAsync()),
    createFormPart,
  };
}

export const photos = createPhotoService({
  getFileSize: async (uri) => new File(uri).size,
  createFormPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
});

import './browser.css';
import { createPhotoService } from '@trofare/mobile/src/services/device/photos';
import { Dimensions } from 'react-native';
import { createFakeAlertServices } from './fakes/alerts';

const DEFAULT_ROOT_FONT_SIZE = 16;

/** react-native-web always reports a font scale of 1. This makes it follow the root font size. */
export function trackBrowserFontScale() {
  Dimensions.addEventListener('change', (dimensions) => {
    const rootFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
    dimensions.window.fontScale = rootFontSize / DEFAULT_ROOT_FONT_SIZE;
  });
}

async function loadBlob(uri) {
  return (await fetch(uri)).blob();
}

/** A browser has no file system: a photo is a blob URL. Nor does its picker refuse the camera. */
function createBrowserPhotoService() {
  const photos = createPhotoService({
    getFileSize: async (uri) => (await loadBlob(uri)).size,
    createFormPart: loadBlob,
  });
  if (new URL(window.location.href).searchParams.get('camera') !== 'blocked') return photos;
  return { ...photos, takePhoto: async () => ({ photo: null, isPermissionDenied: true }) };
}

export function addBrowserFakes(device) {
  const notificationPermission = new URL(window.location.href).searchParams.get('notifications');
  return {
    ...device,
    ...createFakeAlertServices({
      permission: notificationPermission ?? undefined,
      log: console.log,
    }),
    photos: createBrowserPhotoService(),
    secureStorage: device.storage,
  };
}

import './browser.css';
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

export function addBrowserFakes(device) {
  const notificationPermission = new URL(window.location.href).searchParams.get('notifications');
  return {
    ...device,
    ...createFakeAlertServices({ permission: notificationPermission ?? undefined }),
    secureStorage: device.storage,
  };
}

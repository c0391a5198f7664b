// The Expo config that every build shares. app.config.js adds the API's address and the watch.
const path = require('node:path');
const { version } = require('./package.json');

const APPLICATION_ID = 'com.trofare.app';
const BRAND_COLOR = '#0066cc';
const DARK_BRAND_COLOR = '#0a3566';

/** Returns an absolute path, which also resolves from a project that extends this config. */
function resolveAsset(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

module.exports = {
  name: 'TroFare',
  slug: 'trofare',
  scheme: 'trofare',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    require.resolve('./plugins/with-legacy-camera-permission'),
    'expo-background-task',
    [
      'expo-image-picker',
      {
        cameraPermission: 'TroFare uses the camera when you take a photo for a post.',
        photosPermission: 'TroFare uses only the photo that you choose for a post.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'TroFare uses your location to show stations near you and to place an incident that you report. Your exact location stays on your phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested. expo-location links Core Motion, so App Store Connect requires the text.
        motionUsagePermission: 'TroFare does not read your motion or fitness activity.',
      },
    ],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-light.png'),
        imageWidth: 184,
        backgroundColor: BRAND_COLOR,
        dark: { image: resolveAsset('splash-dark.png'), backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    ['expo-status-bar', { style: 'light' }],
  ],
};

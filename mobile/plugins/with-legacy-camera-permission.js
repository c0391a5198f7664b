const { withAndroidManifest } = require('expo/config-plugins');

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits the template's storage permission to Android 9 and earlier, where expo-image-picker
 * refuses to open the camera without it.
 */
module.exports = function withLegacyCameraPermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permissions = manifestConfig.modResults.manifest['uses-permission'];
    const { $: attributes } = permissions.find(({ $ }) => $['android:name'] === STORAGE_PERMISSION);
    attributes['android:maxSdkVersion'] = ANDROID_9_API_LEVEL;
    return manifestConfig;
  });
};

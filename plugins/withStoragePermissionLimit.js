const { withAndroidManifest } = require('expo/config-plugins');

/** expo-image-picker's camera requires WRITE_EXTERNAL_STORAGE up to Android 9. Nothing uses it after that. */
module.exports = function withStoragePermissionLimit(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest['uses-permission'].find(
      (element) => element.$['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = '28';
    return manifestConfig;
  });
};

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Replaces react-native-android-widget's image provider, which lets any app read the widgets. */
module.exports = function withPrivateWidgetImages(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const providers = [
      { 'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider', 'tools:node': 'remove' },
      {
        'android:name': 'app.dosewren.alarms.widgets.PrivateWidgetImageProvider',
        'android:authorities': '${applicationId}.rnwidget.imageprovider',
        // The launcher opens the images from its own process.
        'android:exported': 'true',
      },
    ];
    const otherProviders = (application.provider ?? []).filter(({ $ }) =>
      providers.every((attributes) => attributes['android:name'] !== $['android:name']),
    );
    application.provider = [...otherProviders, ...providers.map((attributes) => ({ $: attributes }))];
    return manifestConfig;
  });
};

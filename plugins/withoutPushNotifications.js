const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const PUSH_COMPONENT_NAMES = {
  provider: ['com.google.firebase.provider.FirebaseInitProvider'],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
  service: [
    'com.google.firebase.messaging.FirebaseMessagingService',
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
  ],
};

function removePushEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function removePushComponents(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const [tagName, names] of Object.entries(PUSH_COMPONENT_NAMES)) {
    application[tagName] = [
      ...(application[tagName] ?? []).filter((element) => !names.includes(element.$['android:name'])),
      ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
  }
  return config;
}

/**
 * Removes the push support that expo-notifications always adds. Mods run in the reverse order of `plugins` in
 * app.json, so this plugin must be listed before expo-notifications.
 */
module.exports = function withoutPushNotifications(config) {
  return withAndroidManifest(withEntitlementsPlist(config, removePushEntitlement), removePushComponents);
};

import assert from 'node:assert/strict';

import { findAndroidComponent } from '@/scripts/native/findAndroidComponent';
import type { NativeProject } from '@/scripts/native/nativeProject';

/** Play Billing's own manifest adds com.android.vending.BILLING. */
const ANDROID_PERMISSION_USES = {
  ACCESS_NETWORK_STATE: 'the offline check before a name lookup',
  CAMERA: 'medicine photos',
  DETECT_SCREEN_CAPTURE: 'expo-screen-capture, which throws at startup without it',
  FOREGROUND_SERVICE: 'ringing',
  FOREGROUND_SERVICE_SYSTEM_EXEMPTED: 'ringing',
  INTERNET: 'the subscription check and the name lookup',
  MODIFY_AUDIO_SETTINGS: 'the audio mode of the tone preview',
  POST_NOTIFICATIONS: 'reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders after a restart',
  SCHEDULE_EXACT_ALARM: 'punctual reminders',
  USE_BIOMETRIC: 'the app lock',
  USE_FINGERPRINT: 'the app lock on Android 8',
  USE_FULL_SCREEN_INTENT: 'the alarm screen',
  VIBRATE: 'alarms and haptic feedback',
  WAKE_LOCK: 'ringing and the headless task',
  WRITE_EXTERNAL_STORAGE: 'the camera on Android 8 and 9',
};

const IOS_USAGE_DESCRIPTION_KEYS = [
  'NSAlarmKitUsageDescription',
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  // expo-dev-launcher adds this key, and a build phase that removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

export function assertAndroidPermissions(project: NativeProject): void {
  const declarations = [project.appManifest, ...project.libraryManifests]
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map((element): Record<string, string | undefined> => element.$);
  const removedNames = declarations
    .filter((attributes) => attributes['tools:node'] === 'remove')
    .map((attributes) => attributes['android:name']);
  const mergedNames = declarations
    .map((attributes) => attributes['android:name'])
    .filter((name) => !removedNames.includes(name));
  assert.deepEqual(
    [...new Set(mergedNames)].sort(),
    Object.keys(ANDROID_PERMISSION_USES).map((name) => `android.permission.${name}`),
  );

  const storageDeclaration = declarations.find(
    (attributes) => attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  assert.equal(storageDeclaration?.['android:maxSdkVersion'], '28');
  const firebaseProvider = findAndroidComponent(project, 'com.google.firebase.provider.FirebaseInitProvider');
  assert.equal(firebaseProvider.$['tools:node'], 'remove');
}

export function assertIosPermissions({ infoPlist, appEntitlements }: NativeProject): void {
  const usageDescriptionKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageDescriptionKeys.sort(), IOS_USAGE_DESCRIPTION_KEYS);
  for (const key of usageDescriptionKeys) assert.ok(infoPlist[key], `${key} is empty`);
  assert.equal(infoPlist.UIBackgroundModes, undefined);
  assert.deepEqual(Object.keys(appEntitlements).sort(), [
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
}

import assert from 'node:assert/strict';

import plist from '@expo/plist';

import type { NativeProject } from '@/scripts/native/nativeProject';

export function assertReleaseAssets({ readText }: NativeProject): void {
  assert.match(
    readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    /<foreground.*<monochrome/s,
  );
  assert.match(readText('android/app/src/main/res/values-night/colors.xml'), /splashscreen_background/);

  const privacyManifest = plist.parse(readText('ios/Dosewren/PrivacyInfo.xcprivacy'));
  assert.equal(privacyManifest.NSPrivacyTracking, false);
  assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
  assert.notDeepEqual(privacyManifest.NSPrivacyAccessedAPITypes, []);
}

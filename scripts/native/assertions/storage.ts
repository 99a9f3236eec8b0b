import assert from 'node:assert/strict';

import type { NativeProject } from '@/scripts/native/nativeProject';
import { runTool } from '@/scripts/native/runTool';

const ANDROID_STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((name) => [
  name,
  `device_${name}`,
]);

export function assertAndroidStorage({ appManifest, readText }: NativeProject): void {
  assert.match(readText('android/gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);

  const application: Record<string, string | undefined> = appManifest.manifest.application?.[0]?.$ ?? {};
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/data_extraction_rules');

  const rules = readText('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    const section = new RegExp(`<${sectionName}>([^]*)</${sectionName}>`).exec(rules)?.[1] ?? '';
    for (const domain of [...ANDROID_STORAGE_DOMAINS, 'external']) {
      assert.ok(
        section.includes(`<exclude domain="${domain}" path="."/>`),
        `${sectionName} does not exclude ${domain}`,
      );
    }
  }
}

export function assertIosStorage({ infoPlist, readText }: NativeProject): void {
  assert.match(readText('ios/Podfile.properties.json'), /"expo\.sqlite\.useSQLCipher": "true"/);
  assert.ok(!infoPlist.UIFileSharingEnabled, 'UIFileSharingEnabled exposes the Documents directory');
  assert.match(String(infoPlist.NSCameraUsageDescription), /photo of a medicine/);
  assert.match(String(infoPlist.NSPhotoLibraryUsageDescription), /photo of a medicine/);
  assert.match(String(infoPlist.NSFaceIDUsageDescription), /app lock/);
  assert.match(
    runTool('expo-modules-autolinking', ['resolve', '--platform', 'apple', '--json']),
    /"BackupExclusionAppDelegateSubscriber"/,
    'The backup-exclusion module is not autolinked',
  );
}

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  MODULE_KOTLIN_DIRECTORY,
  MODULE_SOURCE_DIRECTORY,
  type NativeProject,
} from '@/scripts/native/nativeProject';

/** In the order of `alarmTone`. */
const TONE_NAMES = ['morning_chime', 'soft_marimba', 'wren_song', 'calm_pulse'];
const BUNDLE_DIRECTORIES = ['android/app/src/main/res/raw', 'ios/Dosewren'];
const TONE_LIST_PATHS = [
  `${MODULE_KOTLIN_DIRECTORY}/core/ReminderPlan.kt`,
  `${MODULE_SOURCE_DIRECTORY}/res/raw/dose_alarms_keep.xml`,
  'modules/dose-alarms/ios/Core/ReminderPlan.swift',
];

export function assertTones({ directory, readText }: NativeProject): void {
  const xcodeProject = readText('ios/Dosewren.xcodeproj/project.pbxproj');
  for (const fileName of TONE_NAMES.map((name) => `${name}.wav`)) {
    const readTone = (subdirectory: string): Buffer => readFileSync(join(directory, subdirectory, fileName));
    for (const bundleDirectory of BUNDLE_DIRECTORIES) {
      assert.ok(
        readTone(bundleDirectory).equals(readTone('assets/tones')),
        `${bundleDirectory}/${fileName} differs from its source`,
      );
    }
    assert.ok(xcodeProject.includes(`${fileName} in Resources`), `${fileName} is not an iOS bundle resource`);
  }
  for (const path of TONE_LIST_PATHS) {
    assert.match(
      readText(path),
      new RegExp(TONE_NAMES.join('.+')),
      `${path} must list ${TONE_NAMES.join(', ')}`,
    );
  }
}

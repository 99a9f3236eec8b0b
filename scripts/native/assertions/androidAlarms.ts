import assert from 'node:assert/strict';

import { AndroidConfig } from 'expo/config-plugins';

import { COLOR_SCHEMES, type ColorName } from '@/lib/theme/colors';
import { findAndroidComponent } from '@/scripts/native/findAndroidComponent';
import {
  MODULE_KOTLIN_DIRECTORY,
  MODULE_SOURCE_DIRECTORY,
  type NativeProject,
} from '@/scripts/native/nativeProject';

const APP_SOURCE_DIRECTORY = 'android/app/src/main/java/app/dosewren';
const DIRECT_BOOT_COMPONENT_NAMES = [
  '.AlarmActivity',
  '.NotificationActionReceiver',
  '.PlanExecutionReceiver',
  '.RingingService',
];
const RESCHEDULING_ACTIONS = [
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.LOCKED_BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.intent.action.TIMEZONE_CHANGED',
];

function assertComponents(project: NativeProject): void {
  const assertAttribute = (name: string, attribute: string, expected: string | undefined): void => {
    const actual = findAndroidComponent(project, name).$[`android:${attribute}`];
    assert.equal(actual, expected, `android:${attribute} of ${name} must be ${expected}, received ${actual}`);
  };
  for (const name of DIRECT_BOOT_COMPONENT_NAMES) {
    assertAttribute(name, 'directBootAware', 'true');
    assertAttribute(name, 'exported', 'false');
  }
  assertAttribute('.SynchronizationService', 'exported', 'false');
  assertAttribute('.RingingService', 'foregroundServiceType', 'systemExempted');
  assertAttribute('.AlarmActivity', 'showWhenLocked', 'true');
  assertAttribute('.MainActivity', 'showWhenLocked', undefined);

  const actions = findAndroidComponent(project, '.PlanExecutionReceiver')['intent-filter']?.[0]?.action;
  assert.deepEqual(
    actions?.map((action) => action.$['android:name']),
    RESCHEDULING_ACTIONS,
  );
}

function assertDeferredStartup({ readText }: NativeProject): void {
  assert.match(
    readText(`${APP_SOURCE_DIRECTORY}/MainApplication.kt`),
    /deferUntilUnlocked\(this\) \{[^{}]*loadReactNative[^{}]*onApplicationCreate[^{}]*\}\s*\/\/ @generated end/,
  );
  assert.match(
    readText(`${APP_SOURCE_DIRECTORY}/MainActivity.kt`),
    /runDeferredStartup\(\)[^{}]*super\.onCreate/,
  );
}

/** Every alarm registration builds this intent, and MainActivity cannot be queried before the first unlock. */
function assertTodayIntent(project: NativeProject): void {
  const source = project.readText(`${MODULE_KOTLIN_DIRECTORY}/Intents.kt`);
  assert.doesNotMatch(source, /packageManager/, 'Intents.kt must not query packageManager');
  const scheme = /Uri\.parse\("(\w+):/.exec(source)?.[1] ?? '';
  assert.ok(
    AndroidConfig.Scheme.hasScheme(scheme, project.appManifest),
    `No activity handles the scheme ${scheme}`,
  );
}

function assertHeadlessTaskName({ readText }: NativeProject): void {
  const readTaskName = (path: string): string | undefined =>
    /HEADLESS_TASK_NAME = ['"](\w+)/.exec(readText(path))?.[1];
  const taskName = readTaskName('modules/dose-alarms/index.ts');
  assert.ok(taskName, 'modules/dose-alarms/index.ts does not define HEADLESS_TASK_NAME');
  assert.equal(readTaskName(`${MODULE_KOTLIN_DIRECTORY}/SynchronizationService.kt`), taskName);
}

function assertScreenColors({ readText }: NativeProject): void {
  const colorsXml = readText(`${MODULE_SOURCE_DIRECTORY}/res/values/colors.xml`);
  const matches = [...colorsXml.matchAll(/"dose_alarms_(\w+)">(#\w+)</g)];
  assert.ok(matches.length > 0, 'colors.xml defines no dose_alarms_ color');
  for (const [, resourceName = '', value] of matches) {
    const colorName = resourceName.replace(/_(\w)/g, (_match, letter: string) => letter.toUpperCase());
    assert.equal(value, COLOR_SCHEMES.dark[colorName as ColorName]);
  }
}

export function assertAndroidAlarms(project: NativeProject): void {
  assertComponents(project);
  assertDeferredStartup(project);
  assertTodayIntent(project);
  assertHeadlessTaskName(project);
  assertScreenColors(project);
}

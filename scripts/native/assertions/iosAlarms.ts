import assert from 'node:assert/strict';

import type { NativeProject } from '@/scripts/native/nativeProject';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** The Podfile names the target after the directory of pods.rb, and CocoaPods rejects two paths for one pod. */
function assertWidgetPod(readText: NativeProject['readText'], xcodeProject: string): void {
  assert.match(readText('ios/Podfile'), /'pods\.rb'/, 'The Podfile does not load targets/widget/pods.rb');
  assert.match(
    xcodeProject,
    /isa = PBXNativeTarget;[^}]*\sname = widget;/,
    'No Xcode target is named widget',
  );
  const [, podName, podPath] =
    /^pod '(\w+)', path: '\.\.\/modules\/dose-alarms\/(.+)'/m.exec(readText('targets/widget/pods.rb')) ?? [];
  const podspecPath = `${podPath}/${podName}.podspec`;
  const { apple } = JSON.parse(readText('modules/dose-alarms/expo-module.config.json'));
  assert.ok(apple.podspecPath.includes(podspecPath), `The app does not autolink ${podspecPath}`);
}

export function assertIosAlarms({
  infoPlist,
  appEntitlements,
  widgetEntitlements,
  readText,
}: NativeProject): void {
  assert.equal(infoPlist.NSSupportsLiveActivities, true);
  assert.equal(appEntitlements['com.apple.developer.usernotifications.time-sensitive'], true);

  const appGroupId = /appGroupId = "(.+)"/.exec(
    readText('modules/dose-alarms/ios/Core/SharedStorage.swift'),
  )?.[1];
  assert.deepEqual(appEntitlements[APP_GROUPS_KEY], [appGroupId]);
  assert.deepEqual(widgetEntitlements[APP_GROUPS_KEY], [appGroupId]);

  assert.match(readText('ios/Dosewren/AppDelegate.swift'), /registerAlarmIntents\(\)[^]*startReactNative/);
  const xcodeProject = readText('ios/Dosewren.xcodeproj/project.pbxproj');
  assertWidgetPod(readText, xcodeProject);
  assert.match(xcodeProject, /widget\.appex in Embed/, 'The app does not embed the widget extension');
  assert.match(
    xcodeProject,
    /_shared\/AlarmIntents\.swift/,
    'The app target does not compile AlarmIntents.swift',
  );
}

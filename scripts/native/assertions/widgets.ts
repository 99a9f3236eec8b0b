import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { COUNT_PLACEHOLDER } from '@/lib/core/domain/widgets/widgetSnapshot';
import { widgets as widgetText } from '@/lib/i18n/en/widgets';
import { COLOR_SCHEMES, type ColorName } from '@/lib/theme/colors';
import { FONT_FAMILIES } from '@/lib/theme/typography';
import { findAndroidComponent } from '@/scripts/native/findAndroidComponent';
import { listCaptures } from '@/scripts/native/listCaptures';
import {
  MODULE_KOTLIN_DIRECTORY,
  MODULE_SOURCE_DIRECTORY,
  type NativeProject,
} from '@/scripts/native/nativeProject';

const LIBRARY_PACKAGE = 'com.reactnativeandroidwidget';

function readCaptures(path: string, pattern: RegExp): string[] {
  const captures = listCaptures(readFileSync(path, 'utf8'), pattern);
  assert.ok(captures.length > 0, `${path} has no match for ${pattern}`);
  return captures;
}

function assertPrivateImageProvider(project: NativeProject): void {
  const removal = findAndroidComponent(project, `${LIBRARY_PACKAGE}.RNWidgetImageProvider`);
  assert.equal(removal.$['tools:node'], 'remove', 'The app manifest must remove RNWidgetImageProvider');
  const getAuthority = (name: string): unknown =>
    findAndroidComponent(project, name).$['android:authorities'];
  assert.equal(
    getAuthority('app.dosewren.alarms.widgets.PrivateWidgetImageProvider'),
    getAuthority('.RNWidgetImageProvider'),
  );
  assert.match(
    project.readText(`${MODULE_SOURCE_DIRECTORY}/AndroidManifest.xml`),
    /<queries>[^]*android\.intent\.category\.HOME[^]*<\/queries>/,
  );
}

export function assertAndroidWidgets(project: NativeProject): void {
  assertPrivateImageProvider(project);
  const listService = findAndroidComponent(project, `${LIBRARY_PACKAGE}.RNWidgetCollectionService`);
  assert.equal(listService.$['android:permission'], 'android.permission.BIND_REMOTEVIEWS');

  const providerPath = `${MODULE_KOTLIN_DIRECTORY}/widgets/DoseWidgetProvider.kt`;
  const widgetNames = readCaptures(providerPath, /class (\w+) : DoseWidgetProvider/g);
  assert.deepEqual(readCaptures('widgets/renderWidget.tsx', /(?:small|medium): '(\w+)'/g), widgetNames);
  for (const className of [...widgetNames, 'WidgetRedrawReceiver']) {
    const receiver = findAndroidComponent(project, `.widgets.${className}`);
    assert.equal(receiver.$['android:exported'], 'false', `${className} must not be exported`);
  }

  const clickActionPattern = /TAKE_CLICK_ACTION = ['"](\w+)/g;
  assert.deepEqual(
    readCaptures(providerPath, clickActionPattern),
    readCaptures('widgets/DoseRow.tsx', clickActionPattern),
  );

  for (const fontFamily of [FONT_FAMILIES.regular, FONT_FAMILIES.semiBold]) {
    const fontPath = `android/app/src/main/assets/fonts/${fontFamily}.ttf`;
    assert.ok(existsSync(join(project.directory, fontPath)), `${fontPath} does not exist`);
  }
}

/** Swift fails to decode the whole snapshot if TypeScript renames or removes one field. */
function assertSnapshotFields(): void {
  assert.deepEqual(
    new Set(readCaptures('modules/dose-alarms/ios/Core/WidgetSnapshot.swift', /(?:let|var) (\w+): \S+$/gm)),
    new Set(readCaptures('lib/core/domain/widgets/widgetSnapshot.ts', /^ +(\w+): .+;$/gm)),
  );
  assert.deepEqual(
    readCaptures('modules/dose-alarms/ios/Core/WidgetContent.swift', /countPlaceholder = "(.+)"/g),
    [COUNT_PLACEHOLDER],
  );
}

function assertPalette({ directory, readText }: NativeProject): void {
  const { colors } = JSON.parse(readText('targets/widget/expo-target.config.json'));
  const matches = [...readText('targets/widget/WidgetStyle.swift').matchAll(/let (\w+) = Color\("(\w+)"/g)];
  assert.equal(matches.length, Object.keys(colors).length);
  for (const [, colorName, assetName = ''] of matches) {
    const { light, dark } = COLOR_SCHEMES;
    assert.deepEqual(colors[assetName], {
      light: light[colorName as ColorName],
      dark: dark[colorName as ColorName],
    });
    const assetPath = `targets/widget/Assets.xcassets/${assetName}.colorset`;
    assert.ok(existsSync(join(directory, assetPath)), `${assetPath} does not exist`);
  }
}

export function assertIosWidgets(project: NativeProject): void {
  const xcodeProject = project.readText('ios/Dosewren.xcodeproj/project.pbxproj');
  assert.match(
    xcodeProject,
    /IPHONEOS_DEPLOYMENT_TARGET = "?17\.0/,
    'The widget extension must target iOS 17.0',
  );
  assert.match(
    xcodeProject,
    /_shared\/TakeDoseIntent\.swift/,
    'The app target does not compile TakeDoseIntent.swift',
  );
  assert.deepEqual(
    readCaptures('targets/widget/SummaryPanel.swift', /message\?\.\w+ \?\? "(.+?)"/g),
    Object.values(widgetText.message.outdated),
  );
  assertSnapshotFields();
  assertPalette(project);
}

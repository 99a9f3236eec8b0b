import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import { COLOR_SCHEMES } from '@/lib/theme/colors';
import { listCaptures } from '@/scripts/native/listCaptures';
import {
  MODULE_KOTLIN_DIRECTORY,
  MODULE_SOURCE_DIRECTORY,
  type NativeProject,
} from '@/scripts/native/nativeProject';

const LIBRARY_DIRECTORY = 'node_modules/react-native-android-widget/android';
const JAVA_DIRECTORY = 'src/main/java/com/reactnativeandroidwidget';

/** What TakenOverlayView.kt and DoseWidgetProvider.kt require of react-native-android-widget. */
const LIBRARY_REQUIREMENTS = [
  {
    path: 'build.gradle',
    requirement: 'generate the class com.reactnativeandroidwidget.R',
    pattern: /namespace "com\.reactnativeandroidwidget"/,
  },
  ...['layout', 'layout-night'].map((directory) => ({
    path: `src/main/res/${directory}/rn_widget.xml`,
    requirement: 'end with rn_widget_collection_container, a FrameLayout that fills the widget',
    pattern:
      /<FrameLayout\s+android:id="@\+id\/rn_widget_collection_container"(\s+\S+="match_parent"){2} \/>\s*<\/FrameLayout>\s*$/,
  })),
  {
    path: `${JAVA_DIRECTORY}/RNWidget.java`,
    requirement: 'draw with a full update of rn_widget that always calls addCollectionViews',
    pattern:
      /R\.layout\.rn_widget\);[^]*\}\s*addCollectionViews\(.+\);\s*AppWidgetManager[^;]+\.updateAppWidget\(widgetId, remoteWidgetView\)/,
  },
  {
    path: `${JAVA_DIRECTORY}/RNWidget.java`,
    requirement: 'empty rn_widget_collection_container in addCollectionViews, which removes the overlays',
    pattern:
      /void addCollectionViews\(.+\) \{\s*remoteWidgetView\.removeAllViews\(R\.id\.rn_widget_collection_container\)/,
  },
  {
    path: 'src/main/res/layout/rn_widget_list.xml',
    requirement: 'leave no space between list items',
    pattern: /"@\+id\/rn_widget_list_0"[^>]*android:divider="@null"/,
  },
  {
    path: `${JAVA_DIRECTORY}/RNWidgetCollectionService.java`,
    requirement: 'send the extras widgetId, clickAction and clickActionData',
    pattern:
      /extras\.putInt\("widgetId",.+\s*extras\.putString\("clickAction",.+\s*extras\.putBundle\("clickActionData",/,
  },
];

function assertOverlayColors({ readText }: NativeProject): void {
  const colorsByDirectory = { values: COLOR_SCHEMES.light, 'values-night': COLOR_SCHEMES.dark };
  for (const [directory, { background, success }] of Object.entries(colorsByDirectory)) {
    const colorsXml = readText(`${MODULE_SOURCE_DIRECTORY}/res/${directory}/widget_colors.xml`);
    const matches = [...colorsXml.matchAll(/"dose_alarms_widget_(\w+)">(#\w+)</g)];
    assert.deepEqual(Object.fromEntries(matches.map(([, name, value]) => [name, value])), {
      background,
      success,
    });
  }
}

function assertClickDataKeys({ readText }: NativeProject): void {
  const providerPath = `${MODULE_KOTLIN_DIRECTORY}/widgets/DoseWidgetProvider.kt`;
  assert.deepEqual(
    listCaptures(readText(providerPath), /clickData\.getString\("(\w+)"/g),
    listCaptures(readFileSync('widgets/DoseRow.tsx', 'utf8'), /(\w+): JSON\.stringify/g),
  );
}

export function assertTakenOverlay(project: NativeProject): void {
  for (const { path, requirement, pattern } of LIBRARY_REQUIREMENTS) {
    const libraryPath = `${LIBRARY_DIRECTORY}/${path}`;
    assert.ok(pattern.test(project.readText(libraryPath)), `${libraryPath} must ${requirement}`);
  }
  assertOverlayColors(project);
  assertClickDataKeys(project);
}

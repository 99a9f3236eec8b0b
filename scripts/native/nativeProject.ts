import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { runTool } from './runTool';

export const MODULE_SOURCE_DIRECTORY = 'modules/dose-alarms/android/src/main';
export const MODULE_KOTLIN_DIRECTORY = `${MODULE_SOURCE_DIRECTORY}/java/app/dosewren/alarms`;

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** The output of `expo prebuild`, beside a copy of its inputs. */
export interface NativeProject {
  directory: string;
  readText: (relativePath: string) => string;
  appManifest: AndroidManifest;
  /** Of the autolinked libraries, modules/ included. Those of their Maven dependencies need Gradle. */
  libraryManifests: AndroidManifest[];
  infoPlist: Record<string, unknown>;
  appEntitlements: Record<string, unknown>;
  widgetEntitlements: Record<string, unknown>;
}

function listLibraryDirectories(): string[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runTool('expo-modules-autolinking', [command, '--platform', 'android', '--json']));
  const { modules } = runAutolinking('resolve') as { modules: { projects?: { sourceDir: string }[] }[] };
  const { dependencies } = runAutolinking('react-native-config') as {
    dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
  };
  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ].map((library) => library.sourceDir);
}

export async function readNativeProject(directory: string): Promise<NativeProject> {
  const readText = (relativePath: string): string => readFileSync(join(directory, relativePath), 'utf8');
  const getManifestPath = (sourceDirectory: string): string =>
    join(sourceDirectory, 'src/main/AndroidManifest.xml');
  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  const libraryManifestPaths = listLibraryDirectories().map(getManifestPath).filter(existsSync);
  return {
    directory,
    readText,
    appManifest: await readAndroidManifestAsync(getManifestPath(join(directory, 'android/app'))),
    libraryManifests: await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync)),
    infoPlist: plist.parse(readText('ios/Dosewren/Info.plist')),
    appEntitlements: plist.parse(readText('ios/Dosewren/Dosewren.entitlements')),
    widgetEntitlements: plist.parse(readText('ios/.targets/widget/generated.entitlements')),
  };
}

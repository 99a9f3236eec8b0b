import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { assertAndroidAlarms } from './assertions/androidAlarms';
import { assertIosAlarms } from './assertions/iosAlarms';
import { assertAndroidPermissions, assertIosPermissions } from './assertions/permissions';
import { assertReleaseAssets } from './assertions/releaseAssets';
import { assertAndroidStorage, assertIosStorage } from './assertions/storage';
import { assertTakenOverlay } from './assertions/takenOverlay';
import { assertTones } from './assertions/tones';
import { assertAndroidWidgets, assertIosWidgets } from './assertions/widgets';
import { readNativeProject } from './nativeProject';
import { runTool } from './runTool';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];
const ASSERTIONS = [
  assertAndroidPermissions,
  assertIosPermissions,
  assertAndroidAlarms,
  assertIosAlarms,
  assertAndroidStorage,
  assertIosStorage,
  assertTones,
  assertReleaseAssets,
  assertAndroidWidgets,
  assertTakenOverlay,
  assertIosWidgets,
];

/** Generates both native projects in `projectDirectory` and asserts on what the config plugins wrote. */
export async function checkPrebuild(projectDirectory: string): Promise<void> {
  for (const path of PREBUILD_INPUTS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], projectDirectory);

  const project = await readNativeProject(projectDirectory);
  for (const assertProject of ASSERTIONS) assertProject(project);
}

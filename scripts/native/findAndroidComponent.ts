import assert from 'node:assert/strict';

import type { NativeProject } from './nativeProject';

interface ManifestElement {
  $: Record<string, string | undefined>;
}

interface AndroidComponent extends ManifestElement {
  'intent-filter'?: { action?: ManifestElement[] }[];
}

const COMPONENT_TAG_NAMES = ['activity', 'provider', 'receiver', 'service'] as const;
type Application = Partial<Record<(typeof COMPONENT_TAG_NAMES)[number], AndroidComponent[]>>;

/** Returns the first element whose `android:name` is `name`. As in the manifest merger, the app's has priority. */
export function findAndroidComponent(
  { appManifest, libraryManifests }: NativeProject,
  name: string,
): AndroidComponent {
  const component = [appManifest, ...libraryManifests]
    .flatMap(({ manifest }) => (manifest.application ?? []) as Application[])
    .flatMap((application) => COMPONENT_TAG_NAMES.flatMap((tagName) => application[tagName] ?? []))
    .find((element) => element.$['android:name'] === name);
  assert.ok(component, `No manifest declares the component ${name}`);
  return component;
}

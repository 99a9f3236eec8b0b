import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { listExportedNames, listUnresolvedNames, parseKotlinFile } from './kotlinNames';
import { listCaptures } from './listCaptures';

interface SourceFile {
  path: string;
  text: string;
}

/** Reads the Gradle file and the sources of a module's `android` directory, without its build output. */
export function readAndroidSources(directory: string): SourceFile[] {
  const sourcePaths = readdirSync(join(directory, 'src'), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  return [join(directory, 'build.gradle'), ...sourcePaths].map((path) => ({
    path,
    text: readFileSync(path, 'utf8'),
  }));
}

/** Returns `type/name` for each resource that the file defines. */
function listResources({ path, text }: SourceFile): string[] {
  const [, directoryType, fileName] = /\/res\/([a-z]+)[^/]*\/(\w+)/.exec(path) ?? [];
  if (!directoryType) return [];
  if (directoryType === 'values') {
    return [...text.matchAll(/<(\w+) name="([\w.]+)"/g)].map(([, type, name]) => `${type}/${name}`);
  }
  return [`${directoryType}/${fileName}`, ...listCaptures(text, /@\+(id\/\w+)/g)];
}

/** Returns a message for each Kotlin name, `R` field and manifest component that one module cannot resolve. */
export function listUnresolvedReferences(sources: SourceFile[]): string[] {
  const filterSources = (suffix: string): SourceFile[] => sources.filter(({ path }) => path.endsWith(suffix));
  const [namespace] = filterSources('build.gradle').flatMap(({ text }) =>
    listCaptures(text, /namespace '(.+)'/g),
  );
  const kotlinFiles = filterSources('.kt').map(({ path, text }) => parseKotlinFile(path, text));
  const classNames = new Set(kotlinFiles.flatMap(listExportedNames));
  const fieldNames = new Set(
    sources.flatMap(listResources).map((resource) => `R.${resource.replaceAll('.', '_').replace('/', '.')}`),
  );

  return [
    ...listUnresolvedNames(kotlinFiles, [`${namespace}.R`]),
    ...kotlinFiles.flatMap(({ path, code }) =>
      listCaptures(code, /(?<![\w.])(R\.\w+\.\w+)/g)
        .filter((fieldName) => !fieldNames.has(fieldName))
        .map((fieldName) => `${path}: ${fieldName} matches no resource`),
    ),
    ...filterSources('AndroidManifest.xml').flatMap(({ path, text }) =>
      listCaptures(text, /<(?:activity|provider|receiver|service)\s[^>]*?android:name="(.+?)"/g)
        .filter((name) => !classNames.has(name.startsWith('.') ? namespace + name : name))
        .map((name) => `${path}: the component ${name} matches no class`),
    ),
  ];
}

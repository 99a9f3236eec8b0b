import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runTool } from './runTool';

const PLATFORMS = ['android', 'ios'] as const;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|scripts|test)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Exports both release bundles and reads the list of bundled files from their source maps. */
export function checkBundles(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runTool('expo', ['export', '--source-maps', '--output-dir', outputDirectory, ...bytecodeOptions]);

  const readJson = (path: string): unknown => JSON.parse(readFileSync(join(outputDirectory, path), 'utf8'));
  const { fileMetadata } = readJson('metadata.json') as ExportMetadata;
  for (const platform of PLATFORMS) {
    const { sources } = readJson(`${fileMetadata[platform].bundle}.map`) as { sources: string[] };
    assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    assert.deepEqual(
      developmentSources,
      [],
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
  }
}

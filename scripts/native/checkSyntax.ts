import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';

import { listUnresolvedReferences, readAndroidSources } from './androidReferences';
import { runTool } from './runTool';

/** Parses every Kotlin and Swift file, and resolves the names in the Kotlin. This finds no type errors. */
export function checkSyntax(): void {
  for (const language of ['Kotlin', 'Swift']) {
    const rule = { id: 'syntax-error', language, severity: 'error', rule: { kind: 'ERROR' } };
    runTool('ast-grep', ['scan', '--inline-rules', JSON.stringify(rule), 'modules', 'targets']);
  }

  const messages = readdirSync('modules')
    .map((moduleName) => `modules/${moduleName}/android`)
    .filter(existsSync)
    .flatMap((directory) => listUnresolvedReferences(readAndroidSources(directory)));
  assert.ok(messages.length === 0, messages.join('\n'));
}

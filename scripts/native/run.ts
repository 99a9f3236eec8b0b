/** `npm run check:native [-- NAME...]`: the checks of the phone builds that need no platform SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './checkBundles';
import { checkPrebuild } from './checkPrebuild';
import { checkSyntax } from './checkSyntax';

const CHECKS = new Map<string, (temporaryDirectory: string) => void | Promise<void>>([
  ['syntax', checkSyntax],
  ['prebuild', checkPrebuild],
  ['bundles', checkBundles],
]);

async function runChecks(names: string[]): Promise<void> {
  for (const name of names) {
    const runCheck = CHECKS.get(name);
    if (!runCheck) throw new Error(`NAME must be one of ${[...CHECKS.keys()].join(', ')}, received ${name}`);
    const temporaryDirectory = mkdtempSync(join(tmpdir(), `dosewren-${name}-`));
    try {
      await runCheck(temporaryDirectory);
    } finally {
      rmSync(temporaryDirectory, { recursive: true });
    }
    console.log(`check:native ${name} passed`);
  }
}

const requestedNames = process.argv.slice(2);
void runChecks(requestedNames.length > 0 ? requestedNames : [...CHECKS.keys()]);

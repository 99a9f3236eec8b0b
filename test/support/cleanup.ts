/** Every test file loads this module, so it imports nothing of the app. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const cleanupTasks: (() => unknown)[] = [];

export function addCleanupTask(runTask: () => unknown) {
  cleanupTasks.push(runTask);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'dosewren-'));
  addCleanupTask(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Stops every test app and deletes every temporary directory. Jest calls it after each test. */
export async function runCleanupTasks() {
  for (const runTask of cleanupTasks.splice(0).reverse()) await runTask();
}

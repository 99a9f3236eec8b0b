/** Usage: `npx tsx test/support/writeVersion1Fixtures.ts`. Once version 1 is released, its fixtures never change. */
import { cpSync, rmSync, writeFileSync } from 'node:fs';

import { addSampleRecords, createBackupBytes, dumpRecords } from './backup';
import { runCleanupTasks } from './cleanup';
import { createTestApp } from './testApp';

const OUTPUT_DIRECTORY = 'test/fixtures/version-1';

async function writeFixtures() {
  const app = await createTestApp();
  const { shareProfile } = await addSampleRecords(app);
  writeFileSync(`${OUTPUT_DIRECTORY}/package.dosewren`, (await shareProfile.sendFile()).bytes);
  const description = {
    databaseKey: await app.services.keyStore.getKey('databaseKey'),
    records: await dumpRecords(app),
  };
  writeFileSync(`${OUTPUT_DIRECTORY}/expected.json`, JSON.stringify(description));
  writeFileSync(`${OUTPUT_DIRECTORY}/backup.dosewren`, await createBackupBytes(app));
  await app.runtime.stop();
  rmSync(`${OUTPUT_DIRECTORY}/data`, { recursive: true, force: true });
  cpSync(app.dataDirectory, `${OUTPUT_DIRECTORY}/data`, { recursive: true });
  await runCleanupTasks();
}

void writeFixtures();

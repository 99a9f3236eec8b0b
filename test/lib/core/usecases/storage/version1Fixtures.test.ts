import { cpSync, readFileSync } from 'node:fs';

import expected from '@/test/fixtures/version-1/expected.json';
import { dumpRecords, restoreBackup } from '@/test/support/backup';
import { createTestApp } from '@/test/support/testApp';

const FIXTURE_DIRECTORY = 'test/fixtures/version-1';
const CREATION_TIME = '2026-06-10 08:05';

test('a version-1 database and its photo open with every record', async () => {
  const app = await createTestApp({ now: CREATION_TIME });
  await app.runtime.stop();
  cpSync(`${FIXTURE_DIRECTORY}/data`, app.dataDirectory, { recursive: true });
  await app.services.keyStore.setKey('databaseKey', expected.databaseKey);
  await app.relaunch();
  expect(await dumpRecords(app)).toMatchObject(expected.records);
});

test('a version-1 backup restores with every record', async () => {
  const app = await createTestApp({ now: CREATION_TIME });
  await restoreBackup(app, new Uint8Array(readFileSync(`${FIXTURE_DIRECTORY}/backup.dosewren`)));
  expect(await dumpRecords(app)).toMatchObject({
    ...expected.records,
    settings: [{ ...expected.records.settings[0], last_backup_at: app.clock.getTime() }],
    doses: expected.records.doses.map(({ is_unconfirmed_after_restore, ...dose }) => dose),
  });
});

import { readFileSync, truncateSync, writeFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { getStorageErrorCode } from '@/lib/core/db/storageError';
import { deleteAllData } from '@/lib/core/usecases/storage/deleteAllData';
import { runWhileStopped, startRuntime } from '@/lib/runtime/startRuntime';
import {
  addSampleRecords,
  createBackupBytes,
  createFastCryptoApp,
  dumpRecords,
  hashStoredFiles,
  restoreBackup,
} from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

async function setSchemaVersion({ keyStore, sqlConnectionFactory }, version: number) {
  const connection = await sqlConnectionFactory.openConnection(await keyStore.getKey('databaseKey'));
  connection.execute(`pragma user_version = ${version}`);
  connection.close();
}

function flipFirstPageBit({ sqlConnectionFactory: { databasePath } }) {
  const bytes = readFileSync(databasePath);
  bytes[200] ^= 1;
  writeFileSync(databasePath, bytes);
}

test.each([
  ['a missing key', 'missingKey', ({ keyStore }) => keyStore.deleteKey('databaseKey')],
  ['another key', 'corruptFile', ({ keyStore }) => keyStore.setKey('databaseKey', '00'.repeat(32))],
  ['a flipped bit', 'corruptFile', flipFirstPageBit],
  [
    'a truncated file',
    'corruptFile',
    ({ sqlConnectionFactory }) => truncateSync(sqlConnectionFactory.databasePath, 8192),
  ],
  ['a failing migration', 'migrationFailed', (services) => setSchemaVersion(services, 0)],
  ['a newer schema', 'newerSchema', (services) => setSchemaVersion(services, 9999)],
])(
  '%s fails with %s, changes neither files nor key, and a backup recovers from it',
  async (_, expectedCode, causeFault) => {
    const app = await createFastCryptoApp();
    await addSampleRecords(app);
    const { medicines } = await dumpRecords(app);
    const backupBytes = await createBackupBytes(app);
    await app.runtime.stop();
    await causeFault(app.services);
    const readStorage = () => [hashStoredFiles(app.dataDirectory), [...app.services.keyStore.keys]];
    const initialStorage = readStorage();

    expect(await startRuntime(app.services).catch(getStorageErrorCode)).toBe(expectedCode);
    expect(readStorage()).toEqual(initialStorage);

    await restoreBackup(app, backupBytes, { database: null });
    expect((await dumpRecords(app)).medicines).toEqual(medicines);
  },
);

test('an inactive cipher closes the connection before any statement runs', async () => {
  const app = await createTestApp();
  const connection = { execute: jest.fn(), isCipherActive: () => false, close: jest.fn() };
  app.services.sqlConnectionFactory.openConnection = async () => connection;

  await expect(app.relaunch()).rejects.toMatchObject({ code: 'cipherInactive' });
  expect(connection.execute).not.toHaveBeenCalled();
  expect(connection.close).toHaveBeenCalled();
});

test('a start succeeds again once the key store responds', async () => {
  const app = await createTestApp();
  const metformin = addMedicine(app);
  jest
    .spyOn(app.services.keyStore, 'getKey')
    .mockRejectedValueOnce(new Error('User interaction is not allowed'));

  expect(await app.relaunch().catch(getStorageErrorCode)).toBe('unknown');
  await app.relaunch();
  expect(metformin.describeDay()).toEqual(['08:00 pending', '20:00 pending']);
});

test('Start fresh recovers from a missing key', async () => {
  const app = await createTestApp();
  addMedicine(app);
  await app.services.keyStore.deleteKey('databaseKey');
  await expect(app.relaunch()).rejects.toMatchObject({ code: 'missingKey' });

  await runWhileStopped(app.services, () => deleteAllData(app.services));
  await app.relaunch();
  expect((await dumpRecords(app)).medicines).toEqual([]);
});

test('SQLITE_FULL is reported as diskFull, saves nothing and leaves the connection usable', async () => {
  const app = await createTestApp();
  const initialRecords = await dumpRecords(app);
  // SQLite raises the limit to the current page count.
  app.context.database.all(sql`pragma max_page_count = 1`);

  expect(await (async () => addMedicine(app))().catch(getStorageErrorCode)).toBe('diskFull');
  expect(await dumpRecords(app)).toEqual(initialRecords);

  app.context.database.all(sql`pragma max_page_count = 100000`);
  expect(addMedicine(app).describeDay()).toHaveLength(2);
});

test.each([
  new Error('java.io.IOException: write failed: ENOSPC (No space left on device)'),
  new Error('You can’t save the file “a” because the volume “User” is out of space.'),
  new Error('Failed query', { cause: new Error('Error code 13: database or disk is full') }),
])('getStorageErrorCode recognizes a full disk in %s', (error) => {
  expect(getStorageErrorCode(error)).toBe('diskFull');
});

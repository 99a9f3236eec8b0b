import { mkdirSync, writeFileSync } from 'node:fs';

import { deleteMedicine } from '@/lib/core/usecases/medicines/deleteMedicine';
import { importPhoto } from '@/lib/core/usecases/photos/importPhoto';
import { deleteAllData } from '@/lib/core/usecases/storage/deleteAllData';
import { runWhileStopped, startRuntime } from '@/lib/runtime/startRuntime';
import {
  addSampleRecords,
  createBackupBytes,
  createFastCryptoApp,
  dumpRecords,
  readStoredFiles,
  restoreBackup,
} from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';

function writeCachedFile({ services: { fileStore } }) {
  mkdirSync(fileStore.cacheDirectory);
  writeFileSync(`${fileStore.cacheDirectory}/report.pdf`, 'Metformin');
}

test('no stored file contains a name, a note, the SQLite header or an image header', async () => {
  const app = await createFastCryptoApp();
  const { metformin } = await addSampleRecords(app);
  await restoreBackup(app, await createBackupBytes(app));
  // The rollback journal exists only during a transaction.
  const files = app.context.runTransaction(() => {
    metformin.saveEdit({ photoFileName: null });
    return readStoredFiles(app.dataDirectory);
  });

  expect(Object.keys(files)).toEqual(
    expect.arrayContaining(['dosewren.db', 'dosewren.db-journal', expect.stringMatching(/^files/)]),
  );
  const storedBytes = Buffer.from(Object.entries(files).flat().join(''), 'latin1');
  const plaintexts = [
    'Metformin',
    'Warfarin',
    'später',
    'Peak flow',
    'After a walk',
    'My daughter',
    'Grandfather',
    'SQLite format',
    '\x10JFIF\0',
    'pixels',
  ];
  const encodings = ['utf8', 'utf16le'] as const;
  expect(
    plaintexts.filter((text) => encodings.some((encoding) => storedBytes.includes(text, 0, encoding))),
  ).toEqual([]);
});

test('a launch deletes unreferenced photos and the cache, and keeps referenced photos', async () => {
  const app = await createFastCryptoApp();
  const [keptPhoto, deletedPhoto] = await Promise.all(
    [1, 2, 3].map(() => importPhoto(app.context, 'camera')),
  );
  addMedicine(app, { photoFileName: keptPhoto.photoFileName }).setStatus('archived');
  deleteMedicine(app.context, addMedicine(app, { photoFileName: deletedPhoto.photoFileName }).id);
  writeCachedFile(app);

  await app.relaunch();
  await new Promise((resolve) => setImmediate(resolve));
  expect(Object.keys(readStoredFiles(app.dataDirectory))).toEqual([
    'dosewren.db',
    `files/${keptPhoto.photoFileName}`,
  ]);
});

test('a photo that fills the disk leaves no partial file', async () => {
  const app = await createFastCryptoApp();
  const { fileStore } = app.services;
  const { writeFile } = fileStore;
  fileStore.writeFile = async (fileName, bytes) => {
    await writeFile(fileName, bytes.subarray(0, 1));
    throw new Error('ENOSPC');
  };

  await expect(importPhoto(app.context, 'camera')).rejects.toThrow('ENOSPC');
  expect(await fileStore.listFileNames()).toEqual([]);
});

test('deleteAllData removes the database, photos, key, cache, reminders and queued actions', async () => {
  const app = await createFastCryptoApp();
  const { keyStore, reminders } = app.services;
  const { metformin } = await addSampleRecords(app);
  const doseId = metformin.getDoseId('20:00');
  const initialKey = await keyStore.getKey('databaseKey');
  writeCachedFile(app);
  await app.runtime.stop();
  reminders.queueAction('take', [doseId], 'widget');

  await deleteAllData(app.services);
  expect(readStoredFiles(app.dataDirectory)).toEqual({});
  expect(keyStore.keys.size).toBe(0);
  expect(reminders.getState()).toMatchObject({
    pendingNotifications: [],
    displayedNotifications: [],
    queuedActions: [],
  });

  await app.relaunch();
  expect(await keyStore.getKey('databaseKey')).not.toBe(initialKey);
  expect(await dumpRecords(app)).toMatchObject({
    medicines: [],
    vital_readings: [],
    share_profiles: [],
    followed_people: [],
    settings: [{ disclaimer_accepted_at: null }],
  });
});

test('deleteAllData keeps the key and the photos when the database cannot be deleted', async () => {
  const app = await createFastCryptoApp();
  await addSampleRecords(app);
  const initialRecords = await dumpRecords(app);
  app.services.sqlConnectionFactory.deleteDatabase = () => Promise.reject(new Error('EIO'));

  await expect(runWhileStopped(app.services, () => deleteAllData(app.services))).rejects.toThrow('EIO');
  await app.relaunch();
  expect(await dumpRecords(app)).toEqual(initialRecords);
});

test('a headless start during runWhileStopped waits for the task and gets a new runtime', async () => {
  const app = await createFastCryptoApp();
  addMedicine(app);

  void runWhileStopped(app.services, () => deleteAllData(app.services));
  const runtime = await startRuntime(app.services);
  expect((await dumpRecords(runtime)).medicines).toEqual([]);
  await app.relaunch();
  expect(app.runtime).toBe(runtime);
});

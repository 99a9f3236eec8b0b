import { readFileSync, writeFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { selectPhotoFileNames } from '@/lib/core/db/photos';
import { selectSettings, updateSettings } from '@/lib/core/db/settings';
import { selectReading } from '@/lib/core/db/vitalReadings';
import { createBackup, recordBackup } from '@/lib/core/usecases/backup/createBackup';
import { describeLastBackup } from '@/lib/core/usecases/backup/describeLastBackup';
import { openBackup } from '@/lib/core/usecases/backup/openBackup';
import { previewRestore } from '@/lib/core/usecases/backup/previewRestore';
import { saveShareProfile } from '@/lib/core/usecases/sharing/shareProfiles';
import { saveReading } from '@/lib/core/usecases/vitals/readings';
import {
  addSampleRecords,
  createBackupBytes,
  createFastCryptoApp,
  dumpRecords,
  PASSCODE,
  restoreBackup,
} from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';
import { addShareProfile, followPackage } from '@/test/support/sharing';

test('every field and photo is equal on a device with another key', async () => {
  const sourceApp = await createFastCryptoApp();
  await addSampleRecords(sourceApp);
  const expectedRecords = await dumpRecords(sourceApp);
  const { bytes, createdAt } = await createBackup(sourceApp.context, 'Mum’s blue wren');
  const app = await createFastCryptoApp({ now: '2026-06-10 08:05' });
  addMedicine(app, { name: 'Replaced' });

  await restoreBackup(app, bytes, { passcode: "Mum's blue wren " });

  expectedRecords.settings[0].last_backup_at = createdAt;
  expectedRecords.doses.find((dose) => dose.id.endsWith('2026-06-10_0730')).is_unconfirmed_after_restore = 1;
  expect(await dumpRecords(app)).toEqual(expectedRecords);
  expect(expectedRecords.medicines).toContainEqual(
    expect.objectContaining({ status: 'paused', alarm_tone: 3, snooze_minutes: 15 }),
  );
  expect(expectedRecords.medicines).toContainEqual(
    expect.objectContaining({ photo_file_name: expect.stringMatching(/^data:/) }),
  );
  expect(expectedRecords.schedules).toContainEqual(
    expect.objectContaining({ interval_days: 3, start_date: '2026-06-01' }),
  );
  expect(app.services.keyStore.keys).not.toEqual(sourceApp.services.keyStore.keys);
});

test('a restored database has the tables, indexes, triggers and journal mode of a new one', async () => {
  const app = await createFastCryptoApp();
  const readSchema = () =>
    ['select name, sql from sqlite_schema order by name', 'pragma journal_mode'].map((sqlText) =>
      app.context.database.values(sqlText),
    );
  const expectedSchema = readSchema();

  await restoreBackup(app, await createBackupBytes(app));
  expect(readSchema()).toEqual(expectedSchema);
  expect(JSON.stringify(expectedSchema)).toContain('CREATE TRIGGER');
});

test.each([true, false])(
  'a restore keeps the entitlement and lockEnabled = %s, and never reveals names',
  async (lockEnabled) => {
    const sourceApp = await createFastCryptoApp({ now: '2026-06-09 07:00' });
    const app = await createFastCryptoApp();
    const setLock = ({ context }, isEnabled: boolean) =>
      context.runTransaction(() =>
        updateSettings(context.database, { lockEnabled: isEnabled, hideMedicineNames: isEnabled }),
      );
    setLock(sourceApp, !lockEnabled);
    setLock(app, lockEnabled);
    const readEntitlement = () => app.context.database.all(sql`select checked_at from entitlement`);
    app.services.entitlements.current = () => new Promise(() => {});

    await restoreBackup(app, await createBackupBytes(sourceApp));
    expect(selectSettings(app.context.database)).toMatchObject({ lockEnabled, hideMedicineNames: true });
    expect(readEntitlement()).toEqual([{ checked_at: app.clock.getTime() }]);
  },
);

test('a restore adds no missed dose, and marks the dose that is due', async () => {
  const app = await createFastCryptoApp();
  const metformin = addMedicine(app);
  const fileBytes = await createBackupBytes(app);

  app.clock.setTime('2026-06-10 08:05');
  expect(await restoreBackup(app, fileBytes)).toEqual({ excludedCount: 0, unconfirmedCount: 1 });
  expect(metformin.getDose('08:00')).toMatchObject({ state: 'pending', isUnconfirmedAfterRestore: true });

  await app.relaunch('2026-12-10 08:05');
  expect(await restoreBackup(app, fileBytes)).toEqual({ excludedCount: 2 * 183, unconfirmedCount: 1 });
  await app.relaunch();
  expect(metformin.listDoses().filter(({ state }) => state === 'missed')).toEqual([]);
  expect(metformin.describeDay()).toEqual(['08:00 pending', '20:00 pending']);
});

test('a restore drops the queued actions and replaces the reminders', async () => {
  const app = await createFastCryptoApp();
  const { reminders } = app.services;
  const metformin = addMedicine(app);
  const doseId = metformin.getDoseId('08:00');
  const fileBytes = await createBackupBytes(app);
  addMedicine(app, { name: 'Ramipril', times: ['07:30'] });
  await app.runtime.stop();
  reminders.queueAction('skip', [doseId], 'widget');

  await restoreBackup(app, fileBytes, { database: null });
  await app.runtime.synchronizer.synchronize();
  expect(metformin.getDose('08:00').state).toBe('pending');
  expect(reminders.getState().pendingNotifications[0].doseIds).toEqual([doseId]);
});

test('the preview counts what the backup holds and what would be lost, backdated and edited records included', async () => {
  const app = await createFastCryptoApp();
  const { database } = app.context;
  const { metformin, shareProfile } = await addSampleRecords(app);
  const backup = await openBackup(app.services.crypto, await createBackupBytes(app), PASSCODE);
  expect(await previewRestore(database, backup)).toEqual({
    backupCounts: { medicine: 4, schedule: 4, dose: 2, reading: 3, shareProfile: 1, followedPerson: 1 },
    lostCounts: { medicine: 0, schedule: 0, dose: 0, reading: 0, shareProfile: 0, followedPerson: 0 },
    lockEnabled: false,
  });

  addMedicine(app, { name: 'Ramipril' });
  metformin.applyAction('skip', '20:00');
  metformin.saveEdit({ times: ['09:00'] });
  const reading = selectReading(database, 'reading-3');
  saveReading(app.context, { ...reading, value1: 360 });
  saveReading(app.context, { ...reading, id: 'backdated', takenAt: 0 });
  saveShareProfile(app.context, { ...shareProfile.draft, medicineIds: [] });
  followPackage(app, await addShareProfile(app).sendAndOpenPackage());
  expect((await previewRestore(database, backup)).lostCounts).toEqual({
    medicine: 1,
    schedule: 2,
    dose: 1,
    reading: 2,
    shareProfile: 2,
    followedPerson: 1,
  });
  expect((await previewRestore(null, backup)).lostCounts).toBeNull();
});

test('a write during a backup is either wholly in it or wholly absent', async () => {
  const app = await createFastCryptoApp();
  addMedicine(app);
  const fractions: number[] = [];
  const { bytes } = await createBackup(app.context, PASSCODE, (fraction) => {
    // The medicines have been read by now, and the doses have not.
    if (fractions.push(fraction) === 3) addMedicine(app, { name: 'Ramipril' });
  });
  const { medicines, doses } = await dumpRecords(app);

  await restoreBackup(app, bytes);
  expect(await dumpRecords(app)).toMatchObject({ medicines, doses });
  expect(fractions.at(-1)).toBe(1);
});

test('an unreadable photo prevents neither the backup nor the restore', async () => {
  const app = await createFastCryptoApp();
  addMedicine(app, { photoFileName: 'missing' });
  await restoreBackup(app, await createBackupBytes(app));
  expect(selectPhotoFileNames(app.context.database)).toEqual([]);
});

test('the last backup date changes only when the user confirms that the file was saved', async () => {
  const app = await createFastCryptoApp();
  const { createdAt, fileName } = await createBackup(app.context, PASSCODE);
  expect(fileName).toBe('Dosewren-backup-2026-06-10-0700.dosewren');
  expect(describeLastBackup(app.context)).toBe('No backup yet');

  recordBackup(app.context, createdAt);
  app.clock.setTime('2026-06-11 00:10');
  expect(describeLastBackup(app.context)).toBe('Last backup: yesterday');
});

test('a backup restores over a database whose damage is detected only after it has opened', async () => {
  const app = await createFastCryptoApp();
  await addSampleRecords(app);
  const fileBytes = await createBackupBytes(app);
  const [[pageNumber]] = app.context.database.values(
    sql`select rootpage from sqlite_schema where name = 'vital_readings'`,
  );
  await app.runtime.stop();
  const { databasePath } = app.services.sqlConnectionFactory;
  writeFileSync(databasePath, readFileSync(databasePath).fill(1, (pageNumber - 1) * 4096, pageNumber * 4096));
  await app.relaunch();

  const backup = await openBackup(app.services.crypto, fileBytes, PASSCODE);
  expect((await previewRestore(app.context.database, backup)).lostCounts).toBeNull();
  await restoreBackup(app, fileBytes);
  expect((await dumpRecords(app)).vital_readings).toHaveLength(3);
});

test('a key that cannot be read is replaced by a restore from the recovery screen, and by no other', async () => {
  const app = await createFastCryptoApp();
  await addSampleRecords(app);
  const { medicines } = await dumpRecords(app);
  const fileBytes = await createBackupBytes(app);
  const { keyStore } = app.services;
  const damagedKey = await keyStore.getKey('databaseKey');
  keyStore.getKey = async (keyName) => {
    if (keyStore.keys.get(keyName) === damagedKey) throw new Error('DecryptException');
    return keyStore.keys.get(keyName);
  };

  await expect(restoreBackup(app, fileBytes)).rejects.toThrow('DecryptException');
  await restoreBackup(app, fileBytes, { database: null });
  expect(await dumpRecords(app)).toMatchObject({ medicines });
});

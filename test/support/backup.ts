import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { updateShareProfile } from '@/lib/core/db/shareProfiles';
import { upsertVitalType } from '@/lib/core/db/vitalTypes';
import { createBlankVitalType } from '@/lib/core/domain/vitals/vitalTypeForm';
import { BACKUP_TABLES } from '@/lib/core/formats/backup/backupTables';
import { createBackup } from '@/lib/core/usecases/backup/createBackup';
import { openBackup } from '@/lib/core/usecases/backup/openBackup';
import { stageRestore } from '@/lib/core/usecases/backup/stageRestore';
import { logAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { importPhoto } from '@/lib/core/usecases/photos/importPhoto';
import { loadPhotoUri } from '@/lib/core/usecases/photos/loadPhotoUri';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { buildSharePackage } from '@/lib/core/usecases/sharing/buildSharePackage';
import { importPackage } from '@/lib/core/usecases/sharing/importPackage';
import { saveReading } from '@/lib/core/usecases/vitals/readings';
import { runWhileStopped } from '@/lib/runtime/startRuntime';
import { fastCrypto } from '@/test/fakes/fastCrypto';

import { addMedicine } from './medicines';
import { addShareProfile } from './sharing';
import { createTestApp, type TestApp } from './testApp';

export const PASSCODE = '048213';

export async function createFastCryptoApp(options?) {
  const app = await createTestApp(options);
  app.services.crypto = fastCrypto;
  return app;
}

/** Adds every kind of record to an app whose clock is at 2026-06-10 07:00, and leaves it at 08:05. */
export async function addSampleRecords(app: TestApp) {
  const { photoFileName } = await importPhoto(app.context, 'library');
  const metformin = addMedicine(app, {
    strength: '500 mg',
    amount: '2 tablets',
    notes: 'Für später 💊',
    photoFileName,
  });
  const warfarin = addMedicine(app, {
    name: 'Warfarin',
    intervalDays: 3,
    startDate: '2026-06-01',
    alarmTone: 3,
    snoozeMinutes: 15,
  });
  warfarin.setStatus('paused');
  addMedicine(app, { name: 'Alendronate', times: ['07:30'], weekdays: [3], endDate: '2026-06-30' });
  const salbutamol = addMedicine(app, {
    name: 'Salbutamol',
    form: 'inhaler',
    times: [],
    asNeededAmount: '2 puffs',
  });

  app.clock.setTime('2026-06-10 08:05');
  metformin.applyAction('take', '08:00');
  logAsNeededDose(app.context, salbutamol.id);
  savePreferences(app.context, { weightUnit: 'lb', defaultSnoozeMinutes: 30 });
  const customType = { ...createBlankVitalType('custom'), name: 'Peak flow', unit: 'L/min', targetMin: 400 };
  app.context.runTransaction(() => upsertVitalType(app.context.database, customType));
  const reading = { takenAt: app.clock.getTime(), timeZone: 'Europe/Berlin', value2: null, note: null };
  saveReading(app.context, {
    ...reading,
    id: 'reading-1',
    typeId: 'bloodPressure',
    value1: 124,
    value2: 79,
    note: 'After a walk',
  });
  saveReading(app.context, { ...reading, id: 'reading-2', typeId: 'weight', value1: 157.3 * 0.45359237 });
  saveReading(app.context, { ...reading, id: 'reading-3', typeId: 'custom', value1: 350 });

  const shareProfile = addShareProfile(app, {
    id: '7b1d3c9e-52a4-4f68-8c07-e3a9d41f6b25',
    medicineIds: [metformin.id, salbutamol.id],
    vitalTypeIds: ['bloodPressure', 'weight', 'custom'],
  });
  app.context.runTransaction(() =>
    updateShareProfile(app.context.database, shareProfile.draft.id, {
      passcode: PASSCODE,
      isPasscodeConfirmed: true,
      lastSentAt: app.clock.getTime(),
    }),
  );
  importPackage(app.context, {
    ...buildSharePackage(app.context, shareProfile.draft),
    profileId: crypto.randomUUID(),
    label: 'Grandfather',
  });
  await app.runtime.synchronizer.synchronize();
  return { metformin, shareProfile };
}

/** Returns the raw rows of every backed-up table, with each photo's content in place of its file name. */
export async function dumpRecords({ context }: Pick<TestApp, 'context'>) {
  const records = Object.fromEntries(
    BACKUP_TABLES.map(({ tableName }) => [
      tableName,
      context.database.all<Record<string, unknown>>(
        sql`select * from ${sql.identifier(tableName)} order by 1, 2, 3`,
      ),
    ]),
  );
  for (const medicine of records.medicines) {
    medicine.photo_file_name &&= await loadPhotoUri(context, medicine.photo_file_name);
  }
  return records;
}

export async function createBackupBytes(app: TestApp) {
  return (await createBackup(app.context, PASSCODE)).bytes;
}

/** Restores as the screens do. Pass `database: null` to restore from the recovery screen. */
export async function restoreBackup(
  app: TestApp,
  fileBytes,
  { passcode = PASSCODE, database = app.context.database } = {},
) {
  const backup = await openBackup(app.services.crypto, fileBytes, passcode);
  const { commitRestore, doseCounts } = await stageRestore({ ...app.context, database }, backup);
  await runWhileStopped(app.services, commitRestore).finally(() => app.relaunch());
  return doseCounts;
}

/** Returns the content of every file below `directory` as Latin-1 text, keyed by relative path. */
export function readStoredFiles(directory: string) {
  return Object.fromEntries(
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => statSync(join(directory, path)).isFile())
      .map((path) => [path, readFileSync(join(directory, path), 'latin1')]),
  );
}

export function hashStoredFiles(directory: string) {
  return Object.entries(readStoredFiles(directory)).map(([path, content]) => [
    path,
    createHash('sha1').update(content).digest('hex'),
  ]);
}

import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { getTableName, sql } from 'drizzle-orm';
import fc from 'fast-check';

import { decryptContainer, encryptContainer } from '@/lib/core/crypto/container';
import { settings } from '@/lib/core/db/schema/settings';
import { decodeUtf8, encodeUtf8 } from '@/lib/core/domain/bytes';
import {
  BACKUP_TABLES,
  DERIVED_TABLES,
  DEVICE_LOCAL_SETTINGS,
  DEVICE_LOCAL_TABLES,
} from '@/lib/core/formats/backup/backupTables';
import { restore } from '@/lib/i18n/en';
import { fastCrypto } from '@/test/fakes/fastCrypto';
import { SAMPLE_JPEG_BYTES } from '@/test/fakes/photoPicker';
import {
  addSampleRecords,
  createBackupBytes,
  createFastCryptoApp,
  dumpRecords,
  PASSCODE,
  hashStoredFiles,
  restoreBackup,
} from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

test('backupTables.ts lists every table and column as backed up, device-local or derived', async () => {
  const { context } = await createTestApp();
  const excludedTableNames = [...DEVICE_LOCAL_TABLES, ...DERIVED_TABLES].map(getTableName);
  const schemaColumns = context.database
    .values(
      sql`select tables.name, columns.name from sqlite_schema tables, pragma_table_info(tables.name) columns where tables.type = 'table'`,
    )
    .filter(([tableName]) => !excludedTableNames.includes(tableName))
    .map((names) => names.join('.'));
  const listedColumns = [
    ...BACKUP_TABLES.flatMap(({ tableName, columnSchemas }) =>
      [...columnSchemas.keys()].map((name) => `${tableName}.${name}`),
    ),
    ...DEVICE_LOCAL_SETTINGS.map((key) => `settings.${settings[key].name}`),
  ];
  expect(listedColumns.sort()).toEqual(schemaColumns.sort());
});

test('the node:crypto listing in docs/file-formats.md decrypts a backup', async () => {
  const app = await createTestApp();
  await addSampleRecords(app);
  const [listing] = /^function decryptContainer[^]*?^}/m.exec(readFileSync('docs/file-formats.md', 'utf8'));
  const decryptWithNode = new Function('createDecipheriv', 'pbkdf2Sync', `return ${listing}`)(
    createDecipheriv,
    pbkdf2Sync,
  );
  const file = Buffer.from(await createBackupBytes(app));

  const [manifest, photo, ...pages] = decryptWithNode(file, PASSCODE);
  expect(file.readUInt32BE(10)).toBe(600_000);
  expect(JSON.parse(manifest)).toMatchObject({
    createdAt: app.clock.getTime(),
    photoFileNames: [expect.any(String)],
  });
  expect([...photo]).toEqual([...SAMPLE_JPEG_BYTES]);
  const { tableName, columnNames, rows } = JSON.parse(pages[1]);
  expect([tableName, rows[0][columnNames.indexOf('name')]]).toEqual(['medicines', 'Metformin']);
  expect(pages.join()).not.toMatch(/entitlement|lock_enabled/);
});

test('1,000 truncations and bit flips are each rejected and change nothing', async () => {
  const app = await createFastCryptoApp();
  await addSampleRecords(app);
  const fileBytes = await createBackupBytes(app);
  const initialFiles = hashStoredFiles(app.dataDirectory);
  const offset = fc.oneof(fc.nat(100), fc.nat(fileBytes.length - 1));
  const truncation = offset.map((length) => fileBytes.slice(0, length));
  const bitFlip = fc
    .tuple(offset, fc.nat(7))
    .map(([index, bit]) => fileBytes.with(index, fileBytes[index] ^ (1 << bit)));

  await fc.assert(
    fc.asyncProperty(fc.oneof(truncation, bitFlip), async (damagedBytes) => {
      const code = await restoreBackup(app, damagedBytes).catch((error) => error.code);
      return code in restore.errors;
    }),
    { numRuns: 1000 },
  );
  expect(hashStoredFiles(app.dataDirectory)).toEqual(initialFiles);
});

/** Returns an authentic backup of one medicine, with `editText` applied to the JSON of each chunk. */
async function createEditedBackup(app, editText: (text: string) => string) {
  const options = { kind: 'backup', passcode: PASSCODE };
  addMedicine(app);
  const chunks = await decryptContainer(fastCrypto, await createBackupBytes(app), options);
  return encryptContainer(
    fastCrypto,
    chunks.map(decodeUtf8).map(editText).filter(Boolean).map(encodeUtf8),
    options,
  );
}

test.each([
  ['a newer schema', /"schemaVersion":\d+/, '"schemaVersion":9999', 'newerVersion'],
  ['invalid JSON', '"rows":', '"rows"', 'damaged'],
  ['a device-local table', '"tableName":"settings"', '"tableName":"entitlement"', 'damaged'],
  ['the app lock column', '"repeats_enabled"', '"lock_enabled"', 'damaged'],
  ['SQL in a column name', '"rxcui"', '"rxcui\\") --"', 'damaged'],
  ['an impossible date', '"2026-06-11"', '"2026-02-30"', 'damaged'],
  ['an unknown time zone', 'Europe/Berlin', 'Europe/Nowhere', 'damaged'],
  ['an invalid time inside JSON', '\\"08:00\\"', '\\"8 am\\"', 'damaged'],
  ['a short row', '"Metformin",', '', 'damaged'],
  ['a name that violates a CHECK constraint', '"Metformin"', '""', 'damaged'],
  ['doses without their medicine', /^{"tableName":"medicines".*/, '', 'damaged'],
  ['a medicine without its schedule', /^{"tableName":"schedules".*/, '', 'damaged'],
])('an authentic backup with %s is refused and changes nothing', async (_, pattern, replacement, code) => {
  const app = await createFastCryptoApp();
  const fileBytes = await createEditedBackup(app, (text) => text.replace(pattern, replacement));
  const initialFiles = hashStoredFiles(app.dataDirectory);
  await expect(restoreBackup(app, fileBytes)).rejects.toMatchObject({ code });
  expect(hashStoredFiles(app.dataDirectory)).toEqual(initialFiles);
});

test('an older backup gets the defaults of the tables and columns that it lacks', async () => {
  const app = await createFastCryptoApp();
  const olderSettings = JSON.stringify({
    tableName: 'settings',
    columnNames: ['id', 'schedule_time_zone'],
    rows: [[1, 'Europe/Berlin']],
  });
  const fileBytes = await createEditedBackup(app, (text) =>
    text.replace(/^{"tableName":"settings".*/, olderSettings).replace(/^{"tableName":"vital_types".*/, ''),
  );
  await restoreBackup(app, fileBytes);
  const records = await dumpRecords(app);
  expect(records).toMatchObject({
    settings: [{ default_snooze_minutes: 10 }],
    medicines: [{ name: 'Metformin' }],
  });
  expect(records.vital_types).toHaveLength(8);
});

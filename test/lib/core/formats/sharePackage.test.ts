import { readFileSync } from 'node:fs';

import { encodeUtf8 } from '@/lib/core/domain/bytes';
import { listChartReadings } from '@/lib/core/domain/sharing/followedVitals';
import { buildChartModel } from '@/lib/core/domain/vitals/chartModel';
import { appendUnit, formatReadingValues } from '@/lib/core/domain/vitals/formatVital';
import { encodeSharePackage, parseSharePackage } from '@/lib/core/formats/sharePackage';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { openPackage } from '@/lib/core/usecases/sharing/importPackage';
import { createBackupBytes, createFastCryptoApp, PASSCODE, restoreBackup } from '@/test/support/backup';
import { followPackage } from '@/test/support/sharing';

const TIMESTAMP = '2025-05-02T08:00Z';
const DOSE = { med: 'Metformin 500 mg', at: TIMESTAMP, state: 'taken' };
const READING = { type: 'Weight', unit: 'kg', v1: 71.2, at: TIMESTAMP };
const MINIMAL_PACKAGE = {
  profileId: '3f0c7a52-6f0e-4d43-9d0b-5a3c1e2b7f10',
  created: TIMESTAMP,
  label: 'Mum',
  periodDays: 7,
  doses: [DOSE],
  vitals: [READING],
};

const parseEditedPackage = (changes) =>
  parseSharePackage(encodeUtf8(JSON.stringify({ v: 1, ...MINIMAL_PACKAGE, ...changes })));

test('the version-1 package opens, with the content listed in docs/file-formats.md', async () => {
  const [, listing] = /## Share package[^]*?```json\n([^]*?)```/.exec(
    readFileSync('docs/file-formats.md', 'utf8'),
  );
  const fileBytes = new Uint8Array(readFileSync('test/fixtures/version-1/package.dosewren'));
  expect({ v: 1, ...(await openPackage(crypto, fileBytes, PASSCODE)) }).toEqual(JSON.parse(listing));
});

test('unknown fields, control characters and direction overrides are dropped', () => {
  const changes = { label: ' \u202EMum\0\n', extra: 1, doses: [{ ...DOSE, note: 'x' }] };
  expect(parseEditedPackage(changes)).toEqual(MINIMAL_PACKAGE);
});

test.each([
  ['a newer version with other fields', { v: 2, doses: undefined, vitals: {} }, 'newerVersion'],
  ['a million records', { doses: Array(1_000_000).fill(0) }, 'tooLarge'],
  ['no version', { v: undefined }, 'damaged'],
  ['a path as its profile id', { profileId: '../settings' }, 'damaged'],
  ['an invisible label', { label: '\u200B' }, 'damaged'],
  ['a long label', { label: 'a'.repeat(81) }, 'damaged'],
  ['a long period', { periodDays: 1e9 }, 'damaged'],
  ['an impossible date', { created: '2026-02-30T08:00Z' }, 'damaged'],
  ['a date in the year 0', { created: '0000-01-01T00:00+14:00' }, 'damaged'],
  ['a time without an offset', { created: '2026-06-10T08:00' }, 'damaged'],
  ['a long medicine name', { doses: [{ ...DOSE, med: 'a'.repeat(1_000_000) }] }, 'damaged'],
  ['an unknown state', { doses: [{ ...DOSE, state: 'constructor' }] }, 'damaged'],
  ['a missed dose with takenAt', { doses: [{ ...DOSE, state: 'missed', takenAt: TIMESTAMP }] }, 'damaged'],
  ['a huge value', { vitals: [{ ...READING, v1: 1e308 }] }, 'damaged'],
])('a package with %s is refused', (_, changes, code) => {
  expect(() => parseEditedPackage(changes)).toThrow(expect.objectContaining({ code }));
});

test('the sender and the follower have the same record limit', () => {
  const encodeDoses = (doseCount) =>
    encodeSharePackage({ ...MINIMAL_PACKAGE, doses: Array(doseCount).fill(DOSE) });
  expect(parseSharePackage(encodeDoses(19_999)).doses).toHaveLength(19_999);
  expect(() => encodeDoses(20_000)).toThrow(expect.objectContaining({ code: 'tooLarge' }));
});

test('unknown vitals and units are shown unconverted and apart, and survive a backup', async () => {
  const app = await createFastCryptoApp();
  savePreferences(app.context, { weightUnit: 'lb' });
  const vitals = [
    { ...READING, key: 'weight' },
    { ...READING, key: 'weight', unit: 'st', v1: 11.2 },
    { ...READING, key: '__proto__', type: '<b>$t(common.ok)', unit: '', v1: -999_999_999, v2: 5e-324 },
  ];
  const content = followPackage(app, parseEditedPackage({ label: '💊'.repeat(80), vitals }));
  const { formatter } = app.context;

  expect(
    content.vitals
      .map(
        ({ vital, latestReading }) =>
          `${vital.name} ${appendUnit(formatReadingValues(latestReading, vital.unit, formatter), vital.unit)}`,
      )
      .sort(),
  ).toEqual(['<b>$t(common.ok) -999999999/0', 'Weight 11.2 st', 'Weight 157.0 lb']);
  const points = content.vitals
    .flatMap(
      ({ vital, readings }) =>
        buildChartModel(vital, listChartReadings(readings, content.dateRange), formatter).series,
    )
    .flatMap((series) => series.points);
  expect(points.filter(({ y }) => y >= 0 && y <= 1)).toHaveLength(4);
  await expect(restoreBackup(app, await createBackupBytes(app))).resolves.toEqual({
    excludedCount: 0,
    unconfirmedCount: 0,
  });
});

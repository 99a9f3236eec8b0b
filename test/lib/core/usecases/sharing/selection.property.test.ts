import fc from 'fast-check';

import { decryptContainer } from '@/lib/core/crypto/container';
import { decodeUtf8 } from '@/lib/core/domain/bytes';
import { BUILT_IN_VITAL_KEYS } from '@/lib/core/domain/vitals/vital';
import { logAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { importPhoto } from '@/lib/core/usecases/photos/importPhoto';
import { saveReading } from '@/lib/core/usecases/vitals/readings';
import { fastCrypto } from '@/test/fakes/fastCrypto';
import { createFastCryptoApp } from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';
import { addShareProfile } from '@/test/support/sharing';
import { addCustomVital } from '@/test/support/vitals';

const TODAY = '2026-06-10';
const PERIOD_START_DATES = { 7: '2026-06-04', 30: '2026-05-12', 90: '2026-03-13' };
/** The first date of each period, the date before it, and today. */
const LOGGING_DATES = [
  '2026-03-12',
  '2026-03-13',
  '2026-05-11',
  '2026-05-12',
  '2026-06-03',
  '2026-06-04',
  TODAY,
];

async function addPrivateMedicine(app, index: number) {
  const isAsNeeded = index % 3 === 0;
  const medicine = addMedicine(app, {
    name: `Medicine ${index}`,
    strength: '5 mg',
    notes: 'PRIVATE note',
    rxcui: 'PRIVATE rxcui',
    photoFileName: (await importPhoto(app.context, 'library')).photoFileName,
    times: isAsNeeded
      ? []
      : ['00:00', '23:59'].map((time) => ({ time, amount: '1', instruction: 'PRIVATE instruction' })),
    asNeededAmount: isAsNeeded ? '1' : null,
  });
  return { ...medicine, isAsNeeded, label: `Medicine ${index} 5 mg` };
}

/** Logs every medicine and vital. Returns one entry per stored dose and reading. */
async function logHistory(app, medicines, vitalTypeIds) {
  const records = [];
  for (const [dateIndex, date] of LOGGING_DATES.entries()) {
    app.clock.setTime(`${date} ${dateIndex % 2 === 0 ? '23:59' : '00:00'}`);
    await app.runtime.synchronizer.synchronize();
    const takenAt = app.clock.getTime();
    for (const { id, label, isAsNeeded, applyAction } of medicines) {
      if (isAsNeeded) {
        logAsNeededDose(app.context, id);
        records.push({ sourceId: id, date, key: `${label} ${takenAt} taken` });
      } else {
        applyAction(dateIndex === 1 ? 'skip' : 'take', dateIndex % 2 === 0 ? '23:59' : '00:00');
      }
    }
    for (const typeId of vitalTypeIds) {
      const value1 = records.length;
      const value2 = typeId === 'bloodPressure' ? 70 : null;
      saveReading(app.context, {
        id: `PRIVATE ${value1}`,
        typeId,
        value1,
        value2,
        takenAt,
        timeZone: 'Europe/Berlin',
        note: 'PRIVATE note',
      });
      records.push({ sourceId: typeId, date, key: `${value1} ${takenAt}` });
    }
  }
  for (const { id, label, listDoses } of medicines) {
    for (const { localDate, scheduledAt, state } of listDoses()) {
      records.push({ sourceId: id, date: localDate, key: `${label} ${scheduledAt} ${state}` });
    }
  }
  return records;
}

test('a decrypted package holds the selected records of its period and nothing else', async () => {
  const app = await createFastCryptoApp({ now: '2026-03-11 12:00' });
  const medicines = await Promise.all([0, 1, 2, 3].map((index) => addPrivateMedicine(app, index)));
  const vitalTypeIds = [...BUILT_IN_VITAL_KEYS, addCustomVital(app, { targetMin: '400' }).id];
  const selection = fc.record({
    medicineIds: fc.subarray(medicines.map(({ id }) => id)),
    vitalTypeIds: fc.subarray(vitalTypeIds),
    periodDays: fc.constantFrom(7, 30, 90),
  });
  // Sampled in advance, because each profile must exist before the later items and the history do.
  const profiles = fc
    .sample(selection, 50)
    .map((fields) => addShareProfile(app, { ...fields, followerLabel: 'PRIVATE follower' }));
  const laterMedicines = [await addPrivateMedicine(app, 5), await addPrivateMedicine(app, 6)];
  const laterVitalTypeId = addCustomVital(app, { name: 'PRIVATE vital' }).id;
  const records = await logHistory(
    app,
    [...medicines, ...laterMedicines],
    [...vitalTypeIds, laterVitalTypeId],
  );
  expect(records.length).toBeGreaterThan(600);

  for (const { draft, sendFile, getPasscode } of profiles) {
    const { bytes, fileName } = await sendFile();
    const chunks = await decryptContainer(fastCrypto, bytes, {
      kind: 'sharePackage',
      passcode: getPasscode(),
    });
    const plaintext = chunks.map(decodeUtf8).join('');
    const { doses, vitals, ...header } = JSON.parse(plaintext);
    const selectedIds = [...draft.medicineIds, ...draft.vitalTypeIds];
    const expectedKeys = records
      .filter(
        ({ sourceId, date }) =>
          selectedIds.includes(sourceId) && date >= PERIOD_START_DATES[draft.periodDays] && date <= TODAY,
      )
      .map(({ key }) => key);

    expect(fileName + plaintext).not.toContain('PRIVATE');
    expect(header).toEqual({
      v: 1,
      profileId: draft.id,
      created: `${TODAY}T23:59:00+02:00`,
      label: 'Mum',
      periodDays: draft.periodDays,
    });
    expect(
      [
        ...doses.map(({ med, at, state }) => `${med} ${Date.parse(at)} ${state}`),
        ...vitals.map(({ v1, at }) => `${v1} ${Date.parse(at)}`),
      ].sort(),
    ).toEqual(expectedKeys.sort());
    const undocumentedFields = [
      ...doses.map(({ med, at, state, takenAt, amount, asNeeded, ...otherFields }) => otherFields),
      ...vitals.map(({ type, key, unit, v1, v2, at, ...otherFields }) => otherFields),
    ];
    expect(undocumentedFields.flatMap(Object.keys)).toEqual([]);
  }
});

import fc from 'fast-check';
import Papa from 'papaparse';

import { decodeUtf8 } from '@/lib/core/domain/bytes';
import { encodeCsvRows, escapeCsvText } from '@/lib/core/formats/csv';
import { exportDoses } from '@/lib/core/usecases/backup/exportDoses';
import { exportReadings } from '@/lib/core/usecases/backup/exportReadings';
import { saveReading } from '@/lib/core/usecases/vitals/readings';
import { LOCALES } from '@/test/fakes/locales';
import { addSampleRecords } from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

function readSharedLines({ services }) {
  return Buffer.from(services.fileSharing.sharedFiles[0].bytes).toString().split('\r\n');
}

test('the dose export lists due, missed and as-needed doses in order, each with the strength that it had', async () => {
  const app = await createTestApp();
  const { metformin } = await addSampleRecords(app);
  metformin.saveEdit({ strength: '850 mg' });
  await app.relaunch('2026-06-11 08:30');

  await exportDoses(app.context);
  expect(app.services.fileSharing.sharedFiles[0]).toMatchObject({
    fileName: 'Dosewren-doses-2026-06-11-0830.csv',
    mimeType: 'text/csv',
  });
  expect(readSharedLines(app)).toEqual([
    '\uFEFFDate,Scheduled time,Medicine,Strength,Amount,Status,Taken at,Logged from,Time zone',
    '2026-06-10,07:30,Alendronate,,,Missed,,,Europe/Berlin',
    '2026-06-10,08:00,Metformin,500 mg,2 tablets,Taken,2026-06-10 08:05,App,Europe/Berlin',
    '2026-06-10,,Salbutamol,,2 puffs,Taken as needed,2026-06-10 08:05,App,Europe/Berlin',
    '2026-06-10,20:00,Metformin,850 mg,2 tablets,Missed,,,Europe/Berlin',
    '2026-06-11,08:00,Metformin,850 mg,2 tablets,Not logged,,,Europe/Berlin',
    '',
  ]);
});

test('user input is escaped', async () => {
  const app = await createTestApp();
  addMedicine(app, { name: '=SUM(1,2) "Süß"', strength: '+5', amount: '1/2' }).applyAction('skip', '08:00');
  await exportDoses(app.context);
  expect(readSharedLines(app)[1]).toBe(
    `2026-06-10,08:00,"'=SUM(1,2) ""Süß""",'+5,'1/2,Skipped,,App,Europe/Berlin`,
  );
});

test('with a decimal comma, the reading export uses semicolons and keeps negative values numeric', async () => {
  const app = await createTestApp({ languageTag: 'de-DE' });
  await addSampleRecords(app);
  const takenAt = app.clock.getTime();
  saveReading(app.context, {
    id: 'reading-3',
    typeId: 'custom',
    value1: -2.5,
    value2: null,
    takenAt,
    timeZone: 'Asia/Tokyo',
    note: '@home',
  });

  await exportReadings(app.context);
  expect(readSharedLines(app)).toEqual([
    '\uFEFFDate;Time;Vital;Value;Diastolic;Unit;Note;Time zone',
    '2026-06-10;08:05;Blood pressure;124;79;mmHg;After a walk;Europe/Berlin',
    '2026-06-10;08:05;Weight;157,3;;lb;;Europe/Berlin',
    "2026-06-10;15:05;Peak flow;-2,5;;L/min;'@home;Asia/Tokyo",
    '',
  ]);
});

test('an export without records opens no share sheet', async () => {
  const { context, services } = await createTestApp();
  expect([await exportDoses(context), await exportReadings(context)]).toEqual(['empty', 'empty']);
  expect(services.fileSharing.sharedFiles).toEqual([]);
});

test('no cell starts a formula, whichever delimiter the spreadsheet assumes', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@＝,;\t\r\n" a1') });
  const locale = fc.constantFrom(...Object.values(LOCALES));
  fc.assert(
    fc.property(
      fc.array(text),
      locale,
      fc.constantFrom(',', ';', '\t'),
      (texts, localeSettings, delimiter) => {
        const csvText = decodeUtf8(
          encodeCsvRows([['2026-06-10', ...texts.map(escapeCsvText)]], localeSettings),
        );
        return Papa.parse<string[]>(csvText, { delimiter })
          .data.flat()
          .every((cell) => !/^[=+\-@＝]/.test(cell));
      },
    ),
    { numRuns: 1000 },
  );
});

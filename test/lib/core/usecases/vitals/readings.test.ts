import { formatReadingValues } from '@/lib/core/domain/vitals/formatVital';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { createReadingEditor, removeReading, saveReading } from '@/lib/core/usecases/vitals/readings';
import { readVitalDetail } from '@/lib/core/usecases/vitals/readVitalDetail';
import { readVitalsOverview } from '@/lib/core/usecases/vitals/readVitalsOverview';
import { createTestApp } from '@/test/support/testApp';
import { addCustomVital, addReading, editReading } from '@/test/support/vitals';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

function listDisplayedValues(typeId: string, earlierReadingCount = 0) {
  const detail = readVitalDetail(app.context, typeId, 7, earlierReadingCount);
  return detail?.listedReadings.map((reading) =>
    formatReadingValues(reading, detail.vital.unit, app.context.formatter),
  );
}

test.each([
  ['bloodSugar', 'mmol/L', '12,8', 230.6048],
  ['bloodSugar', 'mmol/L', ' 12.8 ', 230.6048],
  ['bloodSugar', 'mmol/L', '\u202d12.8\u202c\n', 230.6048],
  ['cholesterol', 'mmol/L', '5', 193.35],
  ['weight', 'lb', '100', 45.359237],
  ['temperature', '°F', '98.6', 37],
])('%s in %s stores %j as %d', (typeId, unitSymbol, value1, expected) => {
  addReading(app, typeId, { unitSymbol, value1 });
  expect(readVitalDetail(app.context, typeId, 7)?.latestReading?.value1).toBeCloseTo(expected, 9);
});

test.each([
  ['bloodSugar', 'mg/dL', '20', '600', 1],
  ['bloodSugar', 'mmol/L', '1.2', '33.3', 0.1],
  ['cholesterol', 'mg/dL', '50', '1000', 1],
  ['cholesterol', 'mmol/L', '1.3', '25.8', 0.1],
  ['hba1c', '%', '3.0', '20.0', 0.1],
  ['heartRate', 'bpm', '25', '250', 1],
  ['oxygenSaturation', '%', '50', '100', 1],
  ['weight', 'kg', '1.0', '400.0', 0.1],
  ['weight', 'lb', '2.3', '881.8', 0.1],
  ['temperature', '°C', '30.0', '45.0', 0.1],
  ['temperature', '°F', '86.0', '113.0', 0.1],
])('%s in %s accepts exactly its stated limits, %s to %s', (typeId, unitSymbol, min, max, step) => {
  const getError = (value) =>
    addReading(app, typeId, { unitSymbol, value1: Number(value).toFixed(1) }).errors.value1;
  const message = expect.stringMatching(`^Enter a value from ${min} to ${max} ?${unitSymbol}.$`);
  expect([Number(min) - step, min, max, Number(max) + step].map(getError)).toEqual([
    message,
    undefined,
    undefined,
    message,
  ]);
});

test.each([
  ['120', '130', { value2: 'Diastolic must be below systolic.' }],
  ['120.04', '120', { value2: 'Diastolic must be below systolic.' }],
  ['120', '120', { value2: 'Diastolic must be below systolic.' }],
  [
    '261',
    '29',
    { value1: 'Enter a value from 50 to 260 mmHg.', value2: 'Enter a value from 30 to 160 mmHg.' },
  ],
  ['12', '80', { value1: 'Enter a value from 50 to 260 mmHg.' }],
  ['120/80', '70', { value1: 'Use only digits, with one comma or point for decimals.' }],
  ['120/80/64', '80', { value1: 'Use only digits, with one comma or point for decimals.' }],
  ['120/130', '', { value2: 'Diastolic must be below systolic.' }],
  ['', '80', { value1: 'Enter a number.' }],
  [
    '1,200',
    ' ',
    { value1: '1,200 could mean 1200 or 1.2. Type the one you mean.', value2: 'Enter a number.' },
  ],
])('blood pressure %j/%j is rejected', (value1, value2, expectedErrors) => {
  expect(addReading(app, 'bloodPressure', { value1, value2 }).errors).toEqual(expectedErrors);
  expect(listDisplayedValues('bloodPressure')).toEqual([]);
});

test.each([
  ['120/80', ''],
  [' 120 / 80 ', '80'],
])('blood pressure typed as %j and %j stores 120/80', (value1, value2) => {
  expect(addReading(app, 'bloodPressure', { value1, value2 })).toMatchObject({ value1: 120, value2: 80 });
  expect(addReading(app, 'bloodSugar', { value1, value2 }).errors.value1).toMatch(/^Use only digits/);
});

test.each([
  ['50', '30', []],
  ['260', '160', []],
  ['49', '30', ['value1']],
  ['260', '161', ['value2']],
])('blood pressure %s/%s has errors in %j', (value1, value2, expectedFields) => {
  expect(Object.keys(addReading(app, 'bloodPressure', { value1, value2 }).errors)).toEqual(expectedFields);
});

test('switching units and editing only the note leave the value and time unchanged', () => {
  app.clock.setTime(app.clock.getTime() + 12_345);
  const reading = addReading(app, 'bloodSugar', { value1: '8.1' });
  savePreferences(app.context, { concentrationUnit: 'mg/dL' });
  expect(listDisplayedValues('bloodSugar')).toEqual(['146']);
  expect(editReading(app, reading.id, { note: ' fasting ' })).toEqual({ ...reading, note: 'fasting' });
  savePreferences(app.context, { concentrationUnit: 'mmol/L' });
  expect(listDisplayedValues('bloodSugar')).toEqual(['8.1']);
});

test('selecting another unit while editing reinterprets the number', () => {
  const { id } = addReading(app, 'weight', { value1: '160' });
  editReading(app, id, { unitSymbol: 'lb' });
  expect(listDisplayedValues('weight')).toEqual(['72.6']);
});

test('a future time is rejected', () => {
  expect(addReading(app, 'weight', { value1: '70', takenAt: '2026-06-10 07:01' }).errors).toEqual({
    takenAt: 'This time is in the future. Choose now or earlier.',
  });
});

test('a reading in the repeated hour of DST keeps its instant and zone when edited after travel', () => {
  const takenAt = Date.parse('2026-10-25T01:30Z');
  app.clock.setTime(takenAt);
  const { id } = addReading(app, 'weight', { value1: '70' });
  app.clock.setTimeZone('America/Los_Angeles');
  expect(editReading(app, id, { value1: '71' })).toMatchObject({ takenAt, timeZone: 'Europe/Berlin' });
});

test('a custom vital never hides typed decimals', () => {
  const { id } = addCustomVital(app, { decimalCount: 1 });
  for (const value1 of ['2', '2.55', '-0']) addReading(app, id, { value1 });
  expect(listDisplayedValues(id)).toEqual(['0.0', '2.55', '2.0']);
});

test('saving a reading twice stores one, and removing it stores none', () => {
  const { errors, ...reading } = addReading(app, 'heartRate', { value1: '64' });
  saveReading(app.context, reading);
  expect(listDisplayedValues('heartRate')).toEqual(['64']);
  removeReading(app.context, reading.id);
  expect(listDisplayedValues('heartRate')).toEqual([]);
});

test('a period starts at local midnight, and earlier readings are listed on request', () => {
  addReading(app, 'heartRate', { value1: '62', takenAt: '2026-06-04 00:00' });
  addReading(app, 'heartRate', { value1: '61', takenAt: '2026-06-03 23:59' });
  addReading(app, 'heartRate', { value1: '60', takenAt: '2020-01-01 08:00' });
  expect(listDisplayedValues('heartRate')).toEqual(['62']);
  expect(listDisplayedValues('heartRate', 1)).toEqual(['62', '61']);
  expect(
    [1, 2].map((count) => readVitalDetail(app.context, 'heartRate', 7, count)?.hasEarlierReadings),
  ).toEqual([true, false]);
});

test('a reading saved while the clock was ahead is listed but not charted', () => {
  addReading(app, 'heartRate', { value1: '64' });
  app.clock.setTime('2026-06-08 07:00');
  expect(listDisplayedValues('heartRate')).toEqual(['64']);
  expect(readVitalDetail(app.context, 'heartRate', 7)?.chartReadings).toEqual([]);
});

test('logged vitals are listed first, and the form preselects the one logged last', () => {
  expect(createReadingEditor(app.context)?.vital.id).toBe('bloodPressure');
  addReading(app, 'temperature', { value1: '37' });
  addReading(app, 'weight', { value1: '70', takenAt: '2026-06-09 07:00' });
  expect(createReadingEditor(app.context)?.vital.id).toBe('temperature');
  const typeIds = readVitalsOverview(app.context).rows.map(({ vital }) => vital.id);
  expect(typeIds.slice(0, 3)).toEqual(['weight', 'temperature', 'bloodPressure']);
});

import { countReadings } from '@/lib/core/db/vitalReadings';
import { formatRanges } from '@/lib/core/domain/vitals/formatVital';
import { isReadingOutsideTarget, type Vital } from '@/lib/core/domain/vitals/resolveVital';
import { MAX_CUSTOM_VITAL_COUNT } from '@/lib/core/domain/vitals/vital';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import {
  readEnabledVitals,
  readVital,
  removeCustomVital,
  setVitalEnabled,
} from '@/lib/core/usecases/vitals/vitalTypes';
import { createTestApp } from '@/test/support/testApp';
import { addCustomVital, addReading, editReading, editVitalType } from '@/test/support/vitals';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

const getVital = (typeId: string) => readVital(app.context, typeId) as Vital;

function describeTarget(typeId: string) {
  const { targets, unit } = getVital(typeId);
  return formatRanges(targets, unit, app.context.formatter, app.context.translateText);
}

test('the eight built-in vitals start without targets, in the units of the region', () => {
  const vitals = readEnabledVitals(app.context);
  expect(vitals.map(({ unit }) => unit.symbol)).toEqual([
    'mmHg',
    'mmol/L',
    '%',
    'mmol/L',
    'kg',
    'bpm',
    '%',
    '°C',
  ]);
  expect(vitals.map(({ id }) => describeTarget(id))).toEqual(Array(8).fill(null));
});

test('a relaunch keeps units, targets and a disabled vital with its readings', async () => {
  savePreferences(app.context, { weightUnit: 'lb' });
  editVitalType(app, 'weight', { targetMax: '160' });
  addReading(app, 'weight', { value1: '170' });
  setVitalEnabled(app.context, 'weight', false);
  await app.relaunch();
  expect(readEnabledVitals(app.context).map(({ id }) => id)).not.toContain('weight');
  expect(describeTarget('weight')).toBe('up to 160.0 lb');
  expect(countReadings(app.context.database, 'weight')).toBe(1);
});

test('blood pressure has one target per value', () => {
  editVitalType(app, 'bloodPressure', { target2Min: '65' });
  expect(describeTarget('bloodPressure')).toBe('diastolic at least 65 mmHg');
  editVitalType(app, 'bloodPressure', { targetMin: '110', targetMax: '135', target2Max: '85' });
  expect(describeTarget('bloodPressure')).toBe('110–135 over 65–85 mmHg');
  const isOutsideTarget = (value1, value2) =>
    isReadingOutsideTarget({ value1, value2 }, getVital('bloodPressure'));
  expect([isOutsideTarget(135, 65), isOutsideTarget(136, 70), isOutsideTarget(120, 86)]).toEqual([
    false,
    true,
    true,
  ]);
});

test.each([
  [{ targetMax: '130', target2Max: '80' }, 'up to 130/80 mmHg'],
  [{ targetMin: '90', target2Min: '60' }, 'at least 90/60 mmHg'],
  [{ targetMin: '120', targetMax: '120', target2Min: '80', target2Max: '80' }, '120/80 mmHg'],
  [{ targetMax: '130', target2Min: '60' }, 'systolic up to 130, diastolic at least 60 mmHg'],
  [{ targetMax: '130', target2Min: '60', target2Max: '80' }, 'systolic up to 130, diastolic 60–80 mmHg'],
])('the blood pressure target %j reads "%s"', (formValues, expectedText) => {
  editVitalType(app, 'bloodPressure', formValues);
  expect(describeTarget('bloodPressure')).toBe(expectedText);
});

test('a target is typed in the current unit, and saving it unchanged in another does not round it', () => {
  expect(editVitalType(app, 'bloodSugar', { targetMax: '126' }).errors).toEqual({
    targetMax: 'Enter a value from 1.2 to 33.3 mmol/L.',
  });
  editVitalType(app, 'bloodSugar', { targetMin: '4' });
  savePreferences(app.context, { concentrationUnit: 'mg/dL' });
  expect(editVitalType(app, 'bloodSugar', {}).targetMin).toBeCloseTo(72.064, 9);
  expect(describeTarget('bloodSugar')).toBe('at least 72 mg/dL');
  expect(isReadingOutsideTarget({ value1: 72, value2: null }, getVital('bloodSugar'))).toBe(false);
});

test('a target never rejects a value, but an allowed range rejects a new one', () => {
  const { id } = addCustomVital(app, { targetMin: '400', targetMax: '600' });
  const reading = addReading(app, id, { value1: '350' });
  expect(reading.errors).toEqual({});
  editVitalType(app, id, { allowedMin: '360' });
  expect(addReading(app, id, { value1: '350' }).errors).toEqual({ value1: 'Enter 360 L/min or more.' });
  expect(editReading(app, reading.id, { note: 'morning' }).errors).toEqual({});
});

test('a custom vital accepts any number until it has an allowed range, whose bounds are inclusive', () => {
  const { id } = addCustomVital(app);
  const values = ['-40', '0', '9', '10', '900', '901', '1000000'];
  const listAcceptedValues = () => values.filter((value1) => !addReading(app, id, { value1 }).errors.value1);
  expect(listAcceptedValues()).toEqual(values);
  editVitalType(app, id, { allowedMin: '10', allowedMax: '900' });
  expect(listAcceptedValues()).toEqual(['10', '900']);
});

test('the unit of a custom vital is locked once it has readings', () => {
  const { id } = addCustomVital(app);
  editVitalType(app, id, { unit: 'L/s' });
  addReading(app, id, { value1: '6' });
  expect(() => editVitalType(app, id, { unit: 'L/min' })).toThrow('cannot change while it has readings');
  editVitalType(app, id, { name: 'PEF' });
  expect(getVital(id)).toMatchObject({ name: 'PEF', unit: { symbol: 'L/s' } });
  expect(countReadings(app.context.database, id)).toBe(1);
});

test.each([
  [{ name: '  ' }, { name: 'Enter a name.' }],
  [{ name: 'x'.repeat(81) }, { name: 'Use at most 80 characters. This has 81.' }],
  [{ name: ' blood  PRESSURE' }, { name: 'There is already a vital with this name.' }],
  [{ targetMin: '600', targetMax: '400' }, { targetMax: '“To” cannot be less than “From”.' }],
  [{ targetMin: '5', allowedMin: '10' }, { targetMin: 'Keep the target within the allowed values.' }],
  [{ targetMin: '1 000', allowedMin: '10' }, { targetMin: 'Leave out the separators between thousands.' }],
])('a custom vital with %j is rejected', (fields, expectedErrors) => {
  expect(addCustomVital(app, fields).errors).toEqual(expectedErrors);
});

test('removing a custom vital removes its readings, and a built-in vital cannot be removed', () => {
  const { id } = addCustomVital(app);
  addReading(app, id, { value1: '350' });
  removeCustomVital(app.context, id);
  expect(countReadings(app.context.database, id)).toBe(0);
  expect(() => removeCustomVital(app.context, 'weight')).toThrow('must identify a custom vital');
});

test('the number of custom vitals is limited', () => {
  app.context.runTransaction(() => {
    for (let index = 0; index < MAX_CUSTOM_VITAL_COUNT; index += 1)
      addCustomVital(app, { name: `Vital ${index}` });
  });
  expect(() => addCustomVital(app)).toThrow(RangeError);
});

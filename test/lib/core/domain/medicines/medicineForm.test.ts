import fc from 'fast-check';

import { createMedicineDraft } from '@/dev/fixtures/medicineDrafts';
import { createMedicineFormValues, createMedicineSchema } from '@/lib/core/domain/medicines/medicineForm';
import { createScheduledTimeSchema } from '@/lib/core/domain/schedules/scheduleForm';
import { readMedicineEditor } from '@/lib/core/usecases/medicines/readMedicineEditor';
import { saveMedicine } from '@/lib/core/usecases/medicines/saveMedicine';
import { translateText } from '@/lib/i18n';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

const DEFAULT_VALUES = createMedicineFormValues(createMedicineDraft('2026-06-10'));
const HOURLY_TIMES = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

const createTimes = (times: string[]) => times.map((time) => ({ time, amount: null, instruction: null }));

function parseForm(changes = {}, scheduleChanges = {}, timesInUse: string[] = []) {
  const schedule = { ...DEFAULT_VALUES.schedule, ...scheduleChanges };
  const { data, error } = createMedicineSchema(timesInUse, translateText).safeParse({
    ...DEFAULT_VALUES,
    ...changes,
    schedule,
  });
  const errors = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [],
  );
  return { draft: data, errors };
}

test.each([
  {},
  { weekdays: [1, 3], strength: '500 mg', amount: '2 tablets', notes: 'Line 1\nLine 2' },
  { intervalDays: 3, endDate: '2026-06-10', alarmEnabled: false, alarmTone: 3, snoozeMinutes: 15 },
  { times: [], asNeededAmount: '2 puffs', form: 'inhaler', rxcui: '435', photoFileName: 'photo' },
])('an unchanged form returns its draft: %j', (options) => {
  const draft = createMedicineDraft('2026-06-10', options);
  expect(createMedicineSchema([], translateText).parse(createMedicineFormValues(draft))).toEqual(draft);
});

test('pasted text gives the same draft as typed text', () => {
  const { draft } = parseForm({
    name: '\uFEFF Vita\u00ADmine\u0301\u00A0\t D3\u200B\r\n',
    strength: '   ',
    notes: ' First\r\n\r\nSecond\u0000 ',
  });
  expect(draft).toMatchObject({ name: 'Vitaminé D3', strength: null, notes: 'First\n\nSecond' });
});

test('every invalid field is reported in one pass', () => {
  const { errors } = parseForm(
    { name: ' \u200B', notes: 'x'.repeat(2001) },
    { kind: 'weekdays', times: [], endDate: '2026-06-09' },
  );
  expect(errors).toEqual({
    name: 'Enter the medicine’s name.',
    notes: 'Use at most 2,000 characters. This has 2,001.',
    'schedule.times': 'Add at least one time.',
    'schedule.weekdays': 'Choose at least one day.',
    'schedule.endDate': 'The last day cannot be before the start date.',
  });
});

test('length limits are inclusive and count code points', () => {
  expect(parseForm({ name: '💊'.repeat(80), notes: 'x'.repeat(2000) }).errors).toEqual({});
  expect(parseForm({ name: 'x'.repeat(81) }).errors).toEqual({
    name: 'Use at most 80 characters. This has 81.',
  });
});

test.each(['', '0', '366', '1.5', '1,5', '-2', '1e1', '2 weeks'])(
  'intervalDays %j is rejected',
  (intervalDays) => {
    expect(parseForm({}, { kind: 'interval', intervalDays }).errors).toEqual({
      'schedule.intervalDays': 'Enter a whole number of days from 1 to 365.',
    });
  },
);

test.each([
  ['1', 1],
  [' 365 ', 365],
  ['07', 7],
  ['２８', 28],
])('intervalDays %j is %i', (intervalDays, expectedDayCount) => {
  expect(parseForm({}, { kind: 'interval', intervalDays }).draft.schedule.intervalDays).toBe(
    expectedDayCount,
  );
});

test('times and weekdays are sorted, and the fields of other kinds are ignored', () => {
  const { draft } = parseForm(
    {},
    {
      kind: 'weekdays',
      weekdays: [7, 1],
      times: createTimes(['20:00', '08:00']),
      intervalDays: 'x',
      asNeededAmount: '1',
    },
  );
  expect(draft.schedule).toMatchObject({
    weekdays: [1, 7],
    times: createTimes(['08:00', '20:00']),
    intervalDays: null,
    asNeededAmount: null,
  });
  expect(parseForm({}, { kind: 'asNeeded' }).draft.schedule.times).toEqual([]);
});

test('the limit of 24 times counts distinct times across medicines', () => {
  expect(parseForm({}, { times: createTimes(HOURLY_TIMES) }, HOURLY_TIMES).errors).toEqual({});
  expect(parseForm({}, { times: createTimes(['08:30']) }, HOURLY_TIMES).errors).toEqual({
    'schedule.times': expect.stringContaining('up to 24 different times'),
  });
});

test('a time that the schedule already has is rejected', () => {
  const { error } = createScheduledTimeSchema(['08:00'], translateText).safeParse({
    time: '08:00',
    amount: '',
    instruction: '',
  });
  expect(error.issues).toMatchObject([
    { path: ['time'], message: expect.stringContaining('already has a dose') },
  ]);
});

test('any text that the form accepts is stored unchanged', async () => {
  const app = await createTestApp();
  const { id } = addMedicine(app, { times: [] });
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 90, size: 'max' }),
    fc.string({ unit: 'binary-ascii' }),
  );
  fc.assert(
    fc.property(text, text, (name, notes) => {
      const { draft } = parseForm({ name, notes }, { kind: 'asNeeded' });
      fc.pre(draft !== undefined);
      saveMedicine(app.context, id, draft);
      expect(readMedicineEditor(app.context, id).draft).toEqual(draft);
    }),
    { numRuns: 40 },
  );
});

import { createMedicineDraft } from '@/dev/fixtures/medicineDrafts';
import { describeFrequency, describeTimes } from '@/lib/core/domain/schedules/describeSchedule';
import { createTextContext } from '@/test/support/textContext';

const createSchedule = (options) => createMedicineDraft('2026-06-10', options).schedule;

test.each([
  [{}, 'Every day'],
  [{ intervalDays: 1 }, 'Every day'],
  [{ intervalDays: 28 }, 'Every 28 days'],
  [{ weekdays: [3] }, 'Every Wednesday'],
  [{ weekdays: [1, 3, 7] }, 'Every Mon, Wed, Sun'],
  [{ weekdays: [1, 2, 3, 4, 5, 6, 7] }, 'Every day'],
  [{ times: [] }, 'As needed'],
])('describeFrequency of %j is %j', (options, expectedText) => {
  expect(describeFrequency(createSchedule(options), createTextContext())).toBe(expectedText);
});

test('describeFrequency starts the week as the locale does', () => {
  expect(describeFrequency(createSchedule({ weekdays: [1, 7] }), createTextContext('en-US'))).toBe(
    'Every Sun, Mon',
  );
});

test('describeTimes includes amounts and instructions', () => {
  const times = [{ time: '08:00', amount: '2 tablets', instruction: 'with breakfast' }, '20:00'];
  expect(describeTimes(createSchedule({ times }), createTextContext())).toEqual([
    '08:00, 2 tablets, with breakfast',
    '20:00',
  ]);
  expect(
    describeTimes(createSchedule({ times: [], asNeededAmount: '2 puffs' }), createTextContext()),
  ).toEqual(['2 puffs']);
});

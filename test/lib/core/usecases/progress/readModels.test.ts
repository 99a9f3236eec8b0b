import { seedDoseHistory } from '@/dev/fixtures/doseHistory';
import { logAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { buildPeriodDetails, readPeriodCounts } from '@/lib/core/usecases/progress/periodDetails';
import { readAdherenceSummary } from '@/lib/core/usecases/progress/readAdherenceSummary';
import { readCalendarMonth } from '@/lib/core/usecases/progress/readCalendarMonth';
import { readDayDoses } from '@/lib/core/usecases/progress/readDayDoses';
import { readProgressEmptyReason } from '@/lib/core/usecases/progress/readProgressEmptyReason';
import { readYearTrend } from '@/lib/core/usecases/progress/readYearTrend';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

async function createHistory(dayCount: number) {
  const { context } = await createTestApp({ now: '2026-06-10 07:00' });
  seedDoseHistory(context, { regimen: [{}], dayCount, streakDayCount: dayCount });
  return context;
}

test('bars are daily up to 30 days, weekly at 90 days and monthly in the trend', async () => {
  const context = await createHistory(400);
  const seriesList = [
    readAdherenceSummary(context, null, 30).series,
    readAdherenceSummary(context, null, 90).series,
    readYearTrend(context),
  ];
  const describeBar = (bar) => `${bar.startDate}/${bar.endDate} ${bar.takenCount}`;
  expect(
    seriesList.map(({ unit, bars }) => [unit, bars.length, describeBar(bars[0]), describeBar(bars.at(-1))]),
  ).toEqual([
    ['day', 30, '2026-05-12/2026-05-12 2', '2026-06-10/2026-06-10 0'],
    ['week', 13, '2026-03-13/2026-03-18 12', '2026-06-04/2026-06-10 12'],
    ['month', 12, '2025-07-01/2025-07-31 62', '2026-06-01/2026-06-30 18'],
  ]);
});

test.each([
  [43, null],
  [44, 100],
])('with %i days of history, the percentage of the previous 30 days is %p', async (dayCount, expected) => {
  const context = await createHistory(dayCount);
  const details = buildPeriodDetails(readAdherenceSummary(context, null, 30), readPeriodCounts(context, 30));
  expect(details.previousPercentage).toBe(expected);
});

test('the calendar gives each day its status', async () => {
  const app = await createTestApp({ now: '2026-06-10 21:00' });
  const medicine = addMedicine(app);
  medicine.applyAction('take', '20:00');
  app.clock.setTime('2026-06-11 08:00');
  medicine.applyAction('take', '08:00');
  await app.relaunch('2026-06-13 08:00');
  medicine.applyAction('skip', '08:00');

  const statuses = readCalendarMonth(app.context, null).days.map(({ status }) => status);
  expect(statuses.slice(8, 14)).toEqual(['noDoses', 'allTaken', 'someTaken', 'noneTaken', 'open', 'future']);
});

test.each([
  ['2026-05-01', '2026-05-01'],
  ['2026-04-01', '2026-06-01'],
  ['2026-07-01', '2026-06-01'],
])('with a history from May, a request for %s shows %s', async (requestedMonth, month) => {
  expect(readCalendarMonth(await createHistory(20), requestedMonth)).toMatchObject({
    month,
    firstMonth: '2026-05-01',
    lastMonth: '2026-06-01',
  });
});

test('a day lists as-needed doses by their local date and omits expired doses', async () => {
  const app = await createTestApp({ now: '2026-06-10 12:00' });
  addMedicine(app);
  const asNeededMedicine = addMedicine(app, { name: 'Salbutamol', times: [] });
  app.clock.setTime('2026-06-11 00:30');
  logAsNeededDose(app.context, asNeededMedicine.id);

  expect(readDayDoses(app.context, '2026-06-10')).toMatchObject({
    records: [{ dose: { localTime: '20:00' } }],
    asNeededDoses: [],
  });
  expect(readDayDoses(app.context, '2026-06-11')?.asNeededDoses).toMatchObject([
    { medicineName: 'Salbutamol' },
  ]);
});

test('a link to an invalid or future date has no day', async () => {
  const context = await createHistory(1);
  for (const date of ['2026-06-11', '2026-02-30', '2026-6-1', '0000-01-01', '', 'today'])
    expect(readDayDoses(context, date)).toBeNull();
  expect(readDayDoses(context, '1970-01-01')).toMatchObject({ counts: null, records: [] });
});

test('Progress is empty until a medicine has a schedule', async () => {
  const app = await createTestApp();
  expect(readProgressEmptyReason(app.context)).toBe('noMedicines');
  addMedicine(app, { name: 'Salbutamol', times: [] });
  expect(readProgressEmptyReason(app.context)).toBe('onlyAsNeeded');
  addMedicine(app).setStatus('paused');
  expect(readProgressEmptyReason(app.context)).toBeNull();
});

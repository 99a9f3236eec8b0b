import { seedDoseHistory } from '@/dev/fixtures/doseHistory';
import { calculateAdherencePercentage } from '@/lib/core/domain/adherence/adherence';
import { correctDose } from '@/lib/core/usecases/doses/correctDose';
import { logAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { readAdherenceSummary } from '@/lib/core/usecases/progress/readAdherenceSummary';
import { readStreak } from '@/lib/core/usecases/progress/readStreak';
import { switchToPhoneTimeZone } from '@/lib/core/usecases/travel/switchTimeZone';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp, type TestApp } from '@/test/support/testApp';

/** Takes every dose on time for `dayCount` days from 2026-06-10. */
async function createStreak(dayCount: number, times = ['08:00', '20:00']) {
  const app = await createTestApp({ now: '2026-06-10 07:00' });
  const medicine = addMedicine(app, { times });
  for (const { scheduledAt, localTime } of medicine.listDoses().slice(0, dayCount * times.length)) {
    app.clock.setTime(scheduledAt);
    medicine.applyAction('take', localTime);
  }
  return { app, medicine };
}

function readFigures({ context }: TestApp) {
  const { currentStreakDays, bestStreakDays } = readStreak(context, null);
  const percentage = calculateAdherencePercentage(readAdherenceSummary(context, null, 30).counts);
  return { current: currentStreakDays, best: bestStreakDays, percentage };
}

test('a missed day resets the streak, and correcting it restores the streak', async () => {
  const { app, medicine } = await createStreak(3);
  await app.relaunch('2026-06-14 12:00');
  expect(readFigures(app)).toEqual({ current: 0, best: 3, percentage: 75 });

  for (const doseKey of ['2026-06-13 08:00', '2026-06-13 20:00'])
    correctDose(app.context, medicine.getDoseId(doseKey), {
      state: 'taken',
      takenAt: parseWallTime(doseKey),
    });
  expect(readFigures(app)).toEqual({ current: 4, best: 4, percentage: 100 });
});

test.each(['08:00', '19:59'])(
  'three full days and a missed one give 0 and 75%% at %s on day five',
  async (time) => {
    const { app } = await createStreak(3);
    await app.relaunch(`2026-06-14 ${time}`);
    expect(readFigures(app)).toEqual({ current: 0, best: 3, percentage: 75 });
  },
);

test('today adds to the streak once all its doses are taken, and Undo removes it', async () => {
  const { app, medicine } = await createStreak(3);
  expect(readFigures(app)).toMatchObject({ current: 3, best: 3 });
  medicine.applyAction('undo', '20:00');
  expect(readFigures(app)).toEqual({ current: 2, best: 2, percentage: 100 });
});

test('a dose skipped today does not break the streak before tomorrow', async () => {
  const { app, medicine } = await createStreak(3);
  app.clock.setTime('2026-06-13 08:00');
  medicine.applyAction('skip', '08:00');
  app.clock.setTime('2026-06-13 23:59');
  expect(readFigures(app).current).toBe(3);
  app.clock.setTime('2026-06-14 00:00');
  expect(readFigures(app).current).toBe(0);
});

test('a past day with only open doses neither counts nor breaks', async () => {
  const { app, medicine } = await createStreak(5, ['23:00']);
  app.clock.setTime('2026-06-16 00:10');
  expect(readFigures(app).current).toBe(5);
  medicine.applyAction('take', '2026-06-15 23:00');
  expect(readFigures(app).current).toBe(6);
});

test('a paused week and as-needed doses change no figure', async () => {
  const { app, medicine } = await createStreak(3);
  medicine.setStatus('paused');
  await app.relaunch('2026-06-20 07:00');
  logAsNeededDose(app.context, addMedicine(app, { name: 'Salbutamol', times: [] }).id);
  expect(readFigures(app)).toEqual({ current: 3, best: 3, percentage: 100 });
  expect(readAdherenceSummary(app.context, null, 30).counts.takenCount).toBe(6);
});

test('the streak continues after a paused week', async () => {
  const { app, medicine } = await createStreak(3, ['08:00']);
  medicine.setStatus('paused');
  await app.relaunch('2026-06-20 07:00');
  medicine.setStatus('active');
  medicine.applyAction('take', '08:00');
  expect(readFigures(app)).toEqual({ current: 4, best: 4, percentage: 100 });
});

test.each([
  ['Asia/Tokyo', '2026-06-12 21:00'],
  ['America/Los_Angeles', '2026-06-13 07:00'],
])('a switch to %s at %s changes the date but no figure', async (timeZone, wallTime) => {
  const { app } = await createStreak(3);
  app.clock.setTime(wallTime);
  app.clock.setTimeZone(timeZone);
  switchToPhoneTimeZone(app.context);
  expect(readFigures(app)).toEqual({ current: 3, best: 3, percentage: 100 });
});

test('a completed day that a westward switch repeats counts once', async () => {
  const { app } = await createStreak(3, ['08:00']);
  app.clock.setTimeZone('America/Los_Angeles');
  switchToPhoneTimeZone(app.context);
  expect(readFigures(app)).toEqual({ current: 3, best: 3, percentage: 100 });
  await app.relaunch('2026-06-12 00:00');
  expect(readFigures(app)).toEqual({ current: 3, best: 3, percentage: 100 });
});

test('unlogged doses that predate their medicine are never counted', async () => {
  const app = await createTestApp({ now: '2026-06-10 21:00' });
  addMedicine(app);
  // No reconciliation runs, so the expired rows are still stored.
  app.clock.setTime('2026-06-11 10:00');
  expect(readFigures(app)).toEqual({ current: 0, best: 0, percentage: null });
});

test('the figures return after the clock is set forward a year and corrected', async () => {
  const { app } = await createStreak(3);
  await app.relaunch('2027-06-12 21:00');
  expect(readFigures(app)).toEqual({ current: 0, best: 3, percentage: 0 });
  await app.relaunch('2026-06-12 21:00');
  expect(readFigures(app)).toEqual({ current: 3, best: 3, percentage: 100 });
});

test.each([
  [6, null],
  [7, 7],
  [8, null],
  [30, 30],
  [100, 100],
  [365, 365],
])('a streak of %i days has the milestone %p', async (dayCount, milestone) => {
  const { context } = await createTestApp();
  seedDoseHistory(context, { regimen: [{}], dayCount, streakDayCount: dayCount });
  expect(readStreak(context, null)).toEqual({
    currentStreakDays: dayCount,
    bestStreakDays: dayCount,
    milestone,
  });
});

test('a milestone is withdrawn after the following day even if the streak stays', async () => {
  const { app, medicine } = await createStreak(7);
  medicine.setStatus('paused');
  app.clock.setTime('2026-06-17 23:59');
  expect(readStreak(app.context, null).milestone).toBe(7);
  app.clock.setTime('2026-06-18 00:00');
  expect(readStreak(app.context, null)).toMatchObject({ currentStreakDays: 7, milestone: null });
});

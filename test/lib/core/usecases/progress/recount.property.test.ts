import fc from 'fast-check';

import { selectMedicines } from '@/lib/core/db/medicines';
import { monthSummaries } from '@/lib/core/db/schema/monthSummaries';
import { calculateAdherencePercentage } from '@/lib/core/domain/adherence/adherence';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/core/domain/time/durations';
import { addDays, addMonths, getWeekday } from '@/lib/core/domain/time/localDate';
import { getMonth } from '@/lib/core/domain/time/month';
import { getPeriodRange, PERIOD_DAYS_OPTIONS, type PeriodDays } from '@/lib/core/domain/time/period';
import { applyDoseAction, applyInAppAction } from '@/lib/core/usecases/doses/applyDoseAction';
import { correctDose } from '@/lib/core/usecases/doses/correctDose';
import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';
import { changeMedicineStatus } from '@/lib/core/usecases/medicines/changeMedicineStatus';
import { deleteMedicine } from '@/lib/core/usecases/medicines/deleteMedicine';
import { buildPeriodDetails, readPeriodCounts } from '@/lib/core/usecases/progress/periodDetails';
import { readAdherenceSummary } from '@/lib/core/usecases/progress/readAdherenceSummary';
import { readCalendarMonth } from '@/lib/core/usecases/progress/readCalendarMonth';
import { readStreak } from '@/lib/core/usecases/progress/readStreak';
import { readYearTrend } from '@/lib/core/usecases/progress/readYearTrend';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { switchToPhoneTimeZone } from '@/lib/core/usecases/travel/switchTimeZone';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp, type TestApp } from '@/test/support/testApp';

import { listDosesThrough, recountGroups, recountRange, recountStates, recountStreak } from './naiveRecount';

const SCHEDULES = [{}, { times: ['23:00'] }, { times: ['00:30', '08:00'], intervalDays: 3 }, { times: [] }];

function pickItem<Item>(items: readonly Item[], seed: number) {
  return items[seed % items.length] as Item;
}

function listMedicineIds(app: TestApp) {
  return selectMedicines(app.context.database).map(({ medicine }) => medicine.id);
}

function listPastDoses(app: TestApp) {
  return listDosesThrough(app)
    .filter(({ scheduledAt }) => scheduledAt <= app.clock.getTime())
    .sort((first, second) => first.scheduledAt - second.scheduledAt);
}

const OPERATIONS: Record<string, (app: TestApp, seed: number) => unknown> = {
  addMedicine: (app, seed) => addMedicine(app, { name: `Medicine ${seed}`, ...pickItem(SCHEDULES, seed) }),
  advanceHours: (app, seed) => app.clock.advanceTime((seed % 30) * HOUR_MS),
  advanceDays: (app, seed) => app.clock.advanceTime((seed % 35) * DAY_MS),
  setClockBack: (app, seed) => app.clock.advanceTime(-(seed % 1_000) * HOUR_MS),
  changeTimeZone(app, seed) {
    app.clock.setTimeZone(pickItem(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/Berlin'], seed));
    switchToPhoneTimeZone(app.context);
  },
  actOnRecentDose(app, seed) {
    const dose = pickItem(listPastDoses(app).slice(-3), seed);
    if (dose)
      applyInAppAction(app.context, pickItem(['take', 'skip', 'snooze', 'undo'] as const, seed), [dose.id]);
  },
  correctPastDose(app, seed) {
    const dose = pickItem(listPastDoses(app), seed);
    if (!dose) return;
    const state = pickItem(['taken', 'skipped', 'pending'] as const, seed);
    const takenAt = dose.scheduledAt + pickItem([-61, -60, 0, 60, 61], seed) * MINUTE_MS;
    correctDose(
      app.context,
      dose.id,
      state === 'taken' ? { state, takenAt: Math.min(takenAt, app.clock.getTime()) } : { state },
    );
  },
  takeAllPastDoses(app) {
    const actedAt = app.clock.getTime();
    const doseIds = listPastDoses(app)
      .filter(({ state }) => state !== 'taken')
      .map(({ id }) => id);
    applyDoseAction(app.context, {
      actionType: 'correct',
      correction: { state: 'taken', takenAt: actedAt },
      doseIds,
      actedAt,
      source: 'app',
    });
  },
  changeStatusOrDelete(app, seed) {
    const medicineId = pickItem(listMedicineIds(app), seed >> 2);
    const status = pickItem(['active', 'paused', 'archived', 'deleted'] as const, seed);
    if (!medicineId) return;
    if (status === 'deleted') deleteMedicine(app.context, medicineId);
    else changeMedicineStatus(app.context, medicineId, status);
  },
};

function expectFiguresToMatchRecount(app: TestApp, periodDays: PeriodDays) {
  const { context } = app;
  const { today } = readScheduleTime(context);
  const allDoses = listDosesThrough(app, today);
  const streakDoses = listDosesThrough(app, addDays(today, 2));
  const range = getPeriodRange(today, periodDays);
  const periodDoses = allDoses.filter(({ localDate }) => localDate >= range.startDate);

  expect(readStreak(context, null)).toMatchObject(recountStreak(streakDoses, today));
  for (const medicineId of listMedicineIds(app)) {
    const medicineDoses = allDoses.filter((dose) => dose.medicineId === medicineId);
    expect(readStreak(context, medicineId)).toMatchObject(
      recountStreak(
        streakDoses.filter((dose) => dose.medicineId === medicineId),
        today,
      ),
    );
    expect(readAdherenceSummary(context, medicineId, periodDays).counts).toEqual(
      recountRange(medicineDoses, range),
    );
  }

  const summary = readAdherenceSummary(context, null, periodDays);
  const details = buildPeriodDetails(summary, readPeriodCounts(context, periodDays));
  const previousCounts = recountRange(allDoses, getPeriodRange(addDays(today, -periodDays), periodDays));
  const previousMiddleDate = addDays(range.startDate, -Math.ceil(periodDays / 2));
  details.breakdown.byMedicine.sort((first, second) => (first.key < second.key ? -1 : 1));
  expect(details).toMatchObject({
    counts: recountStates(periodDoses),
    previousPercentage: allDoses.some(({ localDate }) => localDate <= previousMiddleDate)
      ? calculateAdherencePercentage(previousCounts)
      : null,
    onTimeCount: periodDoses.filter(
      ({ takenAt, scheduledAt }) => takenAt !== null && Math.abs(takenAt - scheduledAt) <= HOUR_MS,
    ).length,
    breakdown: {
      byMedicine: recountGroups(periodDoses, (dose) => dose.medicineId),
      byTime: recountGroups(periodDoses, (dose) => dose.localTime),
      byWeekday: recountGroups(periodDoses, (dose) => getWeekday(dose.localDate)),
    },
  });

  expect(summary.counts).toEqual(recountStates(periodDoses));
  const bars = [...summary.series.bars, ...readYearTrend(context).bars];
  expect(bars).toMatchObject(bars.map((bar) => recountRange(allDoses, bar)));
  const days = [null, addMonths(getMonth(today), -1)]
    .flatMap((month) => readCalendarMonth(context, month).days)
    .filter(({ status }) => status !== 'future');
  expect(days).toMatchObject(
    days.map(({ localDate }) => recountRange(allDoses, { startDate: localDate, endDate: localDate })),
  );
}

test('every figure equals a naive recount after each step of a random history', async () => {
  const stepArbitrary = fc.tuple(
    fc.constantFrom(...Object.keys(OPERATIONS)),
    fc.noBias(fc.nat(9_999)),
    fc.constantFrom(...PERIOD_DAYS_OPTIONS),
  );
  let summarizedStepCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 12 }), async (steps) => {
      // The steps begin with a streak across two month boundaries, hours before June is settled.
      const app = await createTestApp({ now: '2026-05-28 12:00' });
      addMedicine(app, { times: ['08:00', '23:00'], intervalDays: 2 });
      await app.relaunch('2026-07-02 23:30');
      OPERATIONS.takeAllPastDoses?.(app, 0);

      for (const [operationName, seed, periodDays] of steps) {
        OPERATIONS[operationName]?.(app, seed);
        reconcileDoses(app.context, []);
        expectFiguresToMatchRecount(app, periodDays);
        if (app.context.database.select().from(monthSummaries).get()) summarizedStepCount += 1;
      }
    }),
    { numRuns: 8 },
  );
  expect(summarizedStepCount).toBeGreaterThan(60);
}, 60_000);

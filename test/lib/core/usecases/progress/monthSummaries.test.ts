import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';

import { seedDoseHistory } from '@/dev/fixtures/doseHistory';
import { selectDosesBetween, updateDoseState } from '@/lib/core/db/doses';
import { selectMedicines } from '@/lib/core/db/medicines';
import { doses } from '@/lib/core/db/schema/doses';
import { monthSummaries } from '@/lib/core/db/schema/monthSummaries';
import { correctDose } from '@/lib/core/usecases/doses/correctDose';
import { deleteMedicine } from '@/lib/core/usecases/medicines/deleteMedicine';
import { loadUnsummarizedHistory } from '@/lib/core/usecases/progress/monthSummaries';
import { readStreak } from '@/lib/core/usecases/progress/readStreak';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { createTestApp, type TestApp } from '@/test/support/testApp';

/** Two medicines with a 200-day streak. 100 days of it follow `oldDose`, a dose of the first. */
async function createLongStreak() {
  const app = await createTestApp({ now: '2026-06-10 07:00' });
  const regimen = [{ times: ['08:00'] }, { name: 'Ramipril', times: ['09:00'] }];
  seedDoseHistory(app.context, { regimen, dayCount: 200, streakDayCount: 200 });
  const oldDose = selectDosesBetween(app.context.database, '2026-03-01', '2026-03-01')[0]?.dose;
  if (!oldDose) throw new Error('The history has no dose on 2026-03-01');
  return { app, oldDose };
}

function listScopes({ context }: TestApp) {
  return [null, ...selectMedicines(context.database).map(({ medicine }) => medicine.id)];
}

function readStreaks(app: TestApp) {
  return listScopes(app).map((medicineId) => readStreak(app.context, medicineId).currentStreakDays);
}

function countUnsummarizedDays(app: TestApp) {
  const { now, today } = readScheduleTime(app.context);
  return listScopes(app).map(
    (medicineId) => loadUnsummarizedHistory(app.context.database, medicineId, today, now).days.length,
  );
}

test('an update, a deletion and an insertion in a summarized month each change the streak', async () => {
  const { app, oldDose } = await createLongStreak();
  const { database, runTransaction } = app.context;
  expect(readStreaks(app)).toEqual([200, 200, 200]);

  correctDose(app.context, oldDose.id, { state: 'skipped' });
  expect(readStreaks(app)).toEqual([100, 100, 200]);
  runTransaction(() => database.delete(doses).where(eq(doses.id, oldDose.id)).run());
  expect(readStreaks(app)).toEqual([200, 199, 200]);
  runTransaction(() =>
    database
      .insert(doses)
      .values({ ...oldDose, state: 'pending', takenAt: null })
      .run(),
  );
  expect(readStreaks(app)).toEqual([100, 100, 200]);
  deleteMedicine(app.context, oldDose.medicineId);
  expect(readStreaks(app)).toEqual([200, 200]);
});

test('a read recounts only the current month after a correction and after a late launch', async () => {
  const { app, oldDose } = await createLongStreak();
  correctDose(app.context, oldDose.id, { state: 'skipped' });
  expect(countUnsummarizedDays(app)).toEqual([10, 10, 10]);
  await app.relaunch('2026-09-05 07:00');
  expect(countUnsummarizedDays(app)).toEqual([5, 5, 5]);
});

test('the summaries after each correction equal those of a rebuild', async () => {
  const { context } = await createTestApp();
  const { database, runTransaction } = context;
  const regimen = [{ times: ['08:00'] }, { name: 'Ramipril', times: ['09:00'], intervalDays: 45 }];
  seedDoseHistory(context, { regimen, dayCount: 300, streakDayCount: 100 });
  const pastDoses = selectDosesBetween(database, '2025-01-01', '2026-06-09');
  const readSummaries = () =>
    database.select().from(monthSummaries).orderBy(monthSummaries.medicineId, monthSummaries.month).values();

  fc.assert(
    fc.property(fc.noBias(fc.constantFrom(...pastDoses)), ({ dose }) => {
      const takenCorrection = { state: 'taken', takenAt: dose.scheduledAt };
      for (const correction of [{ state: 'skipped' }, takenCorrection, takenCorrection]) {
        correctDose(context, dose.id, correction);
        const summaries = readSummaries();
        runTransaction(() => database.delete(monthSummaries).run());
        expect(summaries).toEqual(readSummaries());
      }
    }),
    { numRuns: 40 },
  );
  expect(readSummaries().length).toBeGreaterThan(10);
});

test('a failure to store summaries fails neither the write nor the streak', async () => {
  const { app, oldDose } = await createLongStreak();
  app.context.database.run(
    sql`create trigger reject_insert before insert on month_summaries begin select raise(abort, 'rejected'); end`,
  );
  app.context.runTransaction(() =>
    updateDoseState(app.context.database, { ...oldDose, state: 'skipped', takenAt: null }),
  );
  expect(countUnsummarizedDays(app)).toEqual([102, 102, 10]);
  expect(readStreaks(app)).toEqual([100, 100, 200]);
});

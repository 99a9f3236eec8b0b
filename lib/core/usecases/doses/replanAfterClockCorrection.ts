import type { Database } from '@/lib/core/db/database';
import { deleteUnelapsedExclusions } from '@/lib/core/db/doseExclusions';
import { hasLoggedDatesAfter } from '@/lib/core/db/doses';
import { selectMedicinesReplannedAfter } from '@/lib/core/db/medicines';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import type { ScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { replanDoses } from './replanDoses';

/** Doses logged on this many later dates show that those dates were real, so the clock is wrong now. */
const MIN_LOGGED_DATE_COUNT = 3;

/**
 * A change made while the clock was ahead took effect in the future; after the correction it applies from now.
 * A clock that is behind looks the same but must not rewrite history, so each sign of one prevents the replan.
 */
export function replanAfterClockCorrection(database: Database, time: ScheduleTime): void {
  const affectedMedicines = selectMedicinesReplannedAfter(database, time.now).filter(
    ({ medicine }) => medicine.createdAt - time.now < DAY_MS,
  );
  if (affectedMedicines.length === 0 || hasLoggedDatesAfter(database, time.today, MIN_LOGGED_DATE_COUNT))
    return;

  for (const scheduledMedicine of affectedMedicines) {
    deleteUnelapsedExclusions(database, scheduledMedicine.medicine.id, time.now);
    replanDoses(database, scheduledMedicine, time);
  }
}

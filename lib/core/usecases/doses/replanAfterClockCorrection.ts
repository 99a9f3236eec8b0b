import type { Database } from '@/lib/core/db/database';
import { deleteUnelapsedExclusions } from '@/lib/core/db/doseExclusions';
import { hasLoggedDatesAfter } from '@/lib/core/db/doses';
import { selectMedicinesReplannedAfter, updateGenerationState } from '@/lib/core/db/medicines';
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
  for (const scheduledMedicine of selectMedicinesReplannedAfter(database, time.now)) {
    const { id, createdAt } = scheduledMedicine.medicine;
    if (createdAt - time.now > DAY_MS || hasLoggedDatesAfter(database, time.today, MIN_LOGGED_DATE_COUNT)) {
      // Recording the decision keeps it from being reversed as the wrong clock advances.
      updateGenerationState(database, id, { replannedAt: time.now });
    } else {
      deleteUnelapsedExclusions(database, id, time.now);
      replanDoses(database, scheduledMedicine, time);
    }
  }
}

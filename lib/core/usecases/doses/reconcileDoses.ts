import type { Database } from '@/lib/core/db/database';
import { deleteUnelapsedExclusions } from '@/lib/core/db/doseExclusions';
import { deleteExpiredDoses } from '@/lib/core/db/doses';
import { selectMedicinesReplannedAfter } from '@/lib/core/db/medicines';
import type { QueuedDoseAction } from '@/lib/core/domain/doses/doseAction';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime, type ScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { removeLapsedDoses } from '@/lib/core/usecases/subscription/removeLapsedDoses';
import { reconcileTimeZone } from '@/lib/core/usecases/travel/switchTimeZone';

import { applyDoseAction } from './applyDoseAction';
import { generateDoses } from './generateDoses';
import { replanDoses } from './replanDoses';

/** A change made while the clock was ahead took effect in the future. After the correction it applies from now. */
function replanAfterClockCorrection(database: Database, time: ScheduleTime): void {
  for (const scheduledMedicine of selectMedicinesReplannedAfter(database, time.now)) {
    // A clock from before the medicine existed has more likely been reset, and must not rewrite history.
    if (scheduledMedicine.medicine.createdAt - time.now > DAY_MS) continue;
    deleteUnelapsedExclusions(database, scheduledMedicine.medicine.id, time.now);
    replanDoses(database, scheduledMedicine, time);
  }
}

/** Brings the database up to date with the native action queue and the clock. A second run changes nothing. */
export function reconcileDoses(context: UseCaseContext, queuedActions: readonly QueuedDoseAction[]): void {
  const { database, runTransaction } = context;
  runTransaction(() => {
    const orderedActions = [...queuedActions].sort((first, second) => first.actedAt - second.actedAt);
    for (const action of orderedActions) applyDoseAction(context, action);

    const time = readScheduleTime(context);
    deleteExpiredDoses(database, time.now);
    replanAfterClockCorrection(database, time);
    generateDoses(database, time);
    removeLapsedDoses(database, time.now);
    reconcileTimeZone(context);
  });
}

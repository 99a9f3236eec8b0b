import { clearFutureActionTimes, selectExpiredDoses } from '@/lib/core/db/doses';
import type { QueuedDoseAction } from '@/lib/core/domain/doses/doseAction';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { removeLapsedDoses } from '@/lib/core/usecases/subscription/removeLapsedDoses';
import { reconcileTimeZone } from '@/lib/core/usecases/travel/switchTimeZone';

import { applyDoseAction } from './applyDoseAction';
import { excludeDoses } from './excludeDoses';
import { generateDoses } from './generateDoses';
import { replanAfterClockCorrection } from './replanAfterClockCorrection';

/** Brings the database up to date with the native action queue and the clock. A second run changes nothing. */
export function reconcileDoses(context: UseCaseContext, queuedActions: readonly QueuedDoseAction[]): void {
  const { database, runTransaction } = context;
  runTransaction(() => {
    const orderedActions = [...queuedActions].sort((first, second) => first.actedAt - second.actedAt);
    for (const action of orderedActions) applyDoseAction(context, action);

    const time = readScheduleTime(context);
    excludeDoses(database, selectExpiredDoses(database, time.now), time.today);
    clearFutureActionTimes(database, time.now);
    replanAfterClockCorrection(database, time);
    generateDoses(database, time);
    removeLapsedDoses(database, time);
    reconcileTimeZone(context);
  });
}

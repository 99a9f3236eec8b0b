import isEqual from 'fast-deep-equal';

import { hasLoggedDatesAfter } from '@/lib/core/db/doses';
import { selectEntitlementState, upsertEntitlementState } from '@/lib/core/db/entitlement';
import { selectActiveMedicines } from '@/lib/core/db/medicines';
import {
  applyEntitlement,
  type Entitlement,
  type EntitlementState,
  getSubscriptionStatus,
  INITIAL_ENTITLEMENT_STATE,
  isClockUncertain,
  type SubscriptionStatus,
} from '@/lib/core/domain/subscription/entitlement';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export function readSubscriptionStatus({ database, services }: UseCaseContext): SubscriptionStatus {
  return getSubscriptionStatus(selectEntitlementState(database), services.clock.getTime());
}

/** Writes only a changed state, because each commit publishes the reminders and widgets again. */
export function updateEntitlementState(
  { database, runTransaction }: UseCaseContext,
  getNextState: (state: EntitlementState) => EntitlementState,
): void {
  const state = selectEntitlementState(database);
  const nextState = getNextState(state);
  if (!isEqual(state, nextState)) runTransaction(() => upsertEntitlementState(database, nextState));
}

/** True when the dates of the stored lapse could cover doses that were really missed. */
function shouldDiscardLapse(context: UseCaseContext, state: EntitlementState): boolean {
  const { database } = context;
  // Without medicines, any dose on those dates will come from a backup.
  if (selectActiveMedicines(database).length === 0) return true;
  const { now, today } = readScheduleTime(context);
  return isClockUncertain(state, now) && hasLoggedDatesAfter(database, today, 1);
}

export function recordEntitlement(context: UseCaseContext, entitlement: Entitlement): void {
  updateEntitlementState(context, (state) => {
    const nextState = applyEntitlement(state, entitlement);
    return entitlement.active && nextState.lapsedAt !== null && shouldDiscardLapse(context, state)
      ? { ...INITIAL_ENTITLEMENT_STATE, checkedAt: nextState.checkedAt }
      : nextState;
  });
}

export function stopReminders(context: UseCaseContext): void {
  // A renewal can arrive while the confirmation is open.
  if (readSubscriptionStatus(context).kind !== 'lapsed') return;
  updateEntitlementState(context, (state) => ({ ...state, areRemindersStopped: true }));
}

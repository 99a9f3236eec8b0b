import isEqual from 'fast-deep-equal';

import {
  selectEntitlementState,
  selectMaxActionTime,
  upsertEntitlementState,
} from '@/lib/core/db/entitlement';
import { selectActiveMedicines } from '@/lib/core/db/medicines';
import {
  applyEntitlement,
  applyObservedTime,
  type Entitlement,
  type EntitlementState,
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '@/lib/core/domain/subscription/entitlement';
import type { UseCaseContext } from '@/lib/core/usecases/context';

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

export function recordEntitlement(context: UseCaseContext, entitlement: Entitlement): void {
  const { active, checkedAt } = entitlement;
  const maxActionTime = selectMaxActionTime(context.database, checkedAt);
  // Otherwise the lapse would remove missed doses from the real past of a clock that is behind, or from a backup
  // restored into an empty app.
  const shouldDiscardLapse =
    active && (maxActionTime > checkedAt || selectActiveMedicines(context.database).length === 0);
  updateEntitlementState(context, (state) => {
    const nextState = applyEntitlement(applyObservedTime(state, maxActionTime), entitlement);
    return shouldDiscardLapse ? { ...nextState, lapsedAt: null, renewedAt: null } : nextState;
  });
}

export function stopReminders(context: UseCaseContext): void {
  // A renewal can arrive while the confirmation is open.
  if (readSubscriptionStatus(context).kind !== 'lapsed') return;
  updateEntitlementState(context, (state) => ({ ...state, areRemindersStopped: true }));
}

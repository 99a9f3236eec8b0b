import isEqual from 'fast-deep-equal';

import { selectEntitlementState, upsertEntitlementState } from '@/lib/core/db/entitlement';
import { selectActiveMedicines } from '@/lib/core/db/medicines';
import {
  applyEntitlement,
  type Entitlement,
  type EntitlementState,
  getSubscriptionStatus,
  INITIAL_ENTITLEMENT_STATE,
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
  // A lapse without medicines is forgotten, or it would remove missed doses from a backup restored after it.
  const shouldReset = entitlement.active && selectActiveMedicines(context.database).length === 0;
  updateEntitlementState(context, (state) =>
    applyEntitlement(shouldReset ? INITIAL_ENTITLEMENT_STATE : state, entitlement),
  );
}

export function stopReminders(context: UseCaseContext): void {
  // A renewal can arrive while the confirmation is open.
  if (readSubscriptionStatus(context).kind !== 'lapsed') return;
  updateEntitlementState(context, (state) => ({ ...state, areRemindersStopped: true }));
}

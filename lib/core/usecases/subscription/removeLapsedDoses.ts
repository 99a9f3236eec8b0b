import type { Database } from '@/lib/core/db/database';
import { deleteDoses, selectUnloggedDosesByDeadline } from '@/lib/core/db/doses';
import { selectEntitlementState } from '@/lib/core/db/entitlement';
import { updateGenerationState } from '@/lib/core/db/medicines';
import { MISSED_AFTER_MS } from '@/lib/core/domain/doses/dose';
import { resolveStartTime } from '@/lib/core/domain/subscription/entitlement';

/**
 * Removes each unlogged dose that was due behind the Paywall, at the instant it would become missed. Until then it
 * can be logged, so renewing in answer to a reminder does not lose that dose.
 * Needs a transaction in which the queued actions have been applied.
 */
export function removeLapsedDoses(database: Database, now: number): void {
  const state = selectEntitlementState(database);
  const { lapsedAt, renewedAt } = state;
  if (lapsedAt === null) return;

  const startedAt = renewedAt === null ? resolveStartTime(state, lapsedAt, now) : lapsedAt;
  const lastDeadlineAt = Math.min(now, (renewedAt ?? now) + MISSED_AFTER_MS - 1);
  const lapsedDoses = selectUnloggedDosesByDeadline(database, startedAt, lastDeadlineAt);
  deleteDoses(database, lapsedDoses);
  // If the clock turns out to be ahead, `replannedAt` makes `reconcileDoses` generate these doses again.
  const lastDeadlineByMedicineId = new Map(lapsedDoses.map((dose) => [dose.medicineId, dose.deadlineAt]));
  for (const [medicineId, replannedAt] of lastDeadlineByMedicineId) {
    updateGenerationState(database, medicineId, { replannedAt });
  }
}

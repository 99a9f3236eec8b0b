import type { Database } from '@/lib/core/db/database';
import { selectUnloggedDosesByDeadline } from '@/lib/core/db/doses';
import { selectEntitlementState } from '@/lib/core/db/entitlement';
import { updateGenerationState } from '@/lib/core/db/medicines';
import { MISSED_AFTER_MS } from '@/lib/core/domain/doses/dose';
import { getLatestLapse, isClockUncertain } from '@/lib/core/domain/subscription/entitlement';
import { getRemovalTime } from '@/lib/core/domain/subscription/lapse';
import { excludeDoses } from '@/lib/core/usecases/doses/excludeDoses';
import type { ScheduleTime } from '@/lib/core/usecases/scheduleTime';

/** Needs a transaction in which the queued actions have been applied. */
export function removeLapsedDoses(database: Database, { now, today }: ScheduleTime): void {
  const state = selectEntitlementState(database);
  const lapse = getLatestLapse(state, now);
  // A clock that is behind runs through real history, so removal waits for its correction or for a renewal.
  if (!lapse || (lapse.renewedAt === null && isClockUncertain(state, now))) return;

  const lastDeadlineAt = (lapse.renewedAt ?? now) + MISSED_AFTER_MS;
  const lapsedDoses = selectUnloggedDosesByDeadline(database, lapse.startedAt, lastDeadlineAt).filter(
    (dose) => getRemovalTime(dose, lapse) <= now,
  );
  excludeDoses(database, lapsedDoses, today);
  // If the clock turns out to be ahead, `replannedAt` makes `reconcileDoses` generate these doses again.
  const lastDoseByMedicineId = new Map(lapsedDoses.map((dose) => [dose.medicineId, dose]));
  for (const [medicineId, dose] of lastDoseByMedicineId) {
    updateGenerationState(database, medicineId, { replannedAt: getRemovalTime(dose, lapse) });
  }
}

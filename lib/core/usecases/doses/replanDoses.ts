import { applyDoseChangeSet } from '@/lib/core/db/applyDoseChangeSet';
import type { Database } from '@/lib/core/db/database';
import { updateGenerationState } from '@/lib/core/db/medicines';
import { isUpcoming } from '@/lib/core/domain/doses/dose';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import type { ScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { computeReplan } from './computeReplan';
import { computeTimeZoneSwitch } from './computeTimeZoneSwitch';

/** Makes the doses follow the stored status, schedule and time zone from now on. Needs a transaction. */
export function replanDoses(
  database: Database,
  scheduledMedicine: ScheduledMedicine,
  time: ScheduleTime,
): void {
  const zoneSwitch = computeTimeZoneSwitch(database, scheduledMedicine, time);
  if (zoneSwitch.doses.some((dose) => isUpcoming(dose, time.now) && dose.timeZone !== time.timeZone)) {
    applyDoseChangeSet(database, zoneSwitch.plan);
  }

  const { plan, generation } = computeReplan(database, scheduledMedicine, 'reconcile', time);
  applyDoseChangeSet(database, plan);
  updateGenerationState(database, scheduledMedicine.medicine.id, generation);
}

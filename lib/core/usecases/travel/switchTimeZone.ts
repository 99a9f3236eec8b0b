import { applyDoseChangeSet } from '@/lib/core/db/applyDoseChangeSet';
import { selectActiveMedicines, selectMedicines, updateGenerationState } from '@/lib/core/db/medicines';
import { selectSettings, updateSettings } from '@/lib/core/db/settings';
import { isRunning } from '@/lib/core/domain/schedules/recurrence';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import { hasSameUtcOffset } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { computeTimeZoneSwitch } from '@/lib/core/usecases/doses/computeTimeZoneSwitch';
import { generateDoses } from '@/lib/core/usecases/doses/generateDoses';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export function switchToPhoneTimeZone(context: UseCaseContext): void {
  const { database, runTransaction, services } = context;
  runTransaction(() => {
    // Doses that came due before the switch belong to the old time zone.
    generateDoses(database, readScheduleTime(context));
    updateSettings(database, { scheduleTimeZone: services.clock.getTimeZone(), declinedTimeZone: null });

    const time = readScheduleTime(context);
    for (const scheduledMedicine of selectActiveMedicines(database)) {
      applyDoseChangeSet(database, computeTimeZoneSwitch(database, scheduledMedicine, time).plan);
      updateGenerationState(database, scheduledMedicine.medicine.id, { replannedAt: time.now });
    }
    generateDoses(database, time);
  });
}

/** Dismisses the travel prompt until the phone changes its time zone again. */
export function keepScheduleTimeZone({ database, runTransaction, services }: UseCaseContext): void {
  runTransaction(() => updateSettings(database, { declinedTimeZone: services.clock.getTimeZone() }));
}

/** Follows the phone's time zone where that moves no dose, and clears `declinedTimeZone` after a trip. */
export function reconcileTimeZone(context: UseCaseContext): void {
  const { database, services } = context;
  const { scheduleTimeZone, declinedTimeZone } = selectSettings(database);
  const phoneTimeZone = services.clock.getTimeZone();
  if (phoneTimeZone === scheduleTimeZone && declinedTimeZone === null) return;

  const { now, today } = readScheduleTime(context);
  const isSwitchDeclined =
    declinedTimeZone !== null && hasSameUtcOffset(now, declinedTimeZone, phoneTimeZone);

  function needsScheduleTimeZone({ medicine: { status }, schedule, generation }: ScheduledMedicine): boolean {
    if (!isRunning(schedule, today)) return false;
    if (status === 'active' || (status === 'paused' && isSwitchDeclined)) return true;
    // A medicine that was just paused or archived counts, so that a resume restores its doses at their instants.
    return now - generation.replannedAt < DAY_MS;
  }

  if (!selectMedicines(database).some(needsScheduleTimeZone)) {
    updateSettings(database, { scheduleTimeZone: phoneTimeZone, declinedTimeZone: null });
  } else if (declinedTimeZone !== null && !isSwitchDeclined) {
    updateSettings(database, { declinedTimeZone: null });
  }
}

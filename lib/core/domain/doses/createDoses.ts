import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { listTimesOn } from '@/lib/core/domain/schedules/recurrence';
import type { Schedule, ScheduledTime } from '@/lib/core/domain/schedules/schedule';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toInstant } from '@/lib/core/domain/time/wallTime';

import { createDoseId, type Dose, MISSED_AFTER_MS } from './dose';

export function createDose(
  medicine: Medicine,
  localDate: LocalDate,
  { time: localTime, amount, instruction }: ScheduledTime,
  timeZone: TimeZone,
): Dose {
  const scheduledAt = toInstant({ localDate, localTime }, timeZone);
  return {
    id: createDoseId(medicine.id, { localDate, localTime }),
    medicineId: medicine.id,
    localDate,
    localTime,
    timeZone,
    scheduledAt,
    deadlineAt: scheduledAt + MISSED_AFTER_MS,
    state: 'pending',
    actedAt: null,
    takenAt: null,
    snoozeUntil: null,
    source: null,
    predatesMedicine: false,
    isLoggedLater: false,
    isUnconfirmedAfterRestore: false,
    strength: medicine.strength,
    amount,
    instruction,
  };
}

/** Returns the pending doses that `schedule` has on `localDate`. */
export function createDosesOn(
  medicine: Medicine,
  schedule: Schedule,
  localDate: LocalDate,
  timeZone: TimeZone,
): Dose[] {
  return listTimesOn(schedule, localDate).map((time) => createDose(medicine, localDate, time, timeZone));
}

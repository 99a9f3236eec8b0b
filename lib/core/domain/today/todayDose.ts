import { hasReminder, isLogged, isOpen } from '@/lib/core/domain/doses/dose';
import { createDoseRecord, type DoseRecord } from '@/lib/core/domain/doses/doseRecord';
import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import { canSnooze, canUndo } from '@/lib/core/domain/doses/transitionDose';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';

import { isEarly } from './earlyDose';

export interface TodayDose extends DoseRecord, MedicineDose {
  isDue: boolean;
  isEarly: boolean;
  canSnooze: boolean;
  canUndo: boolean;
  /** When the medicine was last taken. Null unless the dose is open and that was within 24 hours. */
  lastTakenAt: number | null;
}

export function createTodayDose(
  { dose, medicine }: MedicineDose,
  lastTakenAt: number | null,
  scheduleTimeZone: TimeZone,
  now: number,
): TodayDose {
  const { state, isUpcoming } = createDoseRecord(dose, now);
  return {
    dose,
    medicine,
    state,
    isUpcoming,
    isDue: state === 'pending' && !isUpcoming && hasReminder(dose),
    isEarly: !isLogged(state) && isEarly(dose, now),
    canSnooze: canSnooze(dose, medicine.snoozeMinutes, now),
    canUndo: canUndo(dose, scheduleTimeZone, now),
    lastTakenAt: isOpen(state) && lastTakenAt !== null && now - lastTakenAt <= DAY_MS ? lastTakenAt : null,
  };
}

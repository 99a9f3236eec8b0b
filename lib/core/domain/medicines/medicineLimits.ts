import { isRunning } from '@/lib/core/domain/schedules/recurrence';
import { MAX_TIMES_PER_DAY } from '@/lib/core/domain/schedules/schedule';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';

import { MAX_MEDICINE_COUNT } from './medicine';

export type MedicineLimit = 'medicineCount' | 'timeCount';

/** Returns the distinct times of the active medicines whose schedule has not ended, in order. */
export function listTimesInUse(medicines: ScheduledMedicine[], today: LocalDate): LocalTime[] {
  const times = medicines
    .filter(({ medicine, schedule }) => medicine.status === 'active' && isRunning(schedule, today))
    .flatMap(({ schedule }) => schedule.times.map(({ time }) => time));
  return [...new Set(times)].sort();
}

export function findExceededLimit(medicines: ScheduledMedicine[], today: LocalDate): MedicineLimit | null {
  const medicineCount = medicines.filter(({ medicine }) => medicine.status !== 'archived').length;
  if (medicineCount > MAX_MEDICINE_COUNT) return 'medicineCount';
  return listTimesInUse(medicines, today).length > MAX_TIMES_PER_DAY ? 'timeCount' : null;
}

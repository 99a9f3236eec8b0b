import { hasEnded } from '@/lib/core/domain/schedules/recurrence';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import type { LocalDate } from '@/lib/core/domain/time/localDate';

import type { MedicineStatus } from './medicine';

/** An `ended` medicine is stored as active, but is past its end date. */
export type EffectiveStatus = MedicineStatus | 'ended';

/** In an `ended` regimen, every medicine has ended or is archived. */
export type RegimenStatus = 'empty' | 'ended' | 'paused' | 'active';

export function getEffectiveStatus(
  { medicine, schedule }: ScheduledMedicine,
  date: LocalDate,
): EffectiveStatus {
  return medicine.status === 'active' && hasEnded(schedule, date) ? 'ended' : medicine.status;
}

export function getRegimenStatus(medicines: ScheduledMedicine[], date: LocalDate): RegimenStatus {
  if (medicines.length === 0) return 'empty';
  const statuses = medicines.map((medicine) => getEffectiveStatus(medicine, date));
  return (['active', 'paused'] as const).find((status) => statuses.includes(status)) ?? 'ended';
}

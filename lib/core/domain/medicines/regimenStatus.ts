import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';

/** A regimen of only archived medicines is `empty`. */
export type RegimenStatus = 'empty' | 'paused' | 'active';

export function getRegimenStatus(medicines: ScheduledMedicine[]): RegimenStatus {
  const statuses = medicines.map(({ medicine }) => medicine.status);
  return (['active', 'paused'] as const).find((status) => statuses.includes(status)) ?? 'empty';
}

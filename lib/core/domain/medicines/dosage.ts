import type { Schedule } from '@/lib/core/domain/schedules/schedule';
import type { DateRange } from '@/lib/core/domain/time/localDate';

import type { Medicine } from './medicine';

/** The past doses of one medicine that share a strength and an amount, from the first to the last. */
export interface DosageSummary extends DateRange {
  strength: string | null;
  amount: string | null;
  takenCount: number;
}

export function isCurrentDosage(
  { strength, amount }: DosageSummary,
  medicine: Medicine,
  schedule: Schedule,
): boolean {
  const currentAmounts =
    schedule.kind === 'asNeeded' ? [schedule.asNeededAmount] : schedule.times.map((time) => time.amount);
  return strength === medicine.strength && currentAmounts.includes(amount);
}

import type { Schedule } from '@/lib/core/domain/schedules/schedule';
import type { DateRange, LocalDate } from '@/lib/core/domain/time/localDate';

import type { Medicine } from './medicine';

interface Dosage {
  strength: string | null;
  amount: string | null;
}

/** A dose that is logged or has come due, with the dosage that it had. */
export interface PastDose extends Dosage {
  localDate: LocalDate;
  /** Null for an as-needed dose. */
  scheduledTime: string | null;
  isTaken: boolean;
}

export interface DosagePeriod extends Dosage, DateRange {
  takenCount: number;
}

/** Compares `amount` with the current amount of `scheduledTime`, or with every amount if that time was removed. */
export function hasCurrentDosage(
  { strength, amount, scheduledTime }: PastDose,
  medicine: Medicine,
  schedule: Schedule,
): boolean {
  if (strength !== medicine.strength) return false;
  if (schedule.kind === 'asNeeded') return amount === schedule.asNeededAmount;
  const matchingEntry = schedule.times.find(({ time }) => time === scheduledTime);
  return (matchingEntry ? [matchingEntry] : schedule.times).some((entry) => entry.amount === amount);
}

/** A period ends before the first date that has only other dosages. `doses` must be ordered by `localDate`. */
export function listDosagePeriods(doses: readonly PastDose[]): DosagePeriod[] {
  const dates = [...new Set(doses.map(({ localDate }) => localDate))];
  const periods: DosagePeriod[] = [];
  for (const { strength, amount, localDate, isTaken } of doses) {
    const previousDate = dates[dates.indexOf(localDate) - 1] ?? localDate;
    const openPeriod = periods.find(
      (period) => period.strength === strength && period.amount === amount && period.endDate >= previousDate,
    );
    if (openPeriod) {
      openPeriod.endDate = localDate;
      openPeriod.takenCount += Number(isTaken);
    } else {
      periods.push({
        strength,
        amount,
        startDate: localDate,
        endDate: localDate,
        takenCount: Number(isTaken),
      });
    }
  }
  return periods;
}

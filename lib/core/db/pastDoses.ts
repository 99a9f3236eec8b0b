import { and, between, eq, gte, lt, lte, not, or } from 'drizzle-orm';

import type { PastDose } from '@/lib/core/domain/medicines/dosage';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';

import type { Database } from './database';
import { isUnlogged } from './doses';
import { asNeededDoses } from './schema/asNeededDoses';
import { doses } from './schema/doses';

/** Returns the scheduled doses in the range that are logged or have come due, earliest first. */
export function selectPastScheduledDoses(
  database: Database,
  medicineId: string,
  { startDate, endDate }: DateRange,
  now: number,
): PastDose[] {
  const { strength, amount, localDate, localTime, state } = doses;
  const isPast = or(not(isUnlogged), and(lte(doses.scheduledAt, now), eq(doses.predatesMedicine, false)));
  // Rows are read as arrays: Drizzle's mapping to objects dominates the cost of a 90-day report.
  const rows = database
    .select({ strength, amount, localDate, localTime, state })
    .from(doses)
    .where(and(eq(doses.medicineId, medicineId), between(localDate, startDate, endDate), isPast))
    .orderBy(localDate, localTime)
    .values();
  return rows.map(([strength, amount, localDate, scheduledTime, state]) => ({
    strength,
    amount,
    localDate,
    scheduledTime,
    isTaken: state === 'taken',
  }));
}

/** Returns the as-needed doses in the range, earliest first. */
export function selectPastAsNeededDoses(
  database: Database,
  medicineId: string,
  dateRange: DateRange,
  timeZone: TimeZone,
): PastDose[] {
  const { startAt, endAt } = toInstantRange(dateRange, timeZone);
  const { strength, amount, takenAt } = asNeededDoses;
  return database
    .select({ strength, amount, takenAt })
    .from(asNeededDoses)
    .where(and(eq(asNeededDoses.medicineId, medicineId), gte(takenAt, startAt), lt(takenAt, endAt)))
    .orderBy(takenAt)
    .all()
    .map(({ takenAt, ...dosage }) => ({
      ...dosage,
      localDate: toLocalDate(takenAt, timeZone),
      scheduledTime: null,
      isTaken: true,
    }));
}

import { and, between, eq, gte, lt, lte, not, or, sql } from 'drizzle-orm';

import type { PastDose } from '@/lib/core/domain/medicines/dosage';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';

import type { Database } from './database';
import { isUnlogged } from './doses';
import { definePreparedQuery } from './preparedQuery';
import { asNeededDoses } from './schema/asNeededDoses';
import { doses } from './schema/doses';

const medicineIdParameter = sql.placeholder('medicineId');

const getScheduledDosesQuery = definePreparedQuery((database) => {
  const { strength, amount, localDate, localTime, state } = doses;
  const isInRange = between(localDate, sql.placeholder('startDate'), sql.placeholder('endDate'));
  const hasComeDue = and(lte(doses.scheduledAt, sql.placeholder('now')), eq(doses.predatesMedicine, false));
  return database
    .select({ strength, amount, localDate, localTime, state })
    .from(doses)
    .where(and(eq(doses.medicineId, medicineIdParameter), isInRange, or(not(isUnlogged), hasComeDue)))
    .orderBy(localDate, localTime);
});

const getAsNeededDosesQuery = definePreparedQuery((database) => {
  const { strength, amount, takenAt } = asNeededDoses;
  const isInRange = and(gte(takenAt, sql.placeholder('startAt')), lt(takenAt, sql.placeholder('endAt')));
  return database
    .select({ strength, amount, takenAt })
    .from(asNeededDoses)
    .where(and(eq(asNeededDoses.medicineId, medicineIdParameter), isInRange))
    .orderBy(takenAt);
});

/** Returns the doses in `dateRange` that are logged or have come due, by date. `timeZone` dates the as-needed ones. */
export function selectPastDoses(
  database: Database,
  medicineId: string,
  dateRange: DateRange,
  { now, timeZone }: { now: number; timeZone: TimeZone },
): PastDose[] {
  // Rows are read as arrays: Drizzle's mapping to objects dominates the cost of a 90-day report.
  const scheduledDoses = getScheduledDosesQuery(database)
    .values({ medicineId, now, ...dateRange })
    .map(([strength, amount, localDate, scheduledTime, state]): PastDose => ({
      strength,
      amount,
      localDate,
      scheduledTime,
      isTaken: state === 'taken',
    }));
  const unscheduledDoses = getAsNeededDosesQuery(database)
    .all({ medicineId, ...toInstantRange(dateRange, timeZone) })
    .map(({ takenAt, ...dosage }): PastDose => ({
      ...dosage,
      localDate: toLocalDate(takenAt, timeZone),
      scheduledTime: null,
      isTaken: true,
    }));
  if (unscheduledDoses.length === 0) return scheduledDoses;
  return [...scheduledDoses, ...unscheduledDoses].sort(
    (first, second) => Date.parse(first.localDate) - Date.parse(second.localDate),
  );
}

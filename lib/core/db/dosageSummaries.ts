import { and, between, count, eq, gte, inArray, lt, lte, or, sql } from 'drizzle-orm';

import type { DosageSummary } from '@/lib/core/domain/medicines/dosage';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';

import type { Database } from './database';
import { asNeededDoses } from './schema/asNeededDoses';
import { doses } from './schema/doses';

/** Summarizes the scheduled doses in the range that are logged or have come due, earliest first. */
export function selectScheduledDosages(
  database: Database,
  medicineId: string,
  { startDate, endDate }: DateRange,
  now: number,
): DosageSummary[] {
  const isPast = or(
    inArray(doses.state, ['taken', 'skipped']),
    and(lte(doses.scheduledAt, now), eq(doses.predatesMedicine, false)),
  );
  return database
    .select({
      strength: doses.strength,
      amount: doses.amount,
      takenCount: sql<number>`count(*) filter (where ${eq(doses.state, 'taken')})`,
      startDate: sql<string>`min(${doses.localDate})`,
      endDate: sql<string>`max(${doses.localDate})`,
    })
    .from(doses)
    .where(and(eq(doses.medicineId, medicineId), between(doses.localDate, startDate, endDate), isPast))
    .groupBy(doses.strength, doses.amount)
    .orderBy(sql`min(${doses.scheduledAt})`)
    .all();
}

/** Summarizes the as-needed doses in the range, earliest first. */
export function selectAsNeededDosages(
  database: Database,
  medicineId: string,
  dateRange: DateRange,
  timeZone: TimeZone,
): DosageSummary[] {
  const { startAt, endAt } = toInstantRange(dateRange, timeZone);
  const { strength, amount, takenAt } = asNeededDoses;
  const firstTakenAt = sql<number>`min(${takenAt})`;
  return database
    .select({
      strength,
      amount,
      takenCount: count(),
      firstTakenAt,
      lastTakenAt: sql<number>`max(${takenAt})`,
    })
    .from(asNeededDoses)
    .where(and(eq(asNeededDoses.medicineId, medicineId), gte(takenAt, startAt), lt(takenAt, endAt)))
    .groupBy(strength, amount)
    .orderBy(firstTakenAt)
    .all()
    .map(({ firstTakenAt, lastTakenAt, ...dosage }) => ({
      ...dosage,
      startDate: toLocalDate(firstTakenAt, timeZone),
      endDate: toLocalDate(lastTakenAt, timeZone),
    }));
}

import { and, between, count, eq, gt, isNull, lte, min, type Placeholder, type SQL, sql } from 'drizzle-orm';

import { type DoseCounts, ON_TIME_TOLERANCE_MS } from '@/lib/core/domain/adherence/adherence';
import type { ScheduledTimeCounts } from '@/lib/core/domain/adherence/breakdown';
import type { DayCounts } from '@/lib/core/domain/adherence/dayCounts';
import type { DateRange, LocalDate } from '@/lib/core/domain/time/localDate';

import type { Database } from './database';
import { isUnlogged } from './doses';
import { definePreparedQuery } from './preparedQuery';
import { doses } from './schema/doses';

interface MedicineDoseCounts extends DoseCounts {
  medicineId: string;
}

/** Most doses are taken, and a null check rules them out faster than comparing `state`. */
const isNotTaken = isNull(doses.takenAt);

/** The SQL counterpart of `isExpired` and `getDoseState`. */
function isMissed(now: number | Placeholder): SQL | undefined {
  return and(isNotTaken, isUnlogged, lte(doses.deadlineAt, now), eq(doses.predatesMedicine, false));
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

function buildCountColumns(now: number | Placeholder): Record<keyof DoseCounts, SQL<number>> {
  return {
    takenCount: count(doses.takenAt),
    skippedCount: countWhere(and(isNotTaken, eq(doses.state, 'skipped'))),
    missedCount: countWhere(isMissed(now)),
  };
}

const isOfMedicine = eq(doses.medicineId, sql.placeholder('medicineId'));
const isInDateRange = between(doses.localDate, sql.placeholder('startDate'), sql.placeholder('endDate'));

/** The unary plus stops SQLite from scanning all of `doses_identity` to avoid a sort. */
const unindexedMedicineId = sql`+${doses.medicineId}`;

/** Returns one row for each medicine that has a dose in the range, counted or not. */
export function selectDoseCountsByMedicine(
  database: Database,
  { startDate, endDate }: DateRange,
  now: number,
): MedicineDoseCounts[] {
  return database
    .select({ medicineId: doses.medicineId, ...buildCountColumns(now) })
    .from(doses)
    .where(between(doses.localDate, startDate, endDate))
    .groupBy(unindexedMedicineId)
    .all();
}

/** SQLite sorts by one text key much faster than by two columns. */
const scheduledTimeKey = sql`${doses.localTime} || ${doses.medicineId}`;

const getCountsByScheduledTimeQuery = definePreparedQuery((database) => {
  const now = sql.placeholder('now');
  return database
    .select({
      medicineId: doses.medicineId,
      localTime: doses.localTime,
      ...buildCountColumns(now),
      onTimeCount: countWhere(sql`abs(${doses.takenAt} - ${doses.scheduledAt}) <= ${ON_TIME_TOLERANCE_MS}`),
      missedDates: sql`json_group_array(${doses.localDate}) filter (where ${isMissed(now)})`.mapWith(
        (json: string): LocalDate[] => JSON.parse(json),
      ),
    })
    .from(doses)
    .where(isInDateRange)
    .groupBy(scheduledTimeKey);
});

export function selectDoseCountsByScheduledTime(
  database: Database,
  { startDate, endDate }: DateRange,
  now: number,
): ScheduledTimeCounts[] {
  return getCountsByScheduledTimeQuery(database).all({ startDate, endDate, now });
}

/** The columns of `defineCountsByDateQuery`, in order. */
type DayCountsRow = [LocalDate, number, number, number, number];

function defineCountsByDateQuery(
  medicineCondition?: SQL,
): (database: Database) => { values: (parameters: Record<string, unknown>) => unknown[][] } {
  const now = sql.placeholder('now');
  return definePreparedQuery((database) =>
    database
      .select({
        localDate: doses.localDate,
        ...buildCountColumns(now),
        openCount: countWhere(and(gt(doses.deadlineAt, now), isUnlogged)),
      })
      .from(doses)
      .where(and(medicineCondition, isInDateRange))
      .groupBy(doses.localDate)
      .orderBy(doses.localDate),
  );
}

const getOverallCountsQuery = defineCountsByDateQuery();
const getMedicineCountsQuery = defineCountsByDateQuery(isOfMedicine);

/**
 * Returns the dates that have doses, in order. A null `medicineId` counts all medicines, and a null `startDate`
 * starts at the first dose.
 */
export function selectDoseCountsByDate(
  database: Database,
  medicineId: string | null,
  { startDate, endDate }: { startDate: LocalDate | null; endDate: LocalDate },
  now: number,
): DayCounts[] {
  const getQuery = medicineId === null ? getOverallCountsQuery : getMedicineCountsQuery;
  // A summary rebuild reads thousands of rows, for which Drizzle's generic row mapping is slow.
  const rows = getQuery(database).values({ medicineId, startDate: startDate ?? '', endDate, now });
  return (rows as DayCountsRow[]).map(([localDate, takenCount, skippedCount, missedCount, openCount]) => ({
    localDate,
    takenCount,
    skippedCount,
    missedCount,
    openCount,
  }));
}

function defineFirstDateQuery(medicineCondition?: SQL): (database: Database) => {
  all: (parameters: Record<string, unknown>) => { localDate: LocalDate | null }[];
} {
  return definePreparedQuery((database) =>
    database
      .select({ localDate: min(doses.localDate) })
      .from(doses)
      .where(medicineCondition),
  );
}

const getOverallFirstDateQuery = defineFirstDateQuery();
const getMedicineFirstDateQuery = defineFirstDateQuery(isOfMedicine);

export function selectFirstDoseDate(database: Database, medicineId: string | null): LocalDate | null {
  const getQuery = medicineId === null ? getOverallFirstDateQuery : getMedicineFirstDateQuery;
  return getQuery(database).all({ medicineId })[0]?.localDate ?? null;
}

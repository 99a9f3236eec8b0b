import { and, between, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';

import type { DoseCounts } from '@/lib/core/domain/adherence/adherence';
import type { DateRange } from '@/lib/core/domain/time/localDate';

import type { Database } from './database';
import { doses } from './schema/doses';

export interface MedicineDoseCounts extends DoseCounts {
  medicineId: string;
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql<number>`count(*) filter (where ${condition})`;
}

/** The SQL counterpart of `isExpired` and `getDoseState`. */
function buildCountColumns(now: number): Record<keyof DoseCounts, SQL<number>> {
  return {
    takenCount: countWhere(eq(doses.state, 'taken')),
    skippedCount: countWhere(eq(doses.state, 'skipped')),
    missedCount: countWhere(
      and(
        inArray(doses.state, ['pending', 'snoozed']),
        lte(doses.deadlineAt, now),
        eq(doses.predatesMedicine, false),
      ),
    ),
  };
}

/** Returns one row for each medicine that has a dose in the range, counted or not. */
export function selectDoseCountsByMedicine(
  database: Database,
  { startDate, endDate }: DateRange,
  now: number,
): MedicineDoseCounts[] {
  return (
    database
      .select({ medicineId: doses.medicineId, ...buildCountColumns(now) })
      .from(doses)
      .where(between(doses.localDate, startDate, endDate))
      // The unary plus stops SQLite from scanning all of `doses_identity` to avoid a sort.
      .groupBy(sql`+${doses.medicineId}`)
      .all()
  );
}

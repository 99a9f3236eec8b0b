import { and, desc, getTableColumns, lt, sql } from 'drizzle-orm';

import type { MonthSummary } from '@/lib/core/domain/adherence/monthSummary';
import type { Month } from '@/lib/core/domain/time/month';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { monthSummaries } from './schema/monthSummaries';

const getSummariesQuery = definePreparedQuery((database) => {
  const { medicineId, ...summaryColumns } = getTableColumns(monthSummaries);
  return database
    .select(summaryColumns)
    .from(monthSummaries)
    .where(
      and(
        sql`${medicineId} is ${sql.placeholder('medicineId')}`,
        lt(monthSummaries.month, sql.placeholder('beforeMonth')),
      ),
    )
    .orderBy(desc(monthSummaries.month))
    .limit(sql.placeholder('limit'));
});

/** Returns the latest `limit` summaries before `beforeMonth`, newest first. A null `medicineId` means all medicines. */
export function selectMonthSummaries(
  database: Database,
  medicineId: string | null,
  beforeMonth: Month,
  limit: number,
): MonthSummary[] {
  return getSummariesQuery(database).all({ medicineId, beforeMonth, limit });
}

export function insertMonthSummaries(
  database: Database,
  medicineId: string | null,
  summaries: readonly MonthSummary[],
): void {
  if (summaries.length === 0) return;
  database
    .insert(monthSummaries)
    .values(summaries.map((summary) => ({ medicineId, ...summary })))
    .run();
}

import { and, desc, getTableColumns, gte, lt, sql } from 'drizzle-orm';

import type { MonthSummary } from '@/lib/core/domain/adherence/monthSummary';
import type { Month } from '@/lib/core/domain/time/month';

import type { Database } from './database';
import { insertRows } from './insertRows';
import { definePreparedQuery } from './preparedQuery';
import { monthSummaries } from './schema/monthSummaries';

const { medicineId: _, ...summaryColumns } = getTableColumns(monthSummaries);
const isBeforeEndMonth = and(
  sql`${monthSummaries.medicineId} is ${sql.placeholder('medicineId')}`,
  lt(monthSummaries.month, sql.placeholder('endMonth')),
);

const getLastSummaryQuery = definePreparedQuery((database) =>
  database
    .select(summaryColumns)
    .from(monthSummaries)
    .where(isBeforeEndMonth)
    .orderBy(desc(monthSummaries.month))
    .limit(1),
);

const getSummariesQuery = definePreparedQuery((database) =>
  database
    .select(summaryColumns)
    .from(monthSummaries)
    .where(and(isBeforeEndMonth, gte(monthSummaries.month, sql.placeholder('startMonth'))))
    .orderBy(monthSummaries.month),
);

/** Returns the latest summary before `endMonth`. A null `medicineId` means all medicines, here and below. */
export function selectLastMonthSummary(
  database: Database,
  medicineId: string | null,
  endMonth: Month,
): MonthSummary | undefined {
  return getLastSummaryQuery(database).get({ medicineId, endMonth });
}

/** Returns the summaries with `startMonth <= month < endMonth`, oldest first. */
export function selectMonthSummaries(
  database: Database,
  medicineId: string | null,
  startMonth: Month,
  endMonth: Month,
): MonthSummary[] {
  return getSummariesQuery(database).all({ medicineId, startMonth, endMonth });
}

export function insertMonthSummaries(
  database: Database,
  medicineId: string | null,
  summaries: readonly MonthSummary[],
): void {
  const rows = summaries.map((summary) => ({ medicineId, ...summary }));
  insertRows(database, monthSummaries, rows);
}

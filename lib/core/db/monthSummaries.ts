import { and, desc, eq, getTableColumns, isNull, lt } from 'drizzle-orm';

import type { MonthSummary } from '@/lib/core/domain/adherence/monthSummary';
import type { Month } from '@/lib/core/domain/time/month';

import type { Database } from './database';
import { monthSummaries } from './schema/monthSummaries';

const { medicineId: medicineIdColumn, ...summaryColumns } = getTableColumns(monthSummaries);

/** Returns the latest `limit` summaries before `beforeMonth`, newest first. A null `medicineId` means all medicines. */
export function selectMonthSummaries(
  database: Database,
  medicineId: string | null,
  beforeMonth: Month,
  limit: number,
): MonthSummary[] {
  return database
    .select(summaryColumns)
    .from(monthSummaries)
    .where(
      and(
        medicineId === null ? isNull(medicineIdColumn) : eq(medicineIdColumn, medicineId),
        lt(monthSummaries.month, beforeMonth),
      ),
    )
    .orderBy(desc(monthSummaries.month))
    .limit(limit)
    .all();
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

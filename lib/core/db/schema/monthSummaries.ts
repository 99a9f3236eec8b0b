import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { medicines } from './medicines';

/**
 * A cache of `MonthSummary` values for settled months, derived from `doses` and not part of a backup.
 * Triggers on `doses` delete the rows that a write makes stale; see docs/adherence.md.
 */
export const monthSummaries = sqliteTable(
  'month_summaries',
  {
    /** Null in the summary of all medicines. */
    medicineId: text('medicine_id').references(() => medicines.id, { onDelete: 'cascade' }),
    month: text('month').notNull(),
    takenCount: integer('taken_count').notNull(),
    skippedCount: integer('skipped_count').notNull(),
    missedCount: integer('missed_count').notNull(),
    currentStreakDays: integer('current_streak_days').notNull(),
    bestStreakDays: integer('best_streak_days').notNull(),
  },
  (table) => [uniqueIndex('month_summaries_identity').on(table.medicineId, table.month)],
);

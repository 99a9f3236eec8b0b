import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable } from 'drizzle-orm/sqlite-core';

/** The columns are documented on the `EntitlementState` type. A backup never contains this table. */
export const entitlement = sqliteTable(
  'entitlement',
  {
    id: integer('id').primaryKey(),
    checkedAt: integer('checked_at'),
    maxObservedTime: integer('max_observed_time').notNull().default(0),
    firstFailedCheckAt: integer('first_failed_check_at'),
    lastFailedCheckAt: integer('last_failed_check_at'),
    lapsedAt: integer('lapsed_at'),
    renewedAt: integer('renewed_at'),
    areRemindersStopped: integer('are_reminders_stopped', { mode: 'boolean' }).notNull(),
  },
  (table) => [check('entitlement_single_row', sql`${table.id} = 1`)],
);

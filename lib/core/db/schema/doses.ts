import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { DOSE_SOURCES, STORED_DOSE_STATES } from '@/lib/core/domain/doses/dose';

import { isOneOf } from './constraints';
import { medicines } from './medicines';

/** The columns are documented on the `Dose` type. */
export const doses = sqliteTable(
  'doses',
  {
    id: text('id').primaryKey(),
    medicineId: text('medicine_id')
      .notNull()
      .references(() => medicines.id, { onDelete: 'cascade' }),
    localDate: text('local_date').notNull(),
    localTime: text('local_time').notNull(),
    timeZone: text('time_zone').notNull(),
    scheduledAt: integer('scheduled_at').notNull(),
    deadlineAt: integer('deadline_at').notNull(),
    state: text('state', { enum: STORED_DOSE_STATES }).notNull().default('pending'),
    actedAt: integer('acted_at'),
    takenAt: integer('taken_at'),
    snoozeUntil: integer('snooze_until'),
    source: text('source', { enum: DOSE_SOURCES }),
    predatesMedicine: integer('predates_medicine', { mode: 'boolean' }).notNull().default(false),
    isLoggedLater: integer('is_logged_later', { mode: 'boolean' }).notNull().default(false),
    isUnconfirmedAfterRestore: integer('is_unconfirmed_after_restore', { mode: 'boolean' })
      .notNull()
      .default(false),
    strength: text('strength'),
    amount: text('amount'),
    instruction: text('instruction'),
  },
  (table) => [
    uniqueIndex('doses_identity').on(table.medicineId, table.localDate, table.localTime),
    index('doses_local_date').on(table.localDate),
    // Missed doses stay stored as pending, so every query for open doses is bounded by this index.
    index('doses_deadline_at').on(table.deadlineAt),
    index('doses_expiry')
      .on(table.deadlineAt)
      .where(sql`${table.predatesMedicine}`),
    check('doses_state', isOneOf(table.state, STORED_DOSE_STATES)),
    check('doses_source', isOneOf(table.source, DOSE_SOURCES)),
    check('doses_taken_at', sql`(${table.state} = 'taken') = (${table.takenAt} is not null)`),
    check('doses_snooze_until', sql`(${table.state} = 'snoozed') = (${table.snoozeUntil} is not null)`),
    check('doses_deadline_order', sql`${table.deadlineAt} > ${table.scheduledAt}`),
  ],
);

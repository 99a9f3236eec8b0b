import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_INTERVAL_DAYS, SCHEDULE_KINDS, type ScheduledTime } from '@/lib/core/domain/schedules/schedule';
import type { Weekday } from '@/lib/core/domain/time/localDate';

import { isOneOf } from './constraints';
import { medicines } from './medicines';

export const schedules = sqliteTable(
  'schedules',
  {
    medicineId: text('medicine_id')
      .primaryKey()
      .references(() => medicines.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: SCHEDULE_KINDS }).notNull(),
    times: text('times', { mode: 'json' }).$type<ScheduledTime[]>().notNull(),
    weekdays: text('weekdays', { mode: 'json' }).$type<Weekday[]>(),
    intervalDays: integer('interval_days'),
    asNeededAmount: text('as_needed_amount'),
    startDate: text('start_date').notNull(),
    endDate: text('end_date'),
    generatedThroughDate: text('generated_through_date').notNull(),
    effectiveDate: text('effective_date').notNull(),
    replannedAt: integer('replanned_at').notNull(),
  },
  (table) => [
    check('schedules_kind', isOneOf(table.kind, SCHEDULE_KINDS)),
    check('schedules_weekdays', sql`(${table.kind} = 'weekdays') = (${table.weekdays} is not null)`),
    check('schedules_interval', sql`(${table.kind} = 'interval') = (${table.intervalDays} is not null)`),
    check(
      'schedules_interval_days',
      sql`${table.intervalDays} between 1 and ${MAX_INTERVAL_DAYS}`.inlineParams(),
    ),
    check('schedules_date_order', sql`${table.endDate} >= ${table.startDate}`),
  ],
);

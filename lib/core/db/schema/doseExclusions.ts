import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { medicines } from './medicines';

/** The columns are documented on the `DoseExclusion` type. */
export const doseExclusions = sqliteTable(
  'dose_exclusions',
  {
    medicineId: text('medicine_id')
      .notNull()
      .references(() => medicines.id, { onDelete: 'cascade' }),
    localDate: text('local_date').notNull(),
    localTime: text('local_time').notNull(),
    elapsedAt: integer('elapsed_at'),
  },
  (table) => [primaryKey({ columns: [table.medicineId, table.localDate, table.localTime] })],
);

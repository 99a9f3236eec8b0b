import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { medicines } from './medicines';

export const asNeededDoses = sqliteTable(
  'as_needed_doses',
  {
    id: text('id').primaryKey(),
    medicineId: text('medicine_id')
      .notNull()
      .references(() => medicines.id, { onDelete: 'cascade' }),
    takenAt: integer('taken_at').notNull(),
    timeZone: text('time_zone').notNull(),
    strength: text('strength'),
    amount: text('amount'),
  },
  (table) => [index('as_needed_doses_medicine_taken_at').on(table.medicineId, table.takenAt)],
);

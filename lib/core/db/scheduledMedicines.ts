import { and, eq, ne } from 'drizzle-orm';

import type { Database } from './database';
import { medicines } from './schema/medicines';
import { schedules } from './schema/schedules';

export function hasScheduledMedicine(database: Database): boolean {
  const row = database
    .select({ id: medicines.id })
    .from(medicines)
    .innerJoin(schedules, eq(schedules.medicineId, medicines.id))
    .where(and(eq(medicines.status, 'active'), ne(schedules.kind, 'asNeeded')))
    .limit(1)
    .get();
  return row !== undefined;
}

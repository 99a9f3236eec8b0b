import { and, eq, gt, gte } from 'drizzle-orm';

import type { DoseExclusion } from '@/lib/core/domain/schedules/doseChangeSet';
import type { LocalDate } from '@/lib/core/domain/time/localDate';

import type { Database } from './database';
import { doseExclusions } from './schema/doseExclusions';

export function selectExclusionsFrom(
  database: Database,
  medicineId: string,
  startDate: LocalDate,
): DoseExclusion[] {
  return database
    .select()
    .from(doseExclusions)
    .where(and(eq(doseExclusions.medicineId, medicineId), gte(doseExclusions.localDate, startDate)))
    .all();
}

export function deleteUnelapsedExclusions(database: Database, medicineId: string, now: number): void {
  database
    .delete(doseExclusions)
    .where(and(eq(doseExclusions.medicineId, medicineId), gt(doseExclusions.elapsedAt, now)))
    .run();
}

import type { DoseChangeSet } from '@/lib/core/domain/schedules/doseChangeSet';

import type { Database } from './database';
import { deleteDoses } from './doses';
import { insertRows } from './insertRows';
import { doseExclusions } from './schema/doseExclusions';
import { doses } from './schema/doses';

export function applyDoseChangeSet(
  database: Database,
  { insertedDoses, updatedDoses, deletedDoses, exclusions }: DoseChangeSet,
): void {
  // Replacing the updated rows takes two statements, however many there are.
  deleteDoses(database, [...deletedDoses, ...updatedDoses]);
  insertRows(database, doses, [...updatedDoses, ...insertedDoses]);
  insertRows(database, doseExclusions, exclusions);
}

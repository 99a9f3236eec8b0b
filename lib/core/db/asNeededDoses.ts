import { and, desc, eq, lte } from 'drizzle-orm';

import type { AsNeededDose } from '@/lib/core/domain/doses/asNeededDose';

import type { Database } from './database';
import { asNeededDoses } from './schema/asNeededDoses';

export function selectLastAsNeededDose(
  database: Database,
  medicineId: string,
  now: number,
): AsNeededDose | null {
  const isCandidate = and(eq(asNeededDoses.medicineId, medicineId), lte(asNeededDoses.takenAt, now));
  return (
    database
      .select()
      .from(asNeededDoses)
      .where(isCandidate)
      .orderBy(desc(asNeededDoses.takenAt))
      .limit(1)
      .get() ?? null
  );
}

export function insertAsNeededDose(database: Database, dose: AsNeededDose): void {
  database.insert(asNeededDoses).values(dose).run();
}

export function updateAsNeededDose(database: Database, doseId: string, takenAt: number): void {
  database.update(asNeededDoses).set({ takenAt }).where(eq(asNeededDoses.id, doseId)).run();
}

export function deleteAsNeededDose(database: Database, doseId: string): void {
  database.delete(asNeededDoses).where(eq(asNeededDoses.id, doseId)).run();
}

import { and, between, desc, eq, lte, sql } from 'drizzle-orm';

import type { AsNeededDose, NamedAsNeededDose } from '@/lib/core/domain/doses/asNeededDose';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { asNeededDoses } from './schema/asNeededDoses';
import { medicines } from './schema/medicines';

const getLastDoseQuery = definePreparedQuery((database) => {
  const { medicineId, takenAt } = asNeededDoses;
  const isCandidate = and(
    eq(medicineId, sql.placeholder('medicineId')),
    lte(takenAt, sql.placeholder('now')),
  );
  return database.select().from(asNeededDoses).where(isCandidate).orderBy(desc(takenAt)).limit(1);
});

export function selectLastAsNeededDose(
  database: Database,
  medicineId: string,
  now: number,
): AsNeededDose | null {
  return getLastDoseQuery(database).get({ medicineId, now }) ?? null;
}

/** Both bounds are inclusive. The cross join fixes the join order, so the index bounds each medicine's scan. */
export function selectAsNeededDosesBetween(
  database: Database,
  startAt: number,
  endAt: number,
): NamedAsNeededDose[] {
  return database
    .select({ dose: asNeededDoses, medicineName: medicines.name })
    .from(medicines)
    .crossJoin(asNeededDoses)
    .where(and(eq(asNeededDoses.medicineId, medicines.id), between(asNeededDoses.takenAt, startAt, endAt)))
    .orderBy(asNeededDoses.takenAt)
    .all();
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

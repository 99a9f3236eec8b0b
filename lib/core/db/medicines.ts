import { eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';

import type { GenerationState, ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { medicines } from './schema/medicines';
import { schedules } from './schema/schedules';

const {
  medicineId: _,
  generatedThroughDate,
  replannedAt,
  effectiveDate,
  ...scheduleColumns
} = getTableColumns(schedules);

type MedicineQuery = (database: Database) => {
  all: (placeholders?: Record<string, unknown>) => ScheduledMedicine[];
};

function defineMedicineQuery(condition?: SQL): MedicineQuery {
  return definePreparedQuery((database) =>
    database
      .select({
        medicine: medicines,
        schedule: scheduleColumns,
        generation: { generatedThroughDate, replannedAt, effectiveDate },
      })
      .from(medicines)
      .innerJoin(schedules, eq(schedules.medicineId, medicines.id))
      .where(condition)
      .orderBy(sql`${medicines.name} collate nocase`, medicines.createdAt),
  );
}

const getAllQuery = defineMedicineQuery();
const getActiveQuery = defineMedicineQuery(eq(medicines.status, 'active'));
const getReplannedQuery = defineMedicineQuery(gt(schedules.replannedAt, sql.placeholder('instant')));
const getByIdQuery = defineMedicineQuery(eq(medicines.id, sql.placeholder('medicineId')));

/** Returns every medicine, archived ones included, ordered by name. */
export function selectMedicines(database: Database): ScheduledMedicine[] {
  return getAllQuery(database).all();
}

export function selectActiveMedicines(database: Database): ScheduledMedicine[] {
  return getActiveQuery(database).all();
}

export function selectMedicinesReplannedAfter(database: Database, instant: number): ScheduledMedicine[] {
  return getReplannedQuery(database).all({ instant });
}

export function selectMedicine(database: Database, medicineId: string): ScheduledMedicine | null {
  return getByIdQuery(database).all({ medicineId })[0] ?? null;
}

export function selectRequiredMedicine(database: Database, medicineId: string): ScheduledMedicine {
  const scheduledMedicine = selectMedicine(database, medicineId);
  if (!scheduledMedicine)
    throw new RangeError(`medicineId must identify a stored medicine, received ${medicineId}`);
  return scheduledMedicine;
}

export function upsertMedicine(
  database: Database,
  { medicine, schedule, generation }: ScheduledMedicine,
): void {
  const { id, ...medicineValues } = medicine;
  const scheduleValues = { ...schedule, ...generation };
  database
    .insert(medicines)
    .values(medicine)
    .onConflictDoUpdate({ target: medicines.id, set: medicineValues })
    .run();
  database
    .insert(schedules)
    .values({ medicineId: id, ...scheduleValues })
    .onConflictDoUpdate({ target: schedules.medicineId, set: scheduleValues })
    .run();
}

export function updateGenerationState(
  database: Database,
  medicineId: string,
  changes: Partial<GenerationState>,
): void {
  database.update(schedules).set(changes).where(eq(schedules.medicineId, medicineId)).run();
}

/** Cascades to the schedule and to every dose. */
export function deleteMedicineRow(database: Database, medicineId: string): void {
  database.delete(medicines).where(eq(medicines.id, medicineId)).run();
}

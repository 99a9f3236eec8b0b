import { eq, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';

import type { GenerationState, ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { createRowMapper } from './rowMapper';
import { medicines } from './schema/medicines';
import { schedules } from './schema/schedules';

const {
  medicineId: _,
  generatedThroughDate,
  replannedAt,
  effectiveDate,
  ...scheduleColumns
} = getTableColumns(schedules);

const medicineColumns = getTableColumns(medicines);
const generationColumns = { generatedThroughDate, replannedAt, effectiveDate };
const scheduleStartIndex = Object.keys(medicineColumns).length;

export const toMedicine = createRowMapper(medicineColumns);
const toSchedule = createRowMapper(scheduleColumns, scheduleStartIndex);
const toGeneration = createRowMapper(
  generationColumns,
  scheduleStartIndex + Object.keys(scheduleColumns).length,
);

function defineMedicineQuery(
  condition?: SQL,
): (database: Database, placeholders?: Record<string, unknown>) => ScheduledMedicine[] {
  const getQuery = definePreparedQuery((database) =>
    database
      .select({ medicine: medicineColumns, schedule: scheduleColumns, generation: generationColumns })
      .from(medicines)
      .innerJoin(schedules, eq(schedules.medicineId, medicines.id))
      .where(condition)
      .orderBy(sql`${medicines.name} collate nocase`, medicines.createdAt),
  );
  return (database, placeholders) =>
    getQuery(database)
      .values(placeholders)
      .map((row) => ({
        medicine: toMedicine(row),
        schedule: toSchedule(row),
        generation: toGeneration(row),
      }));
}

const runAllQuery = defineMedicineQuery();
const runActiveQuery = defineMedicineQuery(eq(medicines.status, 'active'));
const runReplannedQuery = defineMedicineQuery(gt(schedules.replannedAt, sql.placeholder('instant')));
const runByIdQuery = defineMedicineQuery(eq(medicines.id, sql.placeholder('medicineId')));

/** Returns every medicine, archived ones included, ordered by name. */
export function selectMedicines(database: Database): ScheduledMedicine[] {
  return runAllQuery(database);
}

export function selectActiveMedicines(database: Database): ScheduledMedicine[] {
  return runActiveQuery(database);
}

export function selectMedicinesReplannedAfter(database: Database, instant: number): ScheduledMedicine[] {
  return runReplannedQuery(database, { instant });
}

export function selectMedicine(database: Database, medicineId: string): ScheduledMedicine | null {
  return runByIdQuery(database, { medicineId })[0] ?? null;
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

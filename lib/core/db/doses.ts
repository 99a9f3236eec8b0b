import { and, eq, gt, gte, inArray, lte, max, not, type SQL, sql } from 'drizzle-orm';

import type { Dose } from '@/lib/core/domain/doses/dose';
import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import { REQUIRED_INSTANT_COUNT } from '@/lib/core/domain/schedules/generationHorizon';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import type { LocalDate } from '@/lib/core/domain/time/localDate';

import type { Database } from './database';
import { doses } from './schema/doses';
import { medicines } from './schema/medicines';

export const isUnlogged = inArray(doses.state, ['pending', 'snoozed']);

/** Binds the ids as one parameter, so their count is not subject to SQLite's parameter limit. */
function hasIdIn(doseIds: string[]): SQL {
  return sql`${doses.id} in (select value from json_each(${JSON.stringify(doseIds)}))`;
}

function selectDosesWhere(database: Database, condition: SQL | undefined): Dose[] {
  return database.select().from(doses).where(condition).orderBy(doses.scheduledAt, doses.localTime).all();
}

/** Reads each medicine once, which is faster than a join that repeats it for every dose. */
function attachMedicines(database: Database, selectedDoses: Dose[]): MedicineDose[] {
  const medicineIds = [...new Set(selectedDoses.map(({ medicineId }) => medicineId))];
  const medicineRows = database.select().from(medicines).where(inArray(medicines.id, medicineIds)).all();
  const medicineById = new Map(medicineRows.map((medicine) => [medicine.id, medicine]));
  return selectedDoses.flatMap((dose) => {
    const medicine = medicineById.get(dose.medicineId);
    return medicine ? [{ dose, medicine }] : [];
  });
}

export function selectDosesByIds(database: Database, doseIds: string[]): MedicineDose[] {
  return attachMedicines(database, selectDosesWhere(database, hasIdIn(doseIds)));
}

/** Returns the doses dated from `startDate` through `endDate` in chronological order, expired ones included. */
export function selectDosesBetween(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): MedicineDose[] {
  return attachMedicines(
    database,
    selectDosesWhere(database, and(gte(doses.localDate, startDate), lte(doses.localDate, endDate))),
  );
}

/** Returns the nearest open doses in chronological order: more dose times than a reminder plan can hold. */
export function selectOpenDoses(database: Database, now: number): MedicineDose[] {
  const lastIncluded = database
    .selectDistinct({ deadlineAt: doses.deadlineAt })
    .from(doses)
    .where(and(gt(doses.deadlineAt, now + DAY_MS), isUnlogged, not(doses.predatesMedicine)))
    .orderBy(doses.deadlineAt)
    .limit(1)
    .offset(REQUIRED_INSTANT_COUNT)
    .get();
  const isNear = lastIncluded && lte(doses.deadlineAt, lastIncluded.deadlineAt);
  return attachMedicines(
    database,
    selectDosesWhere(database, and(gt(doses.deadlineAt, now), isNear, isUnlogged)),
  );
}

/** Returns one medicine's doses dated `startDate` or later, in chronological order. */
export function selectMedicineDosesFrom(
  database: Database,
  medicineId: string,
  startDate: LocalDate,
): Dose[] {
  return selectDosesWhere(database, and(eq(doses.medicineId, medicineId), gte(doses.localDate, startDate)));
}

/** Returns the unlogged doses whose deadline is after `startInstant` and not after `endInstant`. */
export function selectUnloggedDosesByDeadline(
  database: Database,
  startInstant: number,
  endInstant: number,
): Dose[] {
  return selectDosesWhere(
    database,
    and(gt(doses.deadlineAt, startInstant), lte(doses.deadlineAt, endInstant), isUnlogged),
  );
}

export function selectExpiredDoses(database: Database, now: number): Dose[] {
  return selectDosesWhere(
    database,
    and(sql`${doses.predatesMedicine}`, lte(doses.deadlineAt, now), isUnlogged),
  );
}

export function selectLastTakenAt(
  database: Database,
  medicineId: string,
  startDate: LocalDate,
  now: number,
): number | null {
  const isCandidate = and(
    eq(doses.medicineId, medicineId),
    gte(doses.localDate, startDate),
    lte(doses.takenAt, now),
  );
  return (
    database
      .select({ takenAt: max(doses.takenAt) })
      .from(doses)
      .where(isCandidate)
      .get()?.takenAt ?? null
  );
}

export function hasLoggedDatesAfter(database: Database, date: LocalDate, minDateCount: number): boolean {
  const loggedDates = database
    .selectDistinct({ localDate: doses.localDate })
    .from(doses)
    .where(and(gt(doses.localDate, date), not(isUnlogged)))
    .limit(minDateCount)
    .all();
  return loggedDates.length === minDateCount;
}

export function updateDose(
  database: Database,
  { id, medicineId, localDate, localTime, ...values }: Dose,
): void {
  database.update(doses).set(values).where(eq(doses.id, id)).run();
}

export function deleteDoses(database: Database, deletedDoses: Dose[]): void {
  if (deletedDoses.length > 0)
    database
      .delete(doses)
      .where(hasIdIn(deletedDoses.map(({ id }) => id)))
      .run();
}

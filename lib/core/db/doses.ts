import {
  and,
  eq,
  getTableColumns,
  gt,
  gte,
  inArray,
  lte,
  max,
  not,
  type Placeholder,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Dose } from '@/lib/core/domain/doses/dose';
import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import { REQUIRED_INSTANT_COUNT } from '@/lib/core/domain/schedules/generationHorizon';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import type { LocalDate } from '@/lib/core/domain/time/localDate';

import type { Database } from './database';
import { toMedicine } from './medicines';
import { definePreparedQuery } from './preparedQuery';
import { createRowMapper } from './rowMapper';
import { doses } from './schema/doses';
import { medicines } from './schema/medicines';

export const isUnlogged = inArray(doses.state, ['pending', 'snoozed']);

/** `idsJson` is one parameter, so the number of ids is not subject to SQLite's parameter limit. */
function isInJsonArray(column: SQLiteColumn, idsJson: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${idsJson}))`;
}

export const toDose = createRowMapper(getTableColumns(doses));

const getDosesByIdsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(doses)
    .where(isInJsonArray(doses.id, sql.placeholder('idsJson'))),
);
const getMedicinesByIdsQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(medicines)
    .where(isInJsonArray(medicines.id, sql.placeholder('idsJson'))),
);

/** The query returns the doses that match `condition`, in chronological order. */
function defineDoseQuery(
  condition: SQL | undefined,
): (database: Database, placeholders: Record<string, unknown>) => Dose[] {
  const getQuery = definePreparedQuery((database) =>
    database.select().from(doses).where(condition).orderBy(doses.scheduledAt, doses.localTime),
  );
  return (database, placeholders) => getQuery(database).values(placeholders).map(toDose);
}

const isDatedFromStart = gte(doses.localDate, sql.placeholder('startDate'));
const isUnloggedAtEnd = and(lte(doses.deadlineAt, sql.placeholder('endInstant')), isUnlogged);
const runDateRangeQuery = defineDoseQuery(
  and(isDatedFromStart, lte(doses.localDate, sql.placeholder('endDate'))),
);
const runMedicineQuery = defineDoseQuery(
  and(eq(doses.medicineId, sql.placeholder('medicineId')), isDatedFromStart),
);
const runDeadlineQuery = defineDoseQuery(
  and(gt(doses.deadlineAt, sql.placeholder('startInstant')), isUnloggedAtEnd),
);
const runExpiredQuery = defineDoseQuery(and(sql`${doses.predatesMedicine}`, isUnloggedAtEnd));

/** Reads each medicine once, which is faster than a join that repeats it for every dose. */
function attachMedicines(database: Database, selectedDoses: Dose[]): MedicineDose[] {
  const medicineIds = [...new Set(selectedDoses.map(({ medicineId }) => medicineId))];
  const medicineRows = getMedicinesByIdsQuery(database)
    .values({ idsJson: JSON.stringify(medicineIds) })
    .map(toMedicine);
  const medicineById = new Map(medicineRows.map((medicine) => [medicine.id, medicine]));
  return selectedDoses.flatMap((dose) => {
    const medicine = medicineById.get(dose.medicineId);
    return medicine ? [{ dose, medicine }] : [];
  });
}

export function selectDosesByIds(database: Database, doseIds: string[]): MedicineDose[] {
  return attachMedicines(database, getDosesByIdsQuery(database).all({ idsJson: JSON.stringify(doseIds) }));
}

/** Returns the doses dated from `startDate` through `endDate` in chronological order, expired ones included. */
export function selectDosesBetween(
  database: Database,
  startDate: LocalDate,
  endDate: LocalDate,
): MedicineDose[] {
  return attachMedicines(database, runDateRangeQuery(database, { startDate, endDate }));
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
  const endInstant = lastIncluded?.deadlineAt ?? Number.MAX_SAFE_INTEGER;
  return attachMedicines(database, selectUnloggedDosesByDeadline(database, now, endInstant));
}

/** Returns one medicine's doses dated `startDate` or later, in chronological order. */
export function selectMedicineDosesFrom(
  database: Database,
  medicineId: string,
  startDate: LocalDate,
): Dose[] {
  return runMedicineQuery(database, { medicineId, startDate });
}

/** Returns the unlogged doses whose deadline is after `startInstant` and not after `endInstant`. */
export function selectUnloggedDosesByDeadline(
  database: Database,
  startInstant: number,
  endInstant: number,
): Dose[] {
  return runDeadlineQuery(database, { startInstant, endInstant });
}

export function selectExpiredDoses(database: Database, now: number): Dose[] {
  return runExpiredQuery(database, { endInstant: now });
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

const getStateUpdateQuery = definePreparedQuery((database) => {
  const columnKeys = [
    'state',
    'actedAt',
    'takenAt',
    'snoozeUntil',
    'source',
    'isLoggedLater',
    'isUnconfirmedAfterRestore',
  ] satisfies (keyof Dose)[];
  const values = Object.fromEntries(columnKeys.map((key) => [key, sql.placeholder(key)]));
  return database
    .update(doses)
    .set(values)
    .where(eq(doses.id, sql.placeholder('id')));
});

/** Stores the state of `dose`. Its times and dosage change only through `applyDoseChangeSet`. */
export function updateDoseState(database: Database, dose: Dose): void {
  getStateUpdateQuery(database).run({ ...dose });
}

/** An `actedAt` from a clock that was ahead would, once it has passed, supersede the real actions before it. */
export function clearFutureActionTimes(database: Database, now: number): void {
  database
    .update(doses)
    .set({ actedAt: null })
    .where(and(gt(doses.deadlineAt, now), gt(doses.actedAt, now), isUnlogged))
    .run();
}

export function deleteDoses(database: Database, deletedDoses: Dose[]): void {
  if (deletedDoses.length > 0)
    database
      .delete(doses)
      .where(isInJsonArray(doses.id, JSON.stringify(deletedDoses.map(({ id }) => id))))
      .run();
}

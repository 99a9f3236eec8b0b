import { and, desc, eq, gte, lt, lte, min, type SQL } from 'drizzle-orm';

import type { AsNeededDose } from '@/lib/core/domain/doses/asNeededDose';
import type { Dose } from '@/lib/core/domain/doses/dose';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';

import type { Database } from './database';
import { isUnlogged, toDose } from './doses';
import { asNeededDoses } from './schema/asNeededDoses';
import { doses } from './schema/doses';

/** `startAt <= instant < endAt`. A null bound is open. */
export interface OpenInstantRange {
  startAt: number | null;
  endAt: number | null;
}

/** `localDate` is within a day of the UTC date of `scheduledAt`, which lets `doses_identity` bound the scan. */
function isScheduledIn(medicineId: string, { startAt, endAt }: OpenInstantRange): SQL | undefined {
  const { localDate, scheduledAt } = doses;
  return and(
    eq(doses.medicineId, medicineId),
    startAt === null
      ? undefined
      : and(gte(localDate, toLocalDate(startAt - DAY_MS, 'UTC')), gte(scheduledAt, startAt)),
    endAt === null
      ? undefined
      : and(lte(localDate, toLocalDate(endAt + DAY_MS, 'UTC')), lt(scheduledAt, endAt)),
  );
}

function isTakenAsNeededIn(medicineId: string, { startAt, endAt }: OpenInstantRange): SQL | undefined {
  return and(
    eq(asNeededDoses.medicineId, medicineId),
    startAt === null ? undefined : gte(asNeededDoses.takenAt, startAt),
    endAt === null ? undefined : lt(asNeededDoses.takenAt, endAt),
  );
}

export function selectDosesIn(database: Database, medicineId: string, range: OpenInstantRange): Dose[] {
  const rows = database.select().from(doses).where(isScheduledIn(medicineId, range)).values();
  return rows.map(toDose);
}

export function selectAsNeededDosesIn(
  database: Database,
  medicineId: string,
  range: OpenInstantRange,
): AsNeededDose[] {
  return database.select().from(asNeededDoses).where(isTakenAsNeededIn(medicineId, range)).all();
}

/** Returns the instants of the last `limit` scheduled or as-needed doses before `endAt`, newest first. */
export function selectDoseInstantsBefore(
  database: Database,
  medicineId: string,
  endAt: number,
  limit: number,
): number[] {
  const range = { startAt: null, endAt };
  const scheduledRows = database
    .select({ instant: doses.scheduledAt })
    .from(doses)
    .where(isScheduledIn(medicineId, range))
    .orderBy(desc(doses.localDate), desc(doses.localTime))
    .limit(limit)
    .all();
  const asNeededRows = database
    .select({ instant: asNeededDoses.takenAt })
    .from(asNeededDoses)
    .where(isTakenAsNeededIn(medicineId, range))
    .orderBy(desc(asNeededDoses.takenAt))
    .limit(limit)
    .all();
  return [...scheduledRows, ...asNeededRows]
    .map(({ instant }) => instant)
    .sort((first, second) => second - first)
    .slice(0, limit);
}

export function selectNextDoseAt(database: Database, medicineId: string, now: number): number | null {
  const isUpcoming = and(isScheduledIn(medicineId, { startAt: now + 1, endAt: null }), isUnlogged);
  return (
    database
      .select({ instant: min(doses.scheduledAt) })
      .from(doses)
      .where(isUpcoming)
      .get()?.instant ?? null
  );
}

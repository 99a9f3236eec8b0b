import { and, count, desc, eq, getTableColumns, gte, lt, type SQL, sql } from 'drizzle-orm';

import type { InstantRange } from '@/lib/core/domain/time/instantRange';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';

import type { Database } from './database';
import { createRowMapper } from './rowMapper';
import { vitalReadings } from './schema/vitals';

/** Orders readings with an equal `takenAt` by insertion. It is the implicit last column of every index. */
const rowId = sql`rowid`;

const toReading = createRowMapper(getTableColumns(vitalReadings));

function isTakenIn({ startAt, endAt }: InstantRange): SQL | undefined {
  return and(gte(vitalReadings.takenAt, startAt), lt(vitalReadings.takenAt, endAt));
}

export function selectReading(database: Database, readingId: string): VitalReading | undefined {
  return database.select().from(vitalReadings).where(eq(vitalReadings.id, readingId)).get();
}

/** Returns at most `limit` readings with `takenAt < endAt`, newest first. */
export function selectLatestReadings(
  database: Database,
  typeId: string,
  limit: number,
  endAt = Number.MAX_SAFE_INTEGER,
): VitalReading[] {
  const rows = database
    .select()
    .from(vitalReadings)
    .where(and(eq(vitalReadings.typeId, typeId), lt(vitalReadings.takenAt, endAt)))
    .orderBy(desc(vitalReadings.takenAt), desc(rowId))
    .limit(limit)
    .values();
  return rows.map(toReading);
}

/** Returns the readings with `startAt <= takenAt < endAt`, oldest first. */
export function selectReadingsBetween(
  database: Database,
  typeId: string,
  startAt: number,
  endAt = Number.MAX_SAFE_INTEGER,
): VitalReading[] {
  const rows = database
    .select()
    .from(vitalReadings)
    .where(and(eq(vitalReadings.typeId, typeId), isTakenIn({ startAt, endAt })))
    .orderBy(vitalReadings.takenAt, rowId)
    .values();
  return rows.map(toReading);
}

export function countReadings(database: Database, typeId: string, range?: InstantRange): number {
  const isCounted = and(eq(vitalReadings.typeId, typeId), range && isTakenIn(range));
  return (
    database.select({ readingCount: count() }).from(vitalReadings).where(isCounted).get()?.readingCount ?? 0
  );
}

/** Divides time into intervals of `intervalMs`, and returns the earliest `takenAt` in each, in order. */
export function selectReadingIntervalStarts(
  database: Database,
  typeId: string,
  intervalMs: number,
): number[] {
  const startAt = sql<number>`min(${vitalReadings.takenAt})`;
  return database
    .select({ startAt })
    .from(vitalReadings)
    .where(eq(vitalReadings.typeId, typeId))
    .groupBy(sql`cast(${vitalReadings.takenAt} / ${intervalMs} as integer)`)
    .orderBy(startAt)
    .all()
    .map((row) => row.startAt);
}

export function upsertReading(database: Database, reading: VitalReading): void {
  database
    .insert(vitalReadings)
    .values(reading)
    .onConflictDoUpdate({ target: vitalReadings.id, set: reading })
    .run();
}

export function deleteReading(database: Database, readingId: string): void {
  database.delete(vitalReadings).where(eq(vitalReadings.id, readingId)).run();
}

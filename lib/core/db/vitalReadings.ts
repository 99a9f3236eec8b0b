import { and, count, desc, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';

import type { VitalReading } from '@/lib/core/domain/vitals/vital';

import type { Database } from './database';
import { createRowMapper } from './rowMapper';
import { vitalReadings } from './schema/vitals';

/** Orders readings with an equal `takenAt` by insertion. It is the implicit last column of every index. */
const rowId = sql`rowid`;

const toReading = createRowMapper(getTableColumns(vitalReadings));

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
  const { takenAt } = vitalReadings;
  const rows = database
    .select()
    .from(vitalReadings)
    .where(and(eq(vitalReadings.typeId, typeId), gte(takenAt, startAt), lt(takenAt, endAt)))
    .orderBy(takenAt, rowId)
    .values();
  return rows.map(toReading);
}

export function countReadings(database: Database, typeId: string): number {
  const query = database.select({ readingCount: count() }).from(vitalReadings);
  return query.where(eq(vitalReadings.typeId, typeId)).get()?.readingCount ?? 0;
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

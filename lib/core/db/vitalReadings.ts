import { and, count, desc, eq, getTableColumns, gte, lt, sql } from 'drizzle-orm';

import type { InstantRange } from '@/lib/core/domain/time/instantRange';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { createRowMapper } from './rowMapper';
import { vitalReadings } from './schema/vitals';

/** Orders readings with an equal `takenAt` by insertion. It is the implicit last column of every index. */
const rowId = sql`rowid`;

const toReading = createRowMapper(getTableColumns(vitalReadings));

const isInRange = and(
  eq(vitalReadings.typeId, sql.placeholder('typeId')),
  gte(vitalReadings.takenAt, sql.placeholder('startAt')),
  lt(vitalReadings.takenAt, sql.placeholder('endAt')),
);
const ALL_TIME: InstantRange = { startAt: Number.MIN_SAFE_INTEGER, endAt: Number.MAX_SAFE_INTEGER };

const getLatestQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(vitalReadings)
    .where(isInRange)
    .orderBy(desc(vitalReadings.takenAt), desc(rowId))
    .limit(sql.placeholder('limit')),
);
const getRangeQuery = definePreparedQuery((database) =>
  database.select().from(vitalReadings).where(isInRange).orderBy(vitalReadings.takenAt, rowId),
);
const getCountQuery = definePreparedQuery((database) =>
  database.select({ readingCount: count() }).from(vitalReadings).where(isInRange),
);

export function selectReading(database: Database, readingId: string): VitalReading | undefined {
  return database.select().from(vitalReadings).where(eq(vitalReadings.id, readingId)).get();
}

/** Returns at most `limit` readings with `takenAt < endAt`, newest first. */
export function selectLatestReadings(
  database: Database,
  typeId: string,
  limit: number,
  endAt = ALL_TIME.endAt,
): VitalReading[] {
  return getLatestQuery(database)
    .values({ ...ALL_TIME, typeId, endAt, limit })
    .map(toReading);
}

/** Returns the readings with `startAt <= takenAt < endAt`, oldest first. */
export function selectReadingsBetween(
  database: Database,
  typeId: string,
  startAt: number,
  endAt = ALL_TIME.endAt,
): VitalReading[] {
  return getRangeQuery(database).values({ typeId, startAt, endAt }).map(toReading);
}

export function countReadings(database: Database, typeId: string, range = ALL_TIME): number {
  return getCountQuery(database).get({ typeId, ...range })?.readingCount ?? 0;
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

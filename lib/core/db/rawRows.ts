/** Bulk reads and writes. Values are as SQLite stores them, without Drizzle's mapping. */
import { sql } from 'drizzle-orm';

import type { SqlValue } from '@/lib/core/services/sqlConnection';

import type { Database } from './database';

export const MAX_PAGE_ROW_COUNT = 500;

export interface RowPage {
  tableName: string;
  columnNames: string[];
  rows: SqlValue[][];
}

export function countRows(database: Database, tableName: string): number {
  return database.values<[number]>(sql`select count(*) from ${sql.identifier(tableName)}`)[0]?.[0] ?? 0;
}

/** Returns a number that changes with every write on this connection. */
export function countTotalChanges(database: Database): number {
  return database.values<[number]>(sql`select total_changes()`)[0]?.[0] ?? 0;
}

/** Yields the rows in insertion order. Each page is a separate query, so the caller can await between pages. */
export function* iterateRowPages(
  database: Database,
  tableName: string,
  columnNames: string[],
): Generator<RowPage> {
  const columns = sql.join(columnNames.map(sql.identifier), sql`, `);
  let lastRowId: SqlValue = 0;
  for (;;) {
    const rows: SqlValue[][] = database.values(
      sql`select ${columns}, rowid from ${sql.identifier(tableName)} where rowid > ${lastRowId} order by rowid limit ${MAX_PAGE_ROW_COUNT}`,
    );
    if (rows.length === 0) return;
    for (const row of rows) lastRowId = row.pop() ?? null;
    yield { tableName, columnNames, rows };
  }
}

/** Binds `rows` as one JSON parameter, because expo-sqlite converts each parameter separately. */
export function insertRowPage(database: Database, { tableName, columnNames, rows }: RowPage): void {
  const selectList = sql.raw(columnNames.map((_, columnIndex) => `value ->> ${columnIndex}`).join(', '));
  // Without `materialized` and `jsonb`, SQLite serializes and parses `value` again for each column.
  database.run(sql`insert into ${sql.identifier(tableName)} ${columnNames.map(sql.identifier)}
    with page as materialized (select jsonb(value) as value from json_each(${JSON.stringify(rows)}))
    select ${selectList} from page`);
}

import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoChunks } from '@/lib/core/domain/splitIntoChunks';
import type { SqlValue } from '@/lib/core/services/sqlConnection';

import type { Database } from './database';
import { insertRowPage, MAX_PAGE_ROW_COUNT } from './rawRows';

/** Inserts complete rows in bulk. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => column.name);
  const toSqlValues = (row: Table['$inferSelect']): SqlValue[] =>
    columns.map(([key, column]) =>
      row[key] === null ? null : (column.mapToDriverValue(row[key]) as SqlValue),
    );

  for (const pageRows of splitIntoChunks(rows, MAX_PAGE_ROW_COUNT)) {
    insertRowPage(database, { tableName: getTableName(table), columnNames, rows: pageRows.map(toSqlValues) });
  }
}

import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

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

  for (let startIndex = 0; startIndex < rows.length; startIndex += MAX_PAGE_ROW_COUNT) {
    const pageRows = rows.slice(startIndex, startIndex + MAX_PAGE_ROW_COUNT).map(toSqlValues);
    insertRowPage(database, { tableName: getTableName(table), columnNames, rows: pageRows });
  }
}

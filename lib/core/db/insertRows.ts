import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';

const ROWS_PER_STATEMENT = 2_000;

/** Inserts complete rows in bulk. Each batch is bound as one JSON parameter, not one parameter per value. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): void {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([, column]) => sql.identifier(column.name));
  const selectList = sql.raw(columns.map((_, columnIndex) => `value ->> ${columnIndex}`).join(', '));

  for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_STATEMENT) {
    const batch = rows
      .slice(startIndex, startIndex + ROWS_PER_STATEMENT)
      .map((row) =>
        columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
      );
    database.run(
      sql`insert into ${table} ${columnNames} select ${selectList} from json_each(${JSON.stringify(batch)})`,
    );
  }
}

import type { InferModelFromColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * Returns a function that converts a row from `values()` to a record, for queries with many rows. Drizzle's
 * `all()` inspects the selection again for every value, which without a JIT takes longer than the query.
 * The row must have `columns` in order, from `startIndex`.
 */
export function createRowMapper<Columns extends Record<string, SQLiteColumn>>(
  columns: Columns,
  startIndex = 0,
): (row: unknown[]) => InferModelFromColumns<Columns> {
  const fields = Object.entries(columns).map(([key, column], offset) => ({
    key,
    column,
    index: startIndex + offset,
  }));
  const nullRecord = Object.fromEntries<unknown>(fields.map(({ key }) => [key, null]));
  return (row) => {
    const record = { ...nullRecord };
    for (const { key, column, index } of fields) {
      if (row[index] !== null) record[key] = column.mapFromDriverValue(row[index]);
    }
    return record as InferModelFromColumns<Columns>;
  };
}

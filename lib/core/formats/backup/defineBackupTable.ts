import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';

export interface BackupTable {
  tableName: string;
  /** Keyed by SQL column name. Each schema validates an array of that column's values. */
  columnSchemas: ReadonlyMap<string, z.ZodType>;
}

/** `valueSchemas` lists the columns that are backed up. A nullable column also accepts null. */
export function defineBackupTable<Table extends SQLiteTable>(
  table: Table,
  valueSchemas: Partial<Record<keyof Table['$inferSelect'], z.ZodType>>,
): BackupTable {
  const columnSchemas = new Map<string, z.ZodType>();
  for (const [key, column] of Object.entries(getTableColumns(table))) {
    const schema = valueSchemas[key];
    if (schema) columnSchemas.set(column.name, z.array(column.notNull ? schema : schema.nullable()));
  }
  return { tableName: getTableName(table), columnSchemas };
}

// The package index of this driver imports React; the driver module does not.
import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';

import type { SqlConnection, SqlValue } from '@/lib/core/services/sqlConnection';

export type Database = ExpoSQLiteDatabase;

/**
 * Runs Drizzle's expo-sqlite driver on a `SqlConnection`, so the phone, the browser and the tests share one
 * driver. The driver never finalizes its statements, so it must not receive expo-sqlite's own.
 */
export function createDatabase(connection: SqlConnection): Database {
  const client = {
    prepareSync: (sqlText: string) => ({
      executeSync(parameters: SqlValue[]): object {
        const { columnNames, rows, changeCount } = connection.execute(sqlText, parameters);
        const toRecord = (row: SqlValue[]): object =>
          Object.fromEntries(columnNames.map((columnName, columnIndex) => [columnName, row[columnIndex]]));
        return {
          changes: changeCount,
          getAllSync: () => rows.map(toRecord),
          getFirstSync: () => rows[0] && toRecord(rows[0]),
        };
      },
      executeForRawResultSync: (parameters: SqlValue[]) => ({
        getAllSync: () => connection.execute(sqlText, parameters).rows,
      }),
    }),
  };
  return drizzle(client as unknown as Parameters<typeof drizzle>[0]);
}

import type * as FileSystem from 'expo-file-system';
import type * as SQLite from 'expo-sqlite';

import type { SqlConnectionFactory, SqlResult, SqlValue } from '@/lib/core/services/sqlConnection';

const DATABASE_NAME = 'dosewren.db';

function executeStatement(
  database: SQLite.SQLiteDatabase,
  sqlText: string,
  parameters: SqlValue[] = [],
): SqlResult {
  const statement = database.prepareSync(sqlText);
  try {
    const result = statement.executeForRawResultSync<Record<string, SqlValue>>(parameters);
    return {
      rows: result.getAllSync(),
      columnNames: statement.getColumnNamesSync(),
      changeCount: result.changes,
    };
  } finally {
    statement.finalizeSync();
  }
}

export function createDeviceSqlConnectionFactory(
  sqlite: typeof SQLite,
  { File, Paths }: Pick<typeof FileSystem, 'File' | 'Paths'>,
): SqlConnectionFactory {
  // expo-sqlite's default directory on both platforms.
  const hasDatabase = async (): Promise<boolean> => new File(Paths.document, 'SQLite', DATABASE_NAME).exists;

  return {
    hasDatabase,
    async openConnection(hexKey) {
      const database = await sqlite.openDatabaseAsync(DATABASE_NAME);
      // The x'…' form makes SQLCipher use the key as it is, without key derivation.
      database.execSync(`pragma key = "x'${hexKey}'"`);
      return {
        execute: (sqlText, parameters) => executeStatement(database, sqlText, parameters),
        // A build without SQLCipher ignores both pragmas and returns no row.
        isCipherActive: () => executeStatement(database, 'pragma cipher_version').rows.length > 0,
        close: () => database.closeSync(),
      };
    },
    async deleteDatabase() {
      if (await hasDatabase()) await sqlite.deleteDatabaseAsync(DATABASE_NAME);
    },
  };
}

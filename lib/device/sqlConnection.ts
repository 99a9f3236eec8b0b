import type * as FileSystem from 'expo-file-system';
import type * as SQLite from 'expo-sqlite';

import type {
  SqlConnection,
  SqlConnectionFactory,
  SqlResult,
  SqlValue,
} from '@/lib/core/services/sqlConnection';

import { deleteIfExists, type FileSystemModule } from './fileSystem';

const DATABASE_NAME = 'dosewren.db';
const STAGING_DATABASE_NAME = 'staging.db';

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
  { File, Paths }: FileSystemModule,
): SqlConnectionFactory {
  // expo-sqlite's default directory on both platforms.
  const getFile = (fileName: string): FileSystem.File => new File(Paths.document, 'SQLite', fileName);

  async function openFile(databaseName: string, hexKey: string): Promise<SqlConnection> {
    const database = await sqlite.openDatabaseAsync(databaseName);
    // The x'…' form makes SQLCipher use the key as it is, without key derivation.
    database.execSync(`pragma key = "x'${hexKey}'"`);
    return {
      execute: (sqlText, parameters) => executeStatement(database, sqlText, parameters),
      // A build without SQLCipher ignores both pragmas and returns no row.
      isCipherActive: () => executeStatement(database, 'pragma cipher_version').rows.length > 0,
      close: () => database.closeSync(),
    };
  }

  /** `deleteDatabaseAsync` leaves the journal, which SQLite would apply to a database moved to that name. */
  function deleteFiles(databaseName: string): void {
    deleteIfExists(getFile(databaseName));
    deleteIfExists(getFile(`${databaseName}-journal`));
  }

  function promoteStagingFile(): void {
    if (!getFile(STAGING_DATABASE_NAME).exists) throw new Error(`${STAGING_DATABASE_NAME} does not exist`);
    deleteFiles(DATABASE_NAME);
    getFile(STAGING_DATABASE_NAME).moveSync(getFile(DATABASE_NAME));
  }

  /** expo-file-system cannot rename onto an existing file, so the process can end between the two steps. */
  const isPromotionIncomplete = (): boolean =>
    !getFile(DATABASE_NAME).exists && getFile(STAGING_DATABASE_NAME).exists;

  return {
    hasDatabase: async () => getFile(DATABASE_NAME).exists || isPromotionIncomplete(),
    async openConnection(hexKey) {
      if (isPromotionIncomplete()) promoteStagingFile();
      return openFile(DATABASE_NAME, hexKey);
    },
    deleteDatabase: async () => deleteFiles(DATABASE_NAME),
    async openStagingConnection(hexKey) {
      deleteFiles(STAGING_DATABASE_NAME);
      return openFile(STAGING_DATABASE_NAME, hexKey);
    },
    promoteStagingDatabase: async () => promoteStagingFile(),
    deleteStagingDatabase: async () => deleteFiles(STAGING_DATABASE_NAME),
  };
}

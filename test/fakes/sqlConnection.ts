import { existsSync, renameSync, rmSync } from 'node:fs';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';

import type { SqlConnection, SqlValue } from '@/lib/core/services/sqlConnection';

/** Opens a real file in the SQLCipher 4 format that expo-sqlite writes on a phone. */
export function openSqlCipherFile(databasePath: string, hexKey: string): SqlConnection {
  const database = new SqliteDatabase(databasePath);
  for (const pragma of [`cipher = 'sqlcipher'`, 'legacy = 4', `key = "x'${hexKey}'"`])
    database.pragma(pragma);

  return {
    execute(sqlText, parameters = []) {
      const statement = database.prepare(sqlText);
      if (!statement.reader)
        return { columnNames: [], rows: [], changeCount: statement.run(...parameters).changes };
      const rows = statement.raw().all(...parameters) as SqlValue[][];
      return { columnNames: statement.columns().map(({ name }) => name), rows, changeCount: 0 };
    },
    isCipherActive: () => database.pragma('cipher', { simple: true }) === 'sqlcipher',
    close: () => void database.close(),
  };
}

function disableFsync(connection: SqlConnection) {
  try {
    connection.execute('pragma synchronous = off');
  } catch {
    // The pragma reads the schema. A wrong key or a damaged file must fail the app's own first statement.
  }
}

export function createSqlCipherConnectionFactory(databasePath: string, isFsyncEnabled: boolean) {
  const stagingPath = `${databasePath}.staging`;

  function openFile(path: string, hexKey: string) {
    const connection = openSqlCipherFile(path, hexKey);
    if (!isFsyncEnabled) disableFsync(connection);
    return connection;
  }

  return {
    databasePath,
    hasDatabase: async () => existsSync(databasePath),
    openConnection: async (hexKey: string) => openFile(databasePath, hexKey),
    deleteDatabase: async () => rmSync(databasePath, { force: true }),
    async openStagingConnection(hexKey: string) {
      rmSync(stagingPath, { force: true });
      return openFile(stagingPath, hexKey);
    },
    promoteStagingDatabase: async () => renameSync(stagingPath, databasePath),
    deleteStagingDatabase: async () => rmSync(stagingPath, { force: true }),
  };
}

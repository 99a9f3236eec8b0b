import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type {
  SqlConnection,
  SqlConnectionFactory,
  SqlResult,
  SqlValue,
} from '@/lib/core/services/sqlConnection';

import {
  createDatabasePersistence,
  deleteStoredDatabase,
  hasStoredDatabase,
  type JournalEntry,
} from './databasePersistence';
import { assertDiskSpace } from './diskSpace';

const FOREIGN_KEYS_PRAGMA = /^pragma foreign_keys =/i;

function executeStatement(database: Database, sqlText: string, parameters: SqlValue[]): SqlResult {
  const statement = database.prepare(sqlText, parameters);
  try {
    const rows: SqlValue[][] = [];
    while (statement.step()) rows.push(statement.get() as SqlValue[]);
    return { rows, columnNames: statement.getColumnNames(), changeCount: database.getRowsModified() };
  } finally {
    statement.free();
  }
}

function isWrite(sqlText: string, { changeCount }: SqlResult): boolean {
  return /^\s*(insert|update|delete)/i.test(sqlText) ? changeCount > 0 : !/^\s*select/i.test(sqlText);
}

function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: (fileName) => `/${fileName}` });
}

async function openConnection(hexKey: string): Promise<SqlConnection> {
  const sqlJs = await loadSqlJs();
  const loadStartTime = performance.now();
  const persistence = await createDatabasePersistence(hexKey);
  const database = await persistence.loadState().then(({ databaseBytes, journal }) => {
    const loadedDatabase = new sqlJs.Database(databaseBytes);
    for (const [sqlText, parameters] of journal.flat()) executeStatement(loadedDatabase, sqlText, parameters);
    return loadedDatabase;
  });
  performance.measure('preview-database-load', { start: loadStartTime });

  let foreignKeysPragma = 'pragma foreign_keys = off';
  let transactionWrites: JournalEntry | null = null;

  function exportDatabase(): Uint8Array {
    const databaseBytes = database.export();
    // export() reopens the connection, which resets its pragmas.
    database.run(foreignKeysPragma);
    return databaseBytes;
  }

  return {
    execute(sqlText, parameters = []) {
      if (sqlText === 'commit' && transactionWrites?.length) assertDiskSpace();
      const result = executeStatement(database, sqlText, parameters);
      if (FOREIGN_KEYS_PRAGMA.test(sqlText)) {
        foreignKeysPragma = sqlText;
      } else if (sqlText.startsWith('begin')) {
        transactionWrites = [];
      } else if (sqlText === 'commit' || sqlText === 'rollback') {
        if (sqlText === 'commit' && transactionWrites?.length) {
          persistence.saveTransaction(
            [[foreignKeysPragma, []], ['begin', []], ...transactionWrites, ['commit', []]],
            exportDatabase,
          );
        }
        transactionWrites = null;
      } else if (isWrite(sqlText, result)) {
        transactionWrites?.push([sqlText, parameters]);
      }
      return result;
    },
    // sql.js has no cipher of its own; databasePersistence encrypts everything that it stores.
    isCipherActive: () => true,
    close: () => database.close(),
  };
}

/** The closed staging database. It exists only in memory. */
let stagingDatabase: { hexKey: string; databaseBytes: Uint8Array } | null = null;

async function openStagingConnection(hexKey: string): Promise<SqlConnection> {
  assertDiskSpace();
  const database = new (await loadSqlJs()).Database();
  return {
    execute: (sqlText, parameters = []) => executeStatement(database, sqlText, parameters),
    isCipherActive: () => true,
    close() {
      stagingDatabase = { hexKey, databaseBytes: database.export() };
      database.close();
    },
  };
}

export const browserSqlConnectionFactory: SqlConnectionFactory = {
  hasDatabase: hasStoredDatabase,
  openConnection,
  deleteDatabase: deleteStoredDatabase,
  openStagingConnection,
  async promoteStagingDatabase() {
    if (!stagingDatabase) throw new Error('No staging database exists');
    const { hexKey, databaseBytes } = stagingDatabase;
    stagingDatabase = null;
    await (await createDatabasePersistence(hexKey)).replaceDatabase(databaseBytes);
  },
  async deleteStagingDatabase() {
    stagingDatabase = null;
  },
};

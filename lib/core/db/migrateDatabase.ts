import bundledMigrations from '@/drizzle/migrations.json';
import type { SqlConnection } from '@/lib/core/services/sqlConnection';

import { StorageError } from './storageError';
import { createTransactionRunner } from './transaction';

export const SCHEMA_VERSION = bundledMigrations.length;

/** The SQL statements of one schema version. */
type Migration = readonly string[];

/** Applies the migrations after `PRAGMA user_version` in one transaction, so a failure changes nothing. */
export function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly Migration[] = bundledMigrations,
): void {
  const schemaVersion = Number(connection.execute('pragma user_version').rows[0]?.[0]);
  if (schemaVersion > migrations.length) {
    throw new StorageError(
      'newerSchema',
      `user_version must be at most ${migrations.length}, found ${schemaVersion}`,
    );
  }

  if (schemaVersion < migrations.length) {
    // The pragma has no effect inside a transaction, and with it on a table rebuild cascades deletes.
    connection.execute('pragma foreign_keys = off');
    try {
      createTransactionRunner(connection)(() => {
        for (const statement of migrations.slice(schemaVersion).flat()) connection.execute(statement);
        const violationCount = connection.execute('pragma foreign_key_check').rows.length;
        if (violationCount > 0) throw new Error(`foreign_key_check reported ${violationCount} violations`);
        connection.execute(`pragma user_version = ${migrations.length}`);
      });
    } catch (cause) {
      throw new StorageError('migrationFailed', `Migration from user_version ${schemaVersion} failed`, {
        cause,
      });
    }
  }
  connection.execute('pragma foreign_keys = on');
}

import type { SqlConnection } from '@/lib/core/services/sqlConnection';

/** `write` must be synchronous: an async callback would commit at its first `await`. */
export type RunTransaction = <Result>(
  write: () => Result extends Promise<unknown> ? never : Result,
) => Result;

/**
 * A nested call joins the outer transaction, so an error from it must propagate to the outermost call.
 * `onCommit` runs after each outermost commit that changed a row.
 */
export function createTransactionRunner(connection: SqlConnection, onCommit?: () => void): RunTransaction {
  let isInTransaction = false;

  function countChanges(): unknown {
    return connection.execute('select total_changes()').rows[0]?.[0];
  }

  function rollBack(): void {
    try {
      connection.execute('rollback');
    } catch {
      // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR; that error is the one to report.
    }
  }

  return (write) => {
    if (isInTransaction) return write();

    const initialChangeCount = countChanges();
    connection.execute('begin immediate');
    isInTransaction = true;
    let result: ReturnType<typeof write>;
    let hasChanges: boolean;
    try {
      result = write();
      hasChanges = countChanges() !== initialChangeCount;
      connection.execute('commit');
    } catch (error) {
      rollBack();
      throw error;
    } finally {
      isInTransaction = false;
    }
    if (hasChanges) onCommit?.();
    return result;
  };
}

import type { SqlConnection } from '@/lib/core/services/sqlConnection';

/** Drops every trigger for the duration of `task`. If `task` fails, the database must be discarded. */
export async function runWithoutTriggers(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  const { rows } = connection.execute("select name, sql from sqlite_schema where type = 'trigger'");
  for (const [name] of rows) connection.execute(`drop trigger "${String(name)}"`);
  await task();
  for (const [, sqlText] of rows) connection.execute(String(sqlText));
}

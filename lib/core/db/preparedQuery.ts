import type { Database } from './database';

/** Builds a frequent query once per database: Drizzle takes longer to build it than SQLite takes to run it. */
export function definePreparedQuery<Query>(
  buildQuery: (database: Database) => { prepare: () => Query },
): (database: Database) => Query {
  const queryByDatabase = new WeakMap<Database, Query>();
  return (database) => {
    const query = queryByDatabase.get(database) ?? buildQuery(database).prepare();
    queryByDatabase.set(database, query);
    return query;
  };
}

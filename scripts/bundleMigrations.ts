/** Writes the SQL files in `drizzle/` as one JSON module, which Metro and Jest can both import. */
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()).filter(Boolean),
);
writeFileSync('drizzle/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);

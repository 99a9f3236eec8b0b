/** The chunks inside a backup's container: a manifest, the photos, then pages of rows. See docs/file-formats.md. */
import { z } from 'zod';

import { ContainerError } from '@/lib/core/crypto/containerError';
import { SCHEMA_VERSION } from '@/lib/core/db/migrateDatabase';
import { MAX_PAGE_ROW_COUNT, type RowPage } from '@/lib/core/db/rawRows';
import { type Bytes, encodeUtf8 } from '@/lib/core/domain/bytes';
import { parseJsonChunk } from '@/lib/core/formats/jsonChunk';
import type { SqlValue } from '@/lib/core/services/sqlConnection';

import { BACKUP_TABLES } from './backupTables';
import { instant } from './valueSchemas';

const versionSchema = z.object({ schemaVersion: z.int().positive() });
const manifestSchema = z.object({ createdAt: instant, photoFileNames: z.array(z.string()) });
const pageSchema = z.object({
  tableName: z.string(),
  columnNames: z.array(z.string()).min(1),
  // `parsePage` validates the values by column, which is much faster than a schema per row.
  rows: z
    .custom<SqlValue[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray))
    .refine(({ length }) => length >= 1 && length <= MAX_PAGE_ROW_COUNT),
});

type BackupManifest = z.infer<typeof manifestSchema>;

export function encodeManifest(manifest: BackupManifest): Bytes {
  return encodeUtf8(JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...manifest }));
}

export function parseManifest(chunk: Bytes): BackupManifest {
  const { schemaVersion } = parseJsonChunk(chunk, versionSchema.parse);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new ContainerError(
      'newerVersion',
      `schemaVersion must be at most ${SCHEMA_VERSION}, found ${schemaVersion}`,
    );
  }
  return parseJsonChunk(chunk, manifestSchema.parse);
}

export function encodePage(page: RowPage): Bytes {
  return encodeUtf8(JSON.stringify(page));
}

/** The names in the result exist in the schema. A column that an older backup lacks gets its default. */
export function parsePage(chunk: Bytes): RowPage {
  return parseJsonChunk(chunk, (value) => {
    const page = pageSchema.parse(value);
    const { tableName, columnNames, rows } = page;
    if (rows.some((row) => row.length !== columnNames.length)) {
      throw new RangeError(`Each row must have ${columnNames.length} values`);
    }
    const table = BACKUP_TABLES.find((backupTable) => backupTable.tableName === tableName);
    columnNames.forEach((columnName, columnIndex) => {
      const schema = table?.columnSchemas.get(columnName);
      if (!schema) throw new RangeError(`${tableName}.${columnName} is not a backed-up column`);
      // Most columns repeat a few values, so each distinct value is validated once.
      schema.parse(Array.from(new Set(rows.map((row) => row[columnIndex]))));
    });
    return page;
  });
}

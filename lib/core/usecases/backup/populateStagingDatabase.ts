import { getTableColumns, getTableName } from 'drizzle-orm';

import { ContainerError } from '@/lib/core/crypto/containerError';
import { createDatabase, type Database } from '@/lib/core/db/database';
import { selectMedicines } from '@/lib/core/db/medicines';
import { insertMonthSummaries } from '@/lib/core/db/monthSummaries';
import { replacePhotoFileNames } from '@/lib/core/db/photos';
import { countRows, insertRowPage, iterateRowPages, type RowPage } from '@/lib/core/db/rawRows';
import { runWithoutTriggers } from '@/lib/core/db/runWithoutTriggers';
import { selectSettings, updateSettings } from '@/lib/core/db/settings';
import { isConstraintViolation } from '@/lib/core/db/storageError';
import { createTransactionRunner } from '@/lib/core/db/transaction';
import { splitIntoChunks } from '@/lib/core/domain/splitIntoChunks';
import { createDisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import { DEVICE_LOCAL_SETTINGS, DEVICE_LOCAL_TABLES } from '@/lib/core/formats/backup/backupTables';
import type { SqlConnection } from '@/lib/core/services/sqlConnection';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { type AdjustedDoseCounts, adjustRestoredDoses } from '@/lib/core/usecases/doses/adjustRestoredDoses';
import { buildMissingSummaries } from '@/lib/core/usecases/progress/monthSummaries';
import { insertDefaultRecords } from '@/lib/core/usecases/settings/insertDefaultRecords';

import type { Backup } from './openBackup';
import { createProgressReporter, type ProgressListener, yieldToEventLoop } from './progressReporter';

/** Holds ten years of records, so that summarizing them decrypts no page. */
const STAGING_CACHE_KIB = 64 * 1024;
/** A commit encrypts everything that its transaction wrote, in one pause. */
const PAGES_PER_TRANSACTION = 20;

export interface RestoreContext extends Pick<UseCaseContext, 'services' | 'translateText'> {
  /** Null when this phone's database cannot be opened. */
  database: Database | null;
}

interface StagingOptions {
  connection: SqlConnection;
  /** Maps each photo's name in the backup to its name in `FileStore`. */
  photoFileNames: ReadonlyMap<string, string>;
  onProgress?: ProgressListener;
}

/** Nothing else uses `connection`, so its transaction can stay open across an await. Closing it rolls back. */
async function runInterruptibleTransaction<Item>(
  connection: SqlConnection,
  items: Item[],
  writeItem: (item: Item) => Promise<void>,
): Promise<void> {
  connection.execute('begin');
  for (const item of items) await writeItem(item);
  connection.execute('commit');
}

function insertBackupPage(database: Database, page: RowPage): void {
  try {
    insertRowPage(database, page);
  } catch (cause) {
    if (!isConstraintViolation(cause)) throw cause;
    throw new ContainerError('damaged', `A row of ${page.tableName} violates a constraint`, { cause });
  }
}

function copyDeviceLocalRecords(source: Database, staging: Database): void {
  for (const table of DEVICE_LOCAL_TABLES) {
    const columnNames = Object.values(getTableColumns(table)).map(({ name }) => name);
    for (const page of iterateRowPages(source, getTableName(table), columnNames))
      insertRowPage(staging, page);
  }
  const settings = selectSettings(source);
  for (const key of DEVICE_LOCAL_SETTINGS) updateSettings(staging, { [key]: settings[key] });
  // A restore must not put names back on the lock screen of a phone that hides them.
  if (settings.hideMedicineNames) updateSettings(staging, { hideMedicineNames: true });
}

export async function populateStagingDatabase(
  { database: currentDatabase, services, translateText }: RestoreContext,
  backup: Backup,
  { connection, photoFileNames, onProgress }: StagingOptions,
): Promise<AdjustedDoseCounts> {
  const database = createDatabase(connection);
  const reportProgress = createProgressReporter(backup.pages.length, onProgress);
  connection.execute(`pragma cache_size = -${STAGING_CACHE_KIB}`);
  // An incomplete staging database is deleted, so it needs no journal file.
  connection.execute('pragma journal_mode = memory');
  // The triggers only invalidate month summaries, and there are none yet.
  await runWithoutTriggers(connection, async () => {
    for (const pages of splitIntoChunks(backup.pages, PAGES_PER_TRANSACTION)) {
      await runInterruptibleTransaction(connection, pages, (page) => {
        insertBackupPage(database, page);
        return reportProgress();
      });
    }
  });

  // No constraint requires a medicine to have a schedule, and one without would be invisible and silent.
  if (countRows(database, 'medicines') !== countRows(database, 'schedules')) {
    throw new ContainerError('damaged', 'Each medicine must have a schedule');
  }
  const stagingContext: UseCaseContext = {
    database,
    runTransaction: createTransactionRunner(connection),
    services,
    translateText,
    formatter: createDisplayFormatter(services.localeProvider.getLocaleSettings(), translateText),
  };
  const doseCounts = stagingContext.runTransaction(() => {
    insertDefaultRecords(stagingContext);
    if (currentDatabase) copyDeviceLocalRecords(currentDatabase, database);
    updateSettings(database, { lastBackupAt: backup.createdAt });
    replacePhotoFileNames(database, photoFileNames);
    return adjustRestoredDoses(stagingContext, backup.createdAt);
  });

  const now = services.clock.getTime();
  const medicineIds = selectMedicines(database).map(({ medicine }) => medicine.id);
  await runInterruptibleTransaction(connection, [null, ...medicineIds], (medicineId) => {
    insertMonthSummaries(database, medicineId, buildMissingSummaries(database, medicineId, now));
    return yieldToEventLoop();
  });
  return doseCounts;
}

import { getTableColumns, getTableName } from 'drizzle-orm';

import { ContainerError } from '@/lib/core/crypto/containerError';
import { createDatabase, type Database } from '@/lib/core/db/database';
import { replacePhotoFileNames } from '@/lib/core/db/photos';
import { countRows, insertRowPage, iterateRowPages, type RowPage } from '@/lib/core/db/rawRows';
import { selectSettings, updateSettings } from '@/lib/core/db/settings';
import { isConstraintViolation } from '@/lib/core/db/storageError';
import { createTransactionRunner } from '@/lib/core/db/transaction';
import { createDisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import { DEVICE_LOCAL_SETTINGS, DEVICE_LOCAL_TABLES } from '@/lib/core/formats/backup/backupTables';
import type { SqlConnection } from '@/lib/core/services/sqlConnection';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { type AdjustedDoseCounts, adjustRestoredDoses } from '@/lib/core/usecases/doses/adjustRestoredDoses';
import { refreshMonthSummaries } from '@/lib/core/usecases/progress/monthSummaries';
import { insertDefaultRecords } from '@/lib/core/usecases/settings/insertDefaultRecords';

import type { Backup } from './openBackup';
import { createProgressReporter, type ProgressListener } from './progressReporter';

/** Holds ten years of records, so that summarizing them decrypts no page. */
const STAGING_CACHE_KIB = 64 * 1024;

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
  // Nothing else uses this connection, so its transaction can stay open across an await.
  connection.execute('begin');
  for (const page of backup.pages) {
    insertBackupPage(database, page);
    await reportProgress();
  }
  connection.execute('commit');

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
  return stagingContext.runTransaction(() => {
    insertDefaultRecords(stagingContext);
    if (currentDatabase) copyDeviceLocalRecords(currentDatabase, database);
    updateSettings(database, { lastBackupAt: backup.createdAt });
    replacePhotoFileNames(database, photoFileNames);
    const doseCounts = adjustRestoredDoses(stagingContext, backup.createdAt);
    refreshMonthSummaries(stagingContext);
    return doseCounts;
  });
}

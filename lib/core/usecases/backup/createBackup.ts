import { CONTAINER_MIME_TYPE, encryptContainer } from '@/lib/core/crypto/container';
import { selectPhotoFileNames } from '@/lib/core/db/photos';
import { countRows, countTotalChanges, iterateRowPages } from '@/lib/core/db/rawRows';
import { updateSettings } from '@/lib/core/db/settings';
import type { Bytes } from '@/lib/core/domain/bytes';
import { encodeManifest, encodePage } from '@/lib/core/formats/backup/backupChunks';
import { BACKUP_TABLES } from '@/lib/core/formats/backup/backupTables';
import type { OutgoingFile } from '@/lib/core/services/fileSharing';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { openPhotoStore } from '@/lib/core/usecases/photos/photoStore';
import { createExportFileName } from '@/lib/core/usecases/storage/createExportFileName';

import { createProgressReporter, type ProgressListener } from './progressReporter';

export interface BackupFile extends OutgoingFile {
  createdAt: number;
}

interface Snapshot {
  createdAt: number;
  pageChunks: Bytes[];
  photoFileNames: string[];
}

/** Starts again when a write, such as a reminder's Take, commits between two pages. */
async function readSnapshot(context: UseCaseContext, onProgress?: ProgressListener): Promise<Snapshot> {
  const { database, services } = context;
  const initialChangeCount = countTotalChanges(database);
  const rowCount = BACKUP_TABLES.reduce((sum, { tableName }) => sum + countRows(database, tableName), 0);
  const reportProgress = createProgressReporter(rowCount, onProgress);

  const pageChunks: Bytes[] = [];
  for (const { tableName, columnSchemas } of BACKUP_TABLES) {
    for (const page of iterateRowPages(database, tableName, [...columnSchemas.keys()])) {
      pageChunks.push(encodePage(page));
      await reportProgress(page.rows.length);
      if (countTotalChanges(database) !== initialChangeCount) return readSnapshot(context, onProgress);
    }
  }
  return { createdAt: services.clock.getTime(), pageChunks, photoFileNames: selectPhotoFileNames(database) };
}

/** A photo that is already unreadable on this phone is left out, so that it cannot prevent a backup. */
export async function createBackup(
  context: UseCaseContext,
  passcode: string,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const { services } = context;
  const { createdAt, pageChunks, photoFileNames } = await readSnapshot(context, onProgress);

  const photoStore = await openPhotoStore(services);
  const photos = new Map<string, Bytes>();
  for (const fileName of photoFileNames) {
    const jpegBytes = await photoStore.readPhoto(fileName);
    if (jpegBytes) photos.set(fileName, jpegBytes);
  }

  const chunks = [
    encodeManifest({ createdAt, photoFileNames: [...photos.keys()] }),
    ...photos.values(),
    ...pageChunks,
  ];
  return {
    createdAt,
    fileName: createExportFileName(services.clock, 'backup', 'dosewren'),
    mimeType: CONTAINER_MIME_TYPE,
    bytes: await encryptContainer(services.crypto, chunks, { kind: 'backup', passcode }),
  };
}

/** Call it once the user confirms that the file was saved: the share sheet does not report a cancellation. */
export function recordBackup({ database, runTransaction }: UseCaseContext, createdAt: number): void {
  runTransaction(() => updateSettings(database, { lastBackupAt: createdAt }));
}

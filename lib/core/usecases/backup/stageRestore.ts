import { generateHexKey } from '@/lib/core/crypto/keys';
import type { AdjustedDoseCounts } from '@/lib/core/usecases/doses/adjustRestoredDoses';
import { createPhotoStore } from '@/lib/core/usecases/photos/photoStore';
import { initializeConnection } from '@/lib/core/usecases/storage/openDatabase';

import type { Backup } from './openBackup';
import { populateStagingDatabase, type RestoreContext } from './populateStagingDatabase';
import type { ProgressListener } from './progressReporter';

interface StagedRestore {
  doseCounts: AdjustedDoseCounts;
  /** Replaces this phone's records with the staged ones. The database must be closed. */
  commitRestore: () => Promise<void>;
}

/**
 * Writes the backup beside this phone's records: photos under new names, rows into the staging database. The
 * commit is one rename, so a failure at any step changes no record.
 */
export async function stageRestore(
  context: RestoreContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<StagedRestore> {
  const { services } = context;
  const { crypto, fileStore, keyStore, reminders, sqlConnectionFactory } = services;
  const storedKey = await keyStore.getKey('databaseKey').catch((error: unknown) => {
    // A damaged Keystore entry throws at every read, and a restore is the way to recover from it.
    if (context.database === null) return null;
    throw error;
  });
  const hexKey = storedKey ?? generateHexKey(crypto);
  const photoFileNames = new Map<string, string>();

  async function commitRestore(): Promise<void> {
    if (storedKey === null) await keyStore.setKey('databaseKey', hexKey);
    await sqlConnectionFactory.promoteStagingDatabase();
    // The restore has succeeded even if this fails, and the next start replaces the reminder plan.
    await reminders.clearAll().catch(() => undefined);
  }

  try {
    const photoStore = await createPhotoStore(services, hexKey);
    for (const { fileName, jpegBytes } of backup.photos) {
      photoFileNames.set(fileName, await photoStore.writePhoto(jpegBytes));
    }
    const connection = initializeConnection(await sqlConnectionFactory.openStagingConnection(hexKey));
    const doseCounts = await populateStagingDatabase(context, backup, {
      connection,
      photoFileNames,
      onProgress,
    }).finally(connection.close);
    return { doseCounts, commitRestore };
  } catch (error) {
    // On a full disk, these files would prevent the next Take from being saved.
    await Promise.allSettled([
      sqlConnectionFactory.deleteStagingDatabase(),
      ...[...photoFileNames.values()].map((fileName) => fileStore.deleteFile(fileName)),
    ]);
    throw error;
  }
}

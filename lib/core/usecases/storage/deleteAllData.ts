import { waitForAll } from '@/lib/core/domain/waitForAll';
import type { AppServices } from '@/lib/core/services/appServices';

/** Returns the app to a fresh install. The database must be closed. */
export async function deleteAllData({
  fileStore,
  keyStore,
  reminders,
  sqlConnectionFactory,
}: AppServices): Promise<void> {
  // The database goes first: while it exists, it needs its key, its photos and the queued actions.
  await sqlConnectionFactory.deleteStagingDatabase();
  await sqlConnectionFactory.deleteDatabase();

  const deletions = [
    keyStore.deleteKey('databaseKey'),
    reminders.clearAll(),
    fileStore.clearCache(),
    fileStore
      .listFileNames()
      .then((fileNames) => Promise.all(fileNames.map((fileName) => fileStore.deleteFile(fileName)))),
  ];
  // Every deletion must end before a failure is reported, or a late one would remove the next launch's key.
  await waitForAll(deletions);
}

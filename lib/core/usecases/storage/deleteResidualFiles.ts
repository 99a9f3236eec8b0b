import { selectPhotoFileNames } from '@/lib/core/db/photos';
import type { UseCaseContext } from '@/lib/core/usecases/context';

/**
 * Deletes unreferenced photos, cached plaintext and an interrupted restore's database. It must not run while a
 * medicine form is open, whose new photo is not referenced yet. Never rejects.
 */
export async function deleteResidualFiles({
  database,
  services: { fileStore, sqlConnectionFactory },
}: UseCaseContext): Promise<void> {
  try {
    const referencedFileNames = new Set(selectPhotoFileNames(database));
    const [fileNames] = await Promise.all([
      fileStore.listFileNames(),
      fileStore.clearCache(),
      sqlConnectionFactory.deleteStagingDatabase(),
    ]);
    for (const fileName of fileNames) {
      if (!referencedFileNames.has(fileName)) await fileStore.deleteFile(fileName);
    }
  } catch {
    // No record depends on the cleanup, and the next launch repeats it.
  }
}

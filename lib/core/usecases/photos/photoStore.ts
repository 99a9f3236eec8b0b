import { createFileCipher } from '@/lib/core/crypto/fileCipher';
import { StorageError } from '@/lib/core/db/storageError';
import type { Bytes } from '@/lib/core/domain/bytes';
import type { AppServices } from '@/lib/core/services/appServices';

/** Photos are encrypted, immutable and randomly named. */
interface PhotoStore {
  /** Resolves with the name of the new file. */
  writePhoto: (jpegBytes: Bytes) => Promise<string>;
  /** Resolves with null when the file is missing or fails authentication. */
  readPhoto: (fileName: string) => Promise<Bytes | null>;
}

export async function createPhotoStore(
  { crypto, fileStore }: AppServices,
  databaseHexKey: string,
): Promise<PhotoStore> {
  const { encryptFile, decryptFile } = await createFileCipher(crypto, databaseHexKey);
  return {
    async writePhoto(jpegBytes) {
      const fileName = crypto.randomUUID();
      try {
        await fileStore.writeFile(fileName, await encryptFile(fileName, jpegBytes));
      } catch (error) {
        // On a full disk, the partial file would prevent the next Take from being saved.
        await fileStore.deleteFile(fileName);
        throw error;
      }
      return fileName;
    },
    async readPhoto(fileName) {
      const fileBytes = await fileStore.readFile(fileName);
      return fileBytes && decryptFile(fileName, fileBytes).catch(() => null);
    },
  };
}

/** Uses the stored database key. */
export async function openPhotoStore(services: AppServices): Promise<PhotoStore> {
  const databaseHexKey = await services.keyStore.getKey('databaseKey');
  if (databaseHexKey === null) throw new StorageError('missingKey', 'KeyStore has no databaseKey');
  return createPhotoStore(services, databaseHexKey);
}

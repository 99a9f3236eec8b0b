import { decryptContainer } from '@/lib/core/crypto/container';
import { ContainerError } from '@/lib/core/crypto/containerError';
import type { RowPage } from '@/lib/core/db/rawRows';
import type { Bytes } from '@/lib/core/domain/bytes';
import { parseManifest, parsePage } from '@/lib/core/formats/backup/backupChunks';
import type { WebCrypto } from '@/lib/core/services/webCrypto';

import { createProgressReporter, type ProgressListener } from './progressReporter';

export interface Backup {
  createdAt: number;
  /** `fileName` is the value that the medicine rows reference. It is never used as a path. */
  photos: { fileName: string; jpegBytes: Bytes }[];
  pages: RowPage[];
}

/** Decrypts and validates a backup in memory. Throws `ContainerError`. */
export async function openBackup(
  crypto: WebCrypto,
  fileBytes: Bytes,
  passcode: string,
  onProgress?: ProgressListener,
): Promise<Backup> {
  const chunks = await decryptContainer(crypto, fileBytes, { kind: 'backup', passcode });
  /** Removing each chunk frees its memory once it is parsed. */
  function takeChunk(): Bytes {
    const chunk = chunks.shift();
    if (!chunk) throw new ContainerError('damaged', 'The backup has too few chunks');
    return chunk;
  }

  const { createdAt, photoFileNames } = parseManifest(takeChunk());
  const photos = photoFileNames.map((fileName) => ({ fileName, jpegBytes: takeChunk() }));

  const reportProgress = createProgressReporter(chunks.length, onProgress);
  const pages: RowPage[] = [];
  do {
    pages.push(parsePage(takeChunk()));
    await reportProgress();
  } while (chunks.length > 0);
  return { createdAt, photos, pages };
}

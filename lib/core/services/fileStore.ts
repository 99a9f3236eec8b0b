import type { Bytes } from '@/lib/core/domain/bytes';

/** A flat private directory. It stores bytes as they are, so callers encrypt them first. */
export interface FileStore {
  writeFile: (fileName: string, bytes: Bytes) => Promise<void>;
  /** Resolves with null when the file does not exist. */
  readFile: (fileName: string) => Promise<Bytes | null>;
  /** Does nothing when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
  /** Deletes the plaintext copies that pickers, the PDF printer and the share sheet leave in the cache. */
  clearCache: () => Promise<void>;
}

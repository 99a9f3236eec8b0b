import type { FileStore } from '@/lib/core/services/fileStore';

import { deleteIfExists, type FileSystemModule, OUTGOING_DIRECTORY_NAME } from './fileSystem';

/** The rest of the cache is left alone: expo-asset loads the fonts from it. */
const PLAINTEXT_CACHE_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  OUTGOING_DIRECTORY_NAME,
];

export function createDeviceFileStore({ Directory, File, Paths }: FileSystemModule): FileStore {
  const directory = new Directory(Paths.document, 'EncryptedFiles');

  return {
    async writeFile(fileName, bytes) {
      directory.create({ idempotent: true });
      new File(directory, fileName).write(bytes);
    },
    async readFile(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.bytes() : null;
    },
    deleteFile: async (fileName) => deleteIfExists(new File(directory, fileName)),
    listFileNames: async () => (directory.exists ? directory.list().map(({ name }) => name) : []),
    async clearCache() {
      for (const name of PLAINTEXT_CACHE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
    },
  };
}

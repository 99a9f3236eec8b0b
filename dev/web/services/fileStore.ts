import { del, get, keys, set } from 'idb-keyval';

import { profileIndexedDb } from '@/dev/web/profile';
import type { Bytes } from '@/lib/core/domain/bytes';
import type { FileStore } from '@/lib/core/services/fileStore';

import { assertDiskSpace } from './diskSpace';

const KEY_PREFIX = 'files/';

export const browserFileStore: FileStore = {
  async writeFile(fileName, bytes) {
    assertDiskSpace();
    await set(KEY_PREFIX + fileName, bytes, profileIndexedDb);
  },
  readFile: async (fileName) => (await get<Bytes>(KEY_PREFIX + fileName, profileIndexedDb)) ?? null,
  deleteFile: (fileName) => del(KEY_PREFIX + fileName, profileIndexedDb),
  listFileNames: async () =>
    (await keys<string>(profileIndexedDb))
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
  // The browser's file input and downloads keep no copy in the profile.
  clearCache: () => Promise.resolve(),
};

import { del, get, set } from 'idb-keyval';

import { profileIndexedDb } from '@/dev/web/profile';
import type { KeyStore } from '@/lib/core/services/keyStore';

export const browserKeyStore: KeyStore = {
  getKey: async (keyName) => (await get<string>(`keys/${keyName}`, profileIndexedDb)) ?? null,
  setKey: (keyName, hexKey) => set(`keys/${keyName}`, hexKey, profileIndexedDb),
  deleteKey: (keyName) => del(`keys/${keyName}`, profileIndexedDb),
};

export function createFakeKeyStore() {
  const keys = new Map<string, string>();
  return {
    keys,
    getKey: async (keyName: string) => keys.get(keyName) ?? null,
    setKey: async (keyName: string, hexKey: string) => void keys.set(keyName, hexKey),
    deleteKey: async (keyName: string) => void keys.delete(keyName),
  };
}

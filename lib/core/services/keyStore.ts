type KeyName = 'databaseKey';

/** Holds hexadecimal keys in the phone's secure storage. */
export interface KeyStore {
  getKey: (keyName: KeyName) => Promise<string | null>;
  setKey: (keyName: KeyName, hexKey: string) => Promise<void>;
  deleteKey: (keyName: KeyName) => Promise<void>;
}

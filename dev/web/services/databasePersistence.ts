/**
 * Persists the in-memory sql.js database as an encrypted snapshot in IndexedDB, plus an encrypted journal of
 * later transactions in localStorage. A journal write is small and synchronous, so it neither delays a paint
 * nor is lost by an immediate reload.
 */
import { gcm } from '@noble/ciphers/aes';
import { managedNonce } from '@noble/ciphers/webcrypto';
import { base64, hex } from '@scure/base';
import { del, get, keys, set } from 'idb-keyval';

import { listStorageKeys, profileIndexedDb, toStorageKey } from '@/dev/web/profile';
import { decodeUtf8, encodeUtf8 } from '@/lib/core/domain/bytes';
import type { SqlValue } from '@/lib/core/services/sqlConnection';

export type JournalEntry = [sqlText: string, parameters: SqlValue[]][];

interface StoredSnapshot {
  /** The sequence number of the last transaction that the snapshot contains. */
  sequenceNumber: number;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

interface DatabasePersistence {
  loadState: () => Promise<{ databaseBytes: Uint8Array | null; journal: JournalEntry[] }>;
  /** Calls `exportDatabase` when the journal is full and a snapshot replaces it. */
  saveTransaction: (entry: JournalEntry, exportDatabase: () => Uint8Array) => void;
  replaceDatabase: (databaseBytes: Uint8Array) => Promise<void>;
}

const SNAPSHOT_KEY = 'database';
const JOURNAL_KEY_PREFIX = 'journal/';
const MAX_JOURNAL_LENGTH = 1_000_000;

let pendingSnapshotWrite = Promise.resolve();

function deleteJournalThrough(sequenceNumber: number): void {
  for (const storageKey of listStorageKeys(JOURNAL_KEY_PREFIX)) {
    if (Number(storageKey.split('/').pop()) <= sequenceNumber) localStorage.removeItem(storageKey);
  }
}

export async function hasStoredDatabase(): Promise<boolean> {
  await pendingSnapshotWrite;
  return (
    listStorageKeys(JOURNAL_KEY_PREFIX).length > 0 || (await keys(profileIndexedDb)).includes(SNAPSHOT_KEY)
  );
}

export async function deleteStoredDatabase(): Promise<void> {
  await pendingSnapshotWrite;
  await del(SNAPSHOT_KEY, profileIndexedDb);
  deleteJournalThrough(Infinity);
}

export async function createDatabasePersistence(hexKey: string): Promise<DatabasePersistence> {
  const keyBytes = new Uint8Array(hex.decode(hexKey));
  const snapshotKey = await crypto.subtle.importKey('raw', keyBytes, 'AES-GCM', false, [
    'encrypt',
    'decrypt',
  ]);
  const journalCipher = managedNonce(gcm)(keyBytes);
  let sequenceNumber = 0;
  let journalLength = 0;

  async function writeSnapshot(databaseBytes: Uint8Array, snapshotSequenceNumber: number): Promise<void> {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const ciphertext = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      snapshotKey,
      databaseBytes as BufferSource,
    );
    const snapshot: StoredSnapshot = { sequenceNumber: snapshotSequenceNumber, iv, ciphertext };
    await set(SNAPSHOT_KEY, snapshot, profileIndexedDb);
    deleteJournalThrough(snapshotSequenceNumber);
  }

  function readJournal(): JournalEntry[] {
    const journal: JournalEntry[] = [];
    for (;;) {
      const storedEntry = localStorage.getItem(toStorageKey(JOURNAL_KEY_PREFIX + (sequenceNumber + 1)));
      if (storedEntry === null) return journal;
      const entryText = decodeUtf8(journalCipher.decrypt(base64.decode(storedEntry)));
      journal.push(JSON.parse(entryText) as JournalEntry);
      journalLength += entryText.length;
      sequenceNumber += 1;
    }
  }

  return {
    async loadState() {
      await pendingSnapshotWrite;
      const snapshot = await get<StoredSnapshot>(SNAPSHOT_KEY, profileIndexedDb);
      sequenceNumber = snapshot?.sequenceNumber ?? 0;
      const plaintext =
        snapshot &&
        (await crypto.subtle.decrypt({ name: 'AES-GCM', iv: snapshot.iv }, snapshotKey, snapshot.ciphertext));
      return { databaseBytes: plaintext ? new Uint8Array(plaintext) : null, journal: readJournal() };
    },
    async replaceDatabase(databaseBytes) {
      await deleteStoredDatabase();
      await writeSnapshot(databaseBytes, 0);
    },
    saveTransaction(entry, exportDatabase) {
      const entryText = JSON.stringify(entry);
      const entrySequenceNumber = ++sequenceNumber;
      journalLength += entryText.length;
      if (entryText.length <= MAX_JOURNAL_LENGTH) {
        const storedEntry = base64.encode(journalCipher.encrypt(encodeUtf8(entryText)));
        localStorage.setItem(toStorageKey(JOURNAL_KEY_PREFIX + entrySequenceNumber), storedEntry);
      }
      if (journalLength > MAX_JOURNAL_LENGTH) {
        const databaseBytes = exportDatabase();
        journalLength = 0;
        pendingSnapshotWrite = pendingSnapshotWrite.then(() =>
          writeSnapshot(databaseBytes, entrySequenceNumber),
        );
      }
    },
  };
}

export type StorageErrorCode =
  | 'missingKey'
  | 'cipherInactive'
  | 'corruptFile'
  | 'migrationFailed'
  | 'newerSchema'
  | 'diskFull'
  | 'unknown';

/** The database cannot be opened. Its file is unchanged. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

// expo-sqlite and expo-file-system report these conditions only in their messages.
/** SQLITE_FULL, POSIX ENOSPC and Cocoa's NSFileWriteOutOfSpaceError (640). */
const DISK_FULL_PATTERN =
  /database or disk is full|ENOSPC|No space left|NSCocoaErrorDomain Code=640|out of space|enough space/i;
/** SQLITE_CORRUPT and SQLITE_NOTADB. SQLCipher reports a wrong key as the latter. */
const CORRUPT_FILE_PATTERN =
  /database disk image is malformed|malformed database schema|file is not a database/i;

function hasMessage(error: unknown, pattern: RegExp): boolean {
  return Boolean(error) && (pattern.test(String(error)) || hasMessage((error as Error).cause, pattern));
}

/** Classifies an error from any storage operation, including its chain of causes. */
export function getStorageErrorCode(error: unknown): StorageErrorCode {
  if (hasMessage(error, DISK_FULL_PATTERN)) return 'diskFull';
  if (hasMessage(error, CORRUPT_FILE_PATTERN)) return 'corruptFile';
  return error instanceof StorageError ? error.code : 'unknown';
}

export function isConstraintViolation(error: unknown): boolean {
  return hasMessage(error, /constraint failed/i);
}

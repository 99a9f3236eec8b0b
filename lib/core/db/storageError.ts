export type StorageErrorCode = 'missingKey' | 'cipherInactive' | 'migrationFailed' | 'newerSchema';

/** The database cannot be opened. Its file is unchanged. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly code: StorageErrorCode;

  constructor(code: StorageErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

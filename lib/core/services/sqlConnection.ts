export type SqlValue = string | number | null;

export interface SqlResult {
  columnNames: string[];
  rows: SqlValue[][];
  /** Meaningful only for INSERT, UPDATE and DELETE without RETURNING. */
  changeCount: number;
}

export interface SqlConnection {
  /** Runs one statement synchronously. A number may be bound as REAL, so cast it before integer division. */
  execute: (sqlText: string, parameters?: SqlValue[]) => SqlResult;
  isCipherActive: () => boolean;
  close: () => void;
}

export interface SqlConnectionFactory {
  hasDatabase: () => Promise<boolean>;
  /** Creates the database when it does not exist. `hexKey` is a raw 256-bit key as 64 hexadecimal digits. */
  openConnection: (hexKey: string) => Promise<SqlConnection>;
  /** Every connection must be closed first. */
  deleteDatabase: () => Promise<void>;
  /** Opens an empty second database, in which a restore is prepared. The main database must exist. */
  openStagingConnection: (hexKey: string) => Promise<SqlConnection>;
  /** Replaces the main database with the staging database. Every connection must be closed first. */
  promoteStagingDatabase: () => Promise<void>;
  deleteStagingDatabase: () => Promise<void>;
}

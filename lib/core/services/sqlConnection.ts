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
}

export type SqliteValue = string | number | null | Uint8Array;

/** The SQLite driver that an entry point provides: expo-sqlite in the app, sql.js in tests. */
export interface SqliteConnection {
  /** Executes one statement and returns its rows as arrays in column order. */
  executeStatement: (sql: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  close: () => Promise<void>;
}

import type { SqliteConnection } from './sqlite-connection';

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. The drivers expose no result code. */
const CORRUPTION_PATTERN =
  /database disk image is malformed|malformed database schema|file is not a database/;

/** Also follows `cause`, in which Drizzle wraps the driver's error. */
export function isCorruptionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return CORRUPTION_PATTERN.test(error.message) || isCorruptionError(error.cause);
}

/**
 * Returns a connection that also calls `listener` when a statement finds the file corrupt. SQLite
 * detects a damaged page only when it reads that page, which can be long after opening.
 */
export function observeCorruption(
  connection: SqliteConnection,
  listener: () => void,
): SqliteConnection {
  return {
    ...connection,
    executeStatement: (sql, parameters) =>
      connection.executeStatement(sql, parameters).catch((error: unknown) => {
        if (isCorruptionError(error)) listener();
        throw error;
      }),
  };
}

export type SqliteValue = string | number | null | Uint8Array;

/** An entry point provides it: on expo-sqlite in the app, and on sql.js in tests. */
export interface SqliteConnection {
  /** Executes one statement and returns its rows as arrays in column order. */
  executeStatement: (sql: string, parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  close: () => Promise<void>;
}

export interface PreparedStatement {
  execute: (parameters: SqliteValue[]) => Promise<SqliteValue[][]>;
  finalize: () => Promise<unknown>;
}

interface SqliteDriver {
  prepareStatement: (sql: string) => Promise<PreparedStatement>;
  close: () => Promise<void>;
}

/** The memory of a prepared statement grows with its SQL. A full batch insert has 17,000 characters. */
export const MAX_CACHED_SQL_LENGTH = 250_000;

/** The caller must not overlap calls on the connection, since they share prepared statements. */
export function createSqliteConnection(driver: SqliteDriver): SqliteConnection {
  const statementsBySql = new Map<string, PreparedStatement>();
  let cachedSqlLength = 0;

  async function finalizeStatements(): Promise<void> {
    const statements = [...statementsBySql.values()];
    statementsBySql.clear();
    cachedSqlLength = 0;
    // Finalizing a statement whose last execution failed reports that failure again.
    await Promise.allSettled(statements.map((statement) => statement.finalize()));
  }

  async function cacheStatement(sql: string): Promise<PreparedStatement> {
    if (cachedSqlLength + sql.length > MAX_CACHED_SQL_LENGTH) await finalizeStatements();
    const statement = await driver.prepareStatement(sql);
    statementsBySql.set(sql, statement);
    cachedSqlLength += sql.length;
    return statement;
  }

  return {
    async executeStatement(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? (await cacheStatement(sql));
      try {
        return await statement.execute(parameters);
      } catch (error) {
        // Resetting a failed statement for its next execution would report the same error.
        await finalizeStatements();
        throw error;
      }
    },
    async close() {
      await finalizeStatements();
      await driver.close();
    },
  };
}

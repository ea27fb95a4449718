import type { SqliteConnection } from '@drone-pilot/local-store/sqlite/sqlite-connection';
import initSqlJs from 'sql.js';

/** Opens an in-memory SQLite database. Its content outlives `close`, as a file's would. */
export async function openSqlJsConnection(): Promise<SqliteConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    async executeStatement(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    close: () => Promise.resolve(),
  };
}

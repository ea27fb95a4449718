import {
  createSqliteConnection,
  type PreparedStatement,
  type SqliteConnection,
} from '@drone-pilot/local-store/sqlite/sqlite-connection';
import initSqlJs, { type Database } from 'sql.js';

async function prepareStatement(database: Database, sql: string): Promise<PreparedStatement> {
  const statement = database.prepare(sql);
  return {
    async execute(parameters) {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.get());
      statement.reset();
      return rows;
    },
    finalize: async () => statement.free(),
  };
}

/** Opens an in-memory SQLite database. Its content outlives `close`, as a file's would. */
export async function openSqlJsConnection(initialSql = ''): Promise<SqliteConnection> {
  const database = new (await initSqlJs()).Database();
  database.exec(initialSql);
  return createSqliteConnection({
    prepareStatement: (sql) => prepareStatement(database, sql),
    close: () => Promise.resolve(),
  });
}

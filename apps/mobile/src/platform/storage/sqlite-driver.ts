import {
  createSqliteConnection,
  type PreparedStatement,
  type SqliteConnection,
  type SqliteValue,
} from '@drone-pilot/local-store/sqlite/sqlite-connection';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

async function prepareStatement(database: SQLiteDatabase, sql: string): Promise<PreparedStatement> {
  const statement = await database.prepareAsync(sql);
  return {
    async execute(parameters) {
      const result =
        await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
      return result.getAllAsync();
    },
    finalize: () => statement.finalizeAsync(),
  };
}

export async function openExpoConnection(databaseName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(databaseName);
  return createSqliteConnection({
    prepareStatement: (sql) => prepareStatement(database, sql),
    close: () => database.closeAsync(),
  });
}

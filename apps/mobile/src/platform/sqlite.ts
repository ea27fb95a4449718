import {
  createSqliteConnection,
  type PreparedStatement,
  type SqliteValue,
} from '@drone-pilot/local-store/sqlite/sqlite-connection';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqliteService } from '../app-services';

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

export const sqlite: SqliteService = {
  async openConnection(databaseName) {
    const database = await openDatabaseAsync(databaseName);
    return createSqliteConnection({
      prepareStatement: (sql) => prepareStatement(database, sql),
      close: () => database.closeAsync(),
    });
  },
  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};

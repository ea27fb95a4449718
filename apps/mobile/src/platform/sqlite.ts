import type {
  SqliteConnection,
  SqliteValue,
} from '@drone-pilot/local-store/sqlite/sqlite-connection';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteService } from '../app-services';

async function openConnection(databaseName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(databaseName);
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export const sqlite: SqliteService = {
  openConnection,
  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};

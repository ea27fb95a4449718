import type {
  SqliteConnection,
  SqliteValue,
} from '@drone-pilot/local-store/sqlite/sqlite-connection';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteService } from '../app-services';

const MAX_CACHED_STATEMENT_COUNT = 200;

/** The caller must not overlap calls on the connection, since they share prepared statements. */
async function openConnection(databaseName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(databaseName);
  const statements = new Map<string, SQLiteStatement>();

  async function finalizeStatements(): Promise<void> {
    // Finalizing a statement whose last execution failed reports that failure again.
    await Promise.allSettled(
      [...statements.values()].map((statement) => statement.finalizeAsync()),
    );
    statements.clear();
  }

  return {
    async executeStatement(sql, parameters) {
      if (statements.size >= MAX_CACHED_STATEMENT_COUNT) await finalizeStatements();
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        // Resetting a failed statement for its next execution would report the same error.
        await finalizeStatements();
        throw error;
      }
    },
    async close() {
      await finalizeStatements();
      await database.closeAsync();
    },
  };
}

export const sqlite: SqliteService = {
  openConnection,
  deleteDatabase: (databaseName) => deleteDatabaseAsync(databaseName),
};

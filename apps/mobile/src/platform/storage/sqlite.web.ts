import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import type { SqliteService } from '../../app-services';
import { openExpoConnection } from './sqlite-driver';

/**
 * In a browser, expo-sqlite has a fixed pool of 6 files for all databases and their journals. Cache
 * Storage holds the archived databases: its writes are atomic, and it is as persistent as the pool.
 */
function openArchive(): Promise<Cache> {
  return caches.open('archived-databases');
}

async function archiveDatabase(databaseName: string): Promise<void> {
  const archive = await openArchive();
  if (!(await archive.match(databaseName))) {
    const database = await openDatabaseAsync(databaseName);
    const bytes = await database.serializeAsync().finally(() => database.closeAsync());
    await archive.put(databaseName, new Response(new Uint8Array(bytes)));
  }
  await deleteDatabaseAsync(databaseName);
}

/** The archived copy is deleted last, so that the next call repeats an interrupted restore. */
async function restoreArchivedDatabase(databaseName: string): Promise<void> {
  const archive = await openArchive();
  const response = await archive.match(databaseName);
  if (!response) return;
  const sourceDatabase = await deserializeDatabaseAsync(
    new Uint8Array(await response.arrayBuffer()),
  );
  const destDatabase = await openDatabaseAsync(databaseName);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } finally {
    await destDatabase.closeAsync();
    await sourceDatabase.closeAsync();
  }
  await archive.delete(databaseName);
}

export const sqlite: SqliteService = {
  async openConnection(databaseName) {
    await restoreArchivedDatabase(databaseName);
    return openExpoConnection(databaseName);
  },
  async deleteDatabase(databaseName) {
    await (await openArchive()).delete(databaseName);
    await deleteDatabaseAsync(databaseName);
  },
  archiveDatabase,
};

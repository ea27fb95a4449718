import { openLocalStore } from '@drone-pilot/local-store/local-store';
import { resetSyncState } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { z } from 'zod';
import type { DeviceServices } from '../app-services';

const STORAGE_KEY = 'account-databases';

const accountDatabaseSchema = z.object({
  googleUid: z.string(),
  userId: z.string(),
  databaseName: z.string(),
});

/** A database on this device: the signed-in account's, or one that was kept at sign-out. */
export type AccountDatabase = z.infer<typeof accountDatabaseSchema>;

export async function listAccountDatabases(services: DeviceServices): Promise<AccountDatabase[]> {
  const json = await services.deviceStorage.getItem(STORAGE_KEY);
  return z.array(accountDatabaseSchema).parse(JSON.parse(json ?? '[]'));
}

/** Replaces the list entry of `databaseName`. A null `entry` removes it. */
async function replaceEntry(
  services: DeviceServices,
  databaseName: string,
  entry: AccountDatabase | null,
): Promise<void> {
  const databases = await listAccountDatabases(services);
  const nextDatabases = databases.filter((database) => database.databaseName !== databaseName);
  if (entry) nextDatabases.push(entry);
  await services.deviceStorage.setItem(STORAGE_KEY, JSON.stringify(nextDatabases));
}

/** The database's connection must be closed. */
export async function eraseAccountDatabase(
  services: DeviceServices,
  databaseName: string,
): Promise<void> {
  // Deleting a missing file fails on a phone, and an interrupted call can leave the entry without
  // its file. Opening the database creates the file.
  const connection = await services.sqlite.openConnection(databaseName);
  await connection.close();
  await services.sqlite.deleteDatabase(databaseName);
  await replaceEntry(services, databaseName, null);
}

async function markAllRowsPending(services: DeviceServices, databaseName: string): Promise<void> {
  const connection = await services.sqlite.openConnection(databaseName);
  try {
    await resetSyncState(await openLocalStore({ ...services, connection }));
  } finally {
    await connection.close();
  }
}

/**
 * Returns the name of the database of `userId`. Deleted accounts must be erased first: a remaining
 * database of `googleUid` under another user ID is taken to be missing from a restored server, and
 * all of its rows will be pushed to `userId`.
 */
export async function assignAccountDatabase(
  services: DeviceServices,
  { googleUid, userId }: Omit<AccountDatabase, 'databaseName'>,
): Promise<string> {
  const databases = await listAccountDatabases(services);
  const existingDatabase = databases.find((database) => database.googleUid === googleUid);
  const databaseName = existingDatabase?.databaseName ?? `${userId}.db`;
  if (existingDatabase && existingDatabase.userId !== userId) {
    await markAllRowsPending(services, databaseName);
  }
  await replaceEntry(services, databaseName, { googleUid, userId, databaseName });
  return databaseName;
}

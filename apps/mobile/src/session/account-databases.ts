import { openLocalStore, type LocalStore } from '@drone-pilot/local-store/local-store';
import { isCorruptionError, observeCorruption } from '@drone-pilot/local-store/sqlite/corruption';
import { resetSyncState } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { z } from 'zod';
import type { DeviceServices } from '../app-services';

const STORAGE_KEY = 'account-databases';

const accountDatabaseSchema = z.object({
  googleUid: z.string(),
  userId: z.string(),
  databaseName: z.string(),
  /** Files that were set aside. They are kept until the account's database is erased. */
  damagedDatabaseNames: z.array(z.string()).default([]),
});

/** A database on this device: the signed-in account's, or one that was kept at sign-out. */
type AccountDatabase = z.infer<typeof accountDatabaseSchema>;

export async function listAccountDatabases(services: DeviceServices): Promise<AccountDatabase[]> {
  const json = await services.deviceStorage.getItem(STORAGE_KEY);
  return z.array(accountDatabaseSchema).parse(JSON.parse(json ?? '[]'));
}

/** Replaces the list entry of `databaseName`. A null `entry` removes it. An account has one entry. */
async function replaceEntry(
  services: DeviceServices,
  databaseName: string,
  entry: AccountDatabase | null,
): Promise<void> {
  const databases = await listAccountDatabases(services);
  const nextDatabases = databases.filter(
    (database) => database.databaseName !== databaseName && database.googleUid !== entry?.googleUid,
  );
  if (entry) nextDatabases.push(entry);
  await services.deviceStorage.setItem(STORAGE_KEY, JSON.stringify(nextDatabases));
}

async function listDamagedDatabaseNames(
  services: DeviceServices,
  databaseName: string,
): Promise<string[]> {
  const databases = await listAccountDatabases(services);
  return databases.find((entry) => entry.databaseName === databaseName)?.damagedDatabaseNames ?? [];
}

/** After a failure the connection is closed, so that the file can be opened again or deleted. */
export async function openAccountStore(
  services: DeviceServices,
  databaseName: string,
  onCorruption: () => void,
): Promise<LocalStore> {
  const connection = await services.sqlite.openConnection(databaseName);
  try {
    return await openLocalStore({
      ...services,
      connection: observeCorruption(connection, onCorruption),
    });
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Opening a missing file creates an empty database, whose schema version is 0. */
export async function isDatabaseMissing(
  services: DeviceServices,
  databaseName: string,
): Promise<boolean> {
  const connection = await services.sqlite.openConnection(databaseName);
  try {
    const [row] = await connection.executeStatement('pragma user_version', []);
    return row?.[0] === 0;
  } finally {
    await connection.close();
  }
}

/** The database's connection must be closed. */
export async function eraseAccountDatabase(
  services: DeviceServices,
  databaseName: string,
): Promise<void> {
  for (const name of [databaseName, ...(await listDamagedDatabaseNames(services, databaseName))]) {
    // Deleting a missing file fails on a phone, and an interrupted call can leave the entry without
    // its file. Opening the database creates the file.
    const connection = await services.sqlite.openConnection(name);
    await connection.close();
    await services.sqlite.deleteDatabase(name);
  }
  await replaceEntry(services, databaseName, null);
}

/** Assigns a new database to the account, keeps the damaged file, and returns the new name. */
export async function assignReplacementDatabase(
  services: DeviceServices,
  { googleUid, userId, databaseName: damagedName }: Omit<AccountDatabase, 'damagedDatabaseNames'>,
): Promise<string> {
  const databaseName = `${services.generateId()}.db`;
  const damagedDatabaseNames = [
    ...(await listDamagedDatabaseNames(services, damagedName)),
    damagedName,
  ];
  const entry = { googleUid, userId, databaseName, damagedDatabaseNames };
  await replaceEntry(services, damagedName, entry);
  return databaseName;
}

async function markAllRowsPending(services: DeviceServices, databaseName: string): Promise<void> {
  const connection = await services.sqlite.openConnection(databaseName);
  try {
    await resetSyncState(await openLocalStore({ ...services, connection }));
  } catch (error) {
    // Opening the session reports the corruption, and offers to replace the file.
    if (!isCorruptionError(error)) throw error;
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
  { googleUid, userId }: Pick<AccountDatabase, 'googleUid' | 'userId'>,
): Promise<string> {
  const databases = await listAccountDatabases(services);
  const existingDatabase = databases.find((database) => database.googleUid === googleUid);
  const databaseName = existingDatabase?.databaseName ?? `${userId}.db`;
  if (existingDatabase && existingDatabase.userId !== userId) {
    await markAllRowsPending(services, databaseName);
  }
  const damagedDatabaseNames = existingDatabase?.damagedDatabaseNames ?? [];
  const entry = { googleUid, userId, databaseName, damagedDatabaseNames };
  await replaceEntry(services, databaseName, entry);
  return databaseName;
}

/** Archives the kept databases of all accounts but `googleUid`. A damaged one blocks no sign-in. */
export async function archiveOtherDatabases(
  services: DeviceServices,
  googleUid: string,
): Promise<void> {
  for (const entry of await listAccountDatabases(services)) {
    if (entry.googleUid === googleUid) continue;
    await services.sqlite
      .archiveDatabase?.(entry.databaseName)
      .catch((error: unknown) => console.error('archiveDatabase failed', error));
  }
}

import { accountIdentitySchema } from '@drone-pilot/domain/auth/account-identity';
import { z } from 'zod';
import type { DeviceStorage } from '../app-services';

const STORAGE_KEY = 'account';

const storedAccountSchema = accountIdentitySchema.extend({
  databaseName: z.string(),
  /** The account has a profile on the server, or may have one, that its first download brings. */
  expectsProfile: z.boolean().default(false),
});

/** The signed-in account. It is all that a cold start needs to open the pilot's data offline. */
export type StoredAccount = z.infer<typeof storedAccountSchema>;

export async function loadStoredAccount(storage: DeviceStorage): Promise<StoredAccount | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : storedAccountSchema.parse(JSON.parse(json));
}

export function saveStoredAccount(storage: DeviceStorage, account: StoredAccount): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(account));
}

export function removeStoredAccount(storage: DeviceStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

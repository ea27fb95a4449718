import { acknowledgementSchema } from '@drone-pilot/domain/api/acknowledgement';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { z } from 'zod';
import { createApiClient } from '../api/api-client';
import type { AppServices, DeviceStorage } from '../app-services';

const STORAGE_KEY = 'pending-revocation';
/** The next sign-in waits for a revocation in flight. */
const TIMEOUT_MS = 5 * SECOND_MS;

/** Records that the session of `sessionToken` (null for a browser's cookie) must be revoked. */
export function savePendingRevocation(
  storage: DeviceStorage,
  sessionToken: string | null,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(sessionToken));
}

export function removePendingRevocation(storage: DeviceStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

/** Sends the pending revocation, if there is one. After a failed request it stays pending. */
export async function sendPendingRevocation(services: AppServices): Promise<void> {
  const json = await services.deviceStorage.getItem(STORAGE_KEY);
  if (json === null) return;
  const sessionToken = z.string().nullable().parse(JSON.parse(json));
  const apiClient = createApiClient({ ...services, getSessionToken: () => sessionToken });
  try {
    await apiClient.sendRequest('/auth/sign-out', {
      method: 'POST',
      responseSchema: acknowledgementSchema,
      timeoutMs: TIMEOUT_MS,
    });
  } catch {
    return;
  }
  await removePendingRevocation(services.deviceStorage);
}

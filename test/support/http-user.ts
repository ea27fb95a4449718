import { randomUUID } from 'node:crypto';
import { createFakeIdToken } from '@drone-pilot/dev-server/fakes/fake-google';
import { signInResponseSchema } from '@drone-pilot/domain/auth/sign-in-protocol';
import { createApiClient } from '@drone-pilot/mobile/src/api/api-client';
import { createSyncTransport } from '@drone-pilot/mobile/src/api/sync-transport';

/** Signs in a new user over HTTP, with the API client of the app. */
export async function signInHttpUser(apiUrl: string) {
  const { userId, sessionToken } = await createApiClient({
    apiUrl,
    fetch,
    getSessionToken: () => null,
  }).sendRequest('/auth/google', {
    method: 'POST',
    body: { idToken: createFakeIdToken(randomUUID()) },
    responseSchema: signInResponseSchema,
  });
  return {
    userId,
    sessionToken,
    createTransport: (serverUrl = apiUrl) =>
      createSyncTransport(
        createApiClient({ apiUrl: serverUrl, fetch, getSessionToken: () => sessionToken }),
      ),
  };
}

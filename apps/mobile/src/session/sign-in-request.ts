import {
  signInResponseSchema,
  type SignInRequest,
  type SignInResponse,
} from '@drone-pilot/domain/auth/sign-in-protocol';
import { createApiClient } from '../api/api-client';
import type { AppServices } from '../app-services';
import { removePendingRevocation, sendPendingRevocation } from './session-revocation';

/** Exchanges a Google ID token for a session, after revoking the previous one. */
export async function requestSignIn(
  services: AppServices,
  body: SignInRequest,
): Promise<SignInResponse> {
  await sendPendingRevocation(services);
  const apiClient = createApiClient({ ...services, getSessionToken: () => null });
  const response = await apiClient.sendRequest('/auth/google', {
    method: 'POST',
    body,
    responseSchema: signInResponseSchema,
  });
  // A browser's cookie now holds the new session, which a later revocation would end.
  await removePendingRevocation(services.deviceStorage);
  return response;
}

import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { SignInResponse } from '@drone-pilot/domain/auth/sign-in-protocol';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import type { ServerDependencies } from '../../server-dependencies';
import { readChangesById } from '../sync/change-repository';
import { createSession } from './session-repository';
import { upsertUser } from './user-repository';

export async function signInWithGoogle(
  {
    database,
    clock,
    googleTokenVerifier,
  }: Pick<ServerDependencies, 'database' | 'clock' | 'googleTokenVerifier'>,
  idToken: string,
): Promise<SignInResponse & { sessionToken: string }> {
  const identity = await googleTokenVerifier.verifyIdToken(idToken);
  if (!identity) throw new ApiError(401, 'invalid_id_token', 'idToken failed verification');

  const currentTime = clock.getCurrentTime();
  return database.transaction(async (transaction) => {
    const userId = await upsertUser(transaction, identity, currentTime);
    const sessionToken = await createSession(transaction, userId, currentTime);
    const [profileChange = null] = await readChangesById(transaction, userId, 'profile', [
      PROFILE_ID,
    ]);
    return { ...identity, userId, sessionToken, profileChange };
  });
}

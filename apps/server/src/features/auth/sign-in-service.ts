import { ApiError } from '@drone-pilot/domain/api/api-error';
import {
  DIFFERENT_ACCOUNT_CODE,
  type SignInRequest,
  type SignInResponse,
} from '@drone-pilot/domain/auth/sign-in-protocol';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import type { ServerDependencies } from '../../server-dependencies';
import { readChangesById } from '../sync/change-repository';
import { filterDeletedUserIds } from './deleted-account-repository';
import { createSession } from './session-repository';
import { upsertUser } from './user-repository';

export async function signInWithGoogle(
  {
    database,
    clock,
    googleTokenVerifier,
  }: Pick<ServerDependencies, 'database' | 'clock' | 'googleTokenVerifier'>,
  idToken: string,
  { expectedGoogleUid, localUserIds = [] }: Omit<SignInRequest, 'idToken'> = {},
): Promise<SignInResponse & { sessionToken: string }> {
  const identity = await googleTokenVerifier.verifyIdToken(idToken);
  if (!identity) throw new ApiError(401, 'invalid_id_token', 'idToken failed verification');
  if (expectedGoogleUid !== undefined && identity.googleUid !== expectedGoogleUid) {
    throw new ApiError(409, DIFFERENT_ACCOUNT_CODE, 'idToken does not match expectedGoogleUid');
  }

  const currentTime = clock.getCurrentTime();
  return database.transaction(async (transaction) => {
    const userId = await upsertUser(transaction, identity, currentTime);
    const sessionToken = await createSession(transaction, userId, currentTime);
    const [profileChange = null] = await readChangesById(transaction, userId, 'profile', [
      PROFILE_ID,
    ]);
    const deletedUserIds = await filterDeletedUserIds(transaction, localUserIds);
    return { ...identity, userId, sessionToken, profileChange, deletedUserIds };
  });
}

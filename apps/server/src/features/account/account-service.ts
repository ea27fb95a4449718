import { MAX_SIGN_IN_AGE_MS } from '@drone-pilot/domain/account/account-deletion';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import { getAgeMs, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { assertUserOwnsNoCompany } from '../company/company-access';
import { lockPilotCompanies } from '../company/company-repository';
import { retainAircraftUsage } from '../company/fleet/retained-usage-service';
import type { QueryExecutor } from '../../database/database';
import type { ServerDependencies } from '../../server-dependencies';
import { recordAccountDeletion } from '../auth/deleted-account-repository';
import type { Session } from '../auth/session-repository';
import { lockSessionUser } from '../auth/user-repository';
import { deleteUserRows, type UserIdentity } from './account-repository';

function assertRecentSignIn({ signedInAt }: Session, currentTime: Date): void {
  if (getAgeMs(signedInAt, currentTime) <= MAX_SIGN_IN_AGE_MS) return;
  throw new ApiError(
    401,
    'recent_sign_in_required',
    `signedInAt must be within ${MAX_SIGN_IN_AGE_MS / MINUTE_MS} minutes, received ${signedInAt}`,
  );
}

export async function eraseUser(transaction: QueryExecutor, user: UserIdentity): Promise<void> {
  await retainAircraftUsage(transaction, user.id);
  await recordAccountDeletion(transaction, user.id);
  await deleteUserRows(transaction, user);
}

export function deleteAccount(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  session: Session,
): Promise<void> {
  return database.transaction(async (transaction) => {
    // `retainAircraftUsage` needs these locks, and a company must be locked before a user.
    await lockPilotCompanies(transaction, session.userId);
    // The lock keeps a concurrent sign-in from adding a session whose token would go unrecorded.
    const user = await lockSessionUser(transaction, session.userId);
    // Ownership is checked first, so that an owner does not sign in again only to be refused.
    await assertUserOwnsNoCompany(transaction, user.id);
    assertRecentSignIn(session, clock.getCurrentTime());
    await eraseUser(transaction, user);
  });
}

import type { Database, QueryExecutor } from '../../database/database';
import type { LoggedRestoreEvent } from '../../restore-events';
import { listUsers, type UserIdentity } from '../account/account-repository';
import { eraseUser } from '../account/account-service';
import { recordDeletedUserIdHash } from '../auth/deleted-account-repository';
import { hashToken } from '../auth/session-repository';
import { deleteCompanyRow, lockCompany, updateCompany } from '../company/company-repository';
import { repeatLeave } from '../company/membership/leave-service';
import {
  cancelRequests,
  findMembership,
  hasActiveMembership,
  updateTrainingConsent,
  upsertMembership,
  type MembershipKey,
} from '../company/membership/membership-repository';

async function repeatTransfer(
  transaction: QueryExecutor,
  key: MembershipKey,
  timestamp: string,
): Promise<void> {
  const { companyId, pilotId } = key;
  if (!(await lockCompany(transaction, 'id', companyId))) return;

  // The backup can lack the new owner's first approval, which is not logged.
  const hasLeft = Boolean((await findMembership(transaction, key))?.leaveDate);
  if (!hasLeft && !(await hasActiveMembership(transaction, { pilotId }))) {
    await cancelRequests(transaction, { pilotId });
    await upsertMembership(transaction, key, {
      status: 'active',
      requestedAt: timestamp,
      decidedAt: timestamp,
    });
  }
  if (await hasActiveMembership(transaction, key)) {
    await updateCompany(transaction, companyId, { ownerId: pilotId });
  }
}

async function replayEvent(
  transaction: QueryExecutor,
  event: LoggedRestoreEvent,
  usersByIdHash: Map<string, UserIdentity>,
): Promise<void> {
  if (event.type === 'companyDeleted') return deleteCompanyRow(transaction, event.companyId);

  const user = usersByIdHash.get(event.userIdHash);
  if (event.type === 'accountDeleted') {
    // The devices of an account that is newer than the backup must also learn of its deletion.
    if (!user) return recordDeletedUserIdHash(transaction, event.userIdHash);
    return eraseUser(transaction, user);
  }

  if (!user) return;
  const key = { companyId: event.companyId, pilotId: user.id };
  if (event.type === 'membershipEnded') return repeatLeave(transaction, key, event);
  if (event.type === 'companyTransferred') return repeatTransfer(transaction, key, event.timestamp);
  await updateTrainingConsent(transaction, key, false);
}

/** Applies `events` in order and in one transaction. Those that the backup already has do no harm. */
export function replayRestoreEvents(
  database: Database,
  events: LoggedRestoreEvent[],
): Promise<void> {
  return database.transaction(async (transaction) => {
    const users = await listUsers(transaction);
    const usersByIdHash = new Map(users.map((user) => [hashToken(user.id), user]));
    for (const event of events) await replayEvent(transaction, event, usersByIdHash);
  });
}

import type { Database, QueryExecutor } from '../../database/database';
import type { RestoreEvent } from '../../restore-events';
import { deleteUserRows, listUsers, type UserIdentity } from '../account/account-repository';
import { recordAccountDeletion, recordDeletedUserIdHash } from '../auth/deleted-account-repository';
import { hashToken } from '../auth/session-repository';
import { deleteCompanyRow, updateCompany } from '../company/company-repository';
import { hasActiveMembership } from '../company/membership/membership-repository';

async function replayEvent(
  transaction: QueryExecutor,
  event: RestoreEvent,
  usersByIdHash: Map<string, UserIdentity>,
): Promise<void> {
  if (event.type === 'companyDeleted') return deleteCompanyRow(transaction, event.companyId);

  const user = usersByIdHash.get(event.userIdHash);
  if (event.type === 'accountDeleted') {
    // The devices of an account that is newer than the backup must also learn of its deletion.
    if (!user) return recordDeletedUserIdHash(transaction, event.userIdHash);
    await recordAccountDeletion(transaction, user.id);
    return deleteUserRows(transaction, user);
  }

  const { companyId } = event;
  if (user && (await hasActiveMembership(transaction, { companyId, pilotId: user.id }))) {
    await updateCompany(transaction, companyId, { ownerId: user.id });
  }
}

/** Applies `events` in order and in one transaction. Those that the backup already has do no harm. */
export function replayRestoreEvents(database: Database, events: RestoreEvent[]): Promise<void> {
  return database.transaction(async (transaction) => {
    const users = await listUsers(transaction);
    const usersByIdHash = new Map(users.map((user) => [hashToken(user.id), user]));
    for (const event of events) await replayEvent(transaction, event, usersByIdHash);
  });
}

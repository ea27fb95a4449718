import { applyRemoteChanges } from '@drone-pilot/local-store/sync/remote-changes';
import type { AppServices } from '../app-services';
import {
  archiveOtherDatabases,
  assignAccountDatabase,
  assignReplacementDatabase,
  eraseAccountDatabase,
  isDatabaseMissing,
  listAccountDatabases,
} from './account-databases';
import type { SessionState } from './session-controller';
import { savePendingRevocation, sendPendingRevocation } from './session-revocation';
import { requestSignIn } from './sign-in-request';
import {
  loadStoredAccount,
  removeStoredAccount,
  saveStoredAccount,
  type StoredAccount,
} from './stored-account';
import type { UserSession } from './user-session';

/** What the session controller provides to each transition. Transitions must not overlap. */
export interface TransitionContext {
  services: AppServices;
  getState: () => SessionState;
  setState: (state: SessionState) => void;
  openSession: (account: StoredAccount) => Promise<UserSession>;
}

/** A failure is only logged, since it must not stop a sign-out or an erasure halfway. */
function deleteTemporaryFiles({ documents }: AppServices): void {
  try {
    documents.deleteTemporaryFiles();
  } catch (error) {
    console.error('deleteTemporaryFiles failed', error);
  }
}

/** Opens the stored account. `prepareSession` runs before any screen sees the session. */
export async function restoreSession(
  context: TransitionContext,
  prepareSession?: (session: UserSession) => Promise<void>,
): Promise<void> {
  const { services, setState, openSession } = context;
  let session: UserSession | undefined;
  try {
    const account = await loadStoredAccount(services.deviceStorage);
    if (!account) return setState({ status: 'signedOut', session: null });
    session = await openSession(account);
    await prepareSession?.(session);
    setState({ status: 'signedIn', session });
  } catch (error) {
    console.error('restoreSession failed', error);
    setState({ status: 'failed', session: null });
    await session?.close();
  }
}

/** The iOS keychain, which holds the stored account, survives an uninstall. The database does not. */
export async function signOutIfDatabaseIsMissing({ services }: TransitionContext): Promise<void> {
  const account = await loadStoredAccount(services.deviceStorage);
  if (!account || !(await isDatabaseMissing(services, account.databaseName))) return;
  await savePendingRevocation(services.deviceStorage, account.sessionToken);
  await removeStoredAccount(services.deviceStorage);
}

/** Sets the stored account's database aside and opens an empty one, which sync then fills. */
export async function replaceDamagedDatabase(context: TransitionContext): Promise<void> {
  const { services, getState } = context;
  const account = await loadStoredAccount(services.deviceStorage);
  if (!account || getState().status !== 'failed') return;
  const databaseName = await assignReplacementDatabase(services, account);
  await saveStoredAccount(services.deviceStorage, {
    ...account,
    databaseName,
    expectsProfile: true,
  });
  await restoreSession(context);
}

export async function closeSession({ getState, setState }: TransitionContext): Promise<void> {
  const { session } = getState();
  if (!session) return;
  setState({ status: 'signedOut', session: null });
  await session.close();
}

/** Erases the database of a deleted account, and signs out if that account is the signed-in one. */
export async function eraseDeletedAccount(
  { services, getState, setState }: TransitionContext,
  databaseName: string,
): Promise<void> {
  const { session } = getState();
  if (session?.account.databaseName !== databaseName) {
    return eraseAccountDatabase(services, databaseName);
  }
  setState({ status: 'signedOut', session: null, isAccountDeleted: true });
  await session.close();
  deleteTemporaryFiles(services);
  await eraseAccountDatabase(services, databaseName);
  // The token is removed last, so that the next launch repeats an interrupted erasure.
  await removeStoredAccount(services.deviceStorage);
}

export async function signIn(
  context: TransitionContext,
  idToken: string,
  expectedGoogleUid?: string,
): Promise<void> {
  const { services, getState } = context;
  const databases = await listAccountDatabases(services);
  const { profileChange, deletedUserIds, ...identity } = await requestSignIn(services, {
    idToken,
    expectedGoogleUid,
    localUserIds: databases.map((database) => database.userId),
  });
  for (const { userId, databaseName } of databases) {
    if (deletedUserIds.includes(userId)) await eraseDeletedAccount(context, databaseName);
  }
  if (getState().session?.account.userId !== identity.userId) await closeSession(context);

  await archiveOtherDatabases(services, identity.googleUid);
  const databaseName = await assignAccountDatabase(services, identity);
  const account = { ...identity, databaseName, expectsProfile: profileChange !== null };
  await saveStoredAccount(services.deviceStorage, account);
  const currentSession = getState().session;
  if (currentSession) return currentSession.renewToken(account.sessionToken);

  await restoreSession(context, async (session) => {
    if (profileChange) await applyRemoteChanges(session.store, [profileChange]);
  });
}

export async function signOut(context: TransitionContext, keepsDatabase: boolean): Promise<void> {
  const { services, getState, setState } = context;
  // Sign-out is also the way out of a stored account that cannot be read.
  const account = await loadStoredAccount(services.deviceStorage).catch(() => null);
  if (account) await savePendingRevocation(services.deviceStorage, account.sessionToken);
  await removeStoredAccount(services.deviceStorage);
  await closeSession(context);
  if (getState().status === 'failed') setState({ status: 'signedOut', session: null });
  deleteTemporaryFiles(services);
  if (account && !keepsDatabase) await eraseAccountDatabase(services, account.databaseName);
  await sendPendingRevocation(services);
}

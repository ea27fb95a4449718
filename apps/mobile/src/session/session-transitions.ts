import { applyRemoteChanges } from '@drone-pilot/local-store/sync/remote-changes';
import type { AppServices } from '../app-services';
import {
  assignAccountDatabase,
  eraseAccountDatabase,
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

export async function restoreSession({
  services,
  setState,
  openSession,
}: TransitionContext): Promise<void> {
  try {
    const account = await loadStoredAccount(services.deviceStorage);
    const session = account && (await openSession(account));
    setState(session ? { status: 'signedIn', session } : { status: 'signedOut', session });
  } catch (error) {
    console.error('restoreSession failed', error);
    setState({ status: 'failed', session: null });
  }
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
  await eraseAccountDatabase(services, databaseName);
  // The token is removed last, so that the next launch repeats an interrupted erasure.
  await removeStoredAccount(services.deviceStorage);
}

export async function signIn(
  context: TransitionContext,
  idToken: string,
  expectedGoogleUid?: string,
): Promise<void> {
  const { services, getState, setState, openSession } = context;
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

  const account = { ...identity, databaseName: await assignAccountDatabase(services, identity) };
  await saveStoredAccount(services.deviceStorage, account);
  const currentSession = getState().session;
  if (currentSession) return currentSession.renewToken(account.sessionToken);

  const session = await openSession(account);
  if (profileChange) await applyRemoteChanges(session.store, [profileChange]);
  setState({ status: 'signedIn', session });
}

export async function signOut(context: TransitionContext, keepsDatabase: boolean): Promise<void> {
  const { services } = context;
  const { session } = context.getState();
  const account = await loadStoredAccount(services.deviceStorage);
  if (!session || !account) return;

  await savePendingRevocation(services.deviceStorage, account.sessionToken);
  await removeStoredAccount(services.deviceStorage);
  await closeSession(context);
  if (!keepsDatabase) await eraseAccountDatabase(services, account.databaseName);
  await sendPendingRevocation(services);
}

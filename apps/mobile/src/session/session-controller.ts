import { acknowledgementSchema } from '@drone-pilot/domain/api/acknowledgement';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { createEventChannel } from '@drone-pilot/local-store/event-channel';
import pLimit, { type LimitFunction } from 'p-limit';
import type { AppServices, SqliteService } from '../app-services';
import { attemptSync } from './attempt-sync';
import { sendPendingRevocation } from './session-revocation';
import {
  closeSession,
  eraseDeletedAccount,
  replaceDamagedDatabase,
  restoreSession,
  signIn,
  signOut,
  signOutIfDatabaseIsMissing,
  type TransitionContext,
} from './session-transitions';
import type { StoredAccount } from './stored-account';
import { hasUnsyncedWork } from './unsynced-work';
import { openUserSession, type UserSession } from './user-session';

export type SessionState =
  | { status: 'loading' | 'failed'; session: null }
  | { status: 'signedOut'; session: null; isAccountDeleted?: boolean }
  | { status: 'signedIn'; session: UserSession };

/** Owns the session state, and runs the transitions between signed out and signed in one at a time. */
export interface SessionController {
  getState: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  /** Opens the stored account, if there is one. */
  restoreSession: () => Promise<void>;
  /** In the failed state, sets the account's database aside and downloads the account again. */
  replaceDamagedDatabase: () => Promise<void>;
  /** With `expectedGoogleUid`, it rejects for any other Google account and changes nothing. */
  signIn: (idToken: string, expectedGoogleUid?: string) => Promise<void>;
  /**
   * Syncs if it can, then erases the account's database unless that may hold unsynced work. It works
   * offline. The pilot stays signed in if `confirmSignOut` resolves to false.
   */
  signOut: (confirmSignOut?: (keepsDatabase: boolean) => Promise<boolean>) => Promise<void>;
  /** Revokes the session of an offline sign-out, if there was one. */
  retryRevocation: () => Promise<void>;
  /** Deletes the account of `session` on the server, then on this device. */
  deleteAccount: (session: UserSession) => Promise<void>;
  /** Releases the session's resources. The account stays stored. */
  closeSession: () => Promise<void>;
}

/**
 * Android mounts the root again when it recreates the activity. The new controller shares the queue
 * of the previous one, so that it opens the database only after that one has closed it.
 */
const transitionQueues = new WeakMap<SqliteService, LimitFunction>();

export function createSessionController(services: AppServices): SessionController {
  const stateEvents = createEventChannel<SessionState>();
  let state: SessionState = { status: 'loading', session: null };
  const enqueueTransition = transitionQueues.get(services.sqlite) ?? pLimit(1);
  transitionQueues.set(services.sqlite, enqueueTransition);

  function handleAccountDeleted({ userId, databaseName }: StoredAccount): void {
    enqueueTransition(async () => {
      // Each request in flight reports the deletion, possibly after the next sign-in.
      if (state.session?.account.userId === userId)
        await eraseDeletedAccount(context, databaseName);
    }).catch((error: unknown) => console.error('eraseDeletedAccount failed', error));
  }

  function handleDatabaseCorrupt({ databaseName }: StoredAccount): void {
    enqueueTransition(async () => {
      const { session } = state;
      if (session?.account.databaseName !== databaseName) return;
      context.setState({ status: 'failed', session: null });
      await session.close();
    }).catch((error: unknown) => console.error('closing the corrupt database failed', error));
  }

  const context: TransitionContext = {
    services,
    getState: () => state,
    setState(nextState) {
      state = nextState;
      stateEvents.emit(state);
    },
    openSession: (account) =>
      openUserSession(services, account, {
        onAccountDeleted: () => handleAccountDeleted(account),
        onDatabaseCorrupt: () => handleDatabaseCorrupt(account),
      }),
  };

  return {
    getState: context.getState,
    subscribe: stateEvents.subscribe,
    restoreSession: () =>
      enqueueTransition(async () => {
        if (state.session) return;
        // If the check cannot read the account or its database, restoreSession reports that failure.
        await signOutIfDatabaseIsMissing(context).catch(() => undefined);
        await restoreSession(context);
      }),
    replaceDamagedDatabase: () => enqueueTransition(() => replaceDamagedDatabase(context)),
    signIn: (idToken, expectedGoogleUid) =>
      enqueueTransition(() => signIn(context, idToken, expectedGoogleUid)),
    async signOut(confirmSignOut) {
      // A database that cannot be opened may hold unsynced work.
      if (state.status === 'failed') return enqueueTransition(() => signOut(context, true));
      // Only a sync detects a restored server.
      if (state.session) await attemptSync(state.session.syncScheduler);
      // The sync closes the session if it reports that the account is deleted.
      if (!state.session) return;
      const keepsDatabase = await hasUnsyncedWork(state.session);
      if (confirmSignOut && !(await confirmSignOut(keepsDatabase))) return;
      await enqueueTransition(() => signOut(context, keepsDatabase));
    },
    retryRevocation: () => enqueueTransition(() => sendPendingRevocation(services)),
    async deleteAccount({ apiClient, account }) {
      await apiClient.sendRequest('/account', {
        method: 'DELETE',
        body: { expectedUserId: account.userId },
        responseSchema: acknowledgementSchema,
        timeoutMs: MINUTE_MS,
      });
      await enqueueTransition(() => eraseDeletedAccount(context, account.databaseName));
    },
    closeSession: () => enqueueTransition(() => closeSession(context)),
  };
}

import { signInResponseSchema } from '@drone-pilot/domain/auth/sign-in-protocol';
import { createEventChannel } from '@drone-pilot/local-store/event-channel';
import { applyRemoteChanges } from '@drone-pilot/local-store/sync/remote-changes';
import { createApiClient } from '../api/api-client';
import type { AppServices } from '../app-services';
import { loadStoredAccount, saveStoredAccount } from './stored-account';
import { openUserSession, type UserSession } from './user-session';

export type SessionState =
  | { status: 'loading' | 'failed' | 'signedOut'; session: null }
  | { status: 'signedIn'; session: UserSession };

/** Owns the transitions between signed out and signed in. */
export interface SessionController {
  getState: () => SessionState;
  subscribe: (listener: () => void) => () => void;
  /** Opens the stored account, if there is one. */
  restoreSession: () => Promise<void>;
  signIn: (idToken: string) => Promise<void>;
  closeSession: () => Promise<void>;
}

export function createSessionController(services: AppServices): SessionController {
  const stateEvents = createEventChannel<SessionState>();
  let state: SessionState = { status: 'loading', session: null };

  function setState(nextState: SessionState): void {
    state = nextState;
    stateEvents.emit(state);
  }

  async function restoreSession(): Promise<void> {
    try {
      const account = await loadStoredAccount(services.deviceStorage);
      const session = account && (await openUserSession(services, account));
      setState(session ? { status: 'signedIn', session } : { status: 'signedOut', session });
    } catch (error) {
      console.error('restoreSession failed', error);
      setState({ status: 'failed', session: null });
    }
  }

  async function closeSession(): Promise<void> {
    const { session } = state;
    if (!session) return;
    setState({ status: 'signedOut', session: null });
    await session.close();
  }

  async function signIn(idToken: string): Promise<void> {
    const apiClient = createApiClient({ ...services, getSessionToken: () => null });
    const { profileChange, ...identity } = await apiClient.sendRequest('/auth/google', {
      method: 'POST',
      body: { idToken },
      responseSchema: signInResponseSchema,
    });
    const account = { ...identity, databaseName: `${identity.userId}.db` };
    await saveStoredAccount(services.deviceStorage, account);
    if (state.session?.account.userId === account.userId) {
      return state.session.renewToken(account.sessionToken);
    }

    await closeSession();
    const session = await openUserSession(services, account);
    if (profileChange) await applyRemoteChanges(session.store, [profileChange]);
    setState({ status: 'signedIn', session });
  }

  return {
    getState: () => state,
    subscribe: stateEvents.subscribe,
    restoreSession,
    signIn,
    closeSession,
  };
}

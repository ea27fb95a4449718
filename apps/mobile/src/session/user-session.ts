import { ACCOUNT_DELETED_CODE } from '@drone-pilot/domain/account/account-deletion';
import { hasErrorCode, hasStatusCode } from '@drone-pilot/domain/api/api-error';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import {
  startSyncScheduler,
  type SyncScheduler,
} from '@drone-pilot/local-store/sync/sync-scheduler';
import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../api/api-client';
import { openAccountStore } from './account-databases';
import { closeQueryClient, createQueryClient } from './query-client';
import { startQueryPersistence } from '../api/query-persistence';
import { createSyncTransport } from '../api/sync-transport';
import type { AppServices } from '../app-services';
import { createRequiredContext } from '../create-required-context';
import type { StoredAccount } from './stored-account';
import { startSyncTriggers } from './sync-triggers';
import { reportKnownLeaves } from './stored-company-status';

/** Everything that exists once per signed-in account. */
export interface UserSession {
  account: Omit<StoredAccount, 'sessionToken'>;
  store: LocalStore;
  apiClient: ApiClient;
  queryClient: QueryClient;
  syncScheduler: SyncScheduler;
  /** Uses the token of a new sign-in to the same account, and retries what failed with a 401. */
  renewToken: (sessionToken: string | null) => void;
  close: () => Promise<void>;
}

export const [UserSessionContext, useUserSession] =
  createRequiredContext<UserSession>('UserSessionContext');

/** Returns a client that also calls `listener` when a response says that the account is deleted. */
function observeAccountDeletion(apiClient: ApiClient, listener: () => void): ApiClient {
  return {
    sendRequest: (path, request) =>
      apiClient.sendRequest(path, request).catch((error: unknown) => {
        if (hasErrorCode(error, ACCOUNT_DELETED_CODE)) listener();
        throw error;
      }),
  };
}

interface SessionListeners {
  onAccountDeleted: () => void;
  onDatabaseCorrupt: () => void;
}

/** Opens the account's local data and starts its sync triggers. It never waits for the network. */
export async function openUserSession(
  services: AppServices,
  account: StoredAccount,
  { onAccountDeleted, onDatabaseCorrupt }: SessionListeners,
): Promise<UserSession> {
  let { sessionToken } = account;
  const store = await openAccountStore(services, account.databaseName, onDatabaseCorrupt);
  const apiClient = observeAccountDeletion(
    createApiClient({ ...services, getSessionToken: () => sessionToken }),
    onAccountDeleted,
  );
  const queryClient = createQueryClient(store);
  const stopQueryPersistence = await startQueryPersistence(queryClient, store);

  const transport = createSyncTransport(apiClient, () => reportKnownLeaves(store, apiClient));
  const syncScheduler = startSyncScheduler({ store, transport, userId: account.userId });
  const stopSyncTriggers = startSyncTriggers(syncScheduler);

  return {
    account,
    store,
    apiClient,
    queryClient,
    syncScheduler,
    renewToken(nextSessionToken) {
      sessionToken = nextSessionToken;
      void syncScheduler.resumeSync();
      void queryClient.invalidateQueries({
        predicate: ({ state }) => hasStatusCode(state.error, 401),
      });
    },
    async close() {
      stopSyncTriggers();
      syncScheduler.stop();
      stopQueryPersistence();
      closeQueryClient(queryClient);
      await store.database.close();
    },
  };
}

import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import { RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import pLimit from 'p-limit';
import { isIncludedIn } from 'remeda';
import { z } from 'zod';
import { createEventChannel } from '../event-channel';
import { savePreference, type Preference } from '../repositories/preference-repository';
import type { SyncContext } from './sync-context';
import { synchronizeStore } from './sync-engine';

/** Saves within this interval, such as consecutive checklist answers, share one sync. */
const SAVE_DELAY_MS = 500;
const MIN_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/** The end of the last successful sync, as an ISO timestamp. */
export const LAST_SYNC_PREFERENCE: Preference<string> = { key: 'last-sync', schema: z.string() };

export type SyncState =
  | { status: 'idle' }
  /** `error` is set during a retry, and is that of the previous attempt. */
  | { status: 'syncing'; downloadFraction: number | null; error?: unknown }
  | { status: 'failed'; error: unknown }
  /** The server answered 401. The scheduler stays paused until `resumeSync` is called. */
  | { status: 'unauthenticated'; error: unknown };

export interface SyncScheduler {
  /** Resolves after a sync attempt that started after this call, to true if it succeeded. */
  requestSync: () => Promise<boolean>;
  /** Like `requestSync`, and also ends the pause after a 401. Call it after a new sign-in. */
  resumeSync: () => Promise<void>;
  getState: () => SyncState;
  subscribe: (listener: (state: SyncState) => void) => () => void;
  stop: () => void;
}

/** Runs one sync at a time: on request, after each save, and with exponential backoff on failure. */
export function startSyncScheduler(context: SyncContext): SyncScheduler {
  const { store } = context;
  const stateEvents = createEventChannel<SyncState>();
  let state: SyncState = { status: 'idle' };
  let isStopped = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const enqueueTask = pLimit(1);
  /** The attempt that has not started yet. All requests until its start share it. */
  let queuedAttempt: Promise<boolean> | null = null;

  function setState(nextState: SyncState): void {
    state = nextState;
    stateEvents.emit(state);
  }

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void requestSync(), delayMs);
  }

  function handleFailure(error: unknown): void {
    if (hasStatusCode(error, 401)) return setState({ status: 'unauthenticated', error });
    scheduleSync(retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    setState({ status: 'failed', error });
  }

  async function attemptSync(): Promise<boolean> {
    queuedAttempt = null;
    if (isStopped || state.status === 'unauthenticated') return false;
    clearTimeout(timer);
    const previousError = state.status === 'failed' ? state.error : undefined;
    setState({ status: 'syncing', downloadFraction: null, error: previousError });
    try {
      await synchronizeStore({
        ...context,
        onDownloadProgress: (downloadFraction) => setState({ status: 'syncing', downloadFraction }),
      });
      await savePreference(store, LAST_SYNC_PREFERENCE, store.clock.getCurrentTime().toISOString());
      retryDelayMs = MIN_RETRY_DELAY_MS;
      setState({ status: 'idle' });
      return true;
    } catch (error) {
      handleFailure(error);
      return false;
    }
  }

  function requestSync(): Promise<boolean> {
    queuedAttempt ??= enqueueTask(attemptSync);
    return queuedAttempt;
  }

  const unsubscribeFromStore = store.events.subscribe(({ topic, origin }) => {
    if (origin === 'user' && isIncludedIn(topic, RECORD_TYPES)) scheduleSync(SAVE_DELAY_MS);
  });

  return {
    requestSync,
    async resumeSync() {
      // An attempt in flight still uses the expired token, so it must end first.
      await enqueueTask(() => {
        if (state.status === 'unauthenticated') setState({ status: 'idle' });
      });
      await requestSync();
    },
    getState: () => state,
    subscribe: stateEvents.subscribe,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      unsubscribeFromStore();
    },
  };
}

import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import { DAY_MS, type Clock } from '@drone-pilot/domain/values/time';
import { openLocalStore } from '@drone-pilot/local-store/local-store';
import type { SqliteConnection } from '@drone-pilot/local-store/sqlite/sqlite-connection';
import { synchronizeStore } from '@drone-pilot/local-store/sync/sync-engine';
import type { TestServer } from '../support/test-server';
import { createOlderTransport, upgradeStore } from '../sync/older-app';
import {
  createCrashableConnection,
  InjectedNetworkError,
  injectNetworkFaults,
} from './fault-injection';
import type { SyncOptions, Write } from './schedule';
import { createSimulatedSession } from './simulated-account';
import { writeRecord } from './simulated-records';
import type { SyncModel } from './sync-model';

interface DeviceEnvironment {
  testServer: TestServer;
  userId: string;
  model: SyncModel;
  referenceClock: Clock;
  generateId: () => string;
}

export async function createSimulatedDevice(
  { testServer, userId, model, referenceClock, generateId }: DeviceEnvironment,
  sqliteConnection: SqliteConnection,
  isOlderApp: boolean,
) {
  const session = await createSimulatedSession(testServer, userId);
  let transport = isOlderApp ? createOlderTransport(session.transport) : session.transport;
  const connection = createCrashableConnection(sqliteConnection);
  const settings = { isOnline: true, clockOffsetDays: 0 };
  const clock = {
    getCurrentTime: () =>
      new Date(referenceClock.getCurrentTime().getTime() + settings.clockOffsetDays * DAY_MS),
  };
  const delayedRequests: (() => Promise<unknown>)[] = [];
  let store = await openLocalStore({ connection, clock, generateId });

  function performWrite(write: Write) {
    return writeRecord(store, model, write, isOlderApp);
  }

  async function restartApp() {
    await connection.recoverDatabase();
    store = await openLocalStore({ connection, clock, generateId });
  }

  async function upgradeApp() {
    if (isOlderApp) await upgradeStore(store);
    isOlderApp = false;
    transport = session.transport;
  }

  /** Rejects only with an error that no injected fault explains. */
  async function attemptSync(options: SyncOptions) {
    if (!settings.isOnline) return;
    const faultyTransport = injectNetworkFaults(transport, options, {
      performWrite,
      delayRequest: (sendRequest) => delayedRequests.push(sendRequest),
    });
    connection.scheduleCrash(options.crashStatementIndex);
    try {
      await synchronizeStore({ store, userId, transport: faultyTransport });
    } catch (error) {
      if (connection.hasCrashed()) await restartApp();
      else if (!(error instanceof InjectedNetworkError || hasStatusCode(error, 401))) throw error;
    }
    connection.scheduleCrash(Infinity);
  }

  return {
    ...session,
    settings,
    getStore: () => store,
    performWrite,
    restartApp,
    upgradeApp,
    attemptSync,
    runSync: () => synchronizeStore({ store, userId, transport }),
    /** The device no longer waits for the responses, so an error response has no effect. */
    async deliverDelayedRequests() {
      for (const sendRequest of delayedRequests.splice(0)) await sendRequest().catch(() => null);
    },
  };
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

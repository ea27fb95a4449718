import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { SyncTransport } from '@drone-pilot/local-store/sync/sync-context';
import { synchronizeStore } from '@drone-pilot/local-store/sync/sync-engine';
import { createTestClock } from './test-clock';
import { openTestStore } from './test-store';
import type { TestUser } from './test-user';

export function createInjectedTransport(user: Pick<TestUser, 'sendRequest'>): SyncTransport {
  async function postJson(url: string, body: object) {
    const response = await user.sendRequest('POST', url, body);
    const json = response.json();
    if (response.statusCode !== 200)
      throw new ApiError(response.statusCode, json.code, json.message);
    return json;
  }
  return {
    pushChanges: (request) => postJson('/sync/push', request),
    pullChanges: (request) => postJson('/sync/pull', request),
  };
}

/** A device without screens: the real local store and sync engine, connected to the test server. */
export async function createSyncDevice(user: TestUser, clock = createTestClock()) {
  const store = await openTestStore(clock);
  const transport = createInjectedTransport(user);
  return {
    store,
    clock,
    transport,
    runSync: (overrides: Partial<SyncTransport> = {}) =>
      synchronizeStore({ store, transport: { ...transport, ...overrides }, userId: user.userId }),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

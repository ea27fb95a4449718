import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import { listEarlierVersions } from '@drone-pilot/local-store/records/earlier-version-repository';
import { findRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { afterAll, test } from 'vitest';
import { buildLog } from '../support/builders/record-builders';
import { createSyncDevice, type SyncDevice } from '../support/sync-device';
import { createTestClock } from '../support/test-clock';
import { createTestServer } from '../support/test-server';
import { signInTestUser, type TestUser } from '../support/test-user';

export const RECORD_ID = '00000000-0000-4000-8000-000000000001';

/** Starts the server of one test file. Its `it` gives each test a new user with two devices. */
export async function createSyncFixture() {
  const serverClock = createTestClock();
  const testServer = await createTestServer({ clock: serverClock });
  afterAll(testServer.close);

  function createDevice(user: TestUser) {
    return createSyncDevice(user, createTestClock(serverClock.getCurrentTime().toISOString()));
  }

  const it = test.extend<{ user: TestUser; phone: SyncDevice; tablet: SyncDevice }>({
    user: async ({ task }, provide) => provide(await signInTestUser(testServer, task.id)),
    phone: async ({ user }, provide) => provide(await createDevice(user)),
    tablet: async ({ user }, provide) => provide(await createDevice(user)),
  });
  return { it, testServer, serverClock };
}

/** Syncs `devices` one after another. */
export async function syncDevices(...devices: SyncDevice[]) {
  for (const device of devices) await device.runSync();
}

/** Saves the log entry RECORD_ID. */
export function saveEntry({ store }: SyncDevice, overrides: Partial<FlightLogFields> = {}) {
  return saveRecord(store, 'log', RECORD_ID, buildLog(overrides));
}

export function findEntry({ store }: SyncDevice) {
  return findRecord(store, 'log', RECORD_ID);
}

export async function listEarlierNotes({ store }: SyncDevice) {
  return (await listEarlierVersions(store, 'log', RECORD_ID)).map(
    (version) => version.fields.notes,
  );
}

/** Syncs `device`, and runs `operation` before the first response of `method` reaches it. */
export function interruptSync(
  device: SyncDevice,
  method: 'pushChanges' | 'pullChanges',
  operation: () => Promise<unknown>,
) {
  let responseCount = 0;
  return device.runSync({
    async [method](request: never) {
      const response = await device.transport[method](request);
      if (responseCount++ === 0) await operation();
      return response;
    },
  });
}

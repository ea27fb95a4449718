import { createFakeIdToken } from '@drone-pilot/dev-server/fakes/fake-google';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { listLogPage } from '@drone-pilot/local-store/repositories/log-repository';
import {
  createSessionController,
  type SessionController,
} from '@drone-pilot/mobile/src/session/session-controller';
import {
  loadStoredAccount,
  saveStoredAccount,
} from '@drone-pilot/mobile/src/session/stored-account';
import type { UserSession } from '@drone-pilot/mobile/src/session/user-session';
import { z } from 'zod';
import { buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { createSignedInDevice } from '../test-account';
import { createTestDevice, type TestDevice } from '../test-device';
import { fillField, pressButton } from '../user-actions';

export function addFlight(store: LocalStore, locationName: string) {
  return addRecords(store, 'log', [buildLog({ locationName })]);
}

export function createDeviceWithFlight() {
  return createSignedInDevice(({ store }) => addFlight(store, 'Synced field'));
}

export function hasAccountDatabase(device: TestDevice, userId: string) {
  return device.databases.has(`${userId}.db`);
}

/** Signs in on `device` without screens, syncs, runs `operation` and closes the session. */
export async function runSignedIn<Result>(
  device: TestDevice,
  accountName: string,
  operation: (session: UserSession, controller: SessionController) => Promise<Result>,
) {
  const controller = createSessionController(device.services);
  await controller.signIn(createFakeIdToken(accountName));
  const session = controller.getState().session!;
  await session.syncScheduler.requestSync();
  return operation(session, controller).finally(controller.closeSession);
}

/** Signs in, by default on a new device, and returns the sorted locations in the logbook. */
export function listFlightLocations(accountName: string, device = createTestDevice()) {
  return runSignedIn(device, accountName, async ({ store }) => {
    const logs = await listLogPage(store, { filter: {}, isSimulator: false, limit: 10 });
    return logs.map((log) => log.locationName).sort();
  });
}

/** Replaces the device's token with one that the server does not know. */
export async function invalidateToken({ services: { deviceStorage } }: TestDevice) {
  const account = await loadStoredAccount(deviceStorage);
  await saveStoredAccount(deviceStorage, { ...account!, sessionToken: 'unknown' });
}

/** Returns 'valid', or the error code with which the server answers the token of `apiClient`. */
export function getTokenStatus({ apiClient }: Pick<UserSession, 'apiClient'>) {
  return apiClient.sendRequest('/templates', { responseSchema: z.unknown() }).then(
    () => 'valid',
    (error) => error.code,
  );
}

export async function confirmDeletion() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
}

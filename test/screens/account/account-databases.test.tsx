import { randomUUID } from 'node:crypto';
import { weatherReportSchema } from '@drone-pilot/domain/weather/weather-report';
import { applyRemoteChanges } from '@drone-pilot/local-store/sync/remote-changes';
import { PERSISTED_QUERY_OPTIONS } from '@drone-pilot/mobile/src/api/query-persistence';
import { WEATHER_PATH } from '@drone-pilot/mobile/src/features/weather/use-weather';
import { createSessionController } from '@drone-pilot/mobile/src/session/session-controller';
import { waitFor } from '@testing-library/react-native';
import { buildChange, buildLog } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { createTestDevice } from '../test-device';
import {
  addFlight,
  createDeviceWithFlight,
  hasAccountDatabase,
  listFlightLocations,
  runSignedIn,
} from './account-fixtures';

/** The account has a synced entry, a pending entry and a cached query, all kept on the device. */
async function createSignedOutDeviceWithKeptDatabase() {
  const device = await createDeviceWithFlight();
  await runSignedIn(
    device,
    device.accountName,
    async ({ store, apiClient, queryClient, syncScheduler }, controller) => {
      syncScheduler.stop();
      await queryClient.fetchQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: [WEATHER_PATH],
        queryFn: () =>
          apiClient.sendRequest(WEATHER_PATH, {
            query: { lat: 37.62, lon: -122.38 },
            responseSchema: weatherReportSchema,
          }),
      });
      await addFlight(store, 'Pending field');
      await controller.signOut();
    },
  );
  return device;
}

function deleteAccountOnAnotherDevice(accountName: string) {
  return runSignedIn(createTestDevice(), accountName, (session, controller) =>
    controller.deleteAccount(session),
  );
}

describe('Second account', () => {
  it("sees none of the first account's entries", async () => {
    const device = await createSignedOutDeviceWithKeptDatabase();
    expect(await listFlightLocations(randomUUID(), device)).toEqual([]);
  });

  it("sees none of the first account's cached queries", async () => {
    const device = await createSignedOutDeviceWithKeptDatabase();
    const cachedData = await runSignedIn(device, randomUUID(), async ({ queryClient }) =>
      queryClient.getQueryData([WEATHER_PATH]),
    );
    expect(cachedData).toBeUndefined();
  });

  it("leaves the first account's pending entry to be pushed at its next sign-in", async () => {
    const device = await createSignedOutDeviceWithKeptDatabase();
    await runSignedIn(device, randomUUID(), (_session, controller) => controller.signOut());

    await runSignedIn(device, device.accountName, (session) => session.syncScheduler.requestSync());

    expect(await listFlightLocations(device.accountName)).toEqual([
      'Pending field',
      'Synced field',
    ]);
  });
});

describe('Deleted account', () => {
  it('erases the database of a signed-in device', async () => {
    const device = await createDeviceWithFlight();
    await deleteAccountOnAnotherDevice(device.accountName);
    launchApp(device);
    await waitFor(() => expect(hasAccountDatabase(device, device.userId)).toBe(false));
  });

  it('moves nothing from a kept database into the new account', async () => {
    const device = await createSignedOutDeviceWithKeptDatabase();
    await deleteAccountOnAnotherDevice(device.accountName);
    expect(await listFlightLocations(device.accountName, device)).toEqual([]);
  });

  it('erases a kept database when a different account signs in', async () => {
    const device = await createSignedOutDeviceWithKeptDatabase();
    await deleteAccountOnAnotherDevice(device.accountName);
    await listFlightLocations(randomUUID(), device);
    expect(hasAccountDatabase(device, device.userId)).toBe(false);
  });
});

describe('Server restored from backup', () => {
  /** The device has a synced entry, but the server knows neither its user ID nor its token. */
  async function createDeviceRegisteredAfterBackup() {
    const device = createTestDevice();
    const [accountName, userId] = [randomUUID(), randomUUID()];
    const removeStub = device.stubResponse('/auth/google', {
      userId,
      googleUid: `fake-${accountName}`,
      email: `${accountName}@example.com`,
      googleName: accountName,
      sessionToken: 'issued-after-backup',
      profileChange: null,
      deletedUserIds: [],
    });
    const change = buildChange({ fields: buildLog({ locationName: 'Synced field' }) });
    await runSignedIn(device, accountName, ({ store }) => applyRemoteChanges(store, [change]));
    removeStub();
    return { ...device, accountName, userId };
  }

  it('keeps the database when the server does not know the token', async () => {
    const device = await createDeviceRegisteredAfterBackup();
    expect(hasAccountDatabase(device, device.userId)).toBe(true);
  });

  it('pushes the synced entries to the new user ID of the same Google account', async () => {
    const device = await createDeviceRegisteredAfterBackup();
    await runSignedIn(device, device.accountName, (session) => session.syncScheduler.requestSync());
    expect(await listFlightLocations(device.accountName)).toEqual(['Synced field']);
  });

  it('erases that database once the account of the new user ID is deleted', async () => {
    const device = await createDeviceRegisteredAfterBackup();
    await runSignedIn(device, device.accountName, (session) => session.syncScheduler.requestSync());
    await deleteAccountOnAnotherDevice(device.accountName);
    expect(await listFlightLocations(device.accountName, device)).toEqual([]);
  });
});

it.each([
  ['sign-out', (_session, controller) => controller.signOut()],
  ['account deletion', (session, controller) => controller.deleteAccount(session)],
])('deletes exported and imported files at %s', async (_title, endSession) => {
  const device = createTestDevice();
  await runSignedIn(device, randomUUID(), endSession);
  expect(device.services.documents.deleteTemporaryFiles).toHaveBeenCalled();
});

it("opens the database after the last write of an unmounted root's session", async () => {
  const { services } = await createDeviceWithFlight();
  const unmountedController = createSessionController(services);
  await unmountedController.restoreSession();
  const { store } = unmountedController.getState().session!;
  void store.database.runTransaction(() => new Promise((resolve) => setImmediate(resolve)));
  void unmountedController.closeSession();
  const controller = createSessionController(services);

  await controller.restoreSession();

  expect(controller.getState().status).toBe('signedIn');
  await controller.closeSession();
});

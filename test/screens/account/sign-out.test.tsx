import { randomUUID } from 'node:crypto';
import { saveDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { applyRemoteChanges } from '@drone-pilot/local-store/sync/remote-changes';
import { writeCheckpoint } from '@drone-pilot/local-store/sync/sync-checkpoint';
import type { UserSession } from '@drone-pilot/mobile/src/session/user-session';
import { screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { buildChange, buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import type { TestDevice } from '../test-device';
import { answerAlertsWith, pressButton, signInAs } from '../user-actions';
import {
  addFlight,
  createDeviceWithFlight,
  getTokenStatus,
  hasAccountDatabase,
  listFlightLocations,
  runSignedIn,
} from './account-fixtures';

/** Returns the spy on the alerts. */
async function signOutOn(device: TestDevice) {
  const alertSpy = answerAlertsWith('Sign out');
  launchApp(device, '/settings');
  await pressButton(/^Sign out/);
  await screen.findByRole('button', { name: 'Sign in with Google' });
  return alertSpy;
}

async function createOfflineDeviceWithPendingFlight() {
  const device = await createSignedInDevice();
  device.setOnline(false);
  await addFlight(device.store, 'Pending field');
  return device;
}

function expectRevokedToken(device: Pick<UserSession, 'apiClient'>) {
  return waitFor(async () => expect(await getTokenStatus(device)).toBe('unauthenticated'));
}

it('erases the database of a synced account', async () => {
  const device = await createDeviceWithFlight();
  await signOutOn(device);
  await waitFor(() => expect(hasAccountDatabase(device, device.userId)).toBe(false));
});

it('erases the database of a synced account while offline', async () => {
  const device = await createDeviceWithFlight();
  device.setOnline(false);
  await signOutOn(device);
  await waitFor(() => expect(hasAccountDatabase(device, device.userId)).toBe(false));
});

it('pushes a synced entry that a restored server lacks', async () => {
  const device = await createSignedInDevice();
  const change = buildChange({ fields: buildLog({ locationName: 'After the backup' }) });

  await runSignedIn(device, device.accountName, async ({ store }, controller) => {
    await applyRemoteChanges(store, [change]);
    const outdatedCheckpoint = { epoch: randomUUID(), cursor: 0 };
    await store.database.runTransaction((executor) =>
      writeCheckpoint(executor, outdatedCheckpoint),
    );
    await controller.signOut();
  });

  expect(await listFlightLocations(device.accountName)).toEqual(['After the backup']);
});

it('keeps the database of a synced account during a server outage', async () => {
  const device = await createDeviceWithFlight();
  device.stubResponse('/sync/pull', {}, 503);
  await signOutOn(device);
  // The revocation is the last step of a sign-out.
  await expectRevokedToken(device);
  expect(hasAccountDatabase(device, device.userId)).toBe(true);
});

it('stays signed in if the confirmation is declined', async () => {
  const device = await createSignedInDevice();
  await runSignedIn(device, device.accountName, async (_session, controller) => {
    await controller.signOut(async () => false);
    expect(controller.getState().status).toBe('signedIn');
  });
});

it('leaves no user ID of a synced account in the device storage', async () => {
  const device = await createSignedInDevice();
  await signOutOn(device);
  await waitFor(() => expect([...device.storedItems].join()).not.toContain(device.userId));
});

it('revokes the session', async () => {
  const device = await createSignedInDevice();
  await signOutOn(device);
  await expectRevokedToken(device);
});

it('revokes the session of an offline sign-out on reconnect', async () => {
  const device = await createOfflineDeviceWithPendingFlight();
  await signOutOn(device);
  device.setOnline(true);
  await expectRevokedToken(device);
});

it('stays signed out after an offline sign-out and a restart', async () => {
  const device = await createOfflineDeviceWithPendingFlight();
  await signOutOn(device);
  relaunchApp(device);
  expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

it('warns about unsynced work', async () => {
  const alertSpy = await signOutOn(await createOfflineDeviceWithPendingFlight());
  expect(alertSpy.mock.lastCall?.[0]).toBe('Sign out with unsynced work?');
});

it('shows a pending entry again after the next sign-in', async () => {
  const device = await createOfflineDeviceWithPendingFlight();
  await signOutOn(device);
  device.setOnline(true);
  await signInAs(device.accountName);
  expect(await screen.findByText('Pending field')).toBeOnTheScreen();
});

it.each<[string, (session: UserSession) => Promise<unknown>]>([
  ['a draft', ({ store }) => saveDraft(store, 'drone:new', { nickname: 'Half typed' })],
  ['a rejected entry', ({ store }) => addRecords(store, 'log', [buildLog({ date: '2999-01-01' })])],
  [
    'an unknown token',
    ({ apiClient }) =>
      apiClient.sendRequest('/auth/sign-out', { method: 'POST', responseSchema: z.unknown() }),
  ],
])('keeps the database of an account with %s', async (_description, prepareSession) => {
  const device = await createSignedInDevice();
  await runSignedIn(device, device.accountName, async (session, controller) => {
    await prepareSession(session);
    await controller.signOut();
  });
  expect(hasAccountDatabase(device, device.userId)).toBe(true);
});

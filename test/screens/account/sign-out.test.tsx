import { saveDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import type { UserSession } from '@drone-pilot/mobile/src/session/user-session';
import { screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { buildLog } from '../../support/record-builders';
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
    await session.syncScheduler.requestSync();
    await controller.signOut();
  });
  expect(hasAccountDatabase(device, device.userId)).toBe(true);
});

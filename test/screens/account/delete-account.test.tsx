import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { fillField, pressButton, signInAs } from '../user-actions';
import {
  confirmDeletion,
  createDeviceWithFlight,
  getTokenStatus,
  hasAccountDatabase,
} from './account-fixtures';

async function openDeleteAccount() {
  const device = await createDeviceWithFlight();
  launchApp(device, '/delete-account');
  return device;
}

/** The shared server's clock cannot be advanced, so its refusal is stubbed once. */
async function requestDeletionWithOldSignIn() {
  const device = await openDeleteAccount();
  const removeStub = device.stubResponse(
    '/account',
    { code: 'recent_sign_in_required', message: '' },
    401,
  );
  await confirmDeletion();
  await screen.findByText(/^To confirm it's you/);
  removeStub();
  return device;
}

it.each(['', 'delete', 'DELET'])('disables the button for the text "%s"', async (typedText) => {
  await openDeleteAccount();
  await fillField('Type DELETE to confirm', typedText);
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});

it('offers an export of the logbook', async () => {
  const { services } = await openDeleteAccount();
  await pressButton('Export logbook as CSV');
  await waitFor(() =>
    expect(services.documents.shareCsv.mock.lastCall?.[1]).toContain('Synced field'),
  );
});

it('erases the database', async () => {
  const device = await openDeleteAccount();
  await confirmDeletion();
  await waitFor(() => expect(hasAccountDatabase(device, device.userId)).toBe(false));
});

it('keeps the database if the server is unreachable', async () => {
  const device = await openDeleteAccount();
  device.setOnline(false);
  await confirmDeletion();
  await screen.findByRole('alert', { name: /^Can't reach the server/ });
  expect(hasAccountDatabase(device, device.userId)).toBe(true);
});

it.each([[''], [{}]])('keeps the database if a proxy answers 200 with %j', async (body) => {
  const device = await openDeleteAccount();
  device.stubResponse('/account', body);
  await confirmDeletion();
  await screen.findByRole('alert');
  expect(hasAccountDatabase(device, device.userId)).toBe(true);
});

it('deletes the account after the pilot signs in again', async () => {
  const device = await requestDeletionWithOldSignIn();
  await signInAs(device.accountName);
  await screen.findByText('Your account and its data were deleted.');
  expect(await getTokenStatus(device)).toBe('account_deleted');
});

it('deletes neither account if the pilot signs in to a different one', async () => {
  const otherDevice = await createSignedInDevice();
  const device = await requestDeletionWithOldSignIn();
  await signInAs(otherDevice.accountName);
  await screen.findByText(/^That's a different Google account/);
  expect(await Promise.all([device, otherDevice].map(getTokenStatus))).toEqual(['valid', 'valid']);
});

it('leads the owner of a company to Company', async () => {
  const pushSpy = jest.spyOn(router, 'push');
  const device = await openDeleteAccount();
  device.stubResponse('/account', { code: 'owns_company', message: '' }, 409);
  await confirmDeletion();
  await pressButton('Open Company');
  expect(pushSpy).toHaveBeenCalledWith('/company');
});

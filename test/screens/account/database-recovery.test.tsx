import { screen } from '@testing-library/react-native';
import { corruptDatabase } from '../corrupt-database';
import { launchApp, relaunchApp } from '../launch-app';
import { answerAlertsWith, pressButton, signInAs } from '../user-actions';
import { createDeviceWithFlight, hasAccountDatabase, runSignedIn } from './account-fixtures';

const FAILURE_TITLE = "Couldn't open your logbook";

async function launchWithCorruptDatabase(sqlPattern?: RegExp) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  answerAlertsWith('Download');
  const device = await createDeviceWithFlight();
  corruptDatabase(device, `${device.userId}.db`, sqlPattern);
  launchApp(device);
  return device;
}

async function replaceCorruptDatabase() {
  const device = await launchWithCorruptDatabase();
  await pressButton('Download again');
  await screen.findByText('Synced field');
  return device;
}

it('signs out a stored session whose database is missing', async () => {
  const device = await createDeviceWithFlight();
  device.databases.clear();
  device.setOnline(false);

  launchApp(device);

  expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

it.each([
  ['on opening', /./],
  ['in a later query', /from "logs"/],
])('downloads the logbook again after corruption found %s', async (_title, sqlPattern) => {
  await launchWithCorruptDatabase(sqlPattern);
  await pressButton('Download again');
  expect(await screen.findByText('Synced field')).toBeOnTheScreen();
});

it('opens the replacement database after a restart', async () => {
  const device = await replaceCorruptDatabase();
  device.setOnline(false);
  relaunchApp(device);
  expect(await screen.findByText('Synced field')).toBeOnTheScreen();
});

it('keeps the damaged file', async () => {
  const device = await replaceCorruptDatabase();
  expect(hasAccountDatabase(device, device.userId)).toBe(true);
});

it('erases the damaged file with the account', async () => {
  const device = await replaceCorruptDatabase();
  screen.unmount();
  await runSignedIn(device, device.accountName, (session, controller) =>
    controller.deleteAccount(session),
  );
  expect(hasAccountDatabase(device, device.userId)).toBe(false);
});

it('waits for a signal instead of offering Profile setup', async () => {
  const device = await launchWithCorruptDatabase();
  device.setOnline(false);
  await pressButton('Download again');
  expect(await screen.findByText(/Downloading your logbook needs a signal/)).toBeOnTheScreen();
});

it('lets the pilot sign out', async () => {
  await launchWithCorruptDatabase();
  await pressButton('Sign out');
  expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

it('offers the recovery at a sign-in to a corrupt kept database', async () => {
  const device = await launchWithCorruptDatabase();
  await pressButton('Sign out');
  await signInAs(device.accountName);
  expect(await screen.findByText(FAILURE_TITLE)).toBeOnTheScreen();
});

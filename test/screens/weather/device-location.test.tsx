import { DAY_MS, HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCurrentRun, createDeviceWithRun } from '../checklists/run-device';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import type { TestDevice } from '../test-device';
import {
  answerAlertsWith,
  fillField,
  openTab,
  pressButton,
  returnToForeground,
} from '../user-actions';
import { createLocatedDevice, hasRequestedBriefing } from './located-device';

const MONTEREY = { lat: 36.587, lon: -121.843 };

/** Returns to the foreground after `elapsedMs`, with `locationChanges` applied. */
async function resumeApp(device: TestDevice, elapsedMs: number, locationChanges: object) {
  device.clock.advanceTime(elapsedMs);
  Object.assign(device.location, locationChanges);
  await act(async () => returnToForeground());
}

async function launchWithChosenStation() {
  const device = await createSignedInDevice();
  launchApp(device);
  await pressButton('Search for a station or place');
  await fillField('Station or place', 'khaf');
  await pressButton(/^Half Moon Bay/);
  await screen.findByText(/^METAR KHAF/);
  return device;
}

async function launchAtSfo() {
  const device = await createLocatedDevice();
  launchApp(device);
  await screen.findByText(/^METAR KSFO/);
  return device;
}

it('keeps the recent position instead of a chosen station if a refresh fails', async () => {
  const device = await launchWithChosenStation();
  await resumeApp(device, DAY_MS, { permission: 'granted' });
  await screen.findByText(/^METAR KSFO/);

  await resumeApp(device, 2 * MINUTE_MS, { signal: 'disabled' });

  await screen.findByText(/Using your position from 2 min ago/);
  expect(screen.getByText(/^METAR KSFO/)).toBeOnTheScreen();
});

it('says that a chosen station stands in for a missing position', async () => {
  const device = await launchWithChosenStation();
  await resumeApp(device, DAY_MS, { permission: 'granted', signal: 'disabled' });
  expect(await screen.findByText(/so this is the place you chose/)).toBeOnTheScreen();
});

it('prefers an approximate position to a station chosen long ago', async () => {
  const device = await launchWithChosenStation();
  await resumeApp(device, DAY_MS, { permission: 'granted', accuracyMeters: 3000 });
  expect(await screen.findByText(/^METAR KSFO/)).toBeOnTheScreen();
});

it('gives an approximate position weather and no briefing', async () => {
  const device = await createLocatedDevice();
  device.location.accuracyMeters = 3000;

  launchApp(device);

  await screen.findByText(/^Your position is approximate/);
  await screen.findByText(/^METAR KSFO/);
  expect(hasRequestedBriefing(device.requestUrls)).toBe(false);
});

it('hides the old site after 3 hours until there is a new fix', async () => {
  const device = await launchAtSfo();
  await resumeApp(device, 3 * HOUR_MS, { signal: 'searching' });
  await screen.findByText('Locating…');
  expect(screen.queryByText(/^METAR KSFO/)).not.toBeOnTheScreen();
});

it('disables Complete after 3 hours until there is a new fix', async () => {
  const device = await createDeviceWithRun(buildCurrentRun());
  device.location.permission = 'granted';
  launchApp(device, device.runPath);
  await waitFor(() => expect(screen.getByLabelText('Complete')).toBeEnabled());

  await resumeApp(device, 3 * HOUR_MS, { signal: 'searching' });

  expect(screen.getByLabelText('Complete')).toBeDisabled();
});

it('does not read the position while Home is hidden', async () => {
  const device = await launchAtSfo();
  await openTab('More');
  device.services.location.watchPosition.mockClear();

  await resumeApp(device, HOUR_MS, {});

  expect(device.services.location.watchPosition).not.toHaveBeenCalled();
});

it('moves to the new site when Home is shown again', async () => {
  const device = await launchAtSfo();
  await openTab('More');
  await resumeApp(device, HOUR_MS, { position: MONTEREY });

  await openTab('Home');

  expect(await screen.findByText(/^METAR KMRY/)).toBeOnTheScreen();
});

it('asks again after a one-time permission has expired', async () => {
  const device = await launchAtSfo();
  await resumeApp(device, HOUR_MS, { permission: 'undetermined', position: MONTEREY });

  await pressButton('Use my location');

  expect(await screen.findByText(/^METAR KMRY/)).toBeOnTheScreen();
});

it.each([
  ['/', 'Open Settings'],
  ['/log-entry', 'Use current position'],
])('opens the system settings from %s after a denial', async (path, buttonName) => {
  answerAlertsWith('Open Settings');
  const device = await createSignedInDevice();
  Object.assign(device.location, { permission: 'denied', promptResult: 'denied' });
  launchApp(device, path);

  await pressButton(buttonName);

  await waitFor(() => expect(device.services.location.openSettings).toHaveBeenCalledTimes(1));
});

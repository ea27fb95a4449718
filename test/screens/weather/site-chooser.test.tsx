import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { fillField, pressButton } from '../user-actions';
import { createLocatedDevice, hasRequestedBriefing } from './located-device';

async function launchAndSearch(text: string) {
  const device = await createSignedInDevice();
  launchApp(device);
  await pressButton('Search for a station or place');
  await fillField('Station or place', text);
  return device;
}

it('explains the use of location before any system prompt', async () => {
  const device = await createSignedInDevice();
  launchApp(device);
  await screen.findByText(/location is used to show the airspace and weather/);
  expect(device.services.location.requestPermission).not.toHaveBeenCalled();
});

it('shows the nearest METAR once the pilot grants access', async () => {
  launchApp(await createSignedInDevice());
  await pressButton('Use my location');
  expect(await screen.findByText(/^METAR KSFO/)).toBeOnTheScreen();
});

it('offers the station search if location services are disabled', async () => {
  const device = await createLocatedDevice();
  device.location.signal = 'disabled';
  launchApp(device);
  expect(
    await screen.findByRole('button', { name: 'Search for a station or place' }),
  ).toBeOnTheScreen();
});

it('remembers the chosen station after a restart', async () => {
  const device = await launchAndSearch('khaf');
  await pressButton(/^Half Moon Bay/);
  await screen.findByText(/^METAR KHAF/);

  relaunchApp(device);

  expect(await screen.findByText(/^METAR KHAF/)).toBeOnTheScreen();
});

it.each(['KWHP', 'K79J'])('shows the report of the chosen station %s', async (stationId) => {
  await launchAndSearch(stationId);
  fireEvent(screen.getByLabelText('Station or place'), 'submitEditing');
  expect(await screen.findByText(new RegExp(`^METAR ${stationId}`))).toBeOnTheScreen();
});

it('says that a chosen airport has no weather station', async () => {
  await launchAndSearch('frazier lake');
  await pressButton(/^Frazier Lake/);
  expect(await screen.findByText(/has no weather station. KCVH is the nearest/)).toBeOnTheScreen();
});

it.each([
  ['san leandro ca', /Population/],
  ['94621', /^94621/],
])('asks for the exact point in the area "%s"', async (text, resultName) => {
  await launchAndSearch(text);
  await pressButton(resultName);
  expect(await screen.findByRole('button', { name: 'Pick the exact point' })).toBeOnTheScreen();
});

it('gives a town weather and no briefing', async () => {
  const { requestUrls } = await launchAndSearch('san leandro ca');
  await pressButton(/Population/);
  await screen.findByText(/^METAR KOAK/);
  expect(hasRequestedBriefing(requestUrls)).toBe(false);
});

it('ignores the result of a submitted search after its screen has closed', async () => {
  await launchAndSearch('khaf');
  fireEvent(screen.getByLabelText('Station or place'), 'submitEditing');

  act(() => router.replace('/notams'));

  await fillField('Airport or place', 'khaf');
  expect(await screen.findByText(/^Place names from GeoNames/)).toBeOnTheScreen();
});

it('retries a failed search', async () => {
  const device = await createSignedInDevice();
  const restoreResponse = device.stubResponse('/places/search', {}, 503);
  launchApp(device, '/station-search');
  await fillField('Station or place', 'khaf');
  await screen.findByRole('button', { name: 'Try again' });
  restoreResponse();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /^Half Moon Bay/ })).toBeOnTheScreen();
});

it('does not send typed coordinates to the search', async () => {
  const device = await launchAndSearch('37.61891, -122.37512');
  await screen.findByRole('button', { name: /^37.6189, -122.3751/ });
  expect(device.requestUrls.map((url) => url.pathname)).not.toContain('/places/search');
});

it('says so if nothing matches', async () => {
  await launchAndSearch('zzzzzz');
  expect(await screen.findByText(/^No match/)).toBeOnTheScreen();
});

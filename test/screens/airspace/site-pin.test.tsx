import { convertPointsToDegrees } from '@drone-pilot/domain/airspace/viewport/viewport';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { fillField, pressButton } from '../user-actions';
import {
  createDeviceWithAirspace,
  launchMap,
  moveMap,
  pressMap,
  SAMPLE_POSITIONS,
} from './map-actions';

const ROOF_POSITION = { lat: 37.6015, lon: -122.3958 };

async function submitSearch(label: string, text: string) {
  await fillField(label, text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

async function searchMap(text: string) {
  const device = await createSignedInDevice();
  await launchMap(device);
  await submitSearch('Search places', text);
  return device;
}

async function searchFromHome(text: string) {
  launchApp(await createSignedInDevice());
  await pressButton('Search for a station or place');
  await submitSearch('Station or place', text);
}

async function confirmRoofOfAddress() {
  const device = await searchMap('621 Magnolia Ave');
  await screen.findByText(/^The pin is an estimate/);
  pressMap(ROOF_POSITION);
  await pressButton('Use this point');
  return device;
}

it.each([
  ['Millbrae, CA', /^Millbrae, CA is an area/],
  ['94030', /^94030 is an area/],
  ['621 Magnolia Ave', /^The pin is an estimate/],
])('gives "%s" no site status before the pilot sets the point', async (text, expectedPrompt) => {
  await searchMap(text);
  await screen.findByText(expectedPrompt);
  expect(screen.queryByRole('button', { name: 'Site briefing' })).not.toBeOnTheScreen();
});

it('opens the sheet of the point that the pilot taps in an area', async () => {
  await searchMap('94030');
  await screen.findByText(/is an area/);
  pressMap(ROOF_POSITION);
  expect(await screen.findByRole('button', { name: 'Site briefing' })).toBeOnTheScreen();
});

it('opens the sheet of an address at its moved pin', async () => {
  await confirmRoofOfAddress();
  await screen.findByRole('heading', { name: /^621 Magnolia Ave/ });
  expect(screen.getByText('37.6015, -122.3958')).toBeOnTheScreen();
});

it('opens a confirmed address again offline without a second confirmation', async () => {
  const device = await confirmRoofOfAddress();
  await pressButton('Close');
  act(() => device.setOnline(false));

  await pressButton('Recent sites');
  await pressButton('37.6015, -122.3958');

  expect(await screen.findByRole('heading', { name: /^621 Magnolia Ave/ })).toBeOnTheScreen();
});

it('uses an address as the site on Home once its pin is confirmed', async () => {
  await searchFromHome('621 Magnolia Ave');
  await pressButton('Use this point');
  expect(await screen.findByText('Chosen just now')).toBeOnTheScreen();
});

it('replaces an area on Home with the point that the pilot picks', async () => {
  await searchFromHome('94030');
  await pressButton('Pick the exact point');
  fireEvent(await screen.findByTestId('map-view'), 'layout');

  pressMap(ROOF_POSITION);
  await pressButton('Use this point');

  expect(await screen.findByRole('button', { name: '37.6015, -122.3958' })).toBeOnTheScreen();
});

it.each([
  ['activeTfr', /TFR \d\/\d+/],
  ['fria', /Sample flying field/],
])('selects the %s dot with a tap 3 points beside it', async (positionName, expectedText) => {
  const { lat, lon } = SAMPLE_POSITIONS[positionName];
  await launchMap(await createDeviceWithAirspace(), { lat, lon }, 6);
  moveMap({ lat, lon }, 6);

  pressMap({ lat, lon: lon - convertPointsToDegrees(3, 6) });

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { fillField, pressButton, pressControl } from '../user-actions';

const SFO_PATH = '/notams?lat=37.6189&lon=-122.375';
const UNAVAILABLE_MESSAGE = 'NOTAMs unavailable – verify through official channels before flight';

async function launchWithNotams() {
  const device = await createSignedInDevice();
  launchApp(device, SFO_PATH);
  await screen.findByText(/^AIRSPACE UAS/);
  return device;
}

it('searches by airport identifier', async () => {
  launchApp(await createSignedInDevice(), '/notams');
  await fillField('Airport or place', 'MEM');
  fireEvent(screen.getByLabelText('Airport or place'), 'submitEditing');
  expect(await screen.findByText('MEM 01/004')).toBeOnTheScreen();
});

it('includes more airports in a larger radius', async () => {
  await launchWithNotams();
  await pressControl('tab', '10 NM');
  expect(await screen.findByText('OAK 01/004')).toBeOnTheScreen();
});

it('shows the full text on tap', async () => {
  await launchWithNotams();
  await pressButton(/AIRSPACE UAS/);
  expect(await screen.findByText(/^!SFO 01\/004 SFO AIRSPACE UAS/)).toBeOnTheScreen();
});

it.each([
  [/AIRSPACE UAS/, /On a schedule.*Schedule \(UTC\): DLY 1400-0200/],
  [/OBST CRANE/, /Until \(estimated\).* [AP]M.* UTC/],
  [/TWY A/, /Permanent/],
])('shows the period of %s as %s', async (name, expectedText) => {
  await launchWithNotams();
  expect(await screen.findByRole('button', { name })).toHaveTextContent(expectedText);
});

it('shows no result count after a source error', async () => {
  const device = await createSignedInDevice();
  device.stubResponse('/notams/search', { code: 'source_unavailable', message: '' }, 503);
  launchApp(device, SFO_PATH);
  await screen.findByText(UNAVAILABLE_MESSAGE);
  expect(screen.queryByText(/^0 NOTAMs/)).not.toBeOnTheScreen();
});

it.each([
  UNAVAILABLE_MESSAGE,
  /^This is a saved result from .* [AP]M/,
  /^\d+ NOTAMs in the saved result\. This is not/,
  /^AIRSPACE UAS/,
])('shows %s after an offline restart', async (expectedText) => {
  const device = await launchWithNotams();
  device.setOnline(false);

  relaunchApp(device, '/notams?lat=37.63&lon=-122.39');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('warns that an empty result outside the US is unknown', async () => {
  launchApp(await createSignedInDevice(), '/notams?lat=43.68&lon=-79.63');
  await screen.findByText(/^0 NOTAMs found/);
  expect(screen.getByText(/^Outside the US/)).toBeOnTheScreen();
});

it('asks for a place if the link has invalid coordinates', async () => {
  launchApp(await createSignedInDevice(), '/notams?lat=95&lon=west');
  expect(await screen.findByText('Where are you flying?')).toBeOnTheScreen();
});

it('counts a notice without a location under its own heading', async () => {
  launchApp(await createSignedInDevice(), '/notams?lat=36.5&lon=-117');
  await screen.findByText(/^0 NOTAMs found.* Listed last: 1 without a location/);
  expect(screen.getByRole('heading', { name: 'Location not given (1)' })).toBeOnTheScreen();
});

it('shows the source error and the age of a stale mirror', async () => {
  const device = await createSignedInDevice();
  device.stubResponse('/notams/search', {
    source: 'live',
    center: { lat: 37.62, lon: -122.37 },
    radiusNm: 5,
    notams: [],
    fetchedAt: '2026-01-01T00:00:00.000Z',
    isFallback: true,
  });
  launchApp(device, SFO_PATH);
  await screen.findByText(UNAVAILABLE_MESSAGE);
  expect(screen.getByText(/Dec 31, 2025, 4:00 PM PST \(\d+ days ago\)/)).toBeOnTheScreen();
});

it("opens the full text of a briefing's notice", async () => {
  launchApp(await createSignedInDevice(), '/briefing?lat=37.6189&lon=-122.375');
  await pressControl('link', 'Read NOTAM SFO 01/003');
  expect(await screen.findByText(/^!SFO 01\/003 SFO OBST CRANE/)).toBeOnTheScreen();
});

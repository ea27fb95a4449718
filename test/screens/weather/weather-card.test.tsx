import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildAwcMetar } from '../../support/builders/provider-report-builders';
import { launchApp, relaunchApp } from '../launch-app';
import { openTab, returnToForeground } from '../user-actions';
import { createLocatedDevice, stubMetar } from './located-device';

async function launchWithReport() {
  const device = await createLocatedDevice();
  launchApp(device);
  await screen.findByText(/^METAR KSFO/);
  return device;
}

function listWeatherQueries({ requestUrls }: { requestUrls: URL[] }) {
  return requestUrls.filter((url) => url.pathname === '/weather/report').map((url) => url.search);
}

/** Shows a new report, then returns to the foreground `minutes` later. */
async function resumeAfterMinutes(minutes: number) {
  const device = await createLocatedDevice();
  stubMetar(
    device,
    buildAwcMetar({ obsTime: Math.floor(device.clock.getCurrentTime().getTime() / 1000) }),
  );
  launchApp(device);
  await screen.findByText(/Observed just now/);
  device.clock.advanceTime(minutes * MINUTE_MS);
  act(returnToForeground);
}

it('sends coordinates rounded to two decimals', async () => {
  expect(listWeatherQueries(await launchWithReport())).toEqual(['?lat=37.62&lon=-122.37']);
});

it('labels a report from the sample source', async () => {
  await launchWithReport();
  expect(screen.getAllByText('Sample data – not for flight')[0]).toBeOnTheScreen();
});

it('shows 12 forecast hours with category and wind', async () => {
  await launchWithReport();
  expect(screen.getAllByLabelText(/^\d+ [AP]M: \w+FR, wind \d+° \d+ kt/)).toHaveLength(12);
});

it('shows an unknown category for a report without a sky group', async () => {
  const device = await createLocatedDevice();
  stubMetar(device, buildAwcMetar({ clouds: [] }));
  launchApp(device);
  expect(await screen.findByRole('img', { name: /^Flight category/ })).toHaveTextContent('Unknown');
});

it('updates the age without a new report', async () => {
  await resumeAfterMinutes(25);
  expect(await screen.findByText(/Observed 25 min ago/)).toBeOnTheScreen();
});

it('labels a report as stale after 90 minutes', async () => {
  await resumeAfterMinutes(91);
  expect(await screen.findByText('stale')).toBeOnTheScreen();
});

it.each([
  ['at the same position', {}],
  ['after a small move', { position: { lat: 37.66, lon: -122.41 } }],
  ['without a position', { permission: 'denied' }],
])(
  'shows the cached report as stale after an offline restart %s',
  async (_description, location) => {
    const device = await launchWithReport();
    device.setOnline(false);
    Object.assign(device.location, location);

    relaunchApp(device);

    expect(await screen.findByText('stale')).toBeOnTheScreen();
  },
);

it('shows the cached report as stale if the request fails', async () => {
  const device = await launchWithReport();
  device.stubResponse('/weather/report', { code: 'source_unavailable', message: '' }, 503);
  device.location.position = { lat: 37.66, lon: -122.41 };

  relaunchApp(device);

  expect(await screen.findByText('stale')).toBeOnTheScreen();
});

it('does not reuse the cached report of a distant position', async () => {
  const device = await launchWithReport();
  device.setOnline(false);
  device.location.position = { lat: 34.05, lon: -118.24 };

  relaunchApp(device);

  expect(await screen.findByText(/^Weather unknown. You're offline./)).toBeOnTheScreen();
});

it("shows the site's own report offline after a briefing for another site", async () => {
  const device = await createLocatedDevice();
  device.location.position = { lat: 37.5134, lon: -122.5012 };
  launchApp(device);
  await screen.findByText(/^METAR KHAF/);
  const oakland = { lat: 37.72, lon: -122.22 };
  device.clock.advanceTime(MINUTE_MS);
  stubMetar({ ...device, location: { position: oakland } }, buildAwcMetar());
  act(() => router.push({ pathname: '/briefing', params: oakland }));
  await waitFor(() => expect(listWeatherQueries(device)).toContain('?lat=37.72&lon=-122.22'));
  await act(async () => router.back());

  act(() => device.setOnline(false));

  await screen.findByText('stale');
  expect(screen.getByText(/^METAR KHAF/)).toBeOnTheScreen();
});

it('shows the saved report with its distance offline, 30 NM away', async () => {
  const device = await launchWithReport();
  device.setOnline(false);
  device.location.position = { lat: 38.1189, lon: -122.375 };

  relaunchApp(device);

  await screen.findByText('stale');
  expect(screen.getByText(/^30.0 NM away/)).toBeOnTheScreen();
});

it('keeps the saved METAR as stale if no station reports', async () => {
  const device = await launchWithReport();
  stubMetar(device, buildAwcMetar(), { observation: null });
  device.location.position = { lat: 37.66, lon: -122.41 };

  relaunchApp(device);

  await screen.findByText('stale');
  expect(screen.getByText(/^METAR KSFO/)).toBeOnTheScreen();
});

it('names a nearer station that is not reporting', async () => {
  const device = await createLocatedDevice();
  const position = { lat: 37.5134, lon: -122.5012 };
  stubMetar(device, buildAwcMetar(), { silentStations: [{ id: 'KHAF', name: '', position }] });
  device.location.position = position;

  launchApp(device);

  expect(await screen.findByText(/^KHAF isn't reporting. KSFO is the nearest/)).toBeOnTheScreen();
});

it('requests no weather for a new position while Home is hidden', async () => {
  const device = await launchWithReport();
  await openTab('More');
  device.location.position = { lat: 38.58, lon: -121.49 };
  device.clock.advanceTime(10 * MINUTE_MS);

  act(() => router.push('/notams'));

  await screen.findByText(/found, checked/);
  expect(listWeatherQueries(device)).toEqual(['?lat=37.62&lon=-122.37']);
});

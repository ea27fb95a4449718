import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { act, screen } from '@testing-library/react-native';
import { buildAwcMetar } from '../../support/builders/provider-report-builders';
import { launchApp, relaunchApp } from '../launch-app';
import { returnToForeground } from '../user-actions';
import { createLocatedDevice, stubMetar } from './located-device';

async function launchWithReport() {
  const device = await createLocatedDevice();
  launchApp(device);
  await screen.findByText(/^METAR KSFO/);
  return device;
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
  const { requestUrls } = await launchWithReport();
  expect(requestUrls.find((url) => url.pathname === '/weather/report')?.search).toBe(
    '?lat=37.62&lon=-122.37',
  );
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
  device.location.position = { lat: 38.58, lon: -121.49 };

  relaunchApp(device);

  expect(await screen.findByText(/^Weather unknown. You're offline./)).toBeOnTheScreen();
});

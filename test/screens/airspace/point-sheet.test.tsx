import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSignedInDevice } from '../test-account';
import { pressButton, pressControl } from '../user-actions';
import { createDeviceWithAirspace, launchMap, pressMap, SAMPLE_POSITIONS } from './map-actions';

describe('the point sheet, offline with saved airspace', () => {
  beforeEach(async () => {
    const device = await createDeviceWithAirspace();
    device.setOnline(false);
    await launchMap(device);
  });

  it.each([
    ['sfo', 'Class B, grid ceiling 0 ft'],
    ['park', 'No takeoff on park land: Sample seashore'],
    ['stadiumEvent', /^Don't fly here: event at Sample ballpark/],
    ['nearHeliport', 'Check first: Sample hospital heliport 0.2 NM north'],
    ['washington', "Don't fly here: Washington Flight Restricted Zone"],
    ['activeTfr', 'Active TFR 9/0001'],
    ['upcomingTfr', 'Upcoming TFR 9/0002'],
    ['overheadArea', /^Overhead: it starts at 1,500 ft AGL/],
    ['mslFloorArea', /^It starts at 2,000 ft MSL/],
    ['fria', /needs no Remote ID equipment/],
    ['expiredFria', /^No restriction found/],
    ['noAirspace', /^This isn't a clearance/],
  ] as const)('describes %s as %s', async (positionName, expectedText) => {
    pressMap(SAMPLE_POSITIONS[positionName]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Toronto', { lat: 43.68, lon: -79.63 }, /^Outside the US/],
    ['Tijuana', { lat: 32.533, lon: -117.037 }, /^Outside the US/],
    ['the border in Derby Line', { lat: 45.0051, lon: -72.099 }, /^Too close to the US border/],
  ])(
    'warns instead of showing an empty result at %s',
    async (_siteName, position, expectedText) => {
      pressMap(position);

      await screen.findByText(expectedText);
      expect(screen.queryByText(/^No restriction found/)).toBeNull();
    },
  );

  it('shows an empty result in a US border city', async () => {
    pressMap({ lat: 31.7587, lon: -106.4869 });

    expect(await screen.findByText(/^No restriction found/)).toBeOnTheScreen();
  });

  it('gives the age of the data', async () => {
    pressMap(SAMPLE_POSITIONS.fria);

    await pressButton('Rules and data age');

    expect(await screen.findByText(/Part 89.*data (just now|.* ago)/)).toBeOnTheScreen();
  });

  it('moves the offline banner from the map into the sheet', async () => {
    pressMap(SAMPLE_POSITIONS.activeTfr);

    const sheet = within(await screen.findByLabelText('Selected point'));
    await sheet.findByText(/^Offline/);
    expect(screen.getAllByText(/^Offline/)).toHaveLength(1);
  });

  it('opens the published text of a TFR', async () => {
    pressMap(SAMPLE_POSITIONS.activeTfr);

    await pressControl('link', 'Read TFR 9/0001');

    expect(await screen.findByText(/FDC 9\/0001 TEMPORARY FLIGHT RESTRICTIONS/)).toBeOnTheScreen();
  });

  it('links to the TFRs without geometry', async () => {
    pressMap(SAMPLE_POSITIONS.noAirspace);

    await pressButton(/^TFRs not on the map/);

    expect(await screen.findByRole('heading', { name: 'TFR 9/0003' })).toBeOnTheScreen();
  });

  it.each([
    ['NOTAMs here', '/notams'],
    ['Site briefing', '/briefing'],
  ])('passes the position from "%s" to %s', async (label, pathname) => {
    const pushRoute = jest.spyOn(router, 'push').mockImplementationOnce(() => {});
    pressMap(SAMPLE_POSITIONS.sfo);

    await pressButton(label);

    expect(pushRoute).toHaveBeenCalledWith({
      pathname,
      params: { lat: '37.618900', lon: '-122.375000' },
    });
  });
});

it('reports missing data instead of an empty result before the first download', async () => {
  const device = await createSignedInDevice();
  device.setOnline(false);
  await launchMap(device);

  pressMap(SAMPLE_POSITIONS.sfo);

  const sheet = within(screen.getByLabelText('Selected point'));
  await sheet.findByText("Can't tell: airspace data is missing");
  expect(sheet.queryByText(/^No restriction found/)).toBeNull();
});

it('names a tapped point after the nearest town', async () => {
  await launchMap(await createSignedInDevice());

  pressMap(SAMPLE_POSITIONS.upcomingTfr);

  expect(await screen.findByRole('heading', { name: 'Near Berkeley, CA' })).toBeOnTheScreen();
});

import { screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createSignedInDevice } from '../test-account';
import { pressButton } from '../user-actions';
import { createDeviceWithAirspace, launchMap, pressMap, SAMPLE_POSITIONS } from './map-actions';

describe('the point sheet, offline with saved airspace', () => {
  beforeEach(async () => {
    const device = await createDeviceWithAirspace();
    device.setOnline(false);
    await launchMap(device);
  });

  it('lists the airspace class before the grid ceiling', async () => {
    pressMap(SAMPLE_POSITIONS.sfo);

    const titles = await screen.findAllByRole('heading', { name: /^(Class|Grid)/ });
    expect(titles.map((title) => title.props.children)).toEqual(['Class B', 'Grid ceiling 0 ft']);
  });

  it.each([
    ['activeTfr', 'Active TFR 9/0001'],
    ['upcomingTfr', 'Upcoming TFR 9/0002'],
    ['overheadArea', /^Overhead: it starts at 1,500 ft AGL/],
    ['mslFloorArea', /^It starts at 2,000 ft MSL/],
    ['fria', /needs no Remote ID equipment/],
    ['expiredFria', 'Nothing found at this point'],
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
      expect(screen.queryByText('Nothing found at this point')).toBeNull();
    },
  );

  it('shows an empty result in a US border city', async () => {
    pressMap({ lat: 31.7587, lon: -106.4869 });

    expect(await screen.findByText('Nothing found at this point')).toBeOnTheScreen();
  });

  it('gives the data date of a match', async () => {
    pressMap(SAMPLE_POSITIONS.fria);

    expect(await screen.findByText(/Part 89.*Data from \w{3} \d+, \d{4}/)).toBeOnTheScreen();
  });

  it('expands the published text of a TFR', async () => {
    pressMap(SAMPLE_POSITIONS.activeTfr);

    await pressButton('Full text of TFR 9/0001');

    expect(screen.getByText(/FDC 9\/0001 TEMPORARY FLIGHT RESTRICTIONS/)).toBeOnTheScreen();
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
  await sheet.findByText(/^No airspace data loaded/);
  expect(sheet.queryByText('Nothing found at this point')).toBeNull();
});

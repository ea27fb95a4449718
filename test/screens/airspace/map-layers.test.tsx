import { GRID_CEILINGS_FT } from '@drone-pilot/domain/airspace/grid';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../user-actions';
import {
  createDeviceWithAirspace,
  getSourceValues,
  launchMap,
  moveMap,
  pressMap,
  SAMPLE_POSITIONS,
} from './map-actions';

async function launchMapWithHiddenTfrs() {
  const device = await createDeviceWithAirspace();
  await launchMap(device, SAMPLE_POSITIONS.activeTfr);
  await waitFor(() => expect(getSourceValues('areas', 'styleId')).toContain('activeTfr'));
  await pressButton('Layers and legend');
  fireEvent(screen.getByLabelText('TFRs'), 'valueChange', false);
  await screen.findByText('Hidden: TFRs');
  return device;
}

it('draws all nine ceilings offline', async () => {
  const device = await createDeviceWithAirspace();
  device.setOnline(false);

  await launchMap(device, SAMPLE_POSITIONS.sfo, 11);

  await waitFor(() =>
    expect(getSourceValues('cells', 'ceiling')).toEqual(new Set(GRID_CEILINGS_FT)),
  );
});

it.each([
  ['activeTfr', 13, 'areas'],
  ['upcomingTfr', 13, 'areas'],
  ['fria', 14, 'areas'],
  ['fria', 6, 'markers'],
] as const)('draws %s at zoom %i in the source %s', async (styleId, zoom, sourceId) => {
  await launchMap(await createDeviceWithAirspace(), SAMPLE_POSITIONS[styleId], zoom);

  await waitFor(() => expect(getSourceValues(sourceId, 'styleId')).toContain(styleId));
});

it('draws the airspace of the new viewport after a pan', async () => {
  await launchMap(await createDeviceWithAirspace(), SAMPLE_POSITIONS.sfo);
  await waitFor(() => expect(getSourceValues('areas', 'styleId')).toEqual(new Set(['classB'])));

  moveMap(SAMPLE_POSITIONS.activeTfr, 13);

  await waitFor(() => expect(getSourceValues('areas', 'styleId')).toContain('activeTfr'));
});

describe('the coverage warning', () => {
  const TORONTO = { lat: 43.68, lon: -79.63 };
  const WARNING_PATTERN = /^Map center: Outside the US/;

  beforeEach(async () => launchMap(await createDeviceWithAirspace(), TORONTO));

  it('shows while the center of the map is outside the US', async () => {
    expect(await screen.findByText(WARNING_PATTERN)).toBeOnTheScreen();
  });

  it('is removed after a pan into the US', async () => {
    await screen.findByText(WARNING_PATTERN);

    moveMap(SAMPLE_POSITIONS.sfo, 13);

    expect(screen.queryByText(WARNING_PATTERN)).toBeNull();
  });
});

describe('a hidden layer', () => {
  it('is not drawn', async () => {
    await launchMapWithHiddenTfrs();

    expect(getSourceValues('areas', 'styleId')).not.toContain('activeTfr');
  });

  it('is still listed in the point sheet', async () => {
    await launchMapWithHiddenTfrs();

    pressMap(SAMPLE_POSITIONS.activeTfr);

    expect(await screen.findByText('Active TFR 9/0001')).toBeOnTheScreen();
  });

  it('stays hidden after a restart', async () => {
    const device = await launchMapWithHiddenTfrs();

    screen.unmount();
    await launchMap(device);

    expect(await screen.findByText('Hidden: TFRs')).toBeOnTheScreen();
  });

  it('is drawn again after "Show all"', async () => {
    await launchMapWithHiddenTfrs();

    await pressButton('Show all');

    expect(getSourceValues('areas', 'styleId')).toContain('activeTfr');
  });
});

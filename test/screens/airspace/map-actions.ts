import type { Position } from '@drone-pilot/domain/values/position';
import { downloadChangedLayers } from '@drone-pilot/local-store/airspace/airspace-download';
import { getLayerStatuses } from '@drone-pilot/local-store/airspace/airspace-queries';
import { createAirspaceTransport } from '@drone-pilot/mobile/src/features/airspace/airspace-transport';
import { getAirspaceStore } from '@drone-pilot/mobile/src/features/airspace/get-airspace-store';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FeatureCollection } from 'geojson';
import { NativeModules } from 'react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import type { TestDevice } from '../test-device';

/** Positions in the sample airspace of the dev fakes. */
export const SAMPLE_POSITIONS = {
  sfo: { lat: 37.6189, lon: -122.375 },
  activeTfr: { lat: 37.8199, lon: -122.4783 },
  upcomingTfr: { lat: 37.8716, lon: -122.2727 },
  overheadArea: { lat: 37.85, lon: -122.05 },
  mslFloorArea: { lat: 37.88, lon: -121.92 },
  park: { lat: 38.05, lon: -122.85 },
  stadiumEvent: { lat: 37.25, lon: -121.8 },
  nearHeliport: { lat: 37.7524, lon: -122.4048 },
  washington: { lat: 38.99, lon: -76.93 },
  fria: { lat: 37.4, lon: -122.3 },
  expiredFria: { lat: 37.35, lon: -122.3 },
  noAirspace: { lat: 37.7749, lon: -122.4194 },
};

/** Returns a signed-in device that holds every layer, once the server has imported them. */
export async function createDeviceWithAirspace() {
  const device = await createSignedInDevice();
  const store = await getAirspaceStore(device.services.sqlite);
  const transport = createAirspaceTransport(device.apiClient, new AbortController().signal);
  await waitFor(
    async () => {
      await downloadChangedLayers(store, transport);
      expect(Object.values(await getLayerStatuses(store))).not.toContain(null);
    },
    { timeout: 60_000, interval: 500 },
  );
  return device;
}

function buildViewState({ lat, lon }: Position, zoom: number) {
  const halfSpanDegrees = 180 / 2 ** zoom;
  return {
    center: [lon, lat],
    zoom,
    bounds: [
      lon - halfSpanDegrees,
      lat - halfSpanDegrees,
      lon + halfSpanDegrees,
      lat + halfSpanDegrees,
    ],
  };
}

/** Launches the app on the map, and sends the events of a native map that has parsed its style. */
export async function launchMap(device: TestDevice, center = SAMPLE_POSITIONS.sfo, zoom = 13) {
  NativeModules.MLRNMapViewModule.getViewState.mockResolvedValue(buildViewState(center, zoom));
  launchApp(device, '/map');
  fireEvent(await screen.findByTestId('map-view'), 'layout');
  fireEvent(screen.getByTestId('map'), 'didFinishLoadingStyle');
}

export function moveMap(center: Position, zoom: number) {
  fireEvent(screen.getByTestId('map'), 'regionDidChange', {
    nativeEvent: buildViewState(center, zoom),
  });
}

export function pressMap({ lat, lon }: Position) {
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { lngLat: [lon, lat] } });
}

/** Returns the distinct values of `propertyName` in the GeoJSON that the native map has received. */
export function getSourceValues(sourceId: string, propertyName: string) {
  const { features }: FeatureCollection = JSON.parse(
    screen.getByTestId(`${sourceId}-source`).props.data,
  );
  return new Set(features.map((feature) => feature.properties?.[propertyName]));
}

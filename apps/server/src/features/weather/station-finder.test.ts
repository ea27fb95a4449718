import { findNearbyItems } from '@drone-pilot/domain/search/nearby';
import { MAX_STATION_DISTANCE_NM } from '@drone-pilot/domain/weather/weather-report';
import { expect, it } from 'vitest';
import { readBundledList } from '../../bundled-data';
import { createStationFinder } from './station-finder';

const stations = readBundledList('stations');

it.each([
  { lat: 26.49, lon: -80.49 },
  { lat: 40.5, lon: -74.5 },
  { lat: 61.49, lon: -149.51 },
])('finds the same stations as a full scan at the cell corner %j', (position) => {
  expect(createStationFinder(stations)(position)).toEqual(
    findNearbyItems(stations, position, MAX_STATION_DISTANCE_NM),
  );
});

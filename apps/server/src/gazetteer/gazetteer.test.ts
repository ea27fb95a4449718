import { isDeepEqual } from 'remeda';
import { expect, it } from 'vitest';
import { readBundledList } from '../bundled-data';
import { loadGazetteer } from './gazetteer';

it('finds every bundled station by its ID', () => {
  const { searchPlaces } = loadGazetteer();
  const missingStations = readBundledList('stations').filter(
    ({ id, position }) => !isDeepEqual(searchPlaces(id, [])[0]?.position, position),
  );
  expect(missingStations).toEqual([]);
});

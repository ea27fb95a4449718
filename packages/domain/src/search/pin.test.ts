import { expect, it } from 'vitest';
import { createCoordinatesPlace } from './coordinates';
import { createPinnedPlace, needsPinConfirmation } from './pin';

const POSITION = { lat: 37, lon: -122 };
const ADDRESS = { kind: 'address', name: '12 Main St', detail: '', position: POSITION };

it.each([
  [{ kind: 'address' }, true],
  [{ kind: 'mapCenter' }, true],
  [{ kind: 'zipCode' }, true],
  [{ kind: 'coordinates', landmarkType: 'park' }, true],
  [{ kind: 'coordinates', landmarkType: 'stadium' }, false],
  [{ kind: 'airport' }, false],
])('%j needs a confirmation: %s', (fields, expected) => {
  expect(needsPinConfirmation({ ...ADDRESS, ...fields })).toBe(expected);
});

it('needs no second confirmation for a confirmed pin', () => {
  expect(needsPinConfirmation(createPinnedPlace(POSITION, ADDRESS))).toBe(false);
});

it.each([
  ['near an address', 37.001, ADDRESS, '12 Main St'],
  ['far from an address', 37.1, ADDRESS, '37.1000, -122.0000'],
  ['in a town', 37.001, { ...ADDRESS, kind: 'city' }, '37.0010, -122.0000'],
  ['near other coordinates', 37.001, createCoordinatesPlace(POSITION), '37.0010, -122.0000'],
])('names a pin %s', (_description, lat, searchResult, expectedName) => {
  expect(createPinnedPlace({ ...POSITION, lat }, searchResult).name).toBe(expectedName);
});

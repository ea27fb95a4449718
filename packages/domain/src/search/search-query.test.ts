import { expect, it } from 'vitest';
import { parseSearchQuery } from './search-query';

it.each([
  [' k ', 'empty'],
  ['K79J', 'name'],
  ['94103-1234', 'name'],
  ['Oakland, CA 94621', 'name'],
  ['1600 Pennsylvania Ave NW, Washington, DC 20500', 'address'],
  ['40-15 82nd St, Queens', 'address'],
  ['N4521 County Road A', 'address'],
  ['37.62, -122.38', 'coordinates'],
  ['37.6189', 'partialCoordinates'],
  ['374630N', 'partialCoordinates'],
  ['https://maps.app.goo.gl/AbC123', 'linkWithoutCoordinates'],
  ['maps.apple/p/AbC123', 'linkWithoutCoordinates'],
  ['a'.repeat(101), 'tooLong'],
])('classifies "%s" as %s', (text, expectedKind) => {
  expect(parseSearchQuery(text).kind).toBe(expectedKind);
});

it.each(['Acme Roofing,', 'Address:', 'The job is at'])(
  'omits "%s" before an address',
  (prefix) => {
    expect(parseSearchQuery(`${prefix} 12 Main St,\nOakland`)).toEqual({
      kind: 'address',
      text: '12 Main St, Oakland',
    });
  },
);

it.each([
  ['https://maps.google.com/?q=37.7749,-122.4194', 'coordinates'],
  ['https://www.google.com/maps/place/Roof/@37.7749,-122.4194,15z', 'mapCenter'],
])('gives %s a result of the kind %s', (link, expectedKind) => {
  expect(parseSearchQuery(link)).toMatchObject({ place: { kind: expectedKind } });
});

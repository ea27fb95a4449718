import { MAX_SEARCH_TEXT_LENGTH, type Place } from '@drone-pilot/domain/search/place';
import type { SearchQuery } from '@drone-pilot/domain/search/search-query';

export const OFFLINE_HINT =
  'Search by name or address needs a signal. Coordinates, map links, and saved and recent sites work offline.';

function getAddressHint(places: Place[]): string {
  return places.some(({ kind }) => kind === 'address')
    ? 'Addresses from the US Census Bureau'
    : "That address wasn't found. Add its town and state, or find the spot on the map.";
}

function getNameHint(places: Place[]): string {
  return places.length > 0
    ? 'Place names from GeoNames (CC BY 4.0)'
    : 'No match. Try a street address, a town, a park, an airport ID or coordinates.';
}

/** Returns the text below the results. `serverPlaces` is undefined until the server has answered. */
export function getSearchHint(
  query: SearchQuery,
  serverPlaces: Place[] | undefined,
): string | undefined {
  switch (query.kind) {
    case 'name':
      return serverPlaces && getNameHint(serverPlaces);
    case 'address':
      return serverPlaces && getAddressHint(serverPlaces);
    case 'partialCoordinates':
      return 'Enter a latitude and a longitude, like 37.62, -122.38.';
    case 'linkWithoutCoordinates':
      return 'This link has no coordinates in it. Open it in your map app, touch and hold the spot, and copy the coordinates shown.';
    case 'tooLong':
      return `Use at most ${MAX_SEARCH_TEXT_LENGTH} characters. Paste only the address.`;
    case 'empty':
    case 'coordinates':
      return undefined;
  }
}

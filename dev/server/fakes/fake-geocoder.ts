import type { AddressMatch, Geocoder } from '@drone-pilot/server/features/search/geocoder';

const SAMPLE_MATCHES: AddressMatch[] = [
  { address: '621 MAGNOLIA AVE, MILLBRAE, CA, 94030', position: { lat: 37.6011, lon: -122.3953 } },
  { address: '501 MAIN ST, HALF MOON BAY, CA, 94019', position: { lat: 37.4636, lon: -122.4293 } },
  { address: '501 MAIN ST, REDWOOD CITY, CA, 94063', position: { lat: 37.4881, lon: -122.2263 } },
  {
    address: '1600 PENNSYLVANIA AVE NW, WASHINGTON, DC, 20500',
    position: { lat: 38.8988, lon: -77.0354 },
  },
];

/** Matches on the house number and the first word of the street. */
export function createFakeGeocoder(): Geocoder {
  return {
    dataSource: 'sample',
    findAddresses(text) {
      const prefix = text
        .toUpperCase()
        .split(/[\s,]+/, 2)
        .join(' ');
      return Promise.resolve(
        SAMPLE_MATCHES.filter(({ address }) => address.startsWith(`${prefix} `)),
      );
    },
  };
}

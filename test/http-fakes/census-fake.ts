import { startHttpFake } from './http-fake';

export function buildCensusMatch(overrides = {}) {
  return {
    matchedAddress: '1600 PENNSYLVANIA AVE NW, WASHINGTON, DC, 20502',
    coordinates: { x: -77.03535, y: 38.898754 },
    tigerLine: { tigerLineId: '1', side: 'L' },
    ...overrides,
  };
}

/** The Census geocoder. It answers with each of `matches` that has the requested house number. */
export function startCensusFake(matches = [buildCensusMatch()]) {
  return startHttpFake(({ url }) => {
    if (url.pathname !== '/geocoder/locations/onelineaddress') return { statusCode: 404 };
    const { address, benchmark, format } = Object.fromEntries(url.searchParams);
    if (
      !address ||
      address.length > 100 ||
      benchmark !== 'Public_AR_Current' ||
      format !== 'json'
    ) {
      return { statusCode: 400, body: { errors: ['Invalid request'], status: '400' } };
    }
    const [houseNumber] = address.split(' ');
    const addressMatches = matches.filter(({ matchedAddress }) =>
      matchedAddress.startsWith(`${houseNumber} `),
    );
    return { body: { result: { input: { address: { address } }, addressMatches } } };
  });
}

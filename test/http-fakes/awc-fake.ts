import { gzipSync } from 'node:zlib';
import { startHttpFake } from './http-fake';

type Reports = { icaoId: string }[];

/** A row of the station file. */
export function buildAwcStation(overrides = {}) {
  return {
    id: 'KNYC',
    icaoId: 'KNYC',
    iataId: null,
    faaId: 'NYC',
    wmoId: null,
    site: 'Central Park',
    lat: 40.779,
    lon: -73.969,
    elev: 33,
    state: 'NY',
    country: 'US',
    priority: 6,
    siteType: ['METAR'],
    ...overrides,
  };
}

/** The Aviation Weather Center's station file, and its Data API, which omits stations without a report. */
export function startAwcFake({
  metars = [] as Reports,
  tafs = [] as Reports,
  stations = [] as object[],
} = {}) {
  const reportsByPath: Record<string, Reports> = {
    '/api/data/metar': metars,
    '/api/data/taf': tafs,
  };
  return startHttpFake(({ url }) => {
    if (url.pathname === '/data/cache/stations.cache.json.gz') {
      return {
        headers: { 'content-type': 'application/octet-stream' },
        body: gzipSync(JSON.stringify(stations)),
      };
    }
    if (!reportsByPath[url.pathname]) return { statusCode: 404 };
    const { ids = '', format, ...otherParameters } = Object.fromEntries(url.searchParams);
    if (!/^\w+(,\w+)*$/.test(ids) || format !== 'json' || Object.keys(otherParameters).length > 0) {
      return { statusCode: 400, body: { status: 'error', error: 'Must specify station IDs' } };
    }
    const reports = reportsByPath[url.pathname].filter(({ icaoId }) =>
      ids.split(',').includes(icaoId),
    );
    return reports.length > 0 ? { body: reports.slice(0, 400) } : { statusCode: 204 };
  });
}

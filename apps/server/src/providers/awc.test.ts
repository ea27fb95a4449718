import { gzipSync } from 'node:zlib';
import { buildAwcStation, startAwcFake } from '@drone-pilot/test/http-fakes/awc-fake';
import { startHttpFake } from '@drone-pilot/test/http-fakes/http-fake';
import {
  buildAwcMetar,
  buildAwcTaf,
  TEST_EPOCH_SECONDS,
} from '@drone-pilot/test/support/builders/provider-report-builders';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createAwcWeatherSource } from './awc';

function createSource(fake: { url: string; close: () => void }, timeoutMs = 30_000) {
  onTestFinished(fake.close);
  return createAwcWeatherSource(fake.url, timeoutMs);
}

it('returns the METARs of the requested stations that have one', async () => {
  const metars = [buildAwcMetar({ icaoId: 'K1V4' }), buildAwcMetar({ icaoId: 'KOAK' })];
  const source = createSource(await startAwcFake({ metars }));
  expect(await source.fetchMetars(['KSFO', 'K1V4'])).toMatchObject([{ stationId: 'K1V4' }]);
});

it('returns the TAF of a station', async () => {
  const source = createSource(await startAwcFake({ tafs: [buildAwcTaf()] }));
  expect(await source.fetchTafs(['KSFO'])).toMatchObject([{ periods: [{ category: 'VFR' }] }]);
});

it('returns only the latest METAR of a station', async () => {
  const metars = [
    buildAwcMetar({ wspd: 5 }),
    buildAwcMetar({ wspd: 20, obsTime: TEST_EPOCH_SECONDS + 60 }),
  ];
  const source = createSource(await startAwcFake({ metars }));
  expect(await source.fetchMetars(['KSFO'])).toMatchObject([{ windKt: 20 }]);
});

it('reads a 204 response as no reports', async () => {
  expect(await createSource(await startAwcFake()).fetchMetars(['KSFO'])).toEqual([]);
});

it('skips a malformed report', async () => {
  const metars = [buildAwcMetar({ icaoId: 'KOAK', rawOb: null }), buildAwcMetar()];
  const source = createSource(await startAwcFake({ metars }));
  expect(await source.fetchMetars(['KOAK', 'KSFO'])).toMatchObject([{ stationId: 'KSFO' }]);
});

it('identifies the app in User-Agent', async () => {
  const fake = await startAwcFake();
  await createSource(fake).fetchMetars(['KSFO']);
  expect(fake.requests[0].headers['user-agent']).toMatch(/^DronePilot/);
});

it.each([
  [{ statusCode: 400, body: { status: 'error' } }, '400'],
  [{ statusCode: 429 }, '429'],
  [{ statusCode: 504 }, '504'],
  [{ body: '<html>Maintenance</html>' }, 'expected array'],
  [{ body: [{ station: 'KSFO' }] }, 'malformed'],
])('rejects the response %j', async (response, expectedMessage) => {
  const source = createSource(await startHttpFake(() => response));
  await expect(source.fetchMetars(['KSFO'])).rejects.toThrow(expectedMessage);
});

it('rejects after the timeout if there is no response', async () => {
  const source = createSource(await startHttpFake(() => new Promise(() => {})), 1);
  await expect(source.fetchMetars(['KSFO'])).rejects.toThrow('timeout');
});

describe('fetchStations', () => {
  const STATION_FILE = gzipSync(JSON.stringify([buildAwcStation()]));

  async function fetchStations(...stations: object[]) {
    return createSource(await startAwcFake({ stations })).fetchStations();
  }

  it('converts a row of the station file', async () => {
    expect(await fetchStations(buildAwcStation())).toEqual([
      { id: 'KNYC', name: 'Central Park', state: 'NY', position: { lat: 40.779, lon: -73.969 } },
    ]);
  });

  it.each([
    [{ country: 'PR', state: '' }, { state: 'PR' }],
    [{ icaoId: null }, { id: 'KNYC' }],
    [{ icaoId: 'K1V4' }, { id: 'K1V4' }],
    [{ site: null }, { name: 'KNYC' }],
  ])('reads %j as %j', async (overrides, expectedFields) => {
    expect(await fetchStations(buildAwcStation(overrides))).toMatchObject([expectedFields]);
  });

  it.each([
    { siteType: ['TAF'] },
    { country: 'CA' },
    { country: null },
    { lat: -99.99 },
    { icaoId: null, id: '41001' },
    { icaoId: 'KMW ' },
  ])('skips a row with %j', async (overrides) => {
    const skippedRow = buildAwcStation({ id: 'KMWN', icaoId: 'KMWN', ...overrides });
    expect(await fetchStations(skippedRow, buildAwcStation())).toMatchObject([{ id: 'KNYC' }]);
  });

  it('returns a repeated station once', async () => {
    expect(await fetchStations(buildAwcStation(), buildAwcStation())).toHaveLength(1);
  });

  it('reads a file that is served with Content-Encoding: gzip', async () => {
    const response = { headers: { 'content-encoding': 'gzip' }, body: STATION_FILE };
    const source = createSource(await startHttpFake(() => response));
    expect(await source.fetchStations()).toMatchObject([{ id: 'KNYC' }]);
  });

  it.each([
    ['HTTP 504', { statusCode: 504 }, '504'],
    ['an HTML page', { body: '<html>Maintenance</html>' }, 'JSON'],
    ['a truncated file', { body: STATION_FILE.subarray(0, 40) }, 'unexpected end of file'],
    ['a file in another format', { body: gzipSync('[{"station":"KNYC"}]') }, 'none of the 1 rows'],
  ])('rejects %s', async (_description, response, expectedMessage) => {
    const source = createSource(await startHttpFake(() => response));
    await expect(source.fetchStations()).rejects.toThrow(expectedMessage);
  });
});

import { createFakeWeatherSource } from '@drone-pilot/dev-server/fakes/fake-weather-source';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { times, uniqueBy } from 'remeda';
import { afterAll, beforeEach, expect, it, vi } from 'vitest';
import { readBundledList } from '../../bundled-data';
import { rateLimits } from '../../database/schema/rate-limits';
import { upstreamResponses } from '../../database/schema/upstream';
import { assignStationBatches } from './station-batches';
import { createStationFinder } from './station-finder';
import { createWeatherService, MAX_EMPTY_REPLY_OUTAGE_MS } from './weather-service';

const bundledStations = assignStationBatches(readBundledList('stations'));
const clock = createTestClock();
const weatherSource = createFakeWeatherSource(clock);
const fetchSampleMetars = weatherSource.fetchMetars;
const fetchMetars = vi.spyOn(weatherSource, 'fetchMetars');
const fetchTafs = vi.spyOn(weatherSource, 'fetchTafs');
const testServer = await createTestServer({
  clock,
  weatherSource,
  settings: { logLevel: 'error' },
});
const user = await signInTestUser(testServer);
afterAll(testServer.close);

beforeEach(async () => {
  vi.resetAllMocks();
  // Expires the rows that the server keeps in memory.
  clock.advanceTime(HOUR_MS);
  await testServer.database.delete(upstreamResponses);
  await testServer.database.delete(rateLimits);
});

async function requestReport(query = 'lat=37.62&lon=-122.38') {
  return (await user.sendRequest('GET', `/weather/report?${query}`)).json();
}

/** Spreads the requests over two services, which share only the database, like two processes. */
function requestConcurrently(positions: { lat: number; lon: number }[]) {
  const services = times(2, () =>
    createWeatherService(testServer, testServer.server.log, createStationFinder(bundledStations)),
  );
  return Promise.allSettled(
    positions.map((position, index) => services[index % 2].getWeatherReport(position)),
  );
}

it.each([
  ['lat=37.62&lon=-122.38', 'KSFO'],
  ['lat=18.44&lon=-66', 'TJSJ'],
  ['lat=13.48&lon=144.79', 'PGUM'],
  ['lat=-14.28&lon=-170.7', 'NSTU'],
])('answers %s with the METAR of %s', async (query, expectedStationId) => {
  expect((await requestReport(query)).observation.metar.stationId).toBe(expectedStationId);
});

it('answers with a station that only the provider lists, once the list has loaded', async () => {
  await expect
    .poll(() => requestReport('lat=40.78&lon=-73.97'))
    .toMatchObject({ observation: { metar: { stationId: 'KNYC' } } });
});

it('skips the nearest station if it has no report', async () => {
  fetchMetars.mockImplementation((ids) => fetchSampleMetars(ids.filter((id) => id !== 'KSFO')));
  expect((await requestReport()).observation.station.id).toBe('KHAF');
});

it('names the nearest station if it has no report', async () => {
  fetchMetars.mockImplementation((ids) => fetchSampleMetars(ids.filter((id) => id !== 'KTRK')));
  expect((await requestReport('lat=39.32&lon=-120.14')).silentStations).toMatchObject([
    { id: 'KTRK' },
  ]);
});

it('adds a station that can be the nearest to the position before its rounding', async () => {
  expect(await requestReport('lat=34.26&lon=-118.41')).toMatchObject({
    observation: { station: { id: 'KPAI' } },
    otherObservations: [{ station: { id: 'KWHP' } }],
  });
});

it('marks the cached report as a fallback if the provider answers with no reports', async () => {
  const { observation } = await requestReport();
  fetchMetars.mockResolvedValue([]);
  clock.advanceTime(HOUR_MS);

  expect(await requestReport()).toMatchObject({ observation, isFallback: true });
});

it('drops the cached report once its batch has been empty for 3 hours', async () => {
  await requestReport();
  fetchMetars.mockResolvedValue([]);
  clock.advanceTime(MAX_EMPTY_REPLY_OUTAGE_MS + 1);

  expect((await requestReport()).observation).toBeNull();
});

it('has no observation far from any station', async () => {
  expect((await requestReport('lat=30&lon=-140')).observation).toBeNull();
});

it('returns the METAR if the TAF request fails', async () => {
  fetchTafs.mockRejectedValue(new Error('HTTP 504'));
  expect(await requestReport()).toMatchObject({
    observation: { station: { id: 'KSFO' } },
    forecast: null,
  });
});

it('reports a provider failure if nothing is cached', async () => {
  fetchMetars.mockRejectedValue(new Error('HTTP 504'));
  expect((await requestReport()).code).toBe('source_unavailable');
});

it('marks the cached report as a fallback if the provider fails', async () => {
  const { observation } = await requestReport();
  fetchMetars.mockRejectedValue(new Error('HTTP 504'));
  clock.advanceTime(HOUR_MS);

  expect(await requestReport()).toMatchObject({ observation, isFallback: true });
});

it.each(['lat=91&lon=0', 'lat=&lon=', 'lat=north&lon=0', 'lat=37'])('rejects %s', async (query) => {
  expect((await requestReport(query)).code).toBe('invalid_request');
});

it('requires a session', async () => {
  expect((await testServer.server.inject('/weather/report?lat=37&lon=-122')).statusCode).toBe(401);
});

it('makes one METAR request for 1,000 simultaneous requests', async () => {
  await requestConcurrently(times(1000, () => ({ lat: 37.62, lon: -122.38 })));
  expect(fetchMetars).toHaveBeenCalledOnce();
});

it('makes 49 provider requests in a window if every batch is requested', async () => {
  const stations = uniqueBy(bundledStations, ({ batchIds }) => batchIds);
  await requestConcurrently(stations.map((station) => station.position));
  expect(fetchMetars.mock.calls.length + fetchTafs.mock.calls.length).toBe(49);
});

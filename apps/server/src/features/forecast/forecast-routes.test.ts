import { buildNwsProblem, startNwsFake } from '@drone-pilot/test/http-fakes/nws-fake';
import { buildNwsGridpoint } from '@drone-pilot/test/support/builders/forecast-builders';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { times } from 'remeda';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { rateLimits } from '../../database/schema/rate-limits';
import { upstreamResponses } from '../../database/schema/upstream';
import { createNwsForecastSource } from '../../providers/nws';
import {
  createForecastService,
  FORECAST_MAX_AGE_MS,
  GRID_CELL_MAX_AGE_MS,
  PROVIDER_RATE_LIMIT,
  USER_RATE_LIMIT,
} from './forecast-service';

const POSITION = { lat: 37.61, lon: -122.38 };

const clock = createTestClock();
const logLines = [];
const getGridResponse = vi.fn(() => ({ body: buildNwsGridpoint() }));
const nwsFake = await startNwsFake(getGridResponse);
const testServer = await createTestServer({
  clock,
  forecastSource: createNwsForecastSource(nwsFake.url, 30_000),
  settings: { logLevel: 'warn', logStream: { write: (line) => logLines.push(line) } },
});
const user = await signInTestUser(testServer);
afterAll(nwsFake.close);
afterAll(testServer.close);

beforeEach(async () => {
  getGridResponse.mockReset();
  nwsFake.requests.length = 0;
  logLines.length = 0;
  await testServer.database.delete(upstreamResponses);
  await testServer.database.delete(rateLimits);
});

async function requestReport({ lat, lon } = POSITION) {
  return (await user.sendRequest('GET', `/forecast/hourly?lat=${lat}&lon=${lon}`)).json();
}

/** Spreads the requests over two services, which share only the database, like two processes. */
function requestConcurrently(requests) {
  const services = times(2, () => createForecastService(testServer, testServer.server.log));
  return Promise.allSettled(
    requests.map(([userId, position], index) =>
      services[index % 2].getForecastReport(userId, position),
    ),
  );
}

it('answers with the hours and the issue time', async () => {
  expect(await requestReport()).toMatchObject({
    source: 'live',
    isFallback: false,
    forecast: { issuedAt: '2027-01-05T16:29:19.000Z', hours: [{ windKt: 10 }] },
  });
});

it('answers without a forecast outside the coverage', async () => {
  expect(await requestReport({ lat: 48.85, lon: 2.35 })).toMatchObject({ forecast: null });
});

it('sends the provider a position with two decimals', async () => {
  await requestReport({ lat: 37.6123, lon: -122.3812 });
  expect(nwsFake.requests[0].url.pathname).toBe('/points/37.61,-122.38');
});

it('fetches one grid for two positions in the same cell', async () => {
  await requestReport();
  await requestReport({ ...POSITION, lat: 37.62 });
  expect(getGridResponse).toHaveBeenCalledOnce();
});

it.each([
  [FORECAST_MAX_AGE_MS - 1, []],
  [FORECAST_MAX_AGE_MS, ['gridpoints']],
  [GRID_CELL_MAX_AGE_MS, ['points', 'gridpoints']],
])('after %i ms, requests %j again', async (elapsedMs, expectedResources) => {
  await requestReport();
  nwsFake.requests.length = 0;
  clock.advanceTime(elapsedMs);
  await requestReport();
  expect(nwsFake.requests.map(({ url }) => url.pathname.split('/')[1])).toEqual(expectedResources);
});

describe.each([
  ['status 500', buildNwsProblem(500, 'Unexpected Problem')],
  ['an expired grid', buildNwsProblem(503, 'Forecast Grid Expired')],
  ['an empty body', { body: '' }],
  ['an HTML page', { body: '<html>Access Denied</html>' }],
  ['a grid without values', { body: buildNwsGridpoint({ windSpeed: { values: [] } }) }],
])('if the provider answers with %s', (_description, response) => {
  it('answers source_unavailable without a cached forecast', async () => {
    getGridResponse.mockReturnValue(response);
    expect(await requestReport()).toMatchObject({ code: 'source_unavailable' });
  });

  it('answers with the cached forecast as a fallback', async () => {
    const firstReport = await requestReport();
    clock.advanceTime(FORECAST_MAX_AGE_MS);
    getGridResponse.mockReturnValue(response);
    expect(await requestReport()).toEqual({ ...firstReport, isFallback: true });
  });
});

it('keeps the cached forecast of a cell that starts to answer 404', async () => {
  const firstReport = await requestReport();
  clock.advanceTime(FORECAST_MAX_AGE_MS);
  getGridResponse.mockReturnValue(buildNwsProblem(404, 'Not Found'));
  expect(await requestReport()).toEqual({ ...firstReport, isFallback: true });
});

it('answers with the cached forecast if the provider times out', async () => {
  const firstReport = await requestReport();
  clock.advanceTime(FORECAST_MAX_AGE_MS);
  getGridResponse.mockReturnValue(new Promise(() => {}));
  const forecastSource = createNwsForecastSource(nwsFake.url, 50);
  const service = createForecastService({ ...testServer, forecastSource }, testServer.server.log);
  expect(await service.getForecastReport('user', POSITION)).toEqual({
    ...firstReport,
    isFallback: true,
  });
});

it.each([
  ['2027-01-02T16:00:00+00:00', '2027-01-05T16:29:19.000Z'],
  ['2027-01-05T17:00:00+00:00', '2027-01-05T17:00:00.000Z'],
])('after a reply issued at %s, serves the issue of %s', async (updateTime, expectedIssuedAt) => {
  await requestReport();
  clock.advanceTime(FORECAST_MAX_AGE_MS);
  getGridResponse.mockReturnValue({ body: buildNwsGridpoint({ updateTime }) });
  expect((await requestReport()).forecast.issuedAt).toBe(expectedIssuedAt);
});

it('logs a provider failure without the position or the cell', async () => {
  getGridResponse.mockReturnValue(buildNwsProblem(500, 'Unexpected Problem'));
  await requestReport();
  const failureLine = logLines.find((line) => line.includes('upstream request failed'));
  expect(failureLine).not.toMatch(/122\.38|TST/);
});

it('fetches one grid for concurrent requests to two processes', async () => {
  await requestConcurrently(times(20, (index) => [`user-${index}`, POSITION]));
  expect(getGridResponse).toHaveBeenCalledOnce();
});

it.each([
  ['all users', PROVIDER_RATE_LIMIT, (index) => `user-${index}`],
  ['one user', USER_RATE_LIMIT, () => 'user'],
])(
  'limits the provider requests of %s across processes',
  async (_subject, { maxCount }, getUserId) => {
    await requestConcurrently(
      times(maxCount, (index) => [getUserId(index), { lat: 25 + index / 10, lon: -100 }]),
    );
    expect(nwsFake.requests).toHaveLength(maxCount);
  },
);

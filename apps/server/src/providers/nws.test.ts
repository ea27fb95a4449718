import { startHttpFake } from '@drone-pilot/test/http-fakes/http-fake';
import { buildNwsProblem, startNwsFake } from '@drone-pilot/test/http-fakes/nws-fake';
import { expect, it, onTestFinished } from 'vitest';
import { createNwsForecastSource } from './nws';

const POSITION = { lat: 37.618912, lon: -122.375 };
const CELL_ID = '/gridpoints/TST/2305,5104';

function createSource(fake, timeoutMs = 30_000) {
  onTestFinished(fake.close);
  return createNwsForecastSource(fake.url, timeoutMs);
}

it('finds the grid cell of a position with more than 4 decimals', async () => {
  const source = createSource(await startNwsFake());
  expect(await source.findGridCell(POSITION)).toBe(CELL_ID);
});

it('identifies the app in the User-Agent header', async () => {
  const fake = await startNwsFake();
  await createSource(fake).findGridCell(POSITION);
  expect(fake.requests[0].headers['user-agent']).toContain('DronePilotChecklist');
});

it('returns no cell outside the coverage', async () => {
  const source = createSource(await startNwsFake());
  expect(await source.findGridCell({ lat: 48.85, lon: 2.35 })).toBeNull();
});

it('returns no cell for a point without grid data', async () => {
  const fake = await startHttpFake(() => ({ body: { properties: { forecastGridData: null } } }));
  expect(await createSource(fake).findGridCell(POSITION)).toBeNull();
});

it('rejects a grid URL on another origin', async () => {
  const otherFake = await startNwsFake();
  onTestFinished(otherFake.close);
  const properties = { forecastGridData: `${otherFake.url}${CELL_ID}` };
  const source = createSource(await startHttpFake(() => ({ body: { properties } })));
  await expect(source.findGridCell(POSITION)).rejects.toThrow('must have the origin');
});

it('returns the forecast of a cell', async () => {
  const source = createSource(await startNwsFake());
  expect(await source.fetchForecast(CELL_ID)).toMatchObject({ hours: [{ windKt: 10 }] });
});

it('returns no forecast for a marine cell', async () => {
  const fake = await startNwsFake(() => buildNwsProblem(404, 'Marine Forecast Not Supported'));
  expect(await createSource(fake).fetchForecast(CELL_ID)).toBeNull();
});

it('rejects after timeoutMs without a response', async () => {
  const source = createSource(await startNwsFake(() => new Promise(() => {})), 50);
  await expect(source.fetchForecast(CELL_ID)).rejects.toThrow(/timeout/i);
});

import { createFakeWeatherSource } from '@drone-pilot/dev-server/fakes/fake-weather-source';
import { DAY_MS } from '@drone-pilot/domain/values/time';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { times } from 'remeda';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { rateLimits } from '../../database/schema/rate-limits';
import { upstreamResponses } from '../../database/schema/upstream';
import { createRateLimiter } from '../../http/rate-limiter';
import {
  createStationDirectory,
  LOAD_INTERVAL_MS,
  type StationDirectory,
} from './station-directory';
import { PROVIDER_RATE_LIMIT } from './weather-cache';

/** The nearest station is the provider's KNYC, and the nearest bundled one is KJRA. */
const CENTRAL_PARK = { lat: 40.79, lon: -73.95 };

const { database, close } = await createTestServer();
afterAll(close);

const clock = createTestClock();
const weatherSource = createFakeWeatherSource(clock);
const fetchStations = vi.spyOn(weatherSource, 'fetchStations');

beforeEach(async () => {
  fetchStations.mockReset();
  await database.delete(upstreamResponses);
  await database.delete(rateLimits);
});

/** Directories share only the database, like processes. */
function createDirectory() {
  return createStationDirectory({ database, clock, weatherSource }, { warn() {} });
}

async function loadDirectory() {
  const directory = createDirectory();
  await directory.loadProviderStations();
  return directory;
}

function findNearestId(directory: StationDirectory) {
  return directory.getIndexes().findNearbyStations(CENTRAL_PARK)[0].id;
}

it('answers the first lookup from the bundled list', () => {
  const directory = createDirectory();
  // Joins the background load, so that it cannot write during the next test.
  onTestFinished(directory.loadProviderStations);

  expect(findNearestId(directory)).toBe('KJRA');
});

it('adds the provider stations in the background after a lookup', async () => {
  const directory = createDirectory();
  await expect.poll(() => findNearestId(directory)).toBe('KNYC');
});

it('keeps the bundled position of a station that is in both lists', async () => {
  fetchStations.mockResolvedValue([
    { id: 'KJFK', name: 'JFK', state: 'NY', position: CENTRAL_PARK },
  ]);
  expect(findNearestId(await loadDirectory())).toBe('KJRA');
});

it('uses the bundled list if the download fails', async () => {
  fetchStations.mockRejectedValue(new Error('HTTP 504'));
  expect(findNearestId(await loadDirectory())).toBe('KJRA');
});

it('retries a failed download after LOAD_INTERVAL_MS', async () => {
  fetchStations.mockRejectedValueOnce(new Error('HTTP 504'));
  const directory = await loadDirectory();
  clock.advanceTime(LOAD_INTERVAL_MS);

  await expect.poll(() => findNearestId(directory)).toBe('KNYC');
});

it('uses the expired list of another process if the download fails', async () => {
  await loadDirectory();
  fetchStations.mockRejectedValue(new Error('HTTP 504'));
  clock.advanceTime(DAY_MS);

  expect(findNearestId(await loadDirectory())).toBe('KNYC');
});

it('replaces the provider stations after a day', async () => {
  const directory = await loadDirectory();
  fetchStations.mockResolvedValue([
    { id: 'KZZZ', name: 'New', state: 'NY', position: CENTRAL_PARK },
  ]);
  clock.advanceTime(DAY_MS);

  await expect.poll(() => findNearestId(directory)).toBe('KZZZ');
});

it('downloads once for several processes', async () => {
  await Promise.all(times(3, loadDirectory));
  expect(fetchStations).toHaveBeenCalledOnce();
});

it('does not download beyond the provider rate limit', async () => {
  const { consumeQuota } = createRateLimiter(database, PROVIDER_RATE_LIMIT);
  await Promise.all(times(PROVIDER_RATE_LIMIT.maxCount, () => consumeQuota('all')));

  await loadDirectory();

  expect(fetchStations).not.toHaveBeenCalled();
});

it('makes no query while its list is current', async () => {
  const directory = await loadDirectory();
  const query = vi.spyOn(database.$client, 'query');
  onTestFinished(() => query.mockRestore());
  clock.advanceTime(DAY_MS - 1);

  await directory.loadProviderStations();

  expect(query).not.toHaveBeenCalled();
});

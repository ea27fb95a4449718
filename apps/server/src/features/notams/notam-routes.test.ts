import { createFakeNotamSource } from '@drone-pilot/dev-server/fakes/fake-notam-source';
import { HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { createTestClock } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, beforeEach, expect, it, onTestFinished, vi } from 'vitest';

const SFO_QUERY = 'lat=37.62&lon=-122.38&radiusNm=5';

const clock = createTestClock();
const notamSource = createFakeNotamSource(clock);
const fetchNotams = vi.spyOn(notamSource, 'fetchNotams');
const settings = { logLevel: 'error', notamRequestIntervalMs: 3 * MINUTE_MS };
const testServer = await createTestServer({ clock, notamSource, settings });
const defaultUser = await signInTestUser(testServer);
afterAll(testServer.close);

beforeEach(() => {
  fetchNotams.mockReset();
  // Expires the cached responses and the request slot of the previous test.
  clock.advanceTime(HOUR_MS);
});

async function searchNotams(query = SFO_QUERY, user = defaultUser) {
  return (await user.sendRequest('GET', `/notams/search?${query}`)).json();
}

it.each([
  [5, false],
  [10, true],
])('whether a radius of %i NM includes OAK is %s', async (radiusNm, expected) => {
  const { notams } = await searchNotams(`lat=37.62&lon=-122.38&radiusNm=${radiusNm}`);
  expect(notams.some((notam) => notam.locationId === 'OAK')).toBe(expected);
});

it('answers a nearby search with another radius from the same provider request', async () => {
  const { fetchedAt } = await searchNotams();
  clock.advanceTime(5 * MINUTE_MS);

  expect(await searchNotams('lat=37.55&lon=-122.45&radiusNm=30')).toMatchObject({
    fetchedAt,
    isFallback: false,
  });
});

it('reports a source error if the next request slot is more than 8 s away', async () => {
  await searchNotams();
  expect((await searchNotams('lat=35.04&lon=-89.98&radiusNm=5')).code).toBe('source_unavailable');
});

it('reports a provider failure if nothing is cached', async () => {
  fetchNotams.mockRejectedValue(new Error('HTTP 429'));
  const uncachedQuery = 'lat=39.86&lon=-104.67&radiusNm=5';
  expect((await searchNotams(uncachedQuery)).code).toBe('source_unavailable');
});

it('marks the cached result as a fallback if the provider fails', async () => {
  const cachedReport = await searchNotams();
  fetchNotams.mockRejectedValue(new Error('HTTP 429'));
  clock.advanceTime(HOUR_MS);

  expect(await searchNotams()).toEqual({ ...cachedReport, isFallback: true });
});

it('reports a source error without credentials', async () => {
  const unconfiguredServer = await createTestServer({ notamSource: null });
  onTestFinished(unconfiguredServer.close);
  const user = await signInTestUser(unconfiguredServer);

  expect((await searchNotams(SFO_QUERY, user)).code).toBe('source_unavailable');
});

it.each([4, 31])('rejects a radiusNm of %i', async (radiusNm) => {
  const { message } = await searchNotams(`lat=37.62&lon=-122.38&radiusNm=${radiusNm}`);
  expect(message).toContain(`radiusNm must be between 5 and 30, received ${radiusNm}`);
});

it('requires a session', async () => {
  expect((await testServer.server.inject(`/notams/search?${SFO_QUERY}`)).statusCode).toBe(401);
});

import { randomUUID } from 'node:crypto';
import { queryObjects } from 'node:v8';
import { DAY_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { createTestClock, TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { times } from 'remeda';
import { afterAll, expect, it, vi } from 'vitest';
import { createUpstreamCache, RETRY_DELAY_MS } from './upstream-cache';
import { acquireRefreshLease, findUpstreamResponse } from './upstream-response-repository';

const { database, close } = await createTestServer();
afterAll(close);

function createFixture() {
  const clock = createTestClock();
  const key = randomUUID();
  const fetchValue = vi.fn(async () => 'first');
  // Each load has its own cache object, as if it ran in another process.
  const loadValue = () =>
    createUpstreamCache({ database, clock }, { warn() {} }).loadValue({
      key,
      maxAgeMs: MINUTE_MS,
      fetchValue,
    });
  return { clock, key, fetchValue, loadValue };
}

it('makes one request for concurrent loads in several processes', async () => {
  const { fetchValue, loadValue } = createFixture();
  await Promise.all(times(20, loadValue));
  expect(fetchValue).toHaveBeenCalledOnce();
});

it.each([
  [MINUTE_MS - 1, 'first'],
  [MINUTE_MS, 'second'],
])('after %i ms returns the %s value', async (ageMs, expectedValue) => {
  const { clock, fetchValue, loadValue } = createFixture();
  await loadValue();
  fetchValue.mockResolvedValue('second');
  clock.advanceTime(ageMs);

  expect(await loadValue()).toMatchObject({ value: expectedValue, isFallback: false });
});

it('falls back to the expired value if the provider fails', async () => {
  const { clock, fetchValue, loadValue } = createFixture();
  await loadValue();
  fetchValue.mockRejectedValue(new Error('HTTP 504'));
  clock.advanceTime(MINUTE_MS);

  expect(await loadValue()).toEqual({
    value: 'first',
    fetchedAt: TEST_TIMESTAMP,
    isFallback: true,
  });
});

it.each([
  [RETRY_DELAY_MS - 1, 1],
  [RETRY_DELAY_MS, 2],
])('%i ms after a failure has made %i requests', async (delayMs, expectedRequestCount) => {
  const { clock, fetchValue, loadValue } = createFixture();
  fetchValue.mockRejectedValue(new Error('HTTP 504'));
  await Promise.allSettled([loadValue()]);
  clock.advanceTime(delayMs);

  await Promise.allSettled([loadValue()]);

  expect(fetchValue).toHaveBeenCalledTimes(expectedRequestCount);
});

it('takes over the expired lease of a process that ended', async () => {
  const { clock, key, loadValue } = createFixture();
  const leaseTime = clock.getCurrentTime();
  clock.advanceTime(MINUTE_MS);
  await acquireRefreshLease(database, key, leaseTime, clock.getCurrentTime());

  expect(await loadValue()).toMatchObject({ value: 'first' });
});

it('deletes a response that nobody has requested for a day', async () => {
  const [unused, current] = times(2, createFixture);
  await unused.loadValue();
  current.clock.advanceTime(2 * DAY_MS);

  await current.loadValue();

  expect(await findUpstreamResponse(database, unused.key)).toBeUndefined();
});

it('releases the memory of an expired value when it loads another key', async () => {
  class Report {
    stationId = 'KSFO';
  }
  const clock = createTestClock();
  const cache = createUpstreamCache(
    { database, clock },
    { warn() {} },
    { keepsRowsInMemory: true },
  );
  const request = { maxAgeMs: MINUTE_MS, fetchValue: async () => new Report() };
  await cache.loadValue({ ...request, key: randomUUID() });
  clock.advanceTime(MINUTE_MS);

  await cache.loadValue({ ...request, key: randomUUID() });

  expect(queryObjects(Report, { format: 'count' })).toBeLessThan(2);
});

import { QueryClient } from '@tanstack/react-query';
import { expect, it, onTestFinished, vi } from 'vitest';
import { getLocationQueryOptions, LOCATION_TIMEOUT_MS } from './device-location-query';

const POSITION = { lat: 37.6189, lon: -122.375 };
const FIX_DELAY_MS = 3 * LOCATION_TIMEOUT_MS;

/** Starts a request whose position takes FIX_DELAY_MS, and advances the time by `elapsedMs`. */
async function startLocationQuery(elapsedMs: number) {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const queryClient = new QueryClient();
  const options = getLocationQueryOptions({
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getCurrentPosition: () =>
      new Promise((resolve) => setTimeout(() => resolve(POSITION), FIX_DELAY_MS)),
  });
  void queryClient.prefetchQuery(options);
  await vi.advanceTimersByTimeAsync(elapsedMs);
  return { queryClient, getData: () => queryClient.getQueryData(options.queryKey) };
}

it('reports a position as unavailable after the timeout', async () => {
  const { getData } = await startLocationQuery(LOCATION_TIMEOUT_MS);

  expect(getData()).toEqual({
    status: 'unavailable',
    position: null,
  });
});

it('applies a position that arrives after the timeout', async () => {
  const { getData } = await startLocationQuery(FIX_DELAY_MS);

  expect(getData()).toEqual({ status: 'located', position: POSITION });
});

it.each([0, LOCATION_TIMEOUT_MS])(
  'discards the position if the cache is cleared after %i ms',
  async (elapsedMs) => {
    const { queryClient, getData } = await startLocationQuery(elapsedMs);

    queryClient.clear();
    await vi.advanceTimersByTimeAsync(FIX_DELAY_MS);

    expect(getData()).toBeUndefined();
  },
);

it('clears its timeout when the cache is cleared', async () => {
  const { queryClient } = await startLocationQuery(0);
  const timerCount = vi.getTimerCount();

  queryClient.clear();
  await vi.advanceTimersByTimeAsync(0);

  expect(vi.getTimerCount()).toBe(timerCount - 1);
});

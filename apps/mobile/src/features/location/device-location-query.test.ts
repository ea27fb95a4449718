import { QueryClient } from '@tanstack/react-query';
import { expect, it, onTestFinished, vi } from 'vitest';
import { getLocationQueryOptions, LOCATION_TIMEOUT_MS } from './device-location-query';

const POSITION = { lat: 37.6189, lon: -122.375 };
const FIX_DELAY_MS = 3 * LOCATION_TIMEOUT_MS;

/** Returns the query's data `elapsedMs` after a request whose position takes FIX_DELAY_MS. */
async function readQueryDataAfter(elapsedMs: number) {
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
  return queryClient.getQueryData(options.queryKey);
}

it('reports a position as unavailable after the timeout', async () => {
  expect(await readQueryDataAfter(LOCATION_TIMEOUT_MS)).toEqual({
    status: 'unavailable',
    position: null,
  });
});

it('applies a position that arrives after the timeout', async () => {
  expect(await readQueryDataAfter(FIX_DELAY_MS)).toEqual({ status: 'located', position: POSITION });
});

import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  getLocationQueryOptions,
  REFRESH_INTERVAL_MS,
  RETRY_INTERVAL_MS,
} from './device-location-query';
import { LOCATION_TIMEOUT_MS, MAX_FIX_AGE_MS } from './read-location';

// Without a `window`, TanStack Query assumes a server and starts no refetch interval.
vi.hoisted(() => vi.stubGlobal('window', {}));

const PRECISE_FIX = { position: { lat: 37.6189, lon: -122.375 }, accuracyMeters: 5 };
const COARSE_FIX = { position: { lat: 37.63, lon: -122.38 }, accuracyMeters: 3000 };

/** Observes the query, with its first watch started. */
async function observeLocation() {
  vi.useFakeTimers();
  const watchListeners = new Set<(fix: object) => void>();
  const observer = new QueryObserver(
    new QueryClient(),
    getLocationQueryOptions({
      clock: { getCurrentTime: () => new Date() },
      location: {
        getPermission: async () => 'granted',
        requestPermission: async () => 'granted',
        watchPosition(onFix) {
          watchListeners.add(onFix);
          return () => watchListeners.delete(onFix);
        },
      },
    }),
  );
  const unsubscribe = observer.subscribe(() => {});
  onTestFinished(() => {
    unsubscribe();
    vi.useRealTimers();
  });
  await vi.advanceTimersByTimeAsync(0);
  return {
    watchListeners,
    unsubscribe,
    getReading: () => observer.getCurrentResult().data,
    async emitFix(fix: object) {
      for (const listener of watchListeners) listener(fix);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
}

/** Observes the query, with PRECISE_FIX received and the watch of its first refresh started. */
async function observeRefresh() {
  const observation = await observeLocation();
  await observation.emitFix(PRECISE_FIX);
  await vi.advanceTimersByTimeAsync(REFRESH_INTERVAL_MS);
  return observation;
}

it('watches past a coarse fix until a precise one arrives', async () => {
  const { emitFix, getReading } = await observeLocation();
  await emitFix(COARSE_FIX);
  await emitFix(PRECISE_FIX);
  expect(getReading()).toMatchObject({ status: 'located', fix: PRECISE_FIX });
});

it.each([
  [500, 'located'],
  [501, 'approximate'],
  [50_001, 'unavailable'],
])('reports an accuracy of %i m as %s', async (accuracyMeters, expectedStatus) => {
  const { emitFix, getReading } = await observeLocation();
  await emitFix({ ...PRECISE_FIX, accuracyMeters });
  await vi.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(getReading().status).toBe(expectedStatus);
});

it('retries after a timeout', async () => {
  const { emitFix, getReading } = await observeLocation();
  await vi.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS + RETRY_INTERVAL_MS);
  await emitFix(PRECISE_FIX);
  expect(getReading().status).toBe('located');
});

it('keeps the recent fix if a refresh times out', async () => {
  const { getReading } = await observeRefresh();
  await vi.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(getReading()).toMatchObject({ status: 'lastKnown', fix: PRECISE_FIX });
});

it('keeps the recent fix if a refresh is coarse', async () => {
  const { emitFix, getReading } = await observeRefresh();
  await emitFix(COARSE_FIX);
  await vi.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(getReading()).toMatchObject({ status: 'lastKnown', fix: PRECISE_FIX });
});

it('drops the recent fix if a coarse one is elsewhere', async () => {
  const { emitFix, getReading } = await observeRefresh();
  await emitFix({ ...COARSE_FIX, position: { lat: 37.7, lon: -122.38 } });
  await vi.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(getReading().status).toBe('approximate');
});

it('drops the fix once it has expired', async () => {
  const { getReading } = await observeRefresh();
  await vi.advanceTimersByTimeAsync(MAX_FIX_AGE_MS);
  expect(getReading()).toEqual({ status: 'unavailable', fix: null });
});

it('keeps the identity of the position through measurement noise', async () => {
  const { emitFix, getReading } = await observeRefresh();
  const expectedPosition = getReading().fix.position;
  await emitFix({ ...PRECISE_FIX, position: { lat: 37.61893, lon: -122.375 } });
  expect(getReading().fix.position).toBe(expectedPosition);
});

it('stops the watch after a precise fix', async () => {
  const { emitFix, watchListeners } = await observeLocation();
  await emitFix(PRECISE_FIX);
  expect(watchListeners.size).toBe(0);
});

it('stops the watch when its last observer unsubscribes', async () => {
  const { unsubscribe, watchListeners } = await observeLocation();
  unsubscribe();
  await vi.advanceTimersByTimeAsync(0);
  expect(watchListeners.size).toBe(0);
});

import { expect, it, onTestFinished, vi } from 'vitest';
import { locateDevice, LOCATION_TIMEOUT_MS } from './device-location-query';

it('reports a position as unavailable after the timeout', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const result = locateDevice({
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    getCurrentPosition: () => new Promise(() => {}),
  });

  await vi.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable', position: null });
});

import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createTimeSlicer, TIME_SLICE_MS } from './time-slicer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it.each([
  [TIME_SLICE_MS - 1, 0],
  [TIME_SLICE_MS, 1],
])('after %i ms, waits for %i timers', (elapsedMs, expectedTimerCount) => {
  const yieldControl = createTimeSlicer();
  vi.advanceTimersByTime(elapsedMs);

  void yieldControl();

  expect(vi.getTimerCount()).toBe(expectedTimerCount);
});

it('starts a new time slice after it yields', async () => {
  const yieldControl = createTimeSlicer();
  vi.advanceTimersByTime(TIME_SLICE_MS);
  await Promise.all([yieldControl(), vi.runAllTimersAsync()]);

  void yieldControl();

  expect(vi.getTimerCount()).toBe(0);
});

import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { focusManager } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startSyncTriggers } from './sync-triggers';

const requestSync = vi.fn();
let stopTriggers;
beforeEach(() => {
  vi.useFakeTimers();
  focusManager.setFocused(true);
  requestSync.mockClear();
  stopTriggers = startSyncTriggers({ requestSync });
});
afterEach(() => {
  stopTriggers();
  vi.useRealTimers();
});

it('requests a sync each minute in the foreground', () => {
  vi.advanceTimersByTime(3 * MINUTE_MS);
  expect(requestSync).toHaveBeenCalledTimes(3);
});

it('requests no sync in the background', () => {
  focusManager.setFocused(false);
  vi.advanceTimersByTime(3 * MINUTE_MS);
  expect(requestSync).not.toHaveBeenCalled();
});

it('requests no sync after it is stopped', () => {
  stopTriggers();
  vi.advanceTimersByTime(3 * MINUTE_MS);
  expect(requestSync).not.toHaveBeenCalled();
});

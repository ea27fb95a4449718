import { randomUUID } from 'node:crypto';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import { HOUR_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { buildChange, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { saveDraft } from '../repositories/draft-repository';
import { applyRemoteChanges } from './remote-changes';
import { startSyncScheduler } from './sync-scheduler';

const EMPTY_PAGE = {
  epoch: randomUUID(),
  changes: [],
  logVersions: [],
  cursor: 0,
  currentVersion: 0,
};

let store, scheduler, pullChanges;
beforeEach(async () => {
  store = await openTestStore();
  vi.useFakeTimers();
  pullChanges = vi.fn(async () => EMPTY_PAGE);
  // `previousVersion` is ahead of the device's cursor, so each sync ends with one pull.
  const pushChanges = async ({ changes }) => ({
    epoch: EMPTY_PAGE.epoch,
    previousVersion: 1,
    currentVersion: 1 + changes.length,
    results: changes.map(() => ({ status: 'applied' })),
  });
  scheduler = startSyncScheduler({
    store,
    transport: { pushChanges, pullChanges },
    userId: randomUUID(),
  });
});
afterEach(() => {
  scheduler.stop();
  vi.useRealTimers();
});

describe('triggers', () => {
  it.each([
    ['a save', 1, () => addRecords(store, 'log', [buildLog()])],
    ['a draft', 0, () => saveDraft(store, 'entry', {})],
    ['a remote change', 0, () => applyRemoteChanges(store, [buildChange()])],
  ])('%s starts %i syncs', async (_title, expectedCount, performWrite) => {
    await performWrite();
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(pullChanges).toHaveBeenCalledTimes(expectedCount);
  });

  it('consecutive saves share one sync', async () => {
    await addRecords(store, 'log', [buildLog()]);
    await addRecords(store, 'log', [buildLog()]);
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(pullChanges).toHaveBeenCalledOnce();
  });

  it('stop cancels a scheduled sync', async () => {
    await addRecords(store, 'log', [buildLog()]);
    scheduler.stop();
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(pullChanges).not.toHaveBeenCalled();
  });
});

describe('requests during a sync', () => {
  let resolvePull;
  beforeEach(async () => {
    pullChanges.mockReturnValueOnce(new Promise((resolve) => (resolvePull = resolve)));
    scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(0);
    scheduler.requestSync();
    scheduler.requestSync();
  });

  it('wait for it to end', async () => {
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(pullChanges).toHaveBeenCalledOnce();
  });

  it('share one sync after it', async () => {
    resolvePull(EMPTY_PAGE);
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(pullChanges).toHaveBeenCalledTimes(2);
  });
});

describe('after a failure', () => {
  beforeEach(async () => {
    pullChanges.mockRejectedValue(new Error('no response'));
    await scheduler.requestSync();
  });

  async function collectRetryDelaysSeconds(retryCount) {
    const delays = [];
    while (delays.length < retryCount) {
      const startMs = Date.now();
      await vi.advanceTimersToNextTimerAsync();
      delays.push((Date.now() - startMs) / SECOND_MS);
    }
    return delays;
  }

  it('the retry delay doubles up to 5 minutes', async () => {
    expect(await collectRetryDelaysSeconds(10)).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('a success resets the retry delay', async () => {
    await collectRetryDelaysSeconds(3);
    pullChanges.mockResolvedValueOnce(EMPTY_PAGE);
    await scheduler.requestSync();

    await scheduler.requestSync();

    expect(await collectRetryDelaysSeconds(1)).toEqual([2]);
  });

  it('a request does not wait for the retry delay', async () => {
    await scheduler.requestSync();
    expect(pullChanges).toHaveBeenCalledTimes(2);
  });
});

describe('a 401', () => {
  beforeEach(() => {
    pullChanges.mockRejectedValueOnce(new ApiError(401, 'unauthenticated', 'session expired'));
  });

  it('pauses requests, saves and retries', async () => {
    await scheduler.requestSync();

    await addRecords(store, 'log', [buildLog()]);
    await scheduler.requestSync();
    await vi.advanceTimersByTimeAsync(HOUR_MS);

    expect(pullChanges).toHaveBeenCalledOnce();
  });

  it('pauses only until resumeSync', async () => {
    await scheduler.requestSync();
    await scheduler.resumeSync();
    expect(pullChanges).toHaveBeenCalledTimes(2);
  });

  it('does not pause if it answers a request sent before resumeSync', async () => {
    scheduler.requestSync();
    await scheduler.resumeSync();
    expect(scheduler.getState()).toEqual({ status: 'idle' });
  });
});

it('reports the downloaded fraction between pages', async () => {
  const listener = vi.fn();
  scheduler.subscribe(listener);
  pullChanges.mockResolvedValueOnce({ ...EMPTY_PAGE, cursor: 1000, currentVersion: 4000 });

  await scheduler.requestSync();

  expect(listener).toHaveBeenCalledWith({ status: 'syncing', downloadFraction: 0.25 });
});

import { afterEach, expect, it, vi } from 'vitest';
import { processInBatches } from './time-slices';

const ITEMS = [1, 2, 3, 4];

afterEach(() => vi.restoreAllMocks());

it('passes each item once, in order', async () => {
  const batches = [];

  await processInBatches(ITEMS, (batch) => void batches.push(batch), undefined, 3);

  expect(batches).toEqual([[1, 2, 3], [4]]);
});

it.each([
  [1, [1]],
  [5, [0.5, 1]],
  [10, [0.25, 0.5, 0.75, 1]],
])('with batches of %i ms, ends a time slice at %j', async (batchDurationMs, expectedFractions) => {
  let elapsedMs = 0;
  vi.spyOn(performance, 'now').mockImplementation(() => elapsedMs);
  const onProgress = vi.fn();

  await processInBatches(ITEMS, () => void (elapsedMs += batchDurationMs), onProgress, 1);

  expect(onProgress.mock.calls.flat()).toEqual(expectedFractions);
});

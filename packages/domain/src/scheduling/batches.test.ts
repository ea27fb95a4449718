import { expect, it, vi } from 'vitest';
import { processInBatches } from './batches';

const ITEMS = [1, 2, 3, 4];

it('passes each item once, in order', async () => {
  const processBatch = vi.fn();

  await processInBatches(ITEMS, processBatch, {}, 3);

  expect(processBatch.mock.calls.flat()).toEqual([[1, 2, 3], [4]]);
});

it('reports the progress after each batch', async () => {
  const onProgress = vi.fn();

  await processInBatches(ITEMS, vi.fn(), { onProgress }, 3);

  expect(onProgress.mock.calls.flat()).toEqual([0.75, 1]);
});

it('processes no batch after yieldControl rejects', async () => {
  const processBatch = vi.fn();
  const yieldControl = vi.fn().mockResolvedValueOnce().mockRejectedValue(new Error('aborted'));

  await expect(processInBatches(ITEMS, processBatch, { yieldControl }, 1)).rejects.toThrow();

  expect(processBatch).toHaveBeenCalledOnce();
});

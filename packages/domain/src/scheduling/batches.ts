const DEFAULT_BATCH_SIZE = 100;

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Awaited between two steps of a long task, so that the UI can run. A rejection ends the task. */
export type YieldControl = () => Promise<void>;

export interface BatchOptions {
  onProgress?: ProgressListener;
  yieldControl?: YieldControl;
}

/** Passes `items` to `processBatch` in order. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  { onProgress, yieldControl }: BatchOptions,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    await yieldControl?.();
    const batch = items.slice(startIndex, startIndex + batchSize);
    await processBatch(batch);
    onProgress?.((startIndex + batch.length) / items.length);
  }
}

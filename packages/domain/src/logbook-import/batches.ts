const DEFAULT_BATCH_SIZE = 100;

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets the UI render and handle input. Awaiting a resolved promise would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Passes `items` to `processBatch` in order, and yields to the event loop between batches. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    if (startIndex > 0) await yieldToEventLoop();
    const batch = items.slice(startIndex, startIndex + batchSize);
    await processBatch(batch);
    onProgress?.((startIndex + batch.length) / items.length);
  }
}

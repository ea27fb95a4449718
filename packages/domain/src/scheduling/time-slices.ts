const DEFAULT_BATCH_SIZE = 100;

/** Leaves part of a 16 ms frame for the step that is in progress at the deadline. */
const TIME_SLICE_MS = 10;

/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets the UI render and handle input. Awaiting a resolved promise would not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Repeats `runStep`, which returns the completed fraction, until that is 1. It yields by elapsed
 * time rather than after each step, because a React Native timer fires at the next frame.
 */
export async function runInTimeSlices(
  runStep: () => number | Promise<number>,
  onProgress?: ProgressListener,
): Promise<void> {
  let fraction = 0;
  while (fraction < 1) {
    await yieldToEventLoop();
    const deadlineMs = performance.now() + TIME_SLICE_MS;
    do {
      fraction = await runStep();
    } while (fraction < 1 && performance.now() < deadlineMs);
    onProgress?.(fraction);
  }
}

/** Passes `items` to `processBatch` in order, and yields to the event loop between time slices. */
export async function processInBatches<Item>(
  items: Item[],
  processBatch: (batch: Item[]) => void | Promise<void>,
  onProgress?: ProgressListener,
  batchSize = DEFAULT_BATCH_SIZE,
): Promise<void> {
  if (items.length === 0) return;
  let processedCount = 0;
  await runInTimeSlices(async () => {
    const batch = items.slice(processedCount, processedCount + batchSize);
    await processBatch(batch);
    processedCount += batch.length;
    return processedCount / items.length;
  }, onProgress);
}

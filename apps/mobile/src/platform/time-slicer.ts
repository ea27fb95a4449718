import type { YieldControl } from '@drone-pilot/domain/scheduling/batches';

/** The rest of a 16 ms frame is for the step that overruns the slice, and for rendering. */
export const TIME_SLICE_MS = 8;

/**
 * Returns the YieldControl of one task, which rejects once `signal` is aborted. It yields to the
 * event loop by elapsed time rather than on each call, because a React Native timer fires at the
 * next frame.
 */
export function createTimeSlicer(signal?: AbortSignal): YieldControl {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('signal aborted the task between two time slices');
    sliceStartMs = performance.now();
  };
}

/** Resolves once pending state updates are on screen. A frame's callback runs before its paint. */
export async function waitForPaint(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
}

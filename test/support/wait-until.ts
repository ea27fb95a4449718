import { setTimeout as waitForTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `isSatisfied`, for code that also runs outside a test runner. */
export async function waitUntil(
  description: string,
  isSatisfied: () => Promise<boolean>,
  timeoutMs = 30_000,
) {
  const deadline = AbortSignal.timeout(timeoutMs);
  while (!(await isSatisfied())) {
    if (deadline.aborted)
      throw new Error(`timeout of ${timeoutMs} ms waiting until ${description}`);
    await waitForTimeout(POLL_INTERVAL_MS);
  }
}

import { setImmediate as waitForNextTask } from 'node:timers/promises';
import { runInThisContext } from 'node:vm';

// jest-expo replaces these globals with versions that need a native module.
const { fetch: nodeFetch, Response } = runInThisContext('globalThis') as typeof globalThis;
export { Response as NodeResponse };

const testFileController = new AbortController();

export function sendServerRequest(url: URL, init?: RequestInit) {
  const signals = [testFileController.signal, init?.signal].filter(Boolean);
  return nodeFetch(url.href, { ...init, signal: AbortSignal.any(signals) });
}

/** Aborts the requests in flight, and every later request of this test file. */
export async function abortServerRequests() {
  testFileController.abort();
  // The app's error handlers import modules lazily, which fails after Jest's teardown.
  await waitForNextTask();
}

import { pullResponseSchema, pushResponseSchema } from '@drone-pilot/domain/sync/sync-protocol';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { SyncTransport } from '@drone-pilot/local-store/sync/sync-context';
import type { ApiClient } from './api-client';

/** A full batch is about 1 MB, and the signal may be weak. */
const SYNC_REQUEST_OPTIONS = { method: 'POST', timeoutMs: 2 * MINUTE_MS } as const;

/** Each push waits for `onBeforePush`, and fails with it. */
export function createSyncTransport(
  { sendRequest }: ApiClient,
  onBeforePush?: () => Promise<void>,
): SyncTransport {
  return {
    async pushChanges(body) {
      await onBeforePush?.();
      return sendRequest('/sync/push', {
        ...SYNC_REQUEST_OPTIONS,
        body,
        responseSchema: pushResponseSchema,
      });
    },
    pullChanges: (body) =>
      sendRequest('/sync/pull', {
        ...SYNC_REQUEST_OPTIONS,
        body,
        responseSchema: pullResponseSchema,
      }),
  };
}

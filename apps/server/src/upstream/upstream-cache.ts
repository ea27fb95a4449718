import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import { DAY_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import type { FastifyBaseLogger } from 'fastify';
import type { ServerDependencies } from '../server-dependencies';
import {
  acquireRefreshLease,
  deleteUnusedResponses,
  findUpstreamResponse,
  updateUpstreamResponse,
  type UpstreamResponse,
} from './upstream-response-repository';

/** Longer than any `fetchValue`. A lease expires only if its process has ended. */
const LEASE_DURATION_MS = 45 * SECOND_MS;
const LEASE_POLL_INTERVAL_MS = 100;
export const RETRY_DELAY_MS = 20 * SECOND_MS;
const RETENTION_MS = DAY_MS;

interface UpstreamRequest<Value> {
  key: string;
  /** Replaces `key` in the log, if that contains a position. */
  loggedKey?: string;
  maxAgeMs: number;
  /** The result must be JSON-serializable. `previous` is the last successful result. */
  fetchValue: (previous: Omit<CachedValue<Value>, 'isFallback'> | null) => Promise<Value>;
}

export interface CachedValue<Value> {
  value: Value;
  fetchedAt: string;
  /** The value is older than `maxAgeMs` because the provider failed. */
  isFallback: boolean;
}

export interface UpstreamCache {
  /** Rejects with a 503 ApiError if the provider fails and there is no earlier value. */
  loadValue: <Value>(request: UpstreamRequest<Value>) => Promise<CachedValue<Value>>;
}

/**
 * Concurrent loads of one key make one provider request: within a process they share a promise, and
 * across processes a lease. Unlike a lock, a lease holds no connection while the provider is slow.
 * `keepsRowsInMemory` evicts only expired rows, so the number of keys in use must be bounded.
 */
export function createUpstreamCache(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  logger: Pick<FastifyBaseLogger, 'warn'>,
  { keepsRowsInMemory = false } = {},
): UpstreamCache {
  const pendingLoads = new Map<string, Promise<UpstreamResponse>>();

  // No process changes a row before its `refreshAt`, so until then a copy is exact.
  const memoryCache = new Map<string, { row: UpstreamResponse; refreshTimeMs: number }>();

  function getTimeAfter(offsetMs: number): Date {
    return new Date(clock.getCurrentTime().getTime() + offsetMs);
  }

  async function refreshRow<Value>(
    leasedRow: UpstreamResponse,
    { key, loggedKey = key, maxAgeMs, fetchValue }: UpstreamRequest<Value>,
  ): Promise<UpstreamResponse> {
    const row: UpstreamResponse = { ...leasedRow, status: 'succeeded' };
    const { value, fetchedAt } = leasedRow;
    try {
      row.value = await fetchValue(fetchedAt ? { value: value as Value, fetchedAt } : null);
      row.refreshAt = getTimeAfter(maxAgeMs).toISOString();
      row.fetchedAt = clock.getCurrentTime().toISOString();
    } catch (error) {
      logger.warn({ err: error, key: loggedKey }, 'upstream request failed');
      row.status = 'failed';
      row.refreshAt = getTimeAfter(RETRY_DELAY_MS).toISOString();
    }
    await updateUpstreamResponse(database, row);
    await deleteUnusedResponses(database, getTimeAfter(-RETENTION_MS));
    return row;
  }

  async function loadRow<Value>(request: UpstreamRequest<Value>): Promise<UpstreamResponse> {
    for (;;) {
      const row = await findUpstreamResponse(database, request.key);
      const currentTime = clock.getCurrentTime();
      if (!row || row.refreshAt <= currentTime.toISOString()) {
        const expiryTime = getTimeAfter(LEASE_DURATION_MS);
        const leasedRow = await acquireRefreshLease(database, request.key, currentTime, expiryTime);
        if (leasedRow) return refreshRow(leasedRow, request);
      } else if (row.status !== 'leased') {
        return row;
      }
      await waitForTimeout(LEASE_POLL_INTERVAL_MS);
    }
  }

  function storeRowCopy(row: UpstreamResponse): void {
    const currentTimeMs = clock.getCurrentTime().getTime();
    for (const [key, { refreshTimeMs }] of memoryCache) {
      if (refreshTimeMs <= currentTimeMs) memoryCache.delete(key);
    }
    memoryCache.set(row.key, { row, refreshTimeMs: Date.parse(row.refreshAt) });
  }

  async function getCurrentRow<Value>(request: UpstreamRequest<Value>): Promise<UpstreamResponse> {
    const { key } = request;
    const cacheEntry = memoryCache.get(key);
    if (cacheEntry && cacheEntry.refreshTimeMs > clock.getCurrentTime().getTime())
      return cacheEntry.row;

    const load = pendingLoads.get(key) ?? loadRow(request).finally(() => pendingLoads.delete(key));
    pendingLoads.set(key, load);
    const row = await load;
    if (keepsRowsInMemory) storeRowCopy(row);
    return row;
  }

  return {
    async loadValue<Value>(request: UpstreamRequest<Value>) {
      const { value, fetchedAt, status } = await getCurrentRow(request);
      if (fetchedAt === null) {
        throw new ApiError(
          503,
          'source_unavailable',
          'provider request failed and nothing is cached',
        );
      }
      return { value: value as Value, fetchedAt, isFallback: status === 'failed' };
    },
  };
}

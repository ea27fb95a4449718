import { countJsonBytes, MAX_PAGE_BYTES } from '@drone-pilot/domain/sync/size-limits';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { chunk } from 'remeda';

/** Splits `changes` into batches of at most MAX_PAGE_BYTES. A larger change is a batch by itself. */
export function splitIntoBatches(changes: SyncChange[]): SyncChange[][] {
  if (changes.length === 0) return [];
  const batchCount = Math.ceil(countJsonBytes(changes) / MAX_PAGE_BYTES);
  if (batchCount === 1 || changes.length === 1) return [changes];
  return chunk(changes, Math.ceil(changes.length / batchCount)).flatMap(splitIntoBatches);
}

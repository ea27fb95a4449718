import { MAX_PUSH_BODY_BYTES, type SyncChange } from '@drone-pilot/domain/sync/sync-protocol';

/** JSON spends the most on a control character, such as \u0001. */
const MAX_BYTES_PER_CODE_UNIT = 6;
/** Covers the stamp, the field names, the numbers and booleans, and a share of the envelope. */
const MAX_OVERHEAD_BYTES = 2000;

/** An upper bound, which is much faster to compute than the JSON of `change`. */
function estimateByteCount({ fields }: SyncChange): number {
  let codeUnitCount = 0;
  for (const value of Object.values(fields ?? {})) {
    if (typeof value === 'string') codeUnitCount += value.length;
    else if (value && typeof value === 'object') codeUnitCount += JSON.stringify(value).length;
  }
  return MAX_OVERHEAD_BYTES + MAX_BYTES_PER_CODE_UNIT * codeUnitCount;
}

/** Returns a prefix of `changes` that fits the server's body limit, and at least the first one. */
export function limitBatchSize(changes: SyncChange[]): SyncChange[] {
  let byteCount = 0;
  return changes.filter((change, index) => {
    byteCount += estimateByteCount(change);
    return index === 0 || byteCount <= MAX_PUSH_BODY_BYTES;
  });
}

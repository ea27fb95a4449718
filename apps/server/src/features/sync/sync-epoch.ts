import { ApiError } from '@drone-pilot/domain/api/api-error';
import { EPOCH_MISMATCH_CODE } from '@drone-pilot/domain/sync/sync-protocol';
import type { SyncHead } from './sync-head-repository';

export function assertCurrentEpoch(
  head: SyncHead | null,
  epoch: string | null,
): asserts head is SyncHead {
  if (!head) throw new ApiError(401, 'unauthenticated', 'the session user does not exist');
  if (epoch !== null && epoch !== head.epoch) {
    throw new ApiError(409, EPOCH_MISMATCH_CODE, `epoch ${epoch} is not the current sync epoch`);
  }
}

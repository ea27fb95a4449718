import { RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import {
  SYNC_PROTOCOL_VERSION,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@drone-pilot/domain/sync/sync-protocol';
import type { LocalStore } from '../local-store';
import { findCheckpoint, getValidCursor } from './sync-checkpoint';

/** Both functions reject with an ApiError for an error response. */
export interface SyncTransport {
  pushChanges: (request: PushRequest) => Promise<PushResponse>;
  pullChanges: (request: PullRequest) => Promise<PullResponse>;
}

export interface SyncContext {
  store: LocalStore;
  transport: SyncTransport;
  userId: string;
  /** Called between the pages of a pull with the downloaded fraction, from 0 to 1. */
  onDownloadProgress?: (fraction: number) => void;
}

export async function buildPullRequest({ store, userId }: SyncContext): Promise<PullRequest> {
  const checkpoint = await findCheckpoint(store);
  return {
    protocolVersion: SYNC_PROTOCOL_VERSION,
    userId,
    epoch: checkpoint?.epoch ?? null,
    cursor: checkpoint ? getValidCursor(checkpoint) : 0,
    recordTypes: RECORD_TYPES,
  };
}

/** Identifies one write of one record. */
export interface RecordStamp {
  id: string;
  updatedAt: string;
  /** Random for each write. It breaks ties between equal `updatedAt` values. */
  changeId: string;
}

export type SyncedRecord<Fields> = Fields & RecordStamp;

export type WriteStamp = Pick<RecordStamp, 'updatedAt' | 'changeId'>;

export interface ConflictState extends WriteStamp {
  isImmutable: boolean;
}

/** The greatest value that `timestampSchema` accepts. */
const MAX_TIMESTAMP = '9999-12-31T23:59:59.999Z';

/** Returns `randomId` with a first group that follows that of `previousId`. */
function createGreaterId(randomId: string, previousId: string): string {
  const firstGroup = Math.min(parseInt(previousId.slice(0, 8), 16) + 1, 0xffffffff);
  return firstGroup.toString(16).padStart(8, '0') + randomId.slice(8);
}

/** Returns the stamp of an edit. It is ordered after `previousStamp` even if the clock is behind. */
export function createWriteStamp(
  currentTime: Date,
  randomId: string,
  previousStamp: WriteStamp | undefined,
): WriteStamp {
  const minimumMs = previousStamp ? Date.parse(previousStamp.updatedAt) + 1 : 0;
  const updatedAtMs = Math.max(currentTime.getTime(), minimumMs);
  if (previousStamp && updatedAtMs > Date.parse(MAX_TIMESTAMP)) {
    return {
      updatedAt: MAX_TIMESTAMP,
      changeId: createGreaterId(randomId, previousStamp.changeId),
    };
  }
  return { updatedAt: new Date(updatedAtMs).toISOString(), changeId: randomId };
}

/** Returns a text that sorts the writes of one record, the latest last. */
export function getSortKey({ updatedAt, changeId }: WriteStamp): string {
  return `${updatedAt} ${changeId}`;
}

/** The conflict rule of both server and device: true if `deviceState` replaces `serverState`. */
export function supersedesServerState(
  deviceState: ConflictState,
  serverState: ConflictState,
): boolean {
  if (serverState.isImmutable) return false;
  if (deviceState.isImmutable) return true;
  return getSortKey(deviceState) > getSortKey(serverState);
}

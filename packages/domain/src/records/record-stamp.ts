/** Identifies one write of one record. */
export interface RecordStamp {
  id: string;
  updatedAt: string;
  /** Random for each write. It breaks ties between equal `updatedAt` values. */
  changeId: string;
}

export type SyncedRecord<Fields> = Fields & RecordStamp;

export interface ConflictState extends Pick<RecordStamp, 'updatedAt' | 'changeId'> {
  /** True for a completed checklist run. */
  isImmutable: boolean;
}

/** Returns `updatedAt` for an edit. It exceeds `previousUpdatedAt` even if the clock is behind. */
export function computeUpdatedAt(currentTime: Date, previousUpdatedAt: string | undefined): string {
  const minimumMs = previousUpdatedAt === undefined ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(currentTime.getTime(), minimumMs)).toISOString();
}

/** The conflict rule of both server and device: true if `deviceState` replaces `serverState`. */
export function supersedesServerState(
  deviceState: ConflictState,
  serverState: ConflictState,
): boolean {
  if (serverState.isImmutable) return false;
  if (deviceState.isImmutable) return true;
  if (deviceState.updatedAt !== serverState.updatedAt) {
    return deviceState.updatedAt > serverState.updatedAt;
  }
  return deviceState.changeId > serverState.changeId;
}

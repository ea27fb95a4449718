// The expected outcome of a schedule. This module imports nothing from the code under test.
import { firstBy } from 'remeda';

export interface ModelWrite {
  recordId: string;
  changeId: string;
  /** Unique to the write. Null for a deletion. */
  content: string | null;
  isValid: boolean;
  /** The older app leaves the new field as it is. */
  isOlderApp: boolean;
}

interface OrderedWrite extends ModelWrite {
  timestampMs: number;
  baseWrite: OrderedWrite | undefined;
}

/** Returns the write whose value of the new field `write` builds on, if no deletion is in between. */
function findNewFieldSource(write: OrderedWrite | undefined): OrderedWrite | undefined {
  if (!write || write.content === null) return undefined;
  return write.isOlderApp ? findNewFieldSource(write.baseWrite) : write;
}

export function createSyncModel() {
  const writes: OrderedWrite[] = [];

  function findLatestWrite(recordId: string) {
    return firstBy(
      writes.filter((write) => write.recordId === recordId),
      [(write) => write.timestampMs, 'desc'],
      [(write) => write.changeId, 'desc'],
    );
  }

  return {
    /** A write is ordered by `clockMs`, but always after `baseChangeId`, which it replaced. */
    recordWrite(write: ModelWrite, clockMs: number, baseChangeId: string | undefined) {
      const baseWrite = writes.find(({ changeId }) => changeId === baseChangeId);
      const isClockBehind = baseWrite !== undefined && clockMs <= baseWrite.timestampMs;
      const timestampMs = isClockBehind ? baseWrite.timestampMs + 1 : clockMs;
      writes.push({ ...write, timestampMs, baseWrite });
    },
    getExpectedContent: (recordId: string) => findLatestWrite(recordId)?.content ?? null,
    /** True unless the new field has lost the value that the latest write built on, to an older one. */
    isNewFieldPreserved(recordId: string, value: string | undefined) {
      const source = findNewFieldSource(findLatestWrite(recordId));
      const valueWrite = writes.find(({ content }) => content === value);
      return !source || (valueWrite !== undefined && valueWrite.timestampMs >= source.timestampMs);
    },
    /** Returns the content of every valid save of `recordId` other than the latest write. */
    listSupersededContents(recordId: string) {
      const latestWrite = findLatestWrite(recordId);
      return writes
        .filter((write) => write.recordId === recordId && write.isValid && write !== latestWrite)
        .flatMap((write) => write.content ?? []);
    },
  };
}

export type SyncModel = ReturnType<typeof createSyncModel>;

// The expected outcome of a schedule. This module imports nothing from the code under test.
import { firstBy } from 'remeda';

export interface ModelWrite {
  recordId: string;
  changeId: string;
  /** Unique to the write. Null for a deletion. */
  content: string | null;
  isValid: boolean;
}

export function createSyncModel() {
  const writes: (ModelWrite & { timestampMs: number })[] = [];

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
      writes.push({ ...write, timestampMs: isClockBehind ? baseWrite.timestampMs + 1 : clockMs });
    },
    getExpectedContent: (recordId: string) => findLatestWrite(recordId)?.content ?? null,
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

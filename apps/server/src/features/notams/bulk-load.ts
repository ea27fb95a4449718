// Each file commits by itself, because the provider issues it only once a day: a load that fails
// midway continues with the file that it still needs.
import type { BulkDownload, BulkProgress } from '../../database/schema/notams';
import type { ServerDependencies } from '../../server-dependencies';
import {
  deleteOtherMirrorStates,
  saveMirrorState,
  type MirrorState,
} from './mirror-state-repository';
import { deleteOldNotams } from './notam-repository';
import { BulkLoadRefusedError, type NotamSource } from './notam-source';
import { storeBulkFeatures } from './store-features';

export interface MirrorDependencies extends Pick<ServerDependencies, 'database' | 'clock'> {
  notamSource: NotamSource;
}

interface BulkLoad extends MirrorDependencies {
  state: MirrorState & { bulkRequestedAt: string };
  /** The files have every change up to this time. */
  snapshotAt: string;
}

async function requestFile(
  { database, notamSource, state }: BulkLoad,
  fileIndex: number,
  fileName: string,
): Promise<BulkDownload> {
  // Only a refused request may be repeated. After any other failure, the file may have been issued.
  await saveMirrorState(database, { ...state, bulkProgress: null });
  try {
    const download = await notamSource.requestBulkFile(fileName);
    await saveMirrorState(database, { ...state, bulkProgress: { fileIndex, download } });
    return download;
  } catch (error) {
    if (error instanceof BulkLoadRefusedError) {
      await saveMirrorState(database, { ...state, bulkProgress: { fileIndex, download: null } });
    }
    throw error;
  }
}

function storeFile(
  { database, notamSource, state, snapshotAt }: BulkLoad,
  fileIndex: number,
  { url }: BulkDownload,
): Promise<void> {
  return database.transaction(async (transaction) => {
    if (fileIndex === 0 && state.completeAt === null) {
      await deleteOtherMirrorStates(transaction, notamSource.id);
      await deleteOldNotams(transaction, null);
    }
    await storeBulkFeatures(transaction, notamSource.streamBulkFile(url), {
      pulledAt: state.bulkRequestedAt,
      snapshotAt,
    });
  });
}

/** Deletes the notices that were in no file and no later delta. */
function completeLoad({ database, state, snapshotAt }: BulkLoad): Promise<void> {
  const { completeAt } = state;
  return database.transaction(async (transaction) => {
    await deleteOldNotams(transaction, snapshotAt);
    await saveMirrorState(transaction, {
      ...state,
      bulkProgress: null,
      deltaCursor: snapshotAt,
      completeAt: completeAt !== null && completeAt > snapshotAt ? completeAt : snapshotAt,
    });
  });
}

/** Loads the files from `progress` on, for the load that started at `state.bulkRequestedAt`. */
export async function pullBulkFiles(
  dependencies: MirrorDependencies,
  state: BulkLoad['state'],
  progress: BulkProgress = { fileIndex: 0, download: null },
): Promise<void> {
  const { maxBulkAgeMs, bulkFileNames } = dependencies.notamSource;
  const snapshotAt = new Date(Date.parse(state.bulkRequestedAt) - maxBulkAgeMs).toISOString();
  const load = { ...dependencies, state, snapshotAt };
  for (const [fileIndex, fileName] of [...bulkFileNames.entries()].slice(progress.fileIndex)) {
    const issuedDownload = fileIndex === progress.fileIndex ? progress.download : null;
    await storeFile(
      load,
      fileIndex,
      issuedDownload ?? (await requestFile(load, fileIndex, fileName)),
    );
  }
  await completeLoad(load);
}

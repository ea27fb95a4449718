import { ApiError } from '@drone-pilot/domain/api/api-error';
import { MAX_PAGE_VERSION_COUNT } from '@drone-pilot/domain/sync/size-limits';
import {
  EPOCH_MISMATCH_CODE,
  separateInheritedValues,
  type PullRequest,
  type PullResponse,
} from '@drone-pilot/domain/sync/sync-protocol';
import type { Database } from '../../database/database';
import { readChangesByVersion } from './change-repository';
import { readEarlierVersions } from './earlier-version-repository';
import { findPageEnd } from './size-repository';
import { assertCurrentEpoch } from './sync-epoch';
import { findSyncHead } from './sync-head-repository';

export async function pullChanges(database: Database, request: PullRequest): Promise<PullResponse> {
  const { userId, recordTypes } = request;
  const head = await findSyncHead(database, userId);
  assertCurrentEpoch(head, request.epoch);

  if (request.cursor > head.version) {
    // Only a restore lowers the version, so this one was done without replacing the epoch.
    const message = `cursor ${request.cursor} exceeds the current version ${head.version}`;
    throw new ApiError(409, EPOCH_MISMATCH_CODE, message);
  }
  const page = { epoch: head.epoch, cursor: request.cursor, currentVersion: head.version };
  if (request.cursor === head.version) return { ...page, changes: [], logVersions: [] };

  // Every version up to head.version has committed, so the page cannot skip a late commit.
  const firstVersion = request.cursor + 1;
  const maxVersion = Math.min(request.cursor + MAX_PAGE_VERSION_COUNT, head.version);
  const lastVersion = await findPageEnd(database, userId, firstVersion, maxVersion);
  const range = { userId, recordTypes, firstVersion, lastVersion };
  return database.transaction(
    async (snapshot) => ({
      ...page,
      cursor: lastVersion,
      changes: await readChangesByVersion(snapshot, range),
      logVersions: (await readEarlierVersions(snapshot, range)).map(separateInheritedValues),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

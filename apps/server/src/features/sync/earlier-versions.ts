import type { LogVersion, SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import type { ChangeResolution } from './change-resolution';

function getSupersededChange(resolution: ChangeResolution): SyncChange | undefined {
  if (resolution.status === 'applied') return resolution.storedChange;
  return resolution.status === 'superseded' ? resolution.change : undefined;
}

/** Returns the log edits that `resolutions` supersede, whether they were stored or pushed. */
export function collectSupersededVersions(
  resolutions: ChangeResolution[],
  currentTime: Date,
): LogVersion[] {
  const supersededAt = currentTime.toISOString();
  return resolutions.flatMap((resolution) => {
    const change = getSupersededChange(resolution);
    if (change?.recordType !== 'log' || change.fields === null) return [];
    const { id: entryId, changeId, updatedAt, fields } = change;
    return { entryId, changeId, updatedAt, supersededAt, fields };
  });
}

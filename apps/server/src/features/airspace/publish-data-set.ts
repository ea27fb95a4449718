import { createHash } from 'node:crypto';
import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import { DAY_MS, getAgeMs } from '@drone-pilot/domain/values/time';
import type { Database } from '../../database/database';
import {
  findDataSet,
  insertNamedOutlines,
  lockLayer,
  replaceDataSet,
  type DataSet,
} from './airspace-repository';
import type { CollectedRecords } from './normalization/record-collector';

/** A device parses and stores one chunk without yielding, so this bounds its longest pause. */
const MAX_CHUNK_LENGTH = 128 * 1024;

const MIN_CHARTED_COUNT_RATIO = 0.8;
const MIN_TFR_COUNT_RATIO = 0.5;

type DataSetCandidate = Omit<DataSet, 'version' | 'chunkCount'> & CollectedRecords;

/** A record that exceeds MAX_CHUNK_LENGTH by itself gets its own chunk. */
function serializeChunks(records: AirspaceRecord[]): string[] {
  const groups: string[][] = [];
  let groupLength = Infinity;
  for (const record of records) {
    const json = JSON.stringify(record);
    if (groupLength + json.length > MAX_CHUNK_LENGTH) {
      groups.push([]);
      groupLength = 0;
    }
    groups.at(-1)?.push(json);
    groupLength += json.length;
  }
  return groups.map((group) => `{"records":[${group.join()}]}`);
}

function computeMinFeatureCount(current: DataSet | undefined, checkedAt: string): number {
  // The event feed shrinks to almost nothing at the end of a season.
  if (current?.source !== 'live' || current.layer === 'stadium-events') return 1;
  if (current.layer !== 'tfr') return Math.ceil(current.featureCount * MIN_CHARTED_COUNT_RATIO);
  // Most TFRs last only days, so an old count would reject every correct list from then on.
  const isComparable = getAgeMs(current.checkedAt, new Date(checkedAt)) < DAY_MS;
  return isComparable ? Math.ceil(current.featureCount * MIN_TFR_COUNT_RATIO) : 1;
}

/**
 * Replaces the layer's data set in one transaction. It rejects a candidate that is empty, or, unless
 * `allowsShrinking`, much smaller than the current data set. Sample data never replaces live data.
 */
export async function publishDataSet(
  database: Database,
  { records, namedOutlines = [], ...candidate }: DataSetCandidate,
  { allowsShrinking = false } = {},
): Promise<void> {
  const { layer, featureCount, source, checkedAt } = candidate;
  const chunkBodies = serializeChunks(records);
  const version = createHash('sha256').update(chunkBodies.join()).digest('hex').slice(0, 16);

  await database.transaction(async (transaction) => {
    await lockLayer(transaction, layer);
    const current = await findDataSet(transaction, layer);
    if (source === 'sample' && current?.source === 'live') return;

    const minFeatureCount = allowsShrinking ? 1 : computeMinFeatureCount(current, checkedAt);
    if (featureCount < minFeatureCount) {
      throw new Error(
        `featureCount of layer ${layer} must be at least ${minFeatureCount}, received ${featureCount}`,
      );
    }
    await replaceDataSet(
      transaction,
      { ...candidate, version, chunkCount: chunkBodies.length },
      chunkBodies,
    );
    await insertNamedOutlines(transaction, layer, namedOutlines);
  });
}

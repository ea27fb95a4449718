import { parseNmsRecord, type NotamRecord } from '@drone-pilot/domain/notams/nms-record';
import { chunk, once } from 'remeda';
import { readBundledList } from '../../bundled-data';
import type { QueryExecutor } from '../../database/database';
import { cancelNotam, deleteNotamsById, insertMissingNotams } from './notam-repository';
import type { NotamFeatures } from './notam-source';

const BATCH_SIZE = 500;

const getAirportPositions = once(
  () => new Map(readBundledList('airports').map(({ faaId, position }) => [faaId, position])),
);

function parseFeature(feature: unknown, pulledAt: string): NotamRecord {
  return parseNmsRecord(feature, new Date(pulledAt), (id) => getAirportPositions().get(id));
}

async function cancelSupersededNotams(
  transaction: QueryExecutor,
  records: NotamRecord[],
  pulledAt: string,
): Promise<void> {
  for (const { notam, supersededNumber: number } of records) {
    if (number) await cancelNotam(transaction, { locationId: notam.locationId, number }, pulledAt);
  }
}

async function replaceNotams(
  transaction: QueryExecutor,
  records: NotamRecord[],
  pulledAt: string,
  pulledBefore?: string,
): Promise<void> {
  const ids = records.map(({ notam }) => notam.id);
  await deleteNotamsById(transaction, ids, pulledBefore);
  await insertMissingNotams(transaction, records, pulledAt);
}

interface BulkFileOptions {
  pulledAt: string;
  /** Rows from the deltas since this time stay, because the file may lack those changes. */
  snapshotAt: string;
}

/**
 * Stores a bulk file batch by batch. Rejects unless most records are readable: a file that is
 * empty or in a new format must not replace the mirror.
 */
export async function storeBulkFeatures(
  transaction: QueryExecutor,
  features: NotamFeatures,
  { pulledAt, snapshotAt }: BulkFileOptions,
): Promise<void> {
  const batch: NotamRecord[] = [];
  const supersedingRecords: NotamRecord[] = [];
  let recordCount = 0;
  let readableCount = 0;
  for await (const feature of features) {
    const record = parseFeature(feature, pulledAt);
    recordCount += 1;
    if (!record.notam.isUnreadable) readableCount += 1;
    if (record.supersededNumber) supersedingRecords.push(record);
    batch.push(record);
    if (batch.length === BATCH_SIZE)
      await replaceNotams(transaction, batch.splice(0), pulledAt, snapshotAt);
  }
  if (readableCount <= recordCount / 2) {
    throw new Error(
      `most bulk records must be readable, received ${readableCount} of ${recordCount}`,
    );
  }
  await replaceNotams(transaction, batch, pulledAt, snapshotAt);
  await cancelSupersededNotams(transaction, supersedingRecords, pulledAt);
}

/** Upserts a delta by ID. Like the bulk load, it omits the international records. */
export async function storeChangedFeatures(
  transaction: QueryExecutor,
  features: unknown[],
  pulledAt: string,
): Promise<void> {
  const records = features
    .map((feature) => parseFeature(feature, pulledAt))
    .filter((record) => !record.isInternational);
  for (const batch of chunk(records, BATCH_SIZE)) await replaceNotams(transaction, batch, pulledAt);
  await cancelSupersededNotams(transaction, records, pulledAt);
}

import type { AirspaceLayer, LayerStatus } from '@drone-pilot/domain/airspace/airspace-layer';
import type { ManifestEntry } from '@drone-pilot/domain/airspace/airspace-protocol';
import {
  computeRecordBounds,
  type AirspaceRecord,
} from '@drone-pilot/domain/airspace/airspace-record';
import { and, eq, inArray, max, ne, sql, type SQL } from 'drizzle-orm';
import { replaceRows } from '../sqlite/batch-statements';
import type { QueryExecutor } from '../sqlite/local-database';
import { dataSets, records, recordTiles } from './airspace-schema';
import { buildTileRows } from './spatial-index';

export type DataSet = typeof dataSets.$inferSelect;

export const IS_CURRENT_RECORD = sql`${records.dataSetId} in (select id from ${dataSets} where is_current)`;

export function listCurrentDataSets(executor: QueryExecutor): Promise<DataSet[]> {
  return executor.select().from(dataSets).where(eq(dataSets.isCurrent, true));
}

/** Deletes the data sets of `layer` that satisfy every one of `conditions`, with their records. */
export async function deleteDataSets(
  executor: QueryExecutor,
  layer: AirspaceLayer,
  ...conditions: SQL[]
): Promise<void> {
  const deletedRows = await executor
    .delete(dataSets)
    .where(and(eq(dataSets.layer, layer), ...conditions))
    .returning({ id: dataSets.id });
  for (const { id } of deletedRows) {
    const recordIds = executor
      .select({ id: records.id })
      .from(records)
      .where(eq(records.dataSetId, id));
    await executor.delete(recordTiles).where(inArray(recordTiles.recordId, recordIds));
    await executor.delete(records).where(eq(records.dataSetId, id));
  }
}

/** Returns the partial download of `entry.version`, or starts one. It discards any other. */
export async function preparePendingDataSet(
  executor: QueryExecutor,
  layer: AirspaceLayer,
  entry: ManifestEntry,
): Promise<DataSet> {
  const isPending = eq(dataSets.isCurrent, false);
  await deleteDataSets(executor, layer, isPending, ne(dataSets.version, entry.version));
  const [pendingDataSet] = await executor
    .select()
    .from(dataSets)
    .where(and(eq(dataSets.layer, layer), isPending));
  return (
    pendingDataSet ??
    executor
      .insert(dataSets)
      .values({ ...entry, layer })
      .returning()
      .get()
  );
}

export async function appendChunk(
  executor: QueryExecutor,
  dataSetId: number,
  chunkRecords: AirspaceRecord[],
): Promise<void> {
  const [lastRecord] = await executor.select({ id: max(records.id) }).from(records);
  const entries = chunkRecords.map((record, index) => ({
    id: (lastRecord?.id ?? 0) + 1 + index,
    bounds: computeRecordBounds(record),
    record,
  }));
  // `record` supplies the columns `kind`, `startsAt` and `endsAt`.
  const recordRows = entries.map(({ id, bounds, record }) => ({
    ...record,
    ...bounds,
    id,
    dataSetId,
    content: record,
  }));
  const tileRows = entries.flatMap(({ id, bounds }) => (bounds ? buildTileRows(id, bounds) : []));
  await replaceRows(executor, records, recordRows);
  await replaceRows(executor, recordTiles, tileRows);
  await executor
    .update(dataSets)
    .set({ storedChunkCount: sql`${dataSets.storedChunkCount} + 1` })
    .where(eq(dataSets.id, dataSetId));
}

/** Makes the data set the only one of its layer, with the given status. */
export async function activateDataSet(
  executor: QueryExecutor,
  { id, layer }: DataSet,
  { dataDate, checkedAt, source }: LayerStatus,
): Promise<void> {
  await deleteDataSets(executor, layer, ne(dataSets.id, id));
  await executor
    .update(dataSets)
    .set({ isCurrent: true, dataDate, checkedAt, source })
    .where(eq(dataSets.id, id));
}

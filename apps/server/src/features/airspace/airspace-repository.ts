import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import {
  airspaceChunkSchema,
  type ChunkAddress,
} from '@drone-pilot/domain/airspace/airspace-protocol';
import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import type { DataSource } from '@drone-pilot/domain/api/data-source';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { insertMissingRows } from '../../database/batch-statements';
import type { QueryExecutor } from '../../database/database';
import { airspaceChunks, airspaceDataSets, namedOutlines } from '../../database/schema/airspace';
import type { NamedOutline } from './normalization/record-collector';

export type DataSet = typeof airspaceDataSets.$inferSelect;

export function listDataSets(executor: QueryExecutor): Promise<DataSet[]> {
  return executor.select().from(airspaceDataSets);
}

export async function findDataSet(
  executor: QueryExecutor,
  layer: AirspaceLayer,
): Promise<DataSet | undefined> {
  const [dataSet] = await executor
    .select()
    .from(airspaceDataSets)
    .where(eq(airspaceDataSets.layer, layer));
  return dataSet;
}

/** Blocks other writers of `layer` until `transaction` ends, even if the layer has no row yet. */
export async function lockLayer(transaction: QueryExecutor, layer: AirspaceLayer): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`airspace:${layer}`}))`);
}

export async function replaceDataSet(
  transaction: QueryExecutor,
  dataSet: DataSet,
  chunkBodies: string[],
): Promise<void> {
  const { layer } = dataSet;
  await transaction.delete(airspaceDataSets).where(eq(airspaceDataSets.layer, layer));
  await transaction.insert(airspaceDataSets).values(dataSet);
  await transaction
    .insert(airspaceChunks)
    .values(chunkBodies.map((body, chunkIndex) => ({ layer, chunkIndex, body })));
}

export async function updateCheckedAt(
  executor: QueryExecutor,
  { layer, version }: DataSet,
  checkedAt: string,
): Promise<void> {
  await executor
    .update(airspaceDataSets)
    .set({ checkedAt })
    .where(and(eq(airspaceDataSets.layer, layer), eq(airspaceDataSets.version, version)));
}

export async function findChunk(
  executor: QueryExecutor,
  { layer, version, chunkIndex }: ChunkAddress,
): Promise<{ body: string; source: DataSource } | undefined> {
  const [chunk] = await executor
    .select({ body: airspaceChunks.body, source: airspaceDataSets.source })
    .from(airspaceChunks)
    .innerJoin(airspaceDataSets, eq(airspaceDataSets.layer, airspaceChunks.layer))
    .where(
      and(
        eq(airspaceChunks.layer, layer),
        eq(airspaceChunks.chunkIndex, chunkIndex),
        eq(airspaceDataSets.version, version),
      ),
    );
  return chunk;
}

export async function listRecords(
  executor: QueryExecutor,
  layer: AirspaceLayer,
): Promise<AirspaceRecord[]> {
  const chunks = await executor
    .select()
    .from(airspaceChunks)
    .where(eq(airspaceChunks.layer, layer))
    .orderBy(airspaceChunks.chunkIndex);
  return chunks.flatMap(({ body }) => airspaceChunkSchema.parse(JSON.parse(body)).records);
}

export function insertNamedOutlines(
  transaction: QueryExecutor,
  layer: AirspaceLayer,
  outlines: NamedOutline[],
): Promise<void> {
  const rows = outlines.map((outline) => ({ ...outline, layer }));
  return insertMissingRows(transaction, namedOutlines, rows);
}

export function listNamedOutlines(
  executor: QueryExecutor,
  areaKeys: string[],
): Promise<NamedOutline[]> {
  return executor.select().from(namedOutlines).where(inArray(namedOutlines.areaKey, areaKeys));
}

import { z } from 'zod';
import { AIRSPACE_LAYERS, layerStatusSchema } from './airspace-layer';
import { airspaceRecordSchema } from './airspace-record';

export const AIRSPACE_MANIFEST_PATH = '/airspace/layers';

const manifestEntrySchema = layerStatusSchema.extend({
  /** A hash of the layer's content. */
  version: z.string(),
  chunkCount: z.int().positive(),
});
export type ManifestEntry = z.infer<typeof manifestEntrySchema>;

/** Keyed by layer, without those that the server lacks. An app ignores a key that it does not know. */
export const airspaceManifestSchema = z.object({
  layers: z.record(z.string(), manifestEntrySchema),
});
export type AirspaceManifest = z.infer<typeof airspaceManifestSchema>;

export const chunkAddressSchema = z.object({
  layer: z.enum(AIRSPACE_LAYERS),
  version: z.hex().max(64),
  chunkIndex: z.coerce.number().pipe(z.int32().nonnegative()),
});
export type ChunkAddress = z.infer<typeof chunkAddressSchema>;

export const airspaceChunkSchema = z.object({ records: z.array(airspaceRecordSchema) });
export type AirspaceChunk = z.infer<typeof airspaceChunkSchema>;

export function getChunkPath({ layer, version, chunkIndex }: ChunkAddress): string {
  return `${AIRSPACE_MANIFEST_PATH}/${layer}/${version}/${chunkIndex}`;
}

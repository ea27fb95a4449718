import { z } from 'zod';
import { airspaceAreaSchema } from './airspace-area';
import { airfieldSchema, getCautionRadiusNm } from './airfield';
import { computeBounds, computeBoundsAround, type Bounds } from '../geometry/geometry';
import { computeRunBounds, gridRecordSchema } from './grid';
import { tfrSchema } from './tfr';
import { venueSchema } from './venue';

/**
 * The unit that the server sends and a device stores. An installed app rejects a chunk with a kind
 * that it does not know, so a new kind needs a new layer.
 */
export const airspaceRecordSchema = z.discriminatedUnion('kind', [
  gridRecordSchema,
  airspaceAreaSchema,
  venueSchema,
  airfieldSchema,
  z.object({ kind: z.literal('tfr'), tfr: tfrSchema }),
]);
export type AirspaceRecord = z.infer<typeof airspaceRecordSchema>;
export type AirspaceKind = AirspaceRecord['kind'];

/** Returns null for a TFR without geometry. */
export function computeRecordBounds(record: AirspaceRecord): Bounds | null {
  if (record.kind === 'grid') return computeRunBounds(record.runs);
  if (record.kind === 'airfield')
    return computeBoundsAround(record.position, getCautionRadiusNm(record));
  const areas = record.kind === 'tfr' ? record.tfr.areas : [record];
  return areas.length > 0 ? computeBounds(areas.map((area) => area.geometry)) : null;
}

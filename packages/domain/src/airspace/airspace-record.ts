import { z } from 'zod';
import { airspaceAreaSchema } from './airspace-area';
import type { AirspaceLayer } from './airspace-layer';
import { computeBounds, type Bounds } from '../geometry/geometry';
import { computeRunBounds, gridRecordSchema } from './grid';
import { tfrSchema } from './tfr';

/** The unit that the server sends and a device stores: a facility's grid, an area or a TFR. */
export const airspaceRecordSchema = z.discriminatedUnion('kind', [
  gridRecordSchema,
  airspaceAreaSchema,
  z.object({ kind: z.literal('tfr'), tfr: tfrSchema }),
]);
export type AirspaceRecord = z.infer<typeof airspaceRecordSchema>;
export type AirspaceKind = AirspaceRecord['kind'];

export const LAYER_BY_KIND: Record<AirspaceKind, AirspaceLayer> = {
  tfr: 'tfr',
  prohibited: 'special-use',
  restricted: 'special-use',
  security: 'security-restrictions',
  partTimeSecurity: 'security-restrictions-part-time',
  classB: 'class-airspace',
  classC: 'class-airspace',
  classD: 'class-airspace',
  classE2: 'class-airspace',
  grid: 'facility-map',
  stadium: 'stadiums',
  fria: 'fria',
};

/** Returns null for a TFR without geometry. */
export function computeRecordBounds(record: AirspaceRecord): Bounds | null {
  if (record.kind === 'grid') return computeRunBounds(record.runs);
  const areas = record.kind === 'tfr' ? record.tfr.areas : [record];
  return areas.length > 0 ? computeBounds(areas.map((area) => area.geometry)) : null;
}

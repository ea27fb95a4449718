import { z } from 'zod';
import { dataSourceSchema } from '../api/data-source';
import { calendarDateSchema, DAY_MS, getAgeMs, HOUR_MS, timestampSchema } from '../values/time';

/** In download order: a device gets the layers that forbid flight first. */
export const AIRSPACE_LAYERS = [
  'tfr',
  'special-use',
  'security-restrictions',
  'security-restrictions-part-time',
  'class-airspace',
  'facility-map',
  'stadiums',
  'stadium-events',
  'national-parks',
  'airports',
  'fria',
] as const;
export type AirspaceLayer = (typeof AIRSPACE_LAYERS)[number];

export const LAYER_LABELS: Record<AirspaceLayer, string> = {
  tfr: 'TFRs',
  'special-use': 'Prohibited and restricted areas',
  'security-restrictions': 'Security restrictions',
  'security-restrictions-part-time': 'Part-time security restrictions',
  'class-airspace': 'Controlled airspace',
  'facility-map': 'LAANC grid',
  stadiums: 'Stadiums',
  'stadium-events': 'Stadium events',
  'national-parks': 'National park land',
  airports: 'Airports and heliports',
  fria: 'FRIAs',
};

export const layerStatusSchema = z.object({
  /** The date on which the publisher last changed the data. */
  dataDate: calendarDateSchema,
  /** The time of the server's last successful read from the source. */
  checkedAt: timestampSchema,
  source: dataSourceSchema,
});
export type LayerStatus = z.infer<typeof layerStatusSchema>;

/** The status is null for a layer that is not loaded. */
export type LayerStatuses = Record<AirspaceLayer, LayerStatus | null>;

const MAX_FEED_AGES_MS: Partial<Record<AirspaceLayer, number>> = {
  tfr: HOUR_MS,
  'stadium-events': DAY_MS,
};
/** Half of the FAA's 56-day chart cycle. */
const MAX_CHARTED_LAYER_AGE_MS = 28 * DAY_MS;

export function isLayerStale(
  layer: AirspaceLayer,
  status: LayerStatus,
  currentTime: Date,
): boolean {
  const maxAgeMs = MAX_FEED_AGES_MS[layer] ?? MAX_CHARTED_LAYER_AGE_MS;
  return getAgeMs(status.checkedAt, currentTime) > maxAgeMs;
}

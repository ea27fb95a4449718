import { AIRSPACE_LAYERS } from '@drone-pilot/domain/airspace/airspace-layer';
import type { DataSource } from '@drone-pilot/domain/api/data-source';

/** The layers that the FAA publishes as GeoJSON. */
export const CHARTED_LAYERS = AIRSPACE_LAYERS.filter((layer) => layer !== 'tfr');
export type ChartedLayer = (typeof CHARTED_LAYERS)[number];

/** Unvalidated GeoJSON features with the FAA's property names. */
export type SourceFeatures = AsyncIterable<unknown> | Iterable<unknown>;

export interface AirspaceSource {
  dataSource: DataSource;
  /** Returns null if the source does not report the time. */
  fetchLastEditTime: (layer: ChartedLayer) => Promise<Date | null>;
  /** The iteration throws unless it delivers every feature of `layer`. */
  readFeatures: (layer: ChartedLayer) => SourceFeatures;
}

import { AIRSPACE_LAYERS } from '@drone-pilot/domain/airspace/airspace-layer';
import type { DataSource } from '@drone-pilot/domain/api/data-source';

/** The layers that are read feature by feature. */
export const CHARTED_LAYERS = AIRSPACE_LAYERS.filter((layer) => layer !== 'tfr');
export type ChartedLayer = (typeof CHARTED_LAYERS)[number];
export type ArcGisLayer = Exclude<ChartedLayer, 'airports'>;

/** Unvalidated GeoJSON features with the publisher's property names, or `Airfield` rows. */
export type SourceFeatures = AsyncIterable<unknown> | Iterable<unknown>;

export interface AirspaceSource<Layer = ChartedLayer> {
  dataSource: DataSource;
  /** Returns null if the source does not report the time. */
  fetchLastEditTime: (layer: Layer) => Promise<Date | null>;
  /** The iteration throws unless it delivers every feature of `layer`. */
  readFeatures: (layer: Layer) => SourceFeatures;
}

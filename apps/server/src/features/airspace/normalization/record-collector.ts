import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import type { Polygon } from 'geojson';

export interface NamedOutline {
  areaKey: string;
  geometry: Polygon;
}

export interface CollectedRecords {
  records: AirspaceRecord[];
  /** They locate NOTAMs on the server, and are not sent to devices. */
  namedOutlines?: NamedOutline[];
  /** The number of source features that `records` holds. */
  featureCount: number;
}

/** Converts a layer feature by feature, so that only the compact result stays in memory. */
export interface RecordCollector {
  /** Throws a ZodError for an invalid feature. */
  addFeature: (feature: unknown) => void;
  buildRecords: () => CollectedRecords;
}

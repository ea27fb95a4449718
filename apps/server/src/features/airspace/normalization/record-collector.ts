import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';

export interface CollectedRecords {
  records: AirspaceRecord[];
  /** The number of source features that `records` holds. */
  featureCount: number;
}

/** Converts a layer feature by feature, so that only the compact result stays in memory. */
export interface RecordCollector {
  /** Throws a ZodError for an invalid feature. */
  addFeature: (feature: unknown) => void;
  buildRecords: () => CollectedRecords;
}

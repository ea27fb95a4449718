import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import { getUtcDate } from '@drone-pilot/domain/values/time';
import type { Database } from '../../database/database';
import { findDataSet } from './airspace-repository';
import type { ChartedLayer } from './airspace-source';
import { AIRFIELD_DATA_DATE, listBundledAirfields } from './bundled-airfields';
import { reportProgress } from './feature-progress';
import { readGeoJsonFile } from './geojson-file';
import { normalizeLayer, type NormalizedLayer } from './normalization/normalize-layer';
import { publishDataSet } from './publish-data-set';

export interface ImportOptions {
  allowsShrinking?: boolean;
  onProgress?: (featureCount: number) => void;
}

/** Publishes `content` as live data that was read from its source at `readTime`, and returns it. */
export async function publishImport(
  database: Database,
  { layer, content, readTime }: { layer: AirspaceLayer; content: NormalizedLayer; readTime: Date },
  options?: ImportOptions,
): Promise<NormalizedLayer> {
  const { records, namedOutlines, featureCount, effectiveDate } = content;
  await publishDataSet(
    database,
    {
      layer,
      records,
      namedOutlines,
      featureCount,
      source: 'live',
      dataDate: effectiveDate ?? getUtcDate(readTime),
      checkedAt: readTime.toISOString(),
      sourceRevisions: {},
    },
    options,
  );
  return content;
}

/** Publishes an FAA GeoJSON export as live data. The file's modification time gives its age. */
export async function importLayerFile(
  database: Database,
  layer: ChartedLayer,
  path: string,
  options?: ImportOptions,
): Promise<NormalizedLayer> {
  const { mtime } = await stat(path);
  const features = reportProgress(readGeoJsonFile(path), options?.onProgress);
  const content = await normalizeLayer(layer, features);
  return publishImport(database, { layer, content, readTime: mtime }, options);
}

/** For a server with sample providers. One with the real providers publishes the list by itself. */
export async function importBundledAirfields(
  database: Database,
  currentTime: Date,
): Promise<NormalizedLayer> {
  const normalizedLayer = await normalizeLayer('airports', listBundledAirfields());
  const content = { ...normalizedLayer, effectiveDate: AIRFIELD_DATA_DATE };
  return publishImport(database, { layer: 'airports', content, readTime: currentTime });
}

/** Imports the bundled facility map, unless the file is absent or the database has a live grid. */
export async function loadSnapshotIfNeeded(
  database: Database,
  snapshotPath: string | null,
): Promise<void> {
  if (!snapshotPath || !existsSync(snapshotPath)) return;
  const current = await findDataSet(database, 'facility-map');
  if (current?.source !== 'live') await importLayerFile(database, 'facility-map', snapshotPath);
}

import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { getUtcDate } from '@drone-pilot/domain/values/time';
import type { Database } from '../../database/database';
import { findDataSet } from './airspace-repository';
import type { ChartedLayer } from './airspace-source';
import { reportProgress } from './feature-progress';
import { readGeoJsonFile } from './geojson-file';
import { normalizeLayer, type NormalizedLayer } from './normalization/normalize-layer';
import { publishDataSet } from './publish-data-set';

interface ImportOptions {
  allowsShrinking?: boolean;
  onProgress?: (featureCount: number) => void;
}

/** Publishes an FAA GeoJSON export as live data. The file's modification time gives its age. */
export async function importLayerFile(
  database: Database,
  layer: ChartedLayer,
  path: string,
  { allowsShrinking, onProgress }: ImportOptions = {},
): Promise<NormalizedLayer> {
  const { mtime } = await stat(path);
  const normalizedLayer = await normalizeLayer(
    layer,
    reportProgress(readGeoJsonFile(path), onProgress),
  );
  const { records, featureCount, effectiveDate } = normalizedLayer;
  await publishDataSet(
    database,
    {
      layer,
      records,
      featureCount,
      source: 'live',
      dataDate: effectiveDate ?? getUtcDate(mtime),
      checkedAt: mtime.toISOString(),
      sourceRevisions: {},
    },
    { allowsShrinking },
  );
  return normalizedLayer;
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

// Usage: npm run data:snapshot. Downloads the facility map that a release bundles.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { formatCount } from '@drone-pilot/domain/values/text';
import { reportProgress } from '../features/airspace/feature-progress';
import { writeGeoJsonFile } from '../features/airspace/geojson-file';
import { createArcGisSource } from '../providers/arcgis';

const SNAPSHOT_PATH = fileURLToPath(new URL('../../data/facility-map.geojson.gz', import.meta.url));

const source = createArcGisSource({ baseUrl: process.env.ARCGIS_BASE_URL });
const features = reportProgress(source.readFeatures('facility-map'), (cellCount) =>
  console.log(`Downloaded ${formatCount(cellCount, 'cell')}`),
);
await mkdir(dirname(SNAPSHOT_PATH), { recursive: true });
await writeGeoJsonFile(SNAPSHOT_PATH, features);
console.log(`Wrote ${SNAPSHOT_PATH}`);

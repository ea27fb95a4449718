import { parseArgs } from 'node:util';
import { AIRSPACE_LAYERS, type AirspaceLayer } from '@drone-pilot/domain/airspace/airspace-layer';
import { formatCount } from '@drone-pilot/domain/values/text';
import { connectDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrate-database';
import {
  importBundledAirfields,
  importLayerFile,
  type ImportOptions,
} from '../features/airspace/import-layer';
import type { NormalizedLayer } from '../features/airspace/normalization/normalize-layer';
import { importTfrDirectory } from './import-tfr-directory';

const USAGE = `Usage: DATABASE_URL=<url> npm run data:import -- <layer> <file> [--allow-shrinking]
  layer              ${AIRSPACE_LAYERS.join(', ')}
  file               an export, as .geojson or .geojson.gz; for tfr, a directory of detail XML files;
                     none for airports, which are bundled
  --allow-shrinking  replace the layer even if the file has far fewer features`;

function importLayer(
  database: Database,
  layer: AirspaceLayer,
  path: string,
  options: ImportOptions,
): Promise<NormalizedLayer> {
  if (layer === 'airports') return importBundledAirfields(database, new Date());
  if (layer === 'tfr') return importTfrDirectory(database, path, options);
  return importLayerFile(database, layer, path, options);
}

async function runImport(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'allow-shrinking': { type: 'boolean' } },
  });
  const [layerName, path = ''] = positionals;
  const layer = AIRSPACE_LAYERS.find((name) => name === layerName);
  const databaseUrl = process.env.DATABASE_URL;
  if (positionals.length !== (layer === 'airports' ? 1 : 2)) throw new Error(USAGE);
  if (!layer) throw new Error(`unknown layer ${layerName}\n${USAGE}`);
  if (!databaseUrl) throw new Error(`DATABASE_URL is not set\n${USAGE}`);

  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    const { featureCount, invalidFeatureCount } = await importLayer(database, layer, path, {
      allowsShrinking: values['allow-shrinking'],
      onProgress: (readCount) => console.log(`Read ${formatCount(readCount, 'feature')}`),
    });
    console.log(`Published ${layer} with ${formatCount(featureCount, 'feature')}`);
    if (invalidFeatureCount > 0)
      console.warn(`Skipped ${formatCount(invalidFeatureCount, 'invalid feature')}`);
  } finally {
    await database.$client.end();
  }
}

await runImport().catch((error: unknown) => {
  console.error((error instanceof Error && error.message) || error);
  process.exitCode = 1;
});

import { parseArgs } from 'node:util';
import { formatCount } from '@drone-pilot/domain/values/text';
import { connectDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate-database';
import { CHARTED_LAYERS } from '../features/airspace/airspace-source';
import { importLayerFile } from '../features/airspace/import-layer';

const USAGE = `Usage: DATABASE_URL=<url> npm run data:import -- <layer> <file> [--allow-shrinking]
  layer              ${CHARTED_LAYERS.join(', ')}
  file               an FAA export, as .geojson or .geojson.gz
  --allow-shrinking  replace the layer even if the file has far fewer features`;

async function runImport(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'allow-shrinking': { type: 'boolean' } },
  });
  const [layerName, path] = positionals;
  const layer = CHARTED_LAYERS.find((name) => name === layerName);
  const databaseUrl = process.env.DATABASE_URL;
  if (!path || positionals.length > 2) throw new Error(USAGE);
  if (!layer) throw new Error(`unknown layer ${layerName}\n${USAGE}`);
  if (!databaseUrl) throw new Error(`DATABASE_URL is not set\n${USAGE}`);

  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    const { featureCount, invalidFeatureCount } = await importLayerFile(database, layer, path, {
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

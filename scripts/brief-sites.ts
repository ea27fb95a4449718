import { readFile } from 'node:fs/promises';
import { downloadChangedLayers } from '@drone-pilot/local-store/airspace/airspace-download';
import { openAirspaceStore } from '@drone-pilot/local-store/airspace/airspace-store';
import { connectDatabase } from '@drone-pilot/server/database/database';
import { migrateDatabase } from '@drone-pilot/server/database/migrate-database';
import { openSqlJsConnection } from '@drone-pilot/test/support/sql-js-connection';
import { buildSiteReport, createDatabaseTransport } from './brief-sites/site-report';
import { parseSitesCsv } from './brief-sites/sites-csv';

const USAGE = `Usage: DATABASE_URL=<url> npm run --silent data:brief -- <sites.csv>
  sites.csv  the columns lat,lon,time; a time without an offset is UTC, and a blank one is now`;

async function printSiteReports(): Promise<void> {
  const [path, ...otherArguments] = process.argv.slice(2);
  const databaseUrl = process.env.DATABASE_URL;
  if (!path || otherArguments.length > 0) throw new Error(USAGE);
  if (!databaseUrl) throw new Error(`DATABASE_URL is not set\n${USAGE}`);

  const currentTime = new Date();
  const sites = parseSitesCsv(await readFile(path, 'utf8'), currentTime);
  const store = await openAirspaceStore(await openSqlJsConnection());
  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database);
    await downloadChangedLayers(store, createDatabaseTransport(database, currentTime));
  } finally {
    await database.$client.end();
  }
  for (const site of sites) {
    console.log(JSON.stringify(await buildSiteReport(store, site, currentTime)));
  }
}

await printSiteReports().catch((error: unknown) => {
  console.error((error instanceof Error && error.message) || error);
  process.exitCode = 1;
});

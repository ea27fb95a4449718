// The last step of a database restore. Run it before any server process starts. See docs/sync.md.
import { connectDatabase } from '../database/database';
import { rotateSyncEpoch } from '../features/sync/sync-head-repository';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  console.error('DATABASE_URL must be set to the URL of the restored database');
  process.exit(1);
}

const database = connectDatabase(databaseUrl);
try {
  console.log(`sync epoch is now ${await rotateSyncEpoch(database)}`);
} finally {
  await database.$client.end();
}

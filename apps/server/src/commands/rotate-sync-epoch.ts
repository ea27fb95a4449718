// The last step of a database restore. Run it before any server process starts.
// Usage: rotate-sync-epoch [LOG_FILE...]. See docs/deployment.md.
import { connectDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate-database';
import { readRestoreEvents } from '../features/restore/read-restore-events';
import { replayRestoreEvents } from '../features/restore/replay-restore-events';
import { rotateSyncEpoch } from '../features/sync/sync-head-repository';

const databaseUrl = process.env.DATABASE_URL;
if (!databaseUrl) {
  console.error('DATABASE_URL must be set to the URL of the restored database');
  process.exit(1);
}

const logPaths = process.argv.slice(2);
if (logPaths.length === 0) {
  console.warn('no LOG_FILE given: accounts and companies deleted after the backup exist again');
}
const events = await readRestoreEvents(logPaths);

const database = connectDatabase(databaseUrl);
try {
  // The backup can be from an earlier release.
  await migrateDatabase(database);
  await replayRestoreEvents(database, events);
  console.log(`replayed ${events.length} restore-event lines`);
  console.log(`sync epoch is now ${await rotateSyncEpoch(database)}`);
} finally {
  await database.$client.end();
}

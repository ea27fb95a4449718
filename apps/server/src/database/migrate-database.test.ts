import {
  createDatabaseIfMissing,
  dropDatabase,
} from '@drone-pilot/dev-server/database-administration';
import { generateTestDatabaseUrl } from '@drone-pilot/test/support/test-server';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from './database';
import { migrateDatabase } from './migrate-database';
import { syncEpochs } from './schema/sync';

it('migrates an empty database once when two pools start together', async () => {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const databases = [connectDatabase(databaseUrl), connectDatabase(databaseUrl)];
  onTestFinished(async () => {
    await Promise.all(databases.map((database) => database.$client.end()));
    await dropDatabase(databaseUrl);
  });

  await Promise.all(databases.map(migrateDatabase));

  expect(await databases[0].select().from(syncEpochs)).toHaveLength(1);
});

import {
  createDatabaseIfMissing,
  dropDatabase,
} from '@drone-pilot/dev-server/database-administration';
import { generateTestDatabaseUrl } from '@drone-pilot/test/support/database/test-database';
import { beforeEach, expect, it } from 'vitest';
import { connectDatabase } from './database';
import { openJobQueue } from './job-queue';
import { migrateDatabase } from './migrate-database';
import { syncEpochs } from './schema/sync';

let databases;
beforeEach(async () => {
  const databaseUrl = generateTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  databases = [connectDatabase(databaseUrl), connectDatabase(databaseUrl)];
  return async () => {
    await Promise.all(databases.map((database) => database.$client.end()));
    await dropDatabase(databaseUrl);
  };
});

it('migrates an empty database once when two pools start together', async () => {
  await Promise.all(databases.map(migrateDatabase));

  expect(await databases[0].select().from(syncEpochs)).toHaveLength(1);
});

it('installs the job queue when two pools start together', async () => {
  const results = await Promise.allSettled(
    databases.map(async (database) => (await openJobQueue(database)).stop()),
  );

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'fulfilled']);
});

import { randomUUID } from 'node:crypto';
import { createDevServer, type DevServerOptions } from '@drone-pilot/dev-server/create-dev-server';
import {
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '@drone-pilot/dev-server/database-administration';

export function generateTestDatabaseUrl() {
  const databaseName = `drone_pilot_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, databaseName);
}

/** Builds the real server, with fake providers, on a new database that `close` drops. */
export async function createTestServer(options: DevServerOptions = {}) {
  const databaseUrl = generateTestDatabaseUrl();
  const devServer = await createDevServer(databaseUrl, options);
  return {
    ...devServer,
    databaseUrl,
    async close() {
      await devServer.close();
      await dropDatabase(databaseUrl);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

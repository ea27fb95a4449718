import { createDevServer, type DevServerOptions } from '@drone-pilot/dev-server/create-dev-server';
import { dropDatabase } from '@drone-pilot/dev-server/database-administration';
import { createMigratedDatabase } from './test-database';

/** Builds the real server, with fake providers, on a new database that `close` drops. */
export async function createTestServer(options: DevServerOptions = {}) {
  const databaseUrl = await createMigratedDatabase();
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

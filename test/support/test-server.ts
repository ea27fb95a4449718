import { createDevServer, type DevServerOptions } from '@drone-pilot/dev-server/create-dev-server';
import { dropDatabase } from '@drone-pilot/dev-server/database-administration';
import { parseRestoreEvent } from '@drone-pilot/server/restore-events';
import { createMigratedDatabase } from './database/test-database';

/** Omits the restore events, which every log level writes. */
function printLogLine(line: string) {
  if (!parseRestoreEvent(line)) process.stdout.write(line);
}

/** Builds the real server, with fake providers, on a new database that `close` drops. */
export async function createTestServer(options: DevServerOptions = {}) {
  const databaseUrl = await createMigratedDatabase();
  const settings = { logStream: { write: printLogLine }, ...options.settings };
  const devServer = await createDevServer(databaseUrl, { ...options, settings });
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

import type { TestContext } from 'node:test';
import { synchronizeStore } from '@drone-pilot/local-store/sync/sync-engine';
import { startServerProcess } from '../support/server-process';

/** Starts a server process that is killed when the test ends. */
export async function startServer(testContext: TestContext, { databaseUrl }, variables = {}) {
  const server = await startServerProcess('test/support/serve-database.ts', {
    DATABASE_URL: databaseUrl,
    ...variables,
  });
  testContext.after(() => server.stopProcess('SIGKILL'));
  return server;
}

export function syncDevice({ user, store }, server) {
  return synchronizeStore({
    store,
    userId: user.userId,
    transport: user.createTransport(server.url),
  });
}

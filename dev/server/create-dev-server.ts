import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { createServer } from '@drone-pilot/server/create-server';
import { connectDatabase } from '@drone-pilot/server/database/database';
import { openJobQueue } from '@drone-pilot/server/database/job-queue';
import { migrateDatabase } from '@drone-pilot/server/database/migrate-database';
import type { ApiServer } from '@drone-pilot/server/http/api-server';
import type { ServerDependencies, ServerSettings } from '@drone-pilot/server/server-dependencies';
import { startJobs } from '@drone-pilot/server/start-jobs';
import { createDatabaseIfMissing } from './database-administration';
import { createFakeProviders } from './fakes/create-fake-providers';
import { FAKE_CHECKOUT_PATH, registerFakeCheckout } from './fakes/fake-checkout';

export interface DevServerOptions extends Partial<
  Omit<ServerDependencies, 'settings' | 'database'>
> {
  settings?: Partial<ServerSettings>;
}

interface DevServer extends ServerDependencies {
  /** Not yet listening. */
  server: ApiServer;
  startJobs: () => Promise<void>;
  close: () => Promise<void>;
}

/** Creates and migrates the database, and builds the server with a fake for each provider not given. */
export async function createDevServer(
  databaseUrl: string,
  options: DevServerOptions,
): Promise<DevServer> {
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);

  const clock = options.clock ?? { getCurrentTime: () => new Date() };
  const publicUrl = options.settings?.publicUrl ?? 'http://localhost';
  const settings: ServerSettings = {
    publicUrl,
    webAppUrl: publicUrl,
    webDirectory: null,
    privacyPolicyFilePath: fileURLToPath(new URL('../../docs/privacy.md', import.meta.url)),
    logLevel: 'warn',
    // Simulations and load tests exceed any limit that suits a pilot.
    requestLimitPerMinute: 10_000_000,
    trustedProxies: [],
    basemapOrigins: [],
    googleClientIds: { webClientId: 'fake-web-client' },
    supportEmail: 'support@example.com',
    checkoutUrl: publicUrl + FAKE_CHECKOUT_PATH,
    checkoutSecret: randomUUID(),
    facilityMapSnapshotPath: null,
    ...options.settings,
  };
  const jobQueue = await openJobQueue(database);
  const dependencies = {
    ...createFakeProviders(clock),
    ...options,
    settings,
    database,
    clock,
    jobQueue,
  };
  const server = await createServer(dependencies);
  registerFakeCheckout(server, dependencies);
  return {
    ...dependencies,
    server,
    startJobs: () => startJobs(dependencies, server.log),
    close: () => server.close(),
  };
}

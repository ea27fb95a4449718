import { createServer } from '@drone-pilot/server/create-server';
import { connectDatabase } from '@drone-pilot/server/database/database';
import { migrateDatabase } from '@drone-pilot/server/database/migrate-database';
import type { ApiServer } from '@drone-pilot/server/http/api-server';
import type { ServerDependencies, ServerSettings } from '@drone-pilot/server/server-dependencies';
import { createDatabaseIfMissing } from './database-administration';
import { createFakeProviders } from './fakes/create-fake-providers';

export interface DevServerOptions extends Partial<
  Omit<ServerDependencies, 'settings' | 'database'>
> {
  settings?: Partial<ServerSettings>;
}

export interface DevServer extends ServerDependencies {
  /** Not yet listening. */
  server: ApiServer;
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
    logLevel: 'warn',
    ...options.settings,
  };
  const dependencies = { ...createFakeProviders(), ...options, settings, database, clock };
  const server = await createServer(dependencies);
  return {
    ...dependencies,
    server,
    async close() {
      await server.close();
      await database.$client.end();
    },
  };
}

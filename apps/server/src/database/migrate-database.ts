import { fileURLToPath } from 'node:url';
import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { connectDatabase, type Database } from './database';
import { templates } from './schema/checklists';
import { syncEpochs } from './schema/sync';
import { runWithSchemaLock } from './schema-lock';

export const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('migrations', import.meta.url)),
};

/** Uses a pool without a query timeout, because a migration can rewrite a large table. */
async function applyMigrations({ url }: Database): Promise<void> {
  const database = connectDatabase(url, { queryTimeoutMs: 0 });
  await migrate(database, MIGRATION_CONFIG).finally(() => database.$client.end());
}

/** Applies pending migrations and inserts the built-in rows. */
export function migrateDatabase(database: Database): Promise<void> {
  return runWithSchemaLock(database, async () => {
    await applyMigrations(database);
    await database.insert(syncEpochs).values({}).onConflictDoNothing();
    await database
      .insert(templates)
      .values(DRONE_TYPES.map(getBuiltInTemplate))
      .onConflictDoNothing();
  });
}

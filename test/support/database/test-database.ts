import { hash, randomUUID } from 'node:crypto';
import {
  administerDatabase,
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  hasDatabase,
  replaceDatabaseName,
} from '@drone-pilot/dev-server/database-administration';
import { connectDatabase } from '@drone-pilot/server/database/database';
import { openJobQueue } from '@drone-pilot/server/database/job-queue';
import { MIGRATION_CONFIG } from '@drone-pilot/server/database/migrate-database';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import PgBoss from 'pg-boss';

function getDatabaseUrl(databaseName: string) {
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, databaseName);
}

export function generateTestDatabaseUrl() {
  return getDatabaseUrl(`drone_pilot_test_${randomUUID().replaceAll('-', '')}`);
}

/** Checkouts with different migrations get different templates on one PostgreSQL server. */
function computeTemplateName() {
  const schemaSources = [readMigrationFiles(MIGRATION_CONFIG), PgBoss.getConstructionPlans()];
  return `drone_pilot_template_${hash('sha256', JSON.stringify(schemaSources)).slice(0, 16)}`;
}

/** Omits the built-in rows, because the template's name does not depend on them. */
async function createDatabaseWithSchema(databaseUrl: string) {
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl);
  try {
    await migrate(database, MIGRATION_CONFIG);
    await (await openJobQueue(database)).stop();
  } finally {
    await database.$client.end();
  }
}

/** Returns the template's name. The rename is atomic, so an interrupted run leaves no partial template. */
function createTemplateIfMissing() {
  return administerDatabase(getDatabaseUrl(computeTemplateName()), async (client, templateName) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    if (!(await hasDatabase(client, templateName))) {
      const partialName = `${templateName}_partial`;
      await createDatabaseWithSchema(getDatabaseUrl(partialName));
      await client.query(`alter database ${partialName} rename to ${templateName}`);
    }
    return templateName;
  });
}

/** Clones a migrated template database, and returns the URL of the clone. */
export async function createMigratedDatabase() {
  const templateName = await createTemplateIfMissing();
  const databaseUrl = generateTestDatabaseUrl();
  await administerDatabase(databaseUrl, (client, databaseName) =>
    client.query(`create database ${databaseName} template ${templateName}`),
  );
  return databaseUrl;
}

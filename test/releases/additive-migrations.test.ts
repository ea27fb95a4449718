import airspaceMigrations from '../../packages/local-store/src/airspace/migrations/statements.json';
import accountMigrations from '../../packages/local-store/src/migrations/statements.json';
import { MIGRATION_CONFIG } from '@drone-pilot/server/database/migrate-database';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, it } from 'vitest';

const serverMigrations = readMigrationFiles(MIGRATION_CONFIG).map((migration) => migration.sql);

// Such a column fails only on a table that has rows, and the fixtures lack the newer tables.
it.each([
  ['account', accountMigrations],
  ['airspace', airspaceMigrations],
  ['server', serverMigrations],
])('adds no required column without a default to the %s database', (_title, migrations) => {
  const requiredColumns = migrations
    .flat()
    .filter((sql) => /alter table .* add .* not null/i.test(sql));
  expect(requiredColumns.filter((sql) => !/ (default|generated|check) /i.test(sql))).toEqual([]);
});

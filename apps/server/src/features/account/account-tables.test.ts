import { listTableNames } from '@drone-pilot/test/support/database/database-catalog';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { difference } from 'remeda';
import { afterAll, expect, it, onTestFinished } from 'vitest';

/** Add a table here only if none of its rows can be about a user. */
const TABLES_WITHOUT_USER_DATA = [
  'airspace_chunks',
  'airspace_data_sets',
  'deleted_account_ids',
  'deleted_account_tokens',
  'drizzle.__drizzle_migrations',
  'named_outlines',
  'notam_mirror_states',
  'notams',
  'pgboss.archive',
  'pgboss.job',
  'pgboss.queue',
  'pgboss.schedule',
  'pgboss.subscription',
  'pgboss.version',
  'sync_epochs',
  'templates',
  'upstream_request_slots',
  'upstream_responses',
];

/** `deleteUserRows` deletes from these tables explicitly. */
const EXPLICITLY_CLEARED_TABLES = ['rate_limits'];

/** `users` and each table whose every row depends on it through cascading, non-null foreign keys. */
const CASCADING_TABLES_QUERY = `
  with recursive cascading(oid) as (
    select 'users'::regclass::oid
    union
    select conrelid from pg_constraint join cascading on confrelid = cascading.oid
    where confdeltype = 'c' and not exists (
      select from pg_attribute where attrelid = conrelid and attnum = any(conkey) and not attnotnull))
  select oid::regclass::text as name from cascading`;

/** The columns that are named like a user ID but have no cascading foreign key. */
const UNLINKED_USER_COLUMNS_QUERY = `
  select attrelid::regclass::text as name
  from pg_attribute join pg_class on pg_class.oid = attrelid
  where relkind = 'r' and relnamespace = 'public'::regnamespace
    and attname ~ '(user|pilot|owner|member)_id$' and not exists (
      select from pg_constraint
      where conrelid = attrelid and attnum = any(conkey) and confdeltype = 'c')`;

const testServer = await createTestServer();
const pool = testServer.database.$client;
afterAll(testServer.close);

async function selectNames(query: string) {
  return (await pool.query<{ name: string }>(query)).rows.map((row) => row.name);
}

async function listUncoveredTables() {
  const cascadingTables = difference(
    await selectNames(CASCADING_TABLES_QUERY),
    await selectNames(UNLINKED_USER_COLUMNS_QUERY),
  );
  return difference(await listTableNames(testServer), [
    ...cascadingTables,
    ...EXPLICITLY_CLEARED_TABLES,
    ...TABLES_WITHOUT_USER_DATA,
  ]);
}

it('covers every table in account deletion', async () => {
  expect(await listUncoveredTables()).toEqual([]);
});

it.each([
  ['user_id uuid not null references users on delete cascade', false],
  ['company_id uuid not null references companies on delete cascade', false],
  ['email text', true],
  ['user_id uuid not null references users', true],
  ['user_id uuid references users on delete set null', true],
  ['company_id uuid not null references companies on delete cascade, pilot_id uuid', true],
])('reports a new table (%s) as uncovered: %s', async (columns, expectedIsUncovered) => {
  await pool.query(`create table new_table (${columns})`);
  onTestFinished(async () => void (await pool.query('drop table new_table')));
  expect((await listUncoveredTables()).includes('new_table')).toBe(expectedIsUncovered);
});

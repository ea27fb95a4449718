import type { TestServer } from '../test-server';

/** Returns the qualified name of every table in every schema, with partitions under their parent. */
export async function listTableNames({ database }: TestServer) {
  const { rows } = await database.$client.query<{ name: string }>(`
    select oid::regclass::text as name from pg_class
    where relkind in ('r', 'p') and not relispartition
      and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')
    order by name`);
  return rows.map((row) => row.name);
}

/** Returns the tables that have a row whose text contains one of `searchTerms`. */
export async function findTablesContaining(testServer: TestServer, searchTerms: string[]) {
  const patterns = searchTerms.map((term) => `%${term}%`);
  const matchingTableNames = [];
  for (const tableName of await listTableNames(testServer)) {
    const { rowCount } = await testServer.database.$client.query(
      `select from ${tableName} as candidate where candidate::text ilike any($1) limit 1`,
      [patterns],
    );
    if (rowCount) matchingTableNames.push(tableName);
  }
  return matchingTableNames;
}

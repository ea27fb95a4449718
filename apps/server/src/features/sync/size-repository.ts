import { MAX_PAGE_BYTES } from '@drone-pilot/domain/sync/size-limits';
import { sql, sum, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { cachePreparedQuery } from '../../database/prepared-query';
import { earlierVersions } from '../../database/schema/earlier-versions';
import { tombstones } from '../../database/schema/sync';
import { RECORD_TABLES } from './record-tables';

const VERSIONED_TABLES = [...Object.values(RECORD_TABLES), tombstones, earlierVersions];

function selectRowSizes(condition: SQL): SQL {
  const selections = VERSIONED_TABLES.map(
    (table) => sql`select version, byte_count from ${table} where ${condition}`,
  );
  return sql`(${sql.join(selections, sql` union all `)}) as row_sizes`;
}

const getPageEndQuery = cachePreparedQuery((executor) => {
  const rowSizes = selectRowSizes(sql`
    user_id = ${sql.placeholder('userId')}
    and version between ${sql.placeholder('firstVersion')} and ${sql.placeholder('lastVersion')}`);
  return executor
    .select({ version: sql<string | null>`min(version)` })
    .from(
      sql`(select version, sum(byte_count) over (order by version) as total from ${rowSizes}) as running_totals`,
    )
    .where(sql`total >= ${MAX_PAGE_BYTES}`)
    .prepare('find_page_end');
});

/** Returns the version at which the rows from `firstVersion` reach MAX_PAGE_BYTES, or `lastVersion`. */
export async function findPageEnd(
  executor: QueryExecutor,
  userId: string,
  firstVersion: number,
  lastVersion: number,
): Promise<number> {
  const [row] = await getPageEndQuery(executor).execute({ userId, firstVersion, lastVersion });
  return Number(row?.version ?? lastVersion);
}

export async function sumAccountBytes(executor: QueryExecutor, userId: string): Promise<number> {
  const [row] = await executor
    .select({ byteCount: sum(sql`byte_count`) })
    .from(selectRowSizes(sql`user_id = ${userId}`));
  return Number(row?.byteCount ?? 0);
}

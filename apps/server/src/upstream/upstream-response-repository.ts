import { eq, lt, lte } from 'drizzle-orm';
import type { Database } from '../database/database';
import { upstreamResponses } from '../database/schema/upstream';

export type UpstreamResponse = typeof upstreamResponses.$inferSelect;

export async function findUpstreamResponse(
  database: Database,
  key: string,
): Promise<UpstreamResponse | undefined> {
  const [row] = await database
    .select()
    .from(upstreamResponses)
    .where(eq(upstreamResponses.key, key));
  return row;
}

/** Returns the leased row, or undefined if another process has leased or refreshed `key` first. */
export async function acquireRefreshLease(
  database: Database,
  key: string,
  currentTime: Date,
  leaseExpiryTime: Date,
): Promise<UpstreamResponse | undefined> {
  const lease = { status: 'leased', refreshAt: leaseExpiryTime.toISOString() } as const;
  const [row] = await database
    .insert(upstreamResponses)
    .values({ key, ...lease })
    .onConflictDoUpdate({
      target: upstreamResponses.key,
      set: lease,
      setWhere: lte(upstreamResponses.refreshAt, currentTime.toISOString()),
    })
    .returning();
  return row;
}

export async function updateUpstreamResponse(
  database: Database,
  row: UpstreamResponse,
): Promise<void> {
  await database.update(upstreamResponses).set(row).where(eq(upstreamResponses.key, row.key));
}

export async function deleteUnusedResponses(database: Database, cutoffTime: Date): Promise<void> {
  await database
    .delete(upstreamResponses)
    .where(lt(upstreamResponses.refreshAt, cutoffTime.toISOString()));
}

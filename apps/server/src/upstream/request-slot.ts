import { lte, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { upstreamRequestSlots } from '../database/schema/upstream';

interface SlotRequest {
  provider: string;
  intervalMs: number;
  maxWaitMs: number;
}

/**
 * Reserves a request time that is at least `intervalMs` after the previous reservation of any
 * process, and returns the wait in ms. Rejects, reserving nothing, if the wait exceeds `maxWaitMs`.
 */
export async function reserveRequestSlot(
  database: Database,
  { provider, intervalMs, maxWaitMs }: SlotRequest,
  currentTime: Date,
): Promise<number> {
  const currentMs = currentTime.getTime();
  const { nextRequestAt } = upstreamRequestSlots;
  const [reservation] = await database
    .insert(upstreamRequestSlots)
    .values({ provider, nextRequestAt: new Date(currentMs + intervalMs).toISOString() })
    .onConflictDoUpdate({
      target: upstreamRequestSlots.provider,
      set: {
        nextRequestAt: sql`greatest(excluded.next_request_at, ${nextRequestAt} + ${intervalMs} * interval '1 millisecond')`,
      },
      setWhere: lte(nextRequestAt, new Date(currentMs + maxWaitMs).toISOString()),
    })
    .returning();
  if (!reservation) throw new Error(`no ${provider} request slot is free within ${maxWaitMs} ms`);
  return Date.parse(reservation.nextRequestAt) - intervalMs - currentMs;
}

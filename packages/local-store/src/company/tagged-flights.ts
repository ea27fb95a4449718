import type { TaggedFlight } from '@drone-pilot/domain/company/company-tag';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { logs } from '../schema/logs';

/** Lists the entries with the tag of `companyId`, newest first. `afterDate` is exclusive. */
export function listTaggedFlights(
  store: LocalStore,
  companyId: string,
  afterDate?: string,
): Promise<TaggedFlight[]> {
  return store.database.runQuery((executor) =>
    executor
      .select({ date: logs.date, locationName: logs.locationName })
      .from(logs)
      .where(and(eq(logs.companyId, companyId), afterDate ? gt(logs.date, afterDate) : undefined))
      .orderBy(desc(logs.date)),
  );
}

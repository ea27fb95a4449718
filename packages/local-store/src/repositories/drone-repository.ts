import { sql } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import type { LocalRecord } from '../records/record-tables';
import { drones } from '../schema/drones';

/** Lists the fleet, including retired drones, by nickname. */
export function listDrones(store: LocalStore): Promise<LocalRecord<'drone'>[]> {
  return store.database.runQuery((executor) =>
    executor
      .select()
      .from(drones)
      .orderBy(sql`${drones.nickname} collate nocase`),
  );
}

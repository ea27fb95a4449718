import { sortBatteries, type Battery } from '@drone-pilot/domain/batteries/battery';
import {
  EMPTY_BATTERY_STATISTICS,
  type BatteryStatistics,
  type BatteryWithStatistics,
} from '@drone-pilot/domain/batteries/battery-statistics';
import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import { and, desc, eq, max, ne, sql, type SQL } from 'drizzle-orm';
import { indexBy } from 'remeda';
import type { LocalStore } from '../local-store';
import { batteries } from '../schema/batteries';
import { logs } from '../schema/logs';

const HAS_BATTERY_USES = and(eq(logs.isSimulator, false), ne(logs.batteryUses, []));

/** Lists every battery, including retired ones, by name. */
export async function listBatteries(store: LocalStore): Promise<Battery[]> {
  return sortBatteries(
    await store.database.runQuery((executor) => executor.select().from(batteries)),
  );
}

/**
 * Sums the uses in the real entries that meet `entryCondition`, by battery ID. A use counts for no
 * more than its entry, which an app version without batteries can have shortened.
 */
async function sumBatteryUses(
  store: LocalStore,
  entryCondition?: SQL,
): Promise<Partial<Record<string, BatteryStatistics>>> {
  const id = sql<string>`battery_use.value ->> 'batteryId'`;
  const rows = await store.database.runQuery((executor) =>
    executor
      .select({
        id,
        flightCount: sql<number>`sum(min(battery_use.value ->> 'flightCount', ${logs.flightCount}))`,
        totalMinutes: sql<number>`sum(min(battery_use.value ->> 'minutes', ${logs.totalMinutes}))`,
        lastUseDate: max(logs.date),
      })
      .from(logs)
      .crossJoin(sql`json_each(${logs.batteryUses}) as battery_use`)
      .where(and(HAS_BATTERY_USES, entryCondition))
      .groupBy(id),
  );
  return indexBy(rows, (row) => row.id);
}

/** Like `listBatteries`, with the figures of each. */
export async function listBatteriesWithStatistics(
  store: LocalStore,
): Promise<BatteryWithStatistics[]> {
  const statisticsById = await sumBatteryUses(store);
  return (await listBatteries(store)).map((battery) => ({
    ...battery,
    ...(statisticsById[battery.id] ?? EMPTY_BATTERY_STATISTICS),
  }));
}

/** It parses only the entries that contain `batteryId`, so a write hardly waits behind it. */
export async function getBatteryStatistics(
  store: LocalStore,
  batteryId: string,
): Promise<BatteryStatistics> {
  const statisticsById = await sumBatteryUses(store, sql`instr(${logs.batteryUses}, ${batteryId})`);
  return statisticsById[batteryId] ?? EMPTY_BATTERY_STATISTICS;
}

/** Returns the newest real flight that names a battery: that of `droneId`, or of any drone if null. */
export async function findLastBatteryEntry(
  store: LocalStore,
  droneId: string | null,
): Promise<Pick<FlightLogFields, 'batteryUses' | 'flightCount'> | null> {
  const [entry] = await store.database.runQuery((executor) =>
    executor
      .select({ batteryUses: logs.batteryUses, flightCount: logs.flightCount })
      .from(logs)
      .where(and(HAS_BATTERY_USES, droneId ? eq(logs.droneId, droneId) : undefined))
      .orderBy(desc(logs.date), desc(logs.startTime), desc(logs.createdAt))
      .limit(1),
  );
  return entry ?? null;
}

import {
  listFittingBatteries,
  sortBatteries,
  type Battery,
} from '@drone-pilot/domain/batteries/battery';
import {
  EMPTY_BATTERY_STATISTICS,
  type BatteryStatistics,
  type BatteryWithStatistics,
} from '@drone-pilot/domain/batteries/battery-statistics';
import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import { and, desc, eq, inArray, max, ne, sql, type SQL } from 'drizzle-orm';
import { indexBy } from 'remeda';
import type { LocalStore } from '../local-store';
import { batteries } from '../schema/batteries';
import { logs } from '../schema/logs';

const HAS_BATTERY_USES = and(eq(logs.isSimulator, false), ne(logs.batteryUses, []));
const USED_BATTERY_ID = sql<string>`battery_use.value ->> 'batteryId'`;

type StatisticsById = Partial<Record<string, BatteryStatistics>>;

/** Lists every battery, including retired ones, by name. */
export async function listBatteries(store: LocalStore): Promise<Battery[]> {
  return sortBatteries(
    await store.database.runQuery((executor) => executor.select().from(batteries)),
  );
}

/**
 * Sums the uses in real entries that meet `condition`, by battery ID. A use counts for no
 * more than its entry, which an app version without batteries can have shortened.
 */
async function sumBatteryUses(store: LocalStore, condition?: SQL): Promise<StatisticsById> {
  const rows = await store.database.runQuery((executor) =>
    executor
      .select({
        id: USED_BATTERY_ID,
        flightCount: sql<number>`sum(min(battery_use.value ->> 'flightCount', ${logs.flightCount}))`,
        totalMinutes: sql<number>`sum(min(battery_use.value ->> 'minutes', ${logs.totalMinutes}))`,
        lastUseDate: max(logs.date),
      })
      .from(logs)
      .crossJoin(sql`json_each(${logs.batteryUses}) as battery_use`)
      .where(and(HAS_BATTERY_USES, condition))
      .groupBy(USED_BATTERY_ID),
  );
  return indexBy(rows, (row) => row.id);
}

function addStatistics(
  listedBatteries: Battery[],
  statisticsById: StatisticsById,
): BatteryWithStatistics[] {
  return listedBatteries.map((battery) => ({
    ...battery,
    ...(statisticsById[battery.id] ?? EMPTY_BATTERY_STATISTICS),
  }));
}

/** Like `listBatteries`, with the figures of each. */
export async function listBatteriesWithStatistics(
  store: LocalStore,
): Promise<BatteryWithStatistics[]> {
  return addStatistics(await listBatteries(store), await sumBatteryUses(store));
}

/** Lists the batteries in service that fit `droneId`, with the figures of each. */
export async function listDroneBatteries(
  store: LocalStore,
  droneId: string,
): Promise<BatteryWithStatistics[]> {
  const fittingBatteries = listFittingBatteries(await listBatteries(store), droneId);
  if (fittingBatteries.length === 0) return [];
  const condition = inArray(
    USED_BATTERY_ID,
    fittingBatteries.map(({ id }) => id),
  );
  return addStatistics(fittingBatteries, await sumBatteryUses(store, condition));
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

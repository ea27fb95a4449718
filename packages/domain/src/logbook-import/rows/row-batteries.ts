import { only, pick } from 'remeda';
import type { Battery } from '../../batteries/battery';
import { BATTERY_CELL_NAMES, parseBatteryCells } from '../../batteries/battery-cells';
import type { BatteryUse } from '../../batteries/battery-use';
import type { RowReader } from './row-reader';

/** A battery of another account is linked to the only one of `batteries` that has its name. */
function linkBattery(use: BatteryUse, batteries: Battery[]): BatteryUse {
  if (batteries.some(({ id }) => id === use.batteryId)) return use;
  const battery = only(
    batteries.filter(({ name }) => name.toLowerCase() === use.name.toLowerCase()),
  );
  return battery ? { ...use, batteryId: battery.id } : use;
}

export function readBatteryUses(
  { cells, unreadableCells }: RowReader,
  batteries: Battery[],
): BatteryUse[] {
  if (cells.batteryNames === undefined) return [];
  const uses = parseBatteryCells(cells);
  if (!uses) Object.assign(unreadableCells, pick(cells, BATTERY_CELL_NAMES));
  return (uses ?? []).map((use) => linkBattery(use, batteries));
}

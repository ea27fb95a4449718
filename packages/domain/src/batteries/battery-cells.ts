// A CSV row holds its batteries in four cells. Each is a list with one item for each battery.
import Papa from 'papaparse';
import { parseWholeNumber } from '../values/form';
import { batteryUsesSchema, type BatteryUse } from './battery-use';

const LIST_FORMAT = { delimiter: ';', newline: '\n' } as const;

export const BATTERY_CELL_NAMES = [
  'batteryNames',
  'batteryFlightCounts',
  'batteryMinutes',
  'batteryIds',
] as const;
export type BatteryCellName = (typeof BATTERY_CELL_NAMES)[number];

export function formatBatteryCell(uses: BatteryUse[], propertyName: keyof BatteryUse): string {
  return Papa.unparse([uses.map((use) => use[propertyName])], LIST_FORMAT);
}

function parseList(cell = ''): string[] {
  return Papa.parse<string[]>(cell, LIST_FORMAT).data.flat();
}

/** Returns null unless the four lists have equal lengths and valid items. */
export function parseBatteryCells(
  cells: Partial<Record<BatteryCellName, string>>,
): BatteryUse[] | null {
  const names = parseList(cells.batteryNames);
  const flightCounts = parseList(cells.batteryFlightCounts).map(parseWholeNumber);
  const minutes = parseList(cells.batteryMinutes).map(parseWholeNumber);
  const ids = parseList(cells.batteryIds).map((id) => id.trim().toLowerCase());
  if ([flightCounts, minutes, ids].some((list) => list.length !== names.length)) return null;

  const uses = names.map((name, index) => ({
    batteryId: ids[index],
    name,
    flightCount: flightCounts[index],
    minutes: minutes[index],
  }));
  return batteryUsesSchema.safeParse(uses).data ?? null;
}

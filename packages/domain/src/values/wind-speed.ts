export const WIND_UNITS = ['kt', 'mph'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export const WIND_UNIT_LABELS: Record<WindUnit, string> = { kt: 'Knots', mph: 'mph' };

export const MPH_PER_KNOT = 1852 / 1609.344;

/** Returns `speedKt` as a whole number of `unit`. */
export function convertWindSpeed(speedKt: number, unit: WindUnit): number {
  return Math.round(unit === 'mph' ? speedKt * MPH_PER_KNOT : speedKt);
}

/** Formats `speedKt` as "12 kt" or "14 mph". Use `formatWindLimit` for a drone's limit. */
export function formatWindSpeed(speedKt: number, unit: WindUnit): string {
  return `${convertWindSpeed(speedKt, unit)} ${unit}`;
}

import type { Position } from '../../values/position';

const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const HEMISPHERE_PATTERN = /^([\d.,]+)\s*°?\s*([nsew])$/i;

/** Accepts a decimal point or a decimal comma, and no thousands separator. */
export function parseNumberCell(cell: string): number | null {
  const text = cell.replace('\u2212', '-').replace(',', '.');
  return NUMBER_PATTERN.test(text) ? Number(text) : null;
}

/** Parses decimal degrees: `-122.375`, `-122.375°` or `122.375 W`. */
export function parseCoordinateCell(cell: string): number | null {
  const [, magnitude, hemisphere = ''] = HEMISPHERE_PATTERN.exec(cell) ?? [];
  if (magnitude === undefined) return parseNumberCell(cell.replace(/ ?°$/, ''));
  return parseNumberCell(/[sw]/i.test(hemisphere) ? `-${magnitude}` : magnitude);
}

/** Parses a latitude and a longitude in one cell: `37.6189,-122.375`. */
export function parsePositionCell(cell: string): Position | null {
  const parts = cell.split(/[,;/]/.test(cell) ? /[,;/]/ : /\s+/);
  const [lat = null, lon = null] = parts.map((part) => parseCoordinateCell(part.trim()));
  return parts.length === 2 && lat !== null && lon !== null ? { lat, lon } : null;
}

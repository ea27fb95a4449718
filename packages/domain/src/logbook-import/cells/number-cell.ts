import type { ZodType } from 'zod';
import { parseCoordinates } from '../../search/coordinates';
import { positionSchema, type Position } from '../../values/position';

type NumberParser = (cell: string) => number | null;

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

/** Parses a latitude and a longitude in one cell: `37.6189/-122.375`, or any form that the map's search accepts. */
export function parsePositionCell(cell: string): Position | null {
  const parts = cell.split(/[,;/]/.test(cell) ? /[,;/]/ : /\s+/);
  const [lat, lon, ...remainder] = parts.map((part) => parseCoordinateCell(part.trim()));
  const position = remainder.length === 0 ? positionSchema.safeParse({ lat, lon }).data : null;
  return position ?? parseCoordinates(cell);
}

/** Returns a parser that also rejects a number that `schema` does not accept. */
export function restrictParser(parseCell: NumberParser, schema: ZodType<number>): NumberParser {
  return (cell) => schema.safeParse(parseCell(cell)).data ?? null;
}

import { formatPosition, positionSchema, type Position } from '../values/position';
import type { Place } from './place';

const COORDINATES_PATTERN =
  /^([-+]?\d+(?:\.\d+)?)°?(?: ?([NS]))?[,\s]+([-+]?\d+(?:\.\d+)?)°?(?: ?([EW]))?$/;

export function createCoordinatesPlace(position: Position): Place {
  return { kind: 'coordinates', name: formatPosition(position), detail: 'Coordinates', position };
}

/** Parses decimal degrees, as "37.62, -122.38" or "37.62° N 122.38° W". Otherwise returns null. */
export function parseCoordinates(text: string): Position | null {
  const match = COORDINATES_PATTERN.exec(text.trim().toUpperCase().replaceAll('−', '-'));
  if (!match) return null;
  const [, lat, latHemisphere, lon, lonHemisphere] = match;
  const position = {
    lat: latHemisphere === 'S' ? -Math.abs(Number(lat)) : Number(lat),
    lon: lonHemisphere === 'W' ? -Math.abs(Number(lon)) : Number(lon),
  };
  return positionSchema.safeParse(position).data ?? null;
}

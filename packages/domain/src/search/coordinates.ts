import { formatPosition, type Position } from '../values/position';
import { parseCoordinatePair } from './coordinate-pair';
import { containsLink, parseMapLink } from './map-link';
import type { Place } from './place';

/** Decimal degrees inside a sentence. Other pairs of numbers there have fewer decimals. */
const EMBEDDED_PAIR_PATTERN = /-?\b\d\d\.\d{3,}[, ]+-\d{2,3}\.\d{3,}/;

export function createCoordinatesPlace(position: Position): Place {
  return { kind: 'coordinates', name: formatPosition(position), detail: 'Coordinates', position };
}

/** As `parseCoordinates`, with the result as a search result. */
export function parseCoordinatesPlace(text: string): Place | null {
  if (!containsLink(text)) {
    const [embeddedPair = ''] = EMBEDDED_PAIR_PATTERN.exec(text) ?? [];
    const position = parseCoordinatePair(text) ?? parseCoordinatePair(embeddedPair);
    return position && createCoordinatesPlace(position);
  }
  const link = parseMapLink(text);
  if (!link) return null;
  const place = createCoordinatesPlace(link.position);
  return link.isCamera
    ? { ...place, kind: 'mapCenter', detail: 'Center of the linked map' }
    : place;
}

/** Parses decimal degrees, degrees with minutes or seconds, or a map link. Otherwise returns null. */
export function parseCoordinates(text: string): Position | null {
  return parseCoordinatesPlace(text)?.position ?? null;
}

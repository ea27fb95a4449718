import type { Polygon } from 'geojson';
import { meanBy } from 'remeda';
import { findDistanceWithinNm } from '../geometry/geometry';
import { listNoticeCoordinates, parseNoticeShapes } from '../geometry/notice-shapes';
import { computeDistanceNm, type Position } from '../values/position';
import type { Circle, Notam } from './notam';

/** Matches "5NM RADIUS" and "2NM EITHER SIDE", but not the bearing in "(9.3NM SE MEM)". */
const EXTENT_PATTERN = /(\d*\.?\d+) ?(?:NMR?|NAUTICAL MILES?)\b(?! [NSEW]{1,3}\b)/g;
/** Matches "(2.5NM NE REI)". */
const BEARING_PATTERN = /(\d*\.?\d+) ?NM [NSEW]{1,3} (\w{3,4})\b/g;
/** Matches "SLI334007.3": 7.3 NM from SLI on its radial 334. */
const RADIAL_PATTERN = /\b([A-Z]{3})\d{3}(\d{3}(?:\.\d+)?)\b/g;
/** Matches "RADIUS OF L08". */
const CENTER_AIRPORT_PATTERN = /\bRADIUS OF (\w{3,4})\b/g;
const PART_MARKER_PATTERN = /(END )?PART \d+ OF \d+ /g;

/** An airspace notice is filed under an airport up to this far from its subject. */
const FILING_MARGIN_NM = 5;
/** A navaid is up to this far from the airport that has the same ID. */
const NAVAID_MARGIN_NM = 5;

export type AirportLookup = (locationId: string) => Position | undefined;

/** A point that a notice gives by its distance from an airport or navaid. */
interface Reference {
  id: string;
  offsetNm: number;
}

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Returns a circle that contains everything within `paddingNm` of `positions`. */
export function computeEnclosingCircle(positions: Position[], paddingNm: number): Circle | null {
  const [origin] = positions;
  if (!origin) return null;
  // Offsets from `origin` keep the mean correct across the antimeridian.
  const lonOffset = meanBy(positions, ({ lon }) => wrapLongitude(lon - origin.lon));
  const center = {
    lat: meanBy(positions, ({ lat }) => lat),
    lon: wrapLongitude(origin.lon + lonOffset),
  };
  const distancesNm = positions.map((position) => computeDistanceNm(center, position));
  return { center, radiusNm: Math.max(...distancesNm) + paddingNm };
}

function findMaxExtentNm(text: string): number {
  return Math.max(0, ...[...text.matchAll(EXTENT_PATTERN)].map(([, nm]) => Number(nm)));
}

/**
 * `area` encloses all coordinates in `text`, widened by its largest radius. `outlines` is set only
 * if `text` describes polygons and nothing else.
 */
export function findLocationInText(text: string): Pick<Notam, 'area' | 'outlines'> {
  const positions = listNoticeCoordinates(text);
  const extentNm = findMaxExtentNm(text);
  const area = computeEnclosingCircle(positions, extentNm);

  const rings = parseNoticeShapes(text.replace(PART_MARKER_PATTERN, ''))
    .filter((shape) => shape.type === 'polygon')
    .map((shape) => shape.points.map(({ lat, lon }) => [lon, lat]));
  const lons = positions.map(({ lon }) => lon);
  const crossesAntimeridian = Math.max(...lons) - Math.min(...lons) > 180;
  const isFullyOutlined =
    extentNm === 0 &&
    rings.flat().length === positions.length &&
    rings.every((ring) => ring.length >= 3);
  if (!area || !isFullyOutlined || crossesAntimeridian) return { area };
  return {
    area,
    outlines: rings.map((ring) => ({
      type: 'Polygon',
      coordinates: [[...ring, ...ring.slice(0, 1)]],
    })),
  };
}

function listReferences(text: string): Reference[] {
  return [
    ...[...text.matchAll(BEARING_PATTERN)].map(([, nm, id = '']) => ({ id, offsetNm: Number(nm) })),
    ...[...text.matchAll(RADIAL_PATTERN)].map(([, id = '', nm]) => ({ id, offsetNm: Number(nm) })),
    ...[...text.matchAll(CENTER_AIRPORT_PATTERN)].map(([, id = '']) => ({ id, offsetNm: 0 })),
  ];
}

/** Returns how far from the filing airport `locationId` the airspace in `text` can extend. */
export function computeFilingMarginNm(text: string, locationId: string): number {
  const offsetsNm = listReferences(text)
    .filter(({ id }) => id === locationId)
    .map(({ offsetNm }) => offsetNm);
  return Math.max(FILING_MARGIN_NM, ...offsetsNm) + findMaxExtentNm(text);
}

/** Locates `text` by the airports that it measures from. It has no area unless all are known. */
export function findReferencedArea(
  text: string,
  findAirport?: AirportLookup,
): Pick<Notam, 'filedArea' | 'referenceAirportId'> {
  const references = listReferences(text);
  const positions = references.flatMap(({ id }) => findAirport?.(id) ?? []);
  if (references.length === 0 || positions.length < references.length) return { filedArea: null };

  const maxOffsetNm = Math.max(...references.map(({ offsetNm }) => offsetNm));
  const marginNm = NAVAID_MARGIN_NM + maxOffsetNm + findMaxExtentNm(text);
  return {
    filedArea: computeEnclosingCircle(positions, marginNm),
    referenceAirportId: references[0]?.id,
  };
}

/** Locates `notam` by `outlines` from a map layer. Without any, it returns `notam` unchanged. */
export function applyOutlines(notam: Notam, outlines: Polygon[]): Notam {
  const vertices = outlines
    .flatMap(({ coordinates }) => coordinates.flat())
    .map(([lon = NaN, lat = NaN]) => ({ lat, lon }));
  const area = computeEnclosingCircle(vertices, 0);
  return area ? { ...notam, area, outlines } : notam;
}

/** Returns null for a notice without a location. */
export function getNotamCircle({ area, filedArea }: Notam): Circle | null {
  return area ?? filedArea;
}

/** Returns 0 inside the notice's area, and null for a notice without a location. */
export function computeNotamDistanceNm(notam: Notam, position: Position): number | null {
  if (notam.outlines) {
    return Math.min(
      ...notam.outlines.flatMap(
        (outline) => findDistanceWithinNm(position, outline, Infinity) ?? [],
      ),
    );
  }
  const circle = getNotamCircle(notam);
  return circle && Math.max(0, computeDistanceNm(position, circle.center) - circle.radiusNm);
}

/** A notice that is located only by its airport may apply anywhere in its `filedArea`. */
export function isNotamAtSite(notam: Notam, position: Position): boolean {
  return (computeNotamDistanceNm(notam, position) ?? Infinity) < 0.05;
}

export function describeNotamLocation(notam: Notam, position: Position): string {
  const distanceNm = computeNotamDistanceNm(notam, position);
  if (distanceNm === null) return 'location not given';
  if (!notam.area) return `near ${notam.referenceAirportId ?? notam.locationId}`;
  return isNotamAtSite(notam, position) ? 'at this site' : `${distanceNm.toFixed(1)} NM away`;
}

import type { Polygon } from 'geojson';
import {
  buildCircle,
  buildPolygon,
  computeBounds,
  listArcPositions,
  splitAtAntimeridian,
  type Bounds,
} from '../geometry/geometry';
import { parseNoticeCoordinate } from '../geometry/notice-shapes';
import { AREA_DEFAULTS, type AirspaceArea } from './airspace-area';

// The coordinates and radii are those of 14 CFR 93.335.

const CENTER = parseNoticeCoordinate('385134N0770211W');
const OUTER_RADIUS_NM = 30;

function buildFlightRestrictedZone(): Polygon {
  const northwest = parseNoticeCoordinate('385931N0771830W');
  const north = parseNoticeCoordinate('390628N0770432W');
  const northeast = parseNoticeCoordinate('390218N0765038W');
  const east = parseNoticeCoordinate('385901N0764832W');
  const west = parseNoticeCoordinate('385053N0771848W');
  return buildPolygon([
    ...listArcPositions(CENTER, 15, northwest, north),
    northeast,
    ...listArcPositions(CENTER, 13, east, west),
  ]);
}

/** These areas are set by regulation, so they belong to no layer and apply without any download. */
export const WASHINGTON_AREAS: AirspaceArea[] = [
  {
    ...AREA_DEFAULTS,
    kind: 'flightRestrictedZone',
    name: 'Washington Flight Restricted Zone',
    geometry: buildFlightRestrictedZone(),
  },
  {
    ...AREA_DEFAULTS,
    kind: 'specialFlightRules',
    name: 'Washington Special Flight Rules Area',
    geometry: buildCircle(CENTER, OUTER_RADIUS_NM),
  },
];

const EXTENT = computeBounds(WASHINGTON_AREAS.map((area) => area.geometry));

/** Returns both areas if `bounds` intersects their bounding box, and otherwise none. */
export function listWashingtonAreas(bounds: Bounds): AirspaceArea[] {
  const isVisible = splitAtAntimeridian(bounds).some(
    ({ west, south, east, north }) =>
      west <= EXTENT.east && east >= EXTENT.west && south <= EXTENT.north && north >= EXTENT.south,
  );
  return isVisible ? WASHINGTON_AREAS : [];
}

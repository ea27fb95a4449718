import type { Polygon } from 'geojson';
import { firstBy } from 'remeda';
import { computeBoundsAround, findDistanceWithinNm, type Bounds } from '../../geometry/geometry';
import { findInteriorPointWithin } from '../../geometry/interior-point';
import { computeMeanWidthDegrees } from '../../geometry/ring-width';
import { NM_PER_LATITUDE_DEGREE, type Position } from '../../values/position';
import {
  computeMinPolygonSpanDegrees,
  convertPointsToDegrees,
  type AreaProperties,
} from './viewport';

const TAP_TOLERANCE_POINTS = 12;
/** A TFR's dot is the largest and is drawn on top, so it hides other dots within this radius. */
const TFR_MARKER_RADIUS_POINTS = 5;

export interface MapTap {
  position: Position;
  zoom: number;
}

/** An area that the map draws, with its unsimplified outline. */
export interface ExactArea {
  geometry: Polygon;
  properties: AreaProperties;
}

function convertPointsToNm(sizePoints: number, { position, zoom }: MapTap): number {
  const nmPerLongitudeDegree = NM_PER_LATITUDE_DEGREE * Math.cos((position.lat * Math.PI) / 180);
  return convertPointsToDegrees(sizePoints, zoom) * nmPerLongitudeDegree;
}

export function computeTapBounds(tap: MapTap): Bounds {
  return computeBoundsAround(tap.position, convertPointsToNm(TAP_TOLERANCE_POINTS, tap));
}

/** Returns a point in the nearest area that is too narrow for a finger, or else the tap's own. */
export function snapTapPosition(tap: MapTap, areas: ExactArea[]): Position {
  const toleranceNm = convertPointsToNm(TAP_TOLERANCE_POINTS, tap);
  const maxWidthDegrees = computeMinPolygonSpanDegrees(tap.zoom);
  const targets = areas
    .filter(
      ({ geometry }) => computeMeanWidthDegrees(geometry.coordinates[0] ?? []) < maxWidthDegrees,
    )
    .flatMap((area) => {
      const distanceNm = findDistanceWithinNm(tap.position, area.geometry, toleranceNm);
      return distanceNm === null ? [] : { ...area, distanceNm };
    });

  const tfrRadiusNm = convertPointsToNm(TFR_MARKER_RADIUS_POINTS, tap);
  const target = firstBy(targets, ({ properties, distanceNm }) =>
    properties.kind === 'tfr' ? distanceNm - tfrRadiusNm : distanceNm,
  );
  if (!target || target.distanceNm === 0) return tap.position;
  return findInteriorPointWithin(target.geometry, computeTapBounds(tap)) ?? tap.position;
}

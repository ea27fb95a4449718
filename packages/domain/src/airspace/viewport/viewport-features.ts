import type { Polygon } from 'geojson';
import { getCautionRadiusNm, type Airfield } from '../airfield';
import { isVesselStandoffArea, isWithinPeriod } from '../airspace-area';
import type { AirspaceRecord } from '../airspace-record';
import { classifyFloor, SURFACE, type Altitude } from '../altitude';
import { buildCenterPoint } from '../../geometry/geojson-features';
import { buildCircle, computeBounds, computeCenter } from '../../geometry/geometry';
import { generateGridFeatures } from './grid-features';
import { computeMeanWidthDegrees } from '../../geometry/ring-width';
import { simplifyPolygon } from '../../geometry/simplify-polygon';
import { listRestrictedAreas, type TfrArea } from '../tfr';
import { getScheduleStatus } from '../tfr-schedule';
import type { Venue } from '../venue';
import {
  computeMinPolygonSpanDegrees,
  convertPointsToDegrees,
  type MarkerProperties,
  type Viewport,
  type ViewportFeature,
} from './viewport';

const OUTLINE_TOLERANCE_POINTS = 1;

/** An inactive restriction is drawn in another style. A FRIA outside its term is not drawn. */
export function isDrawn({ kind, isActive }: MarkerProperties): boolean {
  return isActive || kind !== 'fria';
}

/** MapLibre drops a polygon of almost no area, however long, so a narrow strip also gets a line. */
function buildAreaFeatures(
  { geometry, floor }: { geometry: Polygon; floor: Altitude },
  markerProperties: MarkerProperties,
  zoom: number,
): ViewportFeature[] {
  const toleranceDegrees = convertPointsToDegrees(OUTLINE_TOLERANCE_POINTS, zoom);
  const polygon = simplifyPolygon(geometry, toleranceDegrees);
  const [outerRing = []] = polygon.coordinates;
  const line = { type: 'LineString', coordinates: outerRing } as const;
  const shapes =
    computeMeanWidthDegrees(outerRing) < toleranceDegrees ? [polygon, line] : [polygon];
  const properties = {
    ...markerProperties,
    floorClass: classifyFloor(floor, computeCenter(polygon)),
  };
  return shapes.map((shape) => ({ role: 'area', geometry: shape, properties }));
}

/** An area that is too small to see becomes a marker. */
function buildAreaOrMarker(
  area: TfrArea | Venue,
  properties: MarkerProperties,
  zoom: number,
): ViewportFeature[] {
  const bounds = computeBounds([area.geometry]);
  const spanDegrees = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  return spanDegrees >= computeMinPolygonSpanDegrees(zoom)
    ? buildAreaFeatures(area, properties, zoom)
    : [{ role: 'marker', geometry: buildCenterPoint(bounds), properties }];
}

function buildTfrFeatures(area: TfrArea, zoom: number, currentTime: Date): ViewportFeature[] {
  const status = getScheduleStatus(area.schedules, currentTime);
  if (status === 'expired') return [];
  return buildAreaOrMarker(area, { kind: 'tfr', isActive: status === 'active' }, zoom);
}

/** A venue is drawn only during an event. At other times its stadium's ring is on the map. */
function buildVenueFeatures(venue: Venue, zoom: number, currentTime: Date): ViewportFeature[] {
  const isActive = venue.events.some(
    (event) => event.isTimeAnnounced && isWithinPeriod(event, currentTime),
  );
  return isActive ? buildAreaOrMarker(venue, { kind: 'venue', isActive }, zoom) : [];
}

function buildAirfieldFeatures(airfield: Airfield, zoom: number): ViewportFeature[] {
  const { lat, lon } = airfield.position;
  const properties = { kind: 'airfield', isActive: true } as const;
  const geometry = buildCircle(airfield.position, getCautionRadiusNm(airfield));
  return [
    { role: 'marker', geometry: { type: 'Point', coordinates: [lon, lat] }, properties },
    ...buildAreaFeatures({ geometry, floor: SURFACE }, properties, zoom),
  ];
}

/** Yields the map features of a record whose content was read. */
export function* generateRecordFeatures(
  record: AirspaceRecord,
  viewport: Viewport,
  currentTime: Date,
): Generator<ViewportFeature> {
  if (record.kind === 'grid') {
    yield* generateGridFeatures(record, viewport);
  } else if (record.kind === 'tfr') {
    for (const area of listRestrictedAreas(record.tfr)) {
      yield* buildTfrFeatures(area, viewport.zoom, currentTime);
    }
  } else if (record.kind === 'venue') {
    yield* buildVenueFeatures(record, viewport.zoom, currentTime);
  } else if (record.kind === 'airfield') {
    yield* buildAirfieldFeatures(record, viewport.zoom);
  } else {
    const isActive = isWithinPeriod(record, currentTime) && !isVesselStandoffArea(record);
    const properties = { kind: record.kind, isActive };
    if (isDrawn(properties)) yield* buildAreaFeatures(record, properties, viewport.zoom);
  }
}

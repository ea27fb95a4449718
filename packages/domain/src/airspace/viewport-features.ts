import type { Polygon } from 'geojson';
import { isWithinPeriod } from './airspace-area';
import { LAYER_BY_KIND } from './airspace-record';
import { classifyFloor, type Altitude } from './altitude';
import { buildCenterPoint, buildCollection, buildFeature } from './geojson-features';
import { computeBounds, type Bounds } from './geometry';
import { buildGridFeatures } from './grid-features';
import type { Tfr } from './tfr';
import { getScheduleStatus } from './tfr-schedule';
import {
  computeMinPolygonSpanDegrees,
  type MarkerProperties,
  type RecordSummary,
  type Viewport,
  type ViewportFeatures,
} from './viewport';

interface MapShape {
  properties: MarkerProperties;
  bounds: Bounds;
  /** Null if the record was not read. */
  area: { geometry: Polygon; floor: Altitude } | null;
}

function listTfrShapes(tfr: Tfr, currentTime: Date): MapShape[] {
  return tfr.areas.flatMap((area): MapShape[] => {
    const status = getScheduleStatus(area.schedules, currentTime);
    if (status === 'expired') return [];
    const properties = { kind: 'tfr', layer: 'tfr', isActive: status === 'active' } as const;
    return [{ properties, bounds: computeBounds([area.geometry]), area }];
  });
}

function listShapes(summary: RecordSummary, currentTime: Date): MapShape[] {
  const { kind, bounds, record } = summary;
  if (record?.kind === 'grid') return [];
  if (record?.kind === 'tfr') return listTfrShapes(record.tfr, currentTime);
  const isActive = isWithinPeriod(summary, currentTime);
  if (kind === 'fria' && !isActive) return [];
  return [{ properties: { kind, layer: LAYER_BY_KIND[kind], isActive }, bounds, area: record }];
}

/** Builds the map's GeoJSON. Whatever is too small to see as a polygon gets a marker. */
export function buildViewportFeatures(
  summaries: RecordSummary[],
  viewport: Viewport,
  currentTime: Date,
): ViewportFeatures {
  const minSpanDegrees = computeMinPolygonSpanDegrees(viewport.zoom);
  const gridRecords = summaries.flatMap(({ record }) => (record?.kind === 'grid' ? [record] : []));
  const shapes = summaries.flatMap((summary) => listShapes(summary, currentTime));

  const areas = shapes.flatMap(({ area, properties }) =>
    area
      ? [buildFeature(area.geometry, { ...properties, floorClass: classifyFloor(area.floor) })]
      : [],
  );
  const markers = shapes.flatMap(({ area, bounds, properties }) => {
    const spanDegrees = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
    return area && spanDegrees >= minSpanDegrees
      ? []
      : [buildFeature(buildCenterPoint(bounds), properties)];
  });
  return {
    ...buildGridFeatures(gridRecords, viewport),
    areas: buildCollection(areas),
    markers: buildCollection(markers),
  };
}

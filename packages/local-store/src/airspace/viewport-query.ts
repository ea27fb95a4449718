import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import {
  AIRFIELD_CIRCLE_MIN_ZOOM,
  AIRFIELD_MIN_ZOOM,
  computeMinPolygonSpanDegrees,
  convertPointsToDegrees,
  GRID_MIN_ZOOM,
  type MarkerProperties,
  type Viewport,
  type ViewportFeature,
} from '@drone-pilot/domain/airspace/viewport/viewport';
import {
  generateRecordFeatures,
  isDrawn,
} from '@drone-pilot/domain/airspace/viewport/viewport-features';
import { listWashingtonAreas } from '@drone-pilot/domain/airspace/washington-areas';
import { and, ne, not, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../sqlite/local-database';
import { records } from './airspace-schema';
import type { AirspaceStore } from './airspace-store';
import { IS_CURRENT_RECORD } from './data-set-repository';
import { buildIntersectionCondition } from './spatial-index';

/** The diameter of the smallest marker, so that only markers that would touch are merged. */
const CLUSTER_SIZE_POINTS = 3;

interface MarkerRow extends MarkerProperties {
  /** The coordinates of a MultiPoint. */
  coordinatesJson: string;
}

export function buildVisibilityCondition({ bounds, zoom }: Viewport): SQL | undefined {
  const zoomCondition = zoom < AIRFIELD_MIN_ZOOM ? ne(records.kind, 'airfield') : undefined;
  return and(buildIntersectionCondition(bounds), IS_CURRENT_RECORD, zoomCondition);
}

/** Selects the records that need more than a marker at `zoom`, or whose status is in their content. */
function buildContentCondition(zoom: number): SQL {
  const { kind, west, south, east, north } = records;
  return sql`case ${kind}
    when 'tfr' then 1
    when 'venue' then 1
    when 'airfield' then ${zoom} >= ${AIRFIELD_CIRCLE_MIN_ZOOM}
    when 'grid' then ${zoom} >= ${GRID_MIN_ZOOM}
    else max(${east} - ${west}, ${north} - ${south}) >= ${computeMinPolygonSpanDegrees(zoom)} end`;
}

/** The SQL equivalent of `isWithinPeriod`. */
function buildPeriodCondition(time: Date): SQL {
  const { startsAt, endsAt } = records;
  const julianDay = sql`julianday(${time.toISOString()})`;
  return sql`(${startsAt} is null or julianday(${startsAt}) <= ${julianDay})
    and (${endsAt} is null or ${julianDay} <= julianday(${endsAt}))`;
}

/** Returns one row for each kind and status. A marker merges only with those of its own row. */
function selectMarkerRows(
  executor: QueryExecutor,
  viewport: Viewport,
  currentTime: Date,
): Promise<MarkerRow[]> {
  const { zoom } = viewport;
  const lon = sql`(${records.west} + ${records.east}) / 2`;
  const lat = sql`(${records.south} + ${records.north}) / 2`;
  const clusterDegrees = convertPointsToDegrees(CLUSTER_SIZE_POINTS, zoom);
  const clusters = executor
    .select({
      kind: records.kind,
      isActive: buildPeriodCondition(currentTime).mapWith(Boolean).as('is_active'),
      lon: sql`round(avg(${lon}), 5)`.as('lon'),
      lat: sql`round(avg(${lat}), 5)`.as('lat'),
    })
    .from(records)
    .where(and(buildVisibilityCondition(viewport), not(buildContentCondition(zoom))))
    .groupBy(({ kind, isActive }) => [
      sql`round(${lon} / ${clusterDegrees})`,
      sql`round(${lat} / ${clusterDegrees})`,
      kind,
      isActive,
    ])
    .as('clusters');
  return executor
    .select({
      kind: clusters.kind,
      isActive: clusters.isActive,
      coordinatesJson: sql<string>`json_group_array(json_array(${clusters.lon}, ${clusters.lat}))`,
    })
    .from(clusters)
    .groupBy(({ kind, isActive }) => [kind, isActive]);
}

/** Returns the content as text, because Drizzle would parse all rows in one synchronous step. */
function selectContentRows(
  executor: QueryExecutor,
  viewport: Viewport,
): Promise<{ recordJson: string }[]> {
  return executor
    .select({ recordJson: sql<string>`${records.content}` })
    .from(records)
    .where(and(buildVisibilityCondition(viewport), buildContentCondition(viewport.zoom)));
}

/**
 * Returns the map features in `viewport`. Whatever is too small to see as a polygon gets a marker.
 * The iterator parses and builds on demand, so the caller can spread that work over several frames.
 * Its rows are already read, so a download in the meantime cannot remove any of them.
 */
export async function getViewportFeatures(
  { database }: AirspaceStore,
  viewport: Viewport,
  currentTime: Date,
): Promise<Generator<ViewportFeature>> {
  const { markerRows, contentRows } = await database.runQuery(async (executor) => ({
    markerRows: await selectMarkerRows(executor, viewport, currentTime),
    contentRows: await selectContentRows(executor, viewport),
  }));

  function* generateFeatures(): Generator<ViewportFeature> {
    for (const { coordinatesJson, ...properties } of markerRows.filter(isDrawn)) {
      const coordinates = JSON.parse(coordinatesJson) as number[][];
      yield { role: 'marker', geometry: { type: 'MultiPoint', coordinates }, properties };
    }
    for (const area of listWashingtonAreas(viewport.bounds)) {
      yield* generateRecordFeatures(area, viewport, currentTime);
    }
    for (const { recordJson } of contentRows) {
      const record = JSON.parse(recordJson) as AirspaceRecord;
      yield* generateRecordFeatures(record, viewport, currentTime);
    }
  }
  return generateFeatures();
}

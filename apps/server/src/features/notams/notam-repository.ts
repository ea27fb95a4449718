import { computeBoundsAround, type Bounds } from '@drone-pilot/domain/geometry/geometry';
import type { NotamRecord } from '@drone-pilot/domain/notams/nms-record';
import type { Circle, Notam } from '@drone-pilot/domain/notams/notam';
import { getNotamCircle } from '@drone-pilot/domain/notams/notam-location';
import type { Position } from '@drone-pilot/domain/values/position';
import { and, eq, inArray, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import { insertMissingRows } from '../../database/batch-statements';
import type { QueryExecutor } from '../../database/database';
import { notams } from '../../database/schema/notams';

/** The expression of `notams_bounds_index`. */
const BOUNDS = sql`box(point(west, south), point(east, north))`;

/** This many airport notices span several airports, even where the notices are densest. */
const REGION_SAMPLE_SIZE = 500;

/** A box that would cross the antimeridian spans all longitudes instead. */
function computeCircleBounds({ center, radiusNm }: Circle): Bounds {
  const bounds = computeBoundsAround(center, radiusNm);
  return bounds.west < -180 || bounds.east > 180 ? { ...bounds, west: -180, east: 180 } : bounds;
}

/** Skips each record whose ID is already stored. A canceled record becomes a tombstone. */
export function insertMissingNotams(
  executor: QueryExecutor,
  records: NotamRecord[],
  pulledAt: string,
): Promise<void> {
  const rows = records.map(({ notam, isCanceled, centerId }): typeof notams.$inferInsert => {
    const { id, locationId, number } = notam;
    const circle = getNotamCircle(notam);
    const bounds = circle && computeCircleBounds(circle);
    return {
      id,
      locationId,
      number,
      centerId,
      ...bounds,
      notam: isCanceled ? null : notam,
      pulledAt,
    };
  });
  return insertMissingRows(executor, notams, rows);
}

/** With `pulledBefore`, it keeps the rows that were pulled since then. */
export async function deleteNotamsById(
  executor: QueryExecutor,
  ids: string[],
  pulledBefore?: string,
): Promise<void> {
  await executor
    .delete(notams)
    .where(
      and(inArray(notams.id, ids), pulledBefore ? lt(notams.pulledAt, pulledBefore) : undefined),
    );
}

/** Deletes all rows if `pulledBefore` is null. */
export async function deleteOldNotams(
  executor: QueryExecutor,
  pulledBefore: string | null,
): Promise<void> {
  await executor.delete(notams).where(pulledBefore ? lt(notams.pulledAt, pulledBefore) : undefined);
}

export async function cancelNotam(
  executor: QueryExecutor,
  { locationId, number }: Pick<Notam, 'locationId' | 'number'>,
  pulledAt: string,
): Promise<void> {
  await executor
    .update(notams)
    .set({ notam: null, pulledAt })
    .where(and(eq(notams.locationId, locationId), eq(notams.number, number)));
}

async function listNotams(executor: QueryExecutor, condition: SQL | undefined): Promise<Notam[]> {
  const rows = await executor
    .select({ notam: notams.notam })
    .from(notams)
    .where(condition)
    .orderBy(notams.id);
  return rows.flatMap(({ notam }) => notam ?? []);
}

/** Returns the notices whose bounding box overlaps that of `area`. */
export function listOverlappingNotams(executor: QueryExecutor, area: Circle): Promise<Notam[]> {
  const { west, south, east, north } = computeCircleBounds(area);
  return listNotams(
    executor,
    sql`${BOUNDS} && box(point(${west}, ${south}), point(${east}, ${north}))`,
  );
}

/**
 * Returns the notices without a location that are nationwide or belong to an en route center around
 * `position`. The service has no center boundaries, but each airport's notices name their center.
 */
export function listUnlocatedNotams(
  executor: QueryExecutor,
  { lat, lon }: Position,
): Promise<Notam[]> {
  const nearbyCenterIds = executor
    .select({ centerId: notams.centerId })
    .from(notams)
    .where(ne(notams.centerId, notams.locationId))
    .orderBy(sql`${BOUNDS} <-> point(${lon}, ${lat})`)
    .limit(REGION_SAMPLE_SIZE);
  return listNotams(
    executor,
    and(
      isNull(notams.west),
      or(isNull(notams.centerId), inArray(notams.centerId, nearbyCenterIds)),
    ),
  );
}

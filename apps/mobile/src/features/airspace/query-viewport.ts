import type { Bounds } from '@drone-pilot/domain/geometry/geometry';
import {
  convertPointsToDegrees,
  type Viewport,
} from '@drone-pilot/domain/airspace/viewport/viewport';

const QUERY_MARGIN_POINTS = 192;
/** A new query starts once less than this is left of the margin on any side. */
const MIN_MARGIN_POINTS = 64;

function addMargin({ bounds, zoom }: Viewport, marginPoints: number): Bounds {
  const marginDegrees = convertPointsToDegrees(marginPoints, zoom);
  const west = bounds.west - marginDegrees;
  const east = bounds.east + marginDegrees;
  const crossesAntimeridian = west < -180 || east > 180 || bounds.west > bounds.east;
  return {
    ...(crossesAntimeridian ? { west: -180, east: 180 } : { west, east }),
    south: Math.max(bounds.south - marginDegrees, -90),
    north: Math.min(bounds.north + marginDegrees, 90),
  };
}

function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    outer.west <= inner.west &&
    outer.south <= inner.south &&
    outer.east >= inner.east &&
    outer.north >= inner.north
  );
}

/**
 * Returns the viewport to read features for: `visibleViewport` with a margin, at an integer zoom.
 * It returns `currentViewport` while that still suffices, so that a short pan needs no new query.
 */
export function computeQueryViewport(
  visibleViewport: Viewport,
  currentViewport: Viewport | null = null,
): Viewport {
  const zoom = Math.floor(visibleViewport.zoom);
  const isReusable =
    currentViewport?.zoom === zoom &&
    containsBounds(currentViewport.bounds, addMargin(visibleViewport, MIN_MARGIN_POINTS));
  return isReusable
    ? currentViewport
    : { zoom, bounds: addMargin(visibleViewport, QUERY_MARGIN_POINTS) };
}

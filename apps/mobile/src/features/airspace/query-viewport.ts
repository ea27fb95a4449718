import type { Viewport } from '@drone-pilot/domain/airspace/viewport';

/**
 * Returns the viewport to read features for. It has a margin around `visibleViewport`, and is
 * aligned to a grid of quarter tiles, so that a short pan needs no new query.
 */
export function computeQueryViewport(visibleViewport: Viewport): Viewport {
  const { bounds } = visibleViewport;
  const zoom = Math.floor(visibleViewport.zoom);
  const stepDegrees = 360 / 2 ** zoom / 4;
  const roundDown = (degrees: number): number =>
    (Math.floor(degrees / stepDegrees) - 1) * stepDegrees;
  const roundUp = (degrees: number): number => (Math.ceil(degrees / stepDegrees) + 1) * stepDegrees;

  const west = roundDown(bounds.west);
  const east = roundUp(bounds.east);
  const crossesAntimeridian = west < -180 || east > 180 || bounds.west > bounds.east;
  return {
    zoom,
    bounds: {
      ...(crossesAntimeridian ? { west: -180, east: 180 } : { west, east }),
      south: Math.max(roundDown(bounds.south), -90),
      north: Math.min(roundUp(bounds.north), 90),
    },
  };
}

import type { Position } from '../../values/position';
import { compareWithUsBoundary } from './us-boundary';

/** 185 m: up to 75 m for the simplification, and the rest for the source and the device's position. */
const BOUNDARY_UNCERTAINTY_NM = 0.1;

/** `indeterminate` is too close to the bundled boundary to tell which side a position is on. */
type DataCoverage = 'inside' | 'indeterminate' | 'outside';

const COVERAGE_WARNINGS: Record<DataCoverage, string | null> = {
  inside: null,
  indeterminate:
    'Too close to the US border to tell which side this is on. The app has no data for the other side.',
  outside:
    'Outside the US, its territories and their coastal waters. Restrictions may apply that the app has no data for.',
};

/** The FAA's data is complete only for the US, its territories and their territorial sea. */
export function getDataCoverage(position: Position): DataCoverage {
  const { isInside, isBoundaryWithinRadius } = compareWithUsBoundary(
    position,
    BOUNDARY_UNCERTAINTY_NM,
  );
  if (isBoundaryWithinRadius) return 'indeterminate';
  return isInside ? 'inside' : 'outside';
}

/** A briefing asks about the same position each time that it is recomputed. */
const coverageCache = new WeakMap<Position, DataCoverage>();

/** Returns why an empty result at `position` is unknown, or null if the data covers it. */
export function getCoverageWarning(position: Position): string | null {
  const coverage = coverageCache.get(position) ?? getDataCoverage(position);
  coverageCache.set(position, coverage);
  return COVERAGE_WARNINGS[coverage];
}

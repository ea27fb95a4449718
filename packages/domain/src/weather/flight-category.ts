import { firstBy } from 'remeda';
import { FLIGHT_CATEGORIES, type CloudLayer, type FlightCategory } from './conditions';

function isCeilingLayer({ cover }: CloudLayer): boolean {
  return cover === 'BKN' || cover === 'OVC' || cover === 'VV';
}

/** Returns null if no layer has a measured base. */
export function findLowestBaseFt(cloudLayers: CloudLayer[]): number | null {
  const basesFt = cloudLayers.flatMap((layer) => layer.baseFt ?? []);
  return basesFt.length > 0 ? Math.min(...basesFt) : null;
}

export function computeCeilingFt(cloudLayers: CloudLayer[] | null): number | null {
  return findLowestBaseFt(cloudLayers?.filter(isCeilingLayer) ?? []);
}

/** False without a sky report, or if a layer that forms a ceiling has no measured base. */
export function isCeilingKnown(cloudLayers: CloudLayer[] | null): boolean {
  return cloudLayers?.filter(isCeilingLayer).every((layer) => layer.baseFt !== null) ?? false;
}

/** Returns null if visibility or ceiling is unknown, unless the other is already worse than VFR. */
export function computeFlightCategory(
  visibilitySm: number | null,
  cloudLayers: CloudLayer[] | null,
): FlightCategory | null {
  const maxCeilingFt = computeCeilingFt(cloudLayers) ?? Infinity;
  const maxVisibilitySm = visibilitySm ?? Infinity;
  if (maxCeilingFt < 500 || maxVisibilitySm < 1) return 'LIFR';
  if (maxCeilingFt < 1000 || maxVisibilitySm < 3) return 'IFR';
  if (maxCeilingFt <= 3000 || maxVisibilitySm <= 5) return 'MVFR';
  return visibilitySm !== null && isCeilingKnown(cloudLayers) ? 'VFR' : null;
}

/** An unknown category is worse than VFR and better than the others. */
export function findWorstCategory(categories: (FlightCategory | null)[]): FlightCategory | null {
  const getSeverity = (category: FlightCategory | null): number =>
    category ? FLIGHT_CATEGORIES.indexOf(category) : 0.5;
  return firstBy(categories, [getSeverity, 'desc']) ?? null;
}

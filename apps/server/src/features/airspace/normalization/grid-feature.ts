import { computeBounds } from '@drone-pilot/domain/geometry/geometry';
import { getGridCellIndex, type GridCell } from '@drone-pilot/domain/airspace/grid';
import {
  latitudeSchema,
  longitudeSchema,
  type Position,
} from '@drone-pilot/domain/values/position';
import { z } from 'zod';
import { sourcePolygonsSchema } from './source-geometry';

const AIRPORT_PREFIXES = ['APT1', 'APT2', 'APT3', 'APT4', 'APT5'];

// This runs for 380,000 cells, so it avoids zod transforms, which allocate much per call.
const gridFeatureSchema = z.object({
  geometry: z.unknown().optional(),
  properties: z.looseObject({
    CEILING: z.number().nonnegative(),
    LATITUDE: latitudeSchema.nullish(),
    LONGITUDE: longitudeSchema.nullish(),
  }),
});
type GridFeature = z.infer<typeof gridFeatureSchema>;

/** The corners are up to 1.5 m off the lattice, so only the center identifies a cell. */
function getCellCenter({ geometry, properties: { LATITUDE, LONGITUDE } }: GridFeature): Position {
  if (LATITUDE && LONGITUDE) return { lat: LATITUDE, lon: LONGITUDE };
  const { west, south, east, north } = computeBounds(sourcePolygonsSchema.parse(geometry));
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Converts M/D/YYYY to YYYY-MM-DD. Returns null for any other text. */
function parseEffectiveDate(text: string | null): string | null {
  const [month = '', day = '', year = ''] = text?.split('/') ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(date) ? date : null;
}

/** Converts one feature of the facility map. Throws a ZodError without a ceiling or a position. */
export function parseGridFeature(feature: unknown): GridCell {
  const gridFeature = gridFeatureSchema.parse(feature);
  const { properties } = gridFeature;
  function getText(name: string): string | null {
    const value = properties[name];
    return typeof value === 'string' ? value.trim() : null;
  }
  const prefixes = AIRPORT_PREFIXES.filter((prefix) => getText(`${prefix}_FAAID`));
  return {
    ...getGridCellIndex(getCellCenter(gridFeature)),
    ceilingFt: properties.CEILING,
    airportId: prefixes.map((prefix) => getText(`${prefix}_FAAID`)).join(' / '),
    airportName: prefixes.flatMap((prefix) => getText(`${prefix}_NAME`) ?? []).join(' / '),
    hasLaanc:
      prefixes.length > 0 &&
      prefixes.every((prefix) => Number(properties[`${prefix}_LAANC`]) === 1),
    effectiveDate: parseEffectiveDate(getText('MAP_EFF')),
  };
}

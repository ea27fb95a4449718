// Reduces the Census Bureau boundaries in us-atlas to the three outlines that the map bundles.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buildFeature } from '@drone-pilot/domain/geometry/geojson-features';
import { simplify } from '@turf/simplify';
import type { Geometry } from 'geojson';
import { mapValues, round } from 'remeda';
import { merge, mesh } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';

const OUTPUT_URL = new URL('../apps/mobile/assets/map/us-outlines.json', import.meta.url);
const DECIMAL_COUNT = 3;
const COUNTY_TOLERANCE_DEGREES = 0.02;

const atlasPath = createRequire(import.meta.url).resolve('us-atlas/counties-10m.json');
const atlas = JSON.parse(await readFile(atlasPath, 'utf8')) as Topology<{
  states: GeometryCollection;
  counties: GeometryCollection;
}>;
const { states, counties } = atlas.objects;

/** The first two digits of a county's FIPS code identify its state. */
function getStateCode(county: { id?: string | number }): string {
  return String(county.id).slice(0, 2);
}

const land = merge(atlas, states.geometries as MultiPolygon[]);
const stateBorders = mesh(atlas, states, (left, right) => left !== right);
const countyBorders = simplify(
  mesh(
    atlas,
    counties,
    (left, right) => left !== right && getStateCode(left) === getStateCode(right),
  ),
  { tolerance: COUNTY_TOLERANCE_DEGREES, highQuality: true },
);

function serializeOutline(geometry: Geometry): string {
  return JSON.stringify(buildFeature(geometry, {}), (_key, value: unknown) =>
    typeof value === 'number' ? round(value, DECIMAL_COUNT) : value,
  );
}

// Each outline is GeoJSON text, which the app passes to the native map without parsing it. Hermes
// would compile nested array literals to several times its size.
const outlines = mapValues({ land, stateBorders, countyBorders }, serializeOutline);
await writeFile(OUTPUT_URL, `${JSON.stringify(outlines, null, 2)}\n`);

// Reduces the Census Bureau boundaries in us-atlas to the three outlines that the map bundles.
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { simplify } from '@turf/simplify';
import type { Position } from 'geojson';
import { merge, mesh, quantize } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Objects, Topology } from 'topojson-specification';

const OUTPUT_URL = new URL('../apps/mobile/assets/map/us-outlines.json', import.meta.url);
const GRID_STEP_DEGREES = 0.005;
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

const arcs: Position[][] = [];
/** Appends `line` to `arcs` and returns its arc indexes. */
function addArc(line: Position[]): number[] {
  return [arcs.push(line) - 1];
}

const outlines: Topology<Objects> = {
  type: 'Topology',
  objects: {
    land: { type: 'MultiPolygon', arcs: land.coordinates.map((rings) => rings.map(addArc)) },
    stateBorders: { type: 'MultiLineString', arcs: stateBorders.coordinates.map(addArc) },
    countyBorders: { type: 'MultiLineString', arcs: countyBorders.coordinates.map(addArc) },
  },
  arcs,
};
const topologyJson = JSON.stringify(
  quantize(outlines, { scale: [GRID_STEP_DEGREES, GRID_STEP_DEGREES], translate: [-105, 25] }),
);
// The file holds one JSON string. Hermes compiles nested array literals to several times its size.
await writeFile(OUTPUT_URL, `${JSON.stringify(topologyJson)}\n`);

import type { LineString, MultiPoint, Point, Polygon } from 'geojson';
import type { AirspaceKind } from '../airspace-record';
import type { FloorClass } from '../altitude';
import type { Bounds } from '../../geometry/geometry';

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

/** Below this zoom, a cell is under 3 points wide, and a facility's grid is one marker. */
export const GRID_MIN_ZOOM = 8;
/** Below this zoom, the 19,000 airfields would cover the map, so they are not drawn. */
export const AIRFIELD_MIN_ZOOM = 9;
/** From this zoom, an airfield has its caution circle. */
export const AIRFIELD_CIRCLE_MIN_ZOOM = 11;
/** From this zoom, each cell is its own polygon. Below it, each run is. */
export const GRID_CELL_MIN_ZOOM = 11;
/** From this zoom, each cell has a label point. */
export const CEILING_LABEL_MIN_ZOOM = 13;

const TILE_SIZE_POINTS = 512;
const MIN_POLYGON_SIZE_POINTS = 10;

/** Returns the degrees of longitude that `sizePoints` on the screen cover at `zoom`. */
export function convertPointsToDegrees(sizePoints: number, zoom: number): number {
  return (sizePoints * 360) / (TILE_SIZE_POINTS * 2 ** zoom);
}

/** An area whose bounding box is narrower and shorter than this is drawn as a marker. */
export function computeMinPolygonSpanDegrees(zoom: number): number {
  return convertPointsToDegrees(MIN_POLYGON_SIZE_POINTS, zoom);
}

export interface CellProperties {
  /** In feet AGL. */
  ceiling: number;
  apt: string;
}

export interface MarkerProperties {
  kind: AirspaceKind;
  /** False for an upcoming TFR, and for a part-time restriction outside its announced period. */
  isActive: boolean;
}

export interface AreaProperties extends MarkerProperties {
  floorClass: FloorClass;
}

export type ViewportFeature =
  | { role: 'cell'; geometry: Polygon; properties: CellProperties }
  | { role: 'cellLabel'; geometry: Point; properties: CellProperties }
  | { role: 'area'; geometry: Polygon | LineString; properties: AreaProperties }
  | { role: 'marker'; geometry: Point | MultiPoint; properties: MarkerProperties };

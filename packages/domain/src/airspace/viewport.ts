import type { FeatureCollection, Point, Polygon } from 'geojson';
import type { Period } from './airspace-area';
import type { AirspaceLayer } from './airspace-layer';
import type { AirspaceKind, AirspaceRecord } from './airspace-record';
import type { FloorClass } from './altitude';
import type { Bounds } from './geometry';

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

/** Below this zoom, a facility's grid is one marker. */
export const GRID_MIN_ZOOM = 7;
/** From this zoom, each cell is its own polygon and has a label point. Below it, runs are merged. */
export const GRID_CELL_MIN_ZOOM = 11;

const TILE_SIZE_POINTS = 512;
const MIN_POLYGON_SIZE_POINTS = 10;

/** An area whose bounding box is narrower and shorter than this is drawn as a marker. */
export function computeMinPolygonSpanDegrees(zoom: number): number {
  return (MIN_POLYGON_SIZE_POINTS * 360) / (TILE_SIZE_POINTS * 2 ** zoom);
}

export interface CellProperties {
  /** In feet AGL. */
  ceiling: number;
  apt: string;
}

export interface MarkerProperties {
  kind: AirspaceKind;
  layer: AirspaceLayer;
  /** False for an upcoming TFR, and for a part-time restriction outside its announced period. */
  isActive: boolean;
}

export interface AreaProperties extends MarkerProperties {
  floorClass: FloorClass;
}

export interface ViewportFeatures {
  cells: FeatureCollection<Polygon, CellProperties>;
  cellLabels: FeatureCollection<Point, CellProperties>;
  areas: FeatureCollection<Polygon, AreaProperties>;
  markers: FeatureCollection<Point, MarkerProperties>;
}

/** A stored record. `record` is null if it was not read, because a marker needs none of it. */
export interface RecordSummary extends Period {
  kind: AirspaceKind;
  bounds: Bounds;
  record: AirspaceRecord | null;
}

import { buildRectangle, type Bounds } from '@drone-pilot/domain/geometry/geometry';
import type { ViewportFeature } from '@drone-pilot/domain/airspace/viewport/viewport';
import { LAYER_GROUPS, type LayerGroup } from '../layer-groups';
import type { LoadedViewport } from '../load-viewport';
import { serializeCollection, serializeFeature } from './geojson-text';
import type { Overlay } from '../map-view-props';
import {
  CELL_LABEL_LAYER,
  createAreaLayers,
  createCellLayers,
  createMarkerLayers,
  createUnloadedLayers,
} from './airspace-layers';
import type { MapColors } from './map-colors';

const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };
/** This many levels above the loaded zoom, a marker can stand for an area 40 points wide. */
const MAX_OVERZOOM_LEVELS = 2;

function listBoxesOutside(bounds: Bounds): Bounds[] {
  return [
    { ...WORLD_BOUNDS, south: bounds.north },
    { ...WORLD_BOUNDS, north: bounds.south },
    { ...bounds, west: WORLD_BOUNDS.west, east: bounds.west },
    { ...bounds, west: bounds.east, east: WORLD_BOUNDS.east },
  ].filter(({ west, south, east, north }) => west < east && south < north);
}

function serializeUnloadedBox(box: Bounds, minZoom = 0): string {
  return serializeFeature(buildRectangle(box), { minZoom });
}

/**
 * Shades everything outside `viewport`, and its inside at zooms for which its features are too
 * coarse, because a blank map would read as clear.
 */
function serializeUnloadedBoxes(viewport: LoadedViewport | undefined): string[] {
  if (!viewport) return [serializeUnloadedBox(WORLD_BOUNDS)];
  return [
    ...listBoxesOutside(viewport.bounds).map((box) => serializeUnloadedBox(box)),
    serializeUnloadedBox(viewport.bounds, viewport.zoom + MAX_OVERZOOM_LEVELS),
  ];
}

export function createAirspaceOverlays(
  viewport: LoadedViewport | undefined,
  hiddenGroups: LayerGroup[],
  colors: MapColors,
): Overlay[] {
  const visibleGroups = LAYER_GROUPS.filter((group) => !hiddenGroups.includes(group));
  const joinFeatures = (role: ViewportFeature['role']): string =>
    serializeCollection(visibleGroups.map((group) => viewport?.features[role][group] ?? ''));
  return [
    { id: 'cells', data: joinFeatures('cell'), layers: createCellLayers(colors) },
    { id: 'areas', data: joinFeatures('area'), layers: createAreaLayers(colors) },
    { id: 'markers', data: joinFeatures('marker'), layers: createMarkerLayers(colors) },
    { id: 'cell-labels', data: joinFeatures('cellLabel'), layers: [CELL_LABEL_LAYER] },
    {
      id: 'unloaded',
      data: serializeCollection(serializeUnloadedBoxes(viewport)),
      layers: createUnloadedLayers(colors),
    },
  ];
}

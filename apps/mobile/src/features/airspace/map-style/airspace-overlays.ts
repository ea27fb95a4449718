import { buildRectangle, type Bounds } from '@drone-pilot/domain/airspace/geometry';
import type { ViewportFeature } from '@drone-pilot/domain/airspace/viewport';
import { LAYER_GROUPS, type LayerGroup } from '../layer-groups';
import type { LoadedViewport } from '../load-viewport';
import { serializeCollection, serializeFeature } from '../map-view/geojson-text';
import type { Overlay } from '../map-view/map-view-props';
import {
  CELL_LABEL_LAYER,
  createAreaLayers,
  createCellLayers,
  createMarkerLayers,
  createUnloadedLayer,
} from './airspace-layers';
import type { MapColors } from './map-colors';

const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

function listBoxesOutside(bounds: Bounds): Bounds[] {
  return [
    { ...WORLD_BOUNDS, south: bounds.north },
    { ...WORLD_BOUNDS, north: bounds.south },
    { ...bounds, west: WORLD_BOUNDS.west, east: bounds.west },
    { ...bounds, west: bounds.east, east: WORLD_BOUNDS.east },
  ].filter(({ west, south, east, north }) => west < east && south < north);
}

/** Everything outside `viewport` is shaded, because a blank map there would read as clear. */
export function createAirspaceOverlays(
  viewport: LoadedViewport | undefined,
  hiddenGroups: LayerGroup[],
  colors: MapColors,
): Overlay[] {
  const visibleGroups = LAYER_GROUPS.filter((group) => !hiddenGroups.includes(group));
  const joinFeatures = (role: ViewportFeature['role']): string =>
    serializeCollection(visibleGroups.map((group) => viewport?.features[role][group] ?? ''));
  const unloadedBoxes = viewport ? listBoxesOutside(viewport.bounds) : [WORLD_BOUNDS];
  return [
    { id: 'cells', data: joinFeatures('cell'), layers: createCellLayers(colors) },
    { id: 'areas', data: joinFeatures('area'), layers: createAreaLayers(colors) },
    { id: 'markers', data: joinFeatures('marker'), layers: createMarkerLayers(colors) },
    { id: 'cell-labels', data: joinFeatures('cellLabel'), layers: [CELL_LABEL_LAYER] },
    {
      id: 'unloaded',
      data: serializeCollection(unloadedBoxes.map((box) => serializeFeature(buildRectangle(box)))),
      layers: [createUnloadedLayer(colors)],
    },
  ];
}

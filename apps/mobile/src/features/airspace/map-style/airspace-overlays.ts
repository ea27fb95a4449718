import type { MarkerProperties, ViewportFeatures } from '@drone-pilot/domain/airspace/viewport';
import type { FeatureCollection, Geometry } from 'geojson';
import type { LayerGroup } from '../layer-groups';
import { EMPTY_COLLECTION, type Overlay } from '../map-view/map-view-props';
import {
  CELL_LABEL_LAYER,
  createAreaLayers,
  createCellLayers,
  createMarkerLayers,
} from './airspace-layers';
import { AREA_STYLES, getAreaStyleId } from './area-styles';
import type { MapColors } from './map-colors';

/** Gives each feature its `styleId`, and omits those of `hiddenGroups`. */
function applyAreaStyles(
  collection: FeatureCollection<Geometry, MarkerProperties> | undefined,
  hiddenGroups: LayerGroup[],
): FeatureCollection {
  const features = (collection?.features ?? [])
    .map((feature) => ({ ...feature, properties: { styleId: getAreaStyleId(feature.properties) } }))
    .filter(({ properties }) => !hiddenGroups.includes(AREA_STYLES[properties.styleId].group));
  return { type: 'FeatureCollection', features };
}

/** The overlays are empty while `features` is undefined. */
export function createAirspaceOverlays(
  features: ViewportFeatures | undefined,
  hiddenGroups: LayerGroup[],
  colors: MapColors,
): Overlay[] {
  const gridFeatures = hiddenGroups.includes('grid') ? undefined : features;
  return [
    {
      id: 'cells',
      data: gridFeatures?.cells ?? EMPTY_COLLECTION,
      layers: createCellLayers(colors),
    },
    {
      id: 'areas',
      data: applyAreaStyles(features?.areas, hiddenGroups),
      layers: createAreaLayers(colors),
    },
    {
      id: 'markers',
      data: applyAreaStyles(features?.markers, hiddenGroups),
      layers: createMarkerLayers(colors),
    },
    {
      id: 'cell-labels',
      data: gridFeatures?.cellLabels ?? EMPTY_COLLECTION,
      layers: [CELL_LABEL_LAYER],
    },
  ];
}

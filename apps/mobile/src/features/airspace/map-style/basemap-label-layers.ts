import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import { createClassFilter } from './basemap-ground-layers';
import type { BasemapColors } from './map-colors';

export const FIRST_LABEL_LAYER_ID = 'road-labels';

const LABEL_LAYERS: Omit<SymbolLayerSpecification, 'type' | 'source'>[] = [
  {
    id: FIRST_LABEL_LAYER_ID,
    'source-layer': 'transportation_name',
    minzoom: 13,
    layout: { 'symbol-placement': 'line', 'text-size': 11 },
  },
  {
    id: 'neighborhood-labels',
    'source-layer': 'place',
    minzoom: 11,
    filter: createClassFilter(['village', 'hamlet', 'suburb', 'neighbourhood']),
    layout: { 'text-size': 11 },
  },
  {
    id: 'airport-labels',
    'source-layer': 'aerodrome_label',
    minzoom: 10,
    layout: { 'text-size': 11 },
  },
  {
    id: 'town-labels',
    'source-layer': 'place',
    minzoom: 8,
    filter: createClassFilter(['town']),
    layout: { 'text-size': 12 },
  },
  {
    id: 'city-labels',
    'source-layer': 'place',
    minzoom: 4,
    filter: createClassFilter(['city']),
    layout: { 'text-size': 14 },
  },
];

export function createLabelLayers(colors: BasemapColors): SymbolLayerSpecification[] {
  return LABEL_LAYERS.map((layer) => ({
    ...layer,
    type: 'symbol',
    source: 'basemap',
    layout: {
      'text-field': ['coalesce', ['get', 'name_en'], ['get', 'name']],
      'text-font': ['Noto Sans Regular'],
      ...layer.layout,
    },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.5 },
  }));
}

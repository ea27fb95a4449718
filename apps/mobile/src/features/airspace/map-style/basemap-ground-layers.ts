import type { FilterSpecification, LayerSpecification } from '@maplibre/maplibre-react-native';
import type { BasemapColors } from './map-colors';

export const FIRST_GROUND_LAYER_ID = 'water';
export const BUILDING_LAYER_ID = 'building';
export const FIRST_LINE_LAYER_ID = 'rivers';

function createFillLayer(sourceLayer: string, color: string, minzoom: number): LayerSpecification {
  return {
    id: sourceLayer,
    type: 'fill',
    source: 'basemap',
    'source-layer': sourceLayer,
    minzoom,
    paint: { 'fill-color': color },
  };
}

interface LineLayerOptions {
  id: string;
  sourceLayer: string;
  classes: string[];
  color: keyof BasemapColors;
  minzoom: number;
  /** The width in points at zoom 18. */
  maxWidth: number;
}

const LINE_LAYERS: LineLayerOptions[] = [
  {
    id: FIRST_LINE_LAYER_ID,
    sourceLayer: 'waterway',
    classes: ['river', 'canal', 'stream'],
    color: 'water',
    minzoom: 8,
    maxWidth: 6,
  },
  // An area that covers the grid also covers the water's fill.
  {
    id: 'shorelines',
    sourceLayer: 'water',
    classes: ['ocean', 'lake', 'river'],
    color: 'runway',
    minzoom: 7,
    maxWidth: 2,
  },
  {
    id: 'taxiways',
    sourceLayer: 'aeroway',
    classes: ['taxiway'],
    color: 'majorRoad',
    minzoom: 12,
    maxWidth: 24,
  },
  {
    id: 'runways',
    sourceLayer: 'aeroway',
    classes: ['runway'],
    color: 'runway',
    minzoom: 9,
    maxWidth: 90,
  },
  {
    id: 'paths',
    sourceLayer: 'transportation',
    classes: ['path', 'track', 'service', 'rail'],
    color: 'minorRoad',
    minzoom: 13,
    maxWidth: 5,
  },
  {
    id: 'minor-roads',
    sourceLayer: 'transportation',
    classes: ['minor', 'tertiary'],
    color: 'minorRoad',
    minzoom: 11,
    maxWidth: 14,
  },
  {
    id: 'major-roads',
    sourceLayer: 'transportation',
    classes: ['primary', 'secondary'],
    color: 'majorRoad',
    minzoom: 8,
    maxWidth: 18,
  },
  {
    id: 'highways',
    sourceLayer: 'transportation',
    classes: ['motorway', 'trunk'],
    color: 'majorRoad',
    minzoom: 5,
    maxWidth: 26,
  },
];

export function createClassFilter(classes: string[]): FilterSpecification {
  return ['match', ['get', 'class'], classes, true, false];
}

/** The layers are gray and pale blue, so that every saturated color on the map is airspace. */
export function createGroundLayers(colors: BasemapColors): LayerSpecification[] {
  return [
    createFillLayer(FIRST_GROUND_LAYER_ID, colors.water, 0),
    createFillLayer(BUILDING_LAYER_ID, colors.building, 13),
    ...LINE_LAYERS.map(
      ({ id, sourceLayer, classes, color, minzoom, maxWidth }): LayerSpecification => ({
        id,
        type: 'line',
        source: 'basemap',
        'source-layer': sourceLayer,
        minzoom,
        filter: createClassFilter(classes),
        layout: { 'line-join': 'round' },
        paint: {
          'line-color': colors[color],
          'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], minzoom, 0.6, 18, maxWidth],
        },
      }),
    ),
  ];
}

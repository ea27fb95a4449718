import { GRID_CEILINGS_FT } from '@drone-pilot/domain/airspace/grid';
import {
  CEILING_LABEL_MIN_ZOOM,
  GRID_CELL_MIN_ZOOM,
  GRID_MIN_ZOOM,
} from '@drone-pilot/domain/airspace/viewport/viewport';
import { range } from 'remeda';
import { MAX_ZOOM, type OverlayLayer } from '../map-view-props';
import { AREA_STYLES, type AreaStyle } from './area-styles';
import { BUILDING_LAYER_ID, FIRST_LINE_LAYER_ID } from './basemap-ground-layers';
import { FIRST_LABEL_LAYER_ID } from './basemap-label-layers';
import { CEILING_IMAGE_PIXEL_RATIO } from './ceiling-images';
import type { MapColors } from './map-colors';

export const CELL_FILL_OPACITY = 0.6;

export function createCellLayers(colors: MapColors): OverlayLayer[] {
  const fillLayers = GRID_CEILINGS_FT.map((ceilingFt): OverlayLayer => ({
    id: `cell-fill-${ceilingFt}`,
    type: 'fill',
    beforeId: FIRST_LINE_LAYER_ID,
    filter: ['==', ['get', 'ceiling'], ceilingFt],
    paint: {
      'fill-color': colors.ceilings[ceilingFt],
      'fill-opacity': CELL_FILL_OPACITY,
      // Antialiasing draws a seam between adjacent polygons.
      'fill-antialias': false,
    },
  }));
  const outlineLayer: OverlayLayer = {
    id: 'cell-outline',
    type: 'line',
    beforeId: FIRST_LABEL_LAYER_ID,
    minzoom: GRID_CELL_MIN_ZOOM,
    paint: { 'line-color': colors.marker, 'line-opacity': 0.4, 'line-width': 1 },
  };
  return [...fillLayers, outlineLayer];
}

export const CELL_LABEL_LAYER: OverlayLayer = {
  id: 'cell-label',
  type: 'symbol',
  minzoom: CEILING_LABEL_MIN_ZOOM,
  layout: {
    'icon-image': ['concat', 'ceiling-', ['to-string', ['get', 'ceiling']]],
    'icon-size': 1 / CEILING_IMAGE_PIXEL_RATIO,
    'icon-allow-overlap': true,
  },
};

/** A translucent fill over a cell would mix to a color that is not in the legend. */
function createFillLayers(styleId: string, style: AreaStyle, colors: MapColors): OverlayLayer[] {
  const fillLayer: OverlayLayer = {
    id: `${styleId}-fill`,
    type: 'fill',
    beforeId: style.coversGrid ? FIRST_LINE_LAYER_ID : BUILDING_LAYER_ID,
    filter: ['==', ['get', 'styleId'], styleId],
    paint: { 'fill-color': colors[style.color], 'fill-opacity': style.fillOpacity },
  };
  if (!style.coversGrid) return [fillLayer];
  const paint = { 'fill-color': colors.basemap.land, 'fill-opacity': 1 };
  return [{ ...fillLayer, id: `${styleId}-mask`, paint }, fillLayer];
}

export function createAreaLayers(colors: MapColors): OverlayLayer[] {
  const styleEntries = Object.entries(AREA_STYLES);
  const fillLayers = styleEntries.flatMap(([styleId, style]) =>
    createFillLayers(styleId, style, colors),
  );
  const casingLayer: OverlayLayer = {
    id: 'outline-casing',
    type: 'line',
    beforeId: FIRST_LABEL_LAYER_ID,
    minzoom: GRID_MIN_ZOOM,
    paint: {
      'line-color': colors.markerHalo,
      'line-width': ['interpolate', ['linear'], ['zoom'], 5, 1, 12, 5],
    },
  };
  const outlineLayers = styleEntries.map(([styleId, style]): OverlayLayer => ({
    id: `${styleId}-outline`,
    type: 'line',
    beforeId: FIRST_LABEL_LAYER_ID,
    filter: ['==', ['get', 'styleId'], styleId],
    paint: {
      'line-color': colors[style.color],
      'line-width': ['interpolate', ['linear'], ['zoom'], 5, 1, 12, 3],
      ...(style.isDashed && { 'line-dasharray': [3, 2] }),
    },
  }));
  return [...fillLayers, casingLayer, ...outlineLayers];
}

/** A marker stands for an area that is too small to see. An unfilled style gets a hollow one. */
export function createMarkerLayers(colors: MapColors): OverlayLayer[] {
  return Object.entries(AREA_STYLES).map(([styleId, style]): OverlayLayer => {
    const isHollow = style.fillOpacity === 0;
    const minRadius = style.group === 'tfr' ? 3.5 : 1.5;
    return {
      id: `${styleId}-marker`,
      type: 'circle',
      beforeId: FIRST_LABEL_LAYER_ID,
      filter: ['==', ['get', 'styleId'], styleId],
      paint: {
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 3, minRadius, GRID_MIN_ZOOM, 5],
        'circle-color': isHollow ? colors.markerHalo : colors[style.color],
        'circle-stroke-color': isHollow ? colors[style.color] : colors.markerHalo,
        'circle-stroke-width': isHollow ? 1.5 : 0.7,
      },
    };
  });
}

/** Draws each feature from its integer `minZoom`, so the shading follows a gesture in progress. */
export function createUnloadedLayers(colors: MapColors): OverlayLayer[] {
  return range(0, MAX_ZOOM + 1).map((minZoom) => ({
    id: `unloaded-${minZoom}`,
    type: 'fill',
    minzoom: minZoom,
    filter: ['==', ['get', 'minZoom'], minZoom],
    paint: { 'fill-color': colors.unloaded, 'fill-opacity': 0.6, 'fill-antialias': false },
  }));
}

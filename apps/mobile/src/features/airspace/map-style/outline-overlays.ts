import outlines from '../../../../assets/map/us-outlines.json';
import type { Overlay, OverlayLayer } from '../map-view-props';
import { FIRST_GROUND_LAYER_ID } from './basemap-ground-layers';
import { OUTLINE_MAX_ZOOM } from './basemap-style';
import type { BasemapColors } from './map-colors';

function createBorderLayer(
  id: string,
  color: string,
  width: number,
  minzoom: number,
): OverlayLayer {
  return {
    id,
    type: 'line',
    beforeId: FIRST_GROUND_LAYER_ID,
    minzoom,
    maxzoom: OUTLINE_MAX_ZOOM,
    paint: { 'line-color': color, 'line-width': width },
  };
}

/** Returns the bundled land, county and state outlines. Basemap tiles are drawn over them. */
export function createOutlineOverlays(colors: BasemapColors): Overlay[] {
  const { land, countyBorders, stateBorders } = outlines;
  const landLayer: OverlayLayer = {
    id: 'land',
    type: 'fill',
    beforeId: FIRST_GROUND_LAYER_ID,
    maxzoom: OUTLINE_MAX_ZOOM,
    paint: { 'fill-color': colors.land },
  };
  return [
    { id: 'land', data: land, layers: [landLayer] },
    {
      id: 'counties',
      data: countyBorders,
      layers: [createBorderLayer('counties', colors.countyBorder, 0.8, 5)],
    },
    {
      id: 'states',
      data: stateBorders,
      layers: [createBorderLayer('states', colors.stateBorder, 1.2, 0)],
    },
  ];
}

import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { createLabelLayers } from './basemap-label-layers';
import { createGroundLayers } from './basemap-ground-layers';
import type { BasemapColors } from './map-colors';

const OPENFREEMAP_URL = 'https://tiles.openfreemap.org/planet';
/** The bundled outlines are accurate to about 2 km, which is misleading beyond this zoom. */
export const OUTLINE_MAX_ZOOM = 12;

/**
 * Returns the bundled style. `basemapUrl` is a TileJSON URL with the OpenMapTiles schema, and its
 * origin serves the glyphs. The style has no sprite, so parsing it needs no request.
 */
export function createBasemapStyle(colors: BasemapColors, basemapUrl?: string): StyleSpecification {
  const url = basemapUrl || OPENFREEMAP_URL;
  return {
    version: 8,
    glyphs: `${new URL(url).origin}/fonts/{fontstack}/{range}.pbf`,
    sources: { basemap: { type: 'vector', url } },
    layers: [
      {
        id: 'background',
        type: 'background',
        // Fades out the bundled coastline as its error becomes visible.
        paint: {
          'background-color': [
            'interpolate',
            ['linear'],
            ['zoom'],
            9,
            colors.background,
            OUTLINE_MAX_ZOOM,
            colors.land,
          ],
        },
      },
      ...createGroundLayers(colors),
      ...createLabelLayers(colors),
    ],
  };
}

export function getBasemapAttribution(basemapUrl?: string): string {
  const dataAttribution = '© OpenMapTiles Data from OpenStreetMap';
  return basemapUrl ? dataAttribution : `OpenFreeMap ${dataAttribution}`;
}

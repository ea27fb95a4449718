import type { Position } from '@drone-pilot/domain/values/position';
import { serializeCollection, serializeFeature } from './geojson-text';
import type { Overlay, OverlayLayer } from '../map-view-props';
import type { MapColors } from './map-colors';

function createPointData(position: Position | null): string {
  if (!position) return serializeCollection([]);
  return serializeFeature({ type: 'Point', coordinates: [position.lon, position.lat] });
}

function createDiscLayer(id: string, radius: number, color: string, opacity = 1): OverlayLayer {
  return {
    id,
    type: 'circle',
    paint: { 'circle-radius': radius, 'circle-color': color, 'circle-opacity': opacity },
  };
}

/** Returns a dot for the device and a bullseye for the selected point. */
export function createPositionOverlays(
  devicePosition: Position | null,
  selectedPosition: Position | null,
  colors: MapColors,
): Overlay[] {
  return [
    {
      id: 'device-position',
      data: createPointData(devicePosition),
      layers: [
        createDiscLayer('device-position-halo', 18, colors.devicePosition, 0.25),
        createDiscLayer('device-position-border', 9, colors.markerHalo),
        createDiscLayer('device-position-center', 6.5, colors.devicePosition),
      ],
    },
    {
      id: 'selection',
      data: createPointData(selectedPosition),
      layers: [
        createDiscLayer('selection-border', 11, colors.marker),
        createDiscLayer('selection-ring', 8, colors.markerHalo),
        createDiscLayer('selection-center', 3.5, colors.marker),
      ],
    },
  ];
}

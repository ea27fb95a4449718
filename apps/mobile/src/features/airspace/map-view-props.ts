import type { Bounds } from '@drone-pilot/domain/geometry/geometry';
import type { Position } from '@drone-pilot/domain/values/position';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { Ref } from 'react';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 18;
export const MAP_LABEL = 'Airspace map';

export type OverlayLayer = (
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>
) & {
  /** The basemap layer to draw below. Without it, the layer is drawn on top. */
  beforeId?: string;
};

/** A GeoJSON source with its layers. Only `data` may change while the map is mounted. */
export interface Overlay {
  id: string;
  /** GeoJSON as text, which MapLibre passes to the native map unchanged. */
  data: string;
  layers: OverlayLayer[];
}

export interface MapCamera {
  center: Position;
  zoom: number;
}

export interface CameraTarget {
  center: Position;
  /** Defaults to the current zoom. */
  zoom?: number;
  /** The height in points of the bottom part of the map that a sheet covers. */
  bottomInset?: number;
}

export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapViewHandle {
  /** Has no effect before `onReady`. */
  moveCamera: (target: CameraTarget) => void;
}

/** `mapStyle` and `initialCamera` are read on mount. Change the component's key to apply new ones. */
export interface MapViewProps {
  ref: Ref<MapViewHandle>;
  mapStyle: StyleSpecification;
  initialCamera: MapCamera;
  overlays: Overlay[];
  /** Called when the style is parsed, which does not wait for the basemap's host. */
  onReady: () => void;
  /** Called with the initial viewport and after each camera movement. */
  onViewportChange: (viewport: MapViewport) => void;
  onPress: (position: Position) => void;
}

import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import { MapLibreMap, setWorkerUrl, type MapOptions } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { CEILING_IMAGES } from '../map-style/ceiling-images';
import { MAP_LABEL, MAX_ZOOM, MIN_ZOOM, type MapCamera } from './map-view-props';

/** scripts/copy-maplibre-worker.ts puts this file in public/. */
const WORKER_URL = '/maplibre-gl-worker.mjs';

export function createWebMap(
  container: HTMLElement,
  mapStyle: StyleSpecification,
  { center, zoom }: MapCamera,
): MapLibreMap {
  setWorkerUrl(WORKER_URL);
  const map = new MapLibreMap({
    container,
    // The two MapLibre packages depend on different releases of the style specification's types.
    style: mapStyle as MapOptions['style'],
    center,
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    locale: { 'Map.Title': MAP_LABEL },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();

  map.setMissingStyleImageResolver(async (imageId) => {
    const entry = CEILING_IMAGES[imageId];
    if (!entry) return;
    const { data } = await map.loadImage(Asset.fromModule(entry.source).uri);
    if (!map.hasImage(imageId)) map.addImage(imageId, data);
  });
  return map;
}

import type { StyleSpecification } from '@maplibre/maplibre-react-native';
import { onlineManager } from '@tanstack/react-query';
import { Asset } from 'expo-asset';
import { MapLibreMap, prewarm, setWorkerUrl, type VectorTileSource } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { CEILING_IMAGES } from '../map-style/ceiling-images';
import { MAP_LABEL, MAX_ZOOM, MIN_ZOOM, type MapCamera } from '../map-view-props';

/** scripts/copy-maplibre-worker.ts puts this file in public/. */
const WORKER_URL = '/maplibre-gl-worker.mjs';

/** By style image ID. */
const ceilingImages = new Map<string, HTMLImageElement>();

async function loadCeilingImage(imageId: string, source: number): Promise<void> {
  const image = new Image();
  image.src = Asset.fromModule(source).uri;
  await image.decode();
  ceilingImages.set(imageId, image);
}

async function fetchWorkerScript(): Promise<Blob> {
  const response = await fetch(WORKER_URL);
  if (!response.ok) throw new Error(`HTTP ${response.status} from ${WORKER_URL}`);
  return response.blob();
}

/**
 * Must succeed before `createWebMap`. If maplibre-gl fetched its worker itself, a failure would go
 * unreported and leave every later map of the page without airspace.
 */
export async function loadMapResources(): Promise<void> {
  const [workerScript] = await Promise.all([
    fetchWorkerScript(),
    ...Object.entries(CEILING_IMAGES).map(([id, { source }]) => loadCeilingImage(id, source)),
  ]);
  setWorkerUrl(URL.createObjectURL(workerScript));
  prewarm();
}

/** maplibre-gl requests the TileJSON once, and does not retry after a failure. */
function reloadBasemap(map: MapLibreMap): void {
  const source = map.getSource<VectorTileSource>('basemap');
  source?.setUrl(source.url);
}

/** Unlike `trackResize`, it skips a map that is hidden or shown again, as at each navigation. */
function trackContainerSize(map: MapLibreMap): void {
  const [container, canvas] = [map.getContainer(), map.getCanvas()];
  const observer = new ResizeObserver(() => {
    const hasSameSize =
      canvas.clientWidth === container.clientWidth &&
      canvas.clientHeight === container.clientHeight;
    if (!hasSameSize) map.resize().redraw();
  });
  observer.observe(container);
  map.on('remove', () => observer.disconnect());
}

export function createWebMap(
  container: HTMLElement,
  mapStyle: StyleSpecification,
  { center, zoom }: MapCamera,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: mapStyle,
    center,
    zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    trackResize: false,
    attributionControl: false,
    locale: { 'Map.Title': MAP_LABEL },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  trackContainerSize(map);

  map.setMissingStyleImageResolver((imageId) => {
    const image = ceilingImages.get(imageId);
    if (image && !map.hasImage(imageId)) map.addImage(imageId, image);
  });
  map.on('error', (event) => {
    // An unreachable basemap is a normal state, in which the bundled outlines show.
    const isBasemapError = 'sourceId' in event && event.sourceId === 'basemap';
    if (!isBasemapError) console.error(event.error);
  });
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (isOnline) reloadBasemap(map);
  });
  map.on('remove', unsubscribeFromNetwork);
  return map;
}

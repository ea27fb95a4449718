import type { GeoJSON } from 'geojson';
import type { GeoJSONSource, MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { createWebMap } from './create-web-map';
import type { MapViewProps } from '../map-view-props';

// Without a GPU, Chromium culls the wrong half of a WebGL canvas that a sheet partly covers. A blur
// filter turns that culling off.
const CONTAINER_STYLE = { flex: 1, isolation: 'isolate', filter: 'blur(0)' } as const;

function SourceData({ map, id, data }: { map: MapLibreMap; id: string; data: string }): ReactNode {
  useEffect(() => {
    // maplibre-gl would take a string for a URL.
    void map.getSource<GeoJSONSource>(id)?.setData(JSON.parse(data) as GeoJSON);
  }, [map, id, data]);
  return null;
}

export function MapView({
  ref,
  mapStyle,
  initialCamera,
  overlays,
  onReady,
  onViewportChange,
  onPress,
}: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [readyMap, setReadyMap] = useState<MapLibreMap | null>(null);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom, bottomInset = 0 }) {
      readyMap?.easeTo({ center, zoom: zoom ?? readyMap.getZoom(), offset: [0, -bottomInset / 2] });
    },
  }));

  const createMap = useEffectEvent((container: HTMLElement) =>
    createWebMap(container, mapStyle, initialCamera),
  );

  const reportViewport = useEffectEvent((map: MapLibreMap) => {
    const { lat, lng } = map.getCenter().wrap();
    const [[west, south], [east, north]] = map.getBounds().toArray();
    onViewportChange({
      center: { lat, lon: lng },
      zoom: map.getZoom(),
      bounds: { west, south, east, north },
    });
  });

  const reportPress = useEffectEvent(({ lngLat }: MapMouseEvent) => {
    onPress({ lat: lngLat.lat, lon: lngLat.wrap().lng });
  });

  const handleStyleLoad = useEffectEvent((map: MapLibreMap) => {
    for (const { id, layers } of overlays) {
      map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
      for (const { beforeId, ...layer } of layers) {
        map.addLayer({ ...layer, source: id }, beforeId);
      }
    }
    setReadyMap(map);
    onReady();
    reportViewport(map);
  });

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createMap(containerRef.current);
    // The `load` event would wait for the basemap's host.
    map.on('style.load', () => handleStyleLoad(map));
    map.on('moveend', () => reportViewport(map));
    map.on('click', (event) => reportPress(event));
    return () => map.remove();
  }, []);

  return (
    <>
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {readyMap &&
        overlays.map(({ id, data }) => <SourceData key={id} map={readyMap} id={id} data={data} />)}
    </>
  );
}

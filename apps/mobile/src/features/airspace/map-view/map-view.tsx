import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map as NativeMap,
  type CameraRef,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { memo, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { CEILING_IMAGES } from '../map-style/ceiling-images';
import { MAP_LABEL, MAX_ZOOM, MIN_ZOOM, type MapViewProps, type Overlay } from '../map-view-props';

// Memoized because each Layer converts its style on each render.
const OverlaySource = memo(function OverlaySource({ id, data, layers }: Overlay): ReactNode {
  return (
    <GeoJSONSource id={id} testID={`${id}-source`} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function MapView({
  ref,
  mapStyle,
  initialCamera,
  overlays,
  onReady,
  onViewportChange,
  onPress,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const [{ center: initialCenter, zoom: initialZoom }] = useState(initialCamera);

  useImperativeHandle(ref, () => ({
    moveCamera({ center, zoom, bottomInset = 0 }) {
      cameraRef.current?.easeTo({
        center: [center.lon, center.lat],
        zoom,
        padding: { bottom: bottomInset },
      });
    },
  }));

  function reportViewport({ center: [lon, lat], zoom, bounds }: ViewState): void {
    const [west, south, east, north] = bounds;
    onViewportChange({ center: { lat, lon }, zoom, bounds: { west, south, east, north } });
  }

  function handleStyleLoad(): void {
    onReady();
    void mapRef.current?.getViewState().then(reportViewport);
  }

  return (
    <NativeMap
      ref={mapRef}
      testID="map"
      accessibilityLabel={MAP_LABEL}
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      touchRotate={false}
      touchPitch={false}
      // onDidFinishLoadingMap waits for every source, so it never fires without the basemap.
      onDidFinishLoadingStyle={handleStyleLoad}
      onRegionDidChange={({ nativeEvent }) => reportViewport(nativeEvent)}
      onPress={({ nativeEvent: { lngLat } }) => onPress({ lat: lngLat[1], lon: lngLat[0] })}
    >
      <Camera
        ref={cameraRef}
        testID="camera"
        initialViewState={{ center: [initialCenter.lon, initialCenter.lat], zoom: initialZoom }}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Images images={CEILING_IMAGES} />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
    </NativeMap>
  );
}

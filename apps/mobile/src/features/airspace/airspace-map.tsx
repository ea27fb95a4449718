import type { Position } from '@drone-pilot/domain/values/position';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { useColorSchemeName } from '../../ui/theme';
import type { LayerGroup } from './layer-groups';
import type { LoadedViewport } from './load-viewport';
import { createAirspaceOverlays } from './map-style/airspace-overlays';
import { createBasemapStyle } from './map-style/basemap-style';
import { MAP_COLOR_SCHEMES } from './map-style/map-colors';
import { createOutlineOverlays } from './map-style/outline-overlays';
import { createPositionOverlays } from './map-style/position-overlays';
import { MapView } from './map-view/map-view';
import type { CameraTarget, MapViewHandle, MapViewProps } from './map-view-props';

interface AirspaceMapProps extends Pick<
  MapViewProps,
  'initialCamera' | 'onViewportChange' | 'onPress'
> {
  /** The camera moves once for each new object. */
  cameraTarget: CameraTarget | null;
  loadedViewport: LoadedViewport | undefined;
  hiddenGroups: LayerGroup[];
  devicePosition: Position | null;
  selectedPosition: Position | null;
}

export function AirspaceMap({
  cameraTarget,
  loadedViewport,
  hiddenGroups,
  devicePosition,
  selectedPosition,
  ...mapViewProps
}: AirspaceMapProps): ReactNode {
  const { basemapUrl } = useAppServices();
  const colorSchemeName = useColorSchemeName();
  const colors = MAP_COLOR_SCHEMES[colorSchemeName];
  const mapRef = useRef<MapViewHandle>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && cameraTarget) mapRef.current?.moveCamera(cameraTarget);
  }, [isReady, cameraTarget]);

  const mapStyle = useMemo(
    () => createBasemapStyle(colors.basemap, basemapUrl),
    [colors, basemapUrl],
  );
  const outlineOverlays = useMemo(() => createOutlineOverlays(colors.basemap), [colors]);
  const airspaceOverlays = useMemo(
    () => createAirspaceOverlays(loadedViewport, hiddenGroups, colors),
    [loadedViewport, hiddenGroups, colors],
  );
  const positionOverlays = useMemo(
    () => createPositionOverlays(devicePosition, selectedPosition, colors),
    [devicePosition, selectedPosition, colors],
  );

  return (
    <MapView
      // After a style change in place, Android restores the sources in arbitrary drawing order.
      key={colorSchemeName}
      ref={mapRef}
      mapStyle={mapStyle}
      overlays={[...outlineOverlays, ...airspaceOverlays, ...positionOverlays]}
      onReady={() => setIsReady(true)}
      {...mapViewProps}
    />
  );
}

import type { Viewport } from '@drone-pilot/domain/airspace/viewport/viewport';
import type { Place } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { layoutStyles } from '../../ui/theme';
import { AirspaceMap } from './airspace-map';
import { useLoadedViewport } from './airspace-queries';
import { DataGapBanners, MapStateBanners } from './controls/map-banners';
import { MapControls } from './controls/map-controls';
import { MapTopBar } from './controls/map-top-bar';
import { MAX_ZOOM, type MapViewport } from './map-view-props';
import { computeQueryViewport } from './query-viewport';
import { LayersSheet } from './sheets/layers-sheet';
import { PointSheet } from './sheets/point-sheet';
import { useLayerVisibility } from './controls/use-layer-visibility';
import type { MapNavigation } from './use-map-navigation';

export interface InteractiveMapProps {
  navigation: MapNavigation;
  /** A pin that the pilot has not confirmed, so it has no sheet. */
  pinPosition: Position | null;
  onPress: (position: Position, zoom: number) => void;
  onSelectPlace: (place: Place) => void;
  onLocate: (position: Position) => void;
}

/** The airspace map with its search, banners, controls and sheets. */
export function InteractiveMap({
  navigation,
  pinPosition,
  onPress,
  onSelectPlace,
  onLocate,
}: InteractiveMapProps): ReactNode {
  const { selectedPoint } = navigation;
  const visibility = useLayerVisibility();
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [queryViewport, setQueryViewport] = useState<Viewport | null>(null);
  const [isLayersSheetOpen, setIsLayersSheetOpen] = useState(false);
  const featuresQuery = useLoadedViewport(queryViewport);

  function handleViewportChange(visibleViewport: MapViewport): void {
    setViewport(visibleViewport);
    setQueryViewport((currentViewport) => computeQueryViewport(visibleViewport, currentViewport));
  }

  function closeSheets(): void {
    navigation.clearSelection();
    setIsLayersSheetOpen(false);
  }

  const stateBanners = (
    <MapStateBanners visibility={visibility} hasViewportError={featuresQuery.isError} />
  );

  function renderSheetOrControls(): ReactNode {
    if (selectedPoint) {
      return <PointSheet point={selectedPoint} banners={stateBanners} onClose={closeSheets} />;
    }
    if (isLayersSheetOpen) return <LayersSheet visibility={visibility} onClose={closeSheets} />;
    return (
      <MapControls
        isLoading={featuresQuery.isPending || featuresQuery.isPlaceholderData}
        onOpenLayers={() => setIsLayersSheetOpen(true)}
        onLocate={onLocate}
      />
    );
  }

  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <AirspaceMap
        initialCamera={viewport ?? navigation.defaultCamera}
        cameraTarget={navigation.cameraTarget}
        loadedViewport={featuresQuery.data}
        hiddenGroups={visibility.hiddenGroups}
        devicePosition={navigation.devicePosition}
        selectedPosition={selectedPoint?.position ?? pinPosition}
        onViewportChange={handleViewportChange}
        onPress={(position) => onPress(position, viewport?.zoom ?? MAX_ZOOM)}
      />
      <MapTopBar hasPin={pinPosition !== null} onSelectPlace={onSelectPlace}>
        {/* Here, banners could cover the selected point. */}
        {!selectedPoint && (
          <>
            {stateBanners}
            <DataGapBanners mapCenter={viewport?.center} />
          </>
        )}
      </MapTopBar>
      {renderSheetOrControls()}
    </GestureHandlerRootView>
  );
}

import type { Viewport } from '@drone-pilot/domain/airspace/viewport/viewport';
import type { Position } from '@drone-pilot/domain/values/position';
import { useState, type ReactNode } from 'react';
import { QueryContent } from '../../ui/status/query-content';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { useLastSearchedPlace } from '../search/use-last-searched-place';
import { AirspaceMap } from './airspace-map';
import { useLoadedViewport } from './airspace-queries';
import { MapControls } from './map-controls';
import { MapTopBar } from './map-top-bar';
import type { MapViewport } from './map-view-props';
import { computeQueryViewport } from './query-viewport';
import { LayersSheet } from './sheets/layers-sheet';
import { PointSheet } from './sheets/point-sheet';
import { useLayerVisibility } from './use-layer-visibility';
import { useMapNavigation } from './use-map-navigation';

function MapContent({ lastSearchedPosition }: { lastSearchedPosition?: Position }): ReactNode {
  const navigation = useMapNavigation(lastSearchedPosition);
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

  function renderSheetOrControls(): ReactNode {
    if (selectedPoint) return <PointSheet point={selectedPoint} onClose={closeSheets} />;
    if (isLayersSheetOpen) return <LayersSheet visibility={visibility} onClose={closeSheets} />;
    return (
      <MapControls
        isLoading={featuresQuery.isPending || featuresQuery.isPlaceholderData}
        onOpenLayers={() => setIsLayersSheetOpen(true)}
        onLocate={(position) => navigation.zoomToPoint({ position, name: 'Your location' })}
      />
    );
  }

  return (
    <>
      <AirspaceMap
        initialCamera={viewport ?? navigation.defaultCamera}
        cameraTarget={navigation.cameraTarget}
        loadedViewport={featuresQuery.data}
        hiddenGroups={visibility.hiddenGroups}
        devicePosition={navigation.devicePosition}
        selectedPosition={selectedPoint?.position ?? null}
        onViewportChange={handleViewportChange}
        onPress={(position) => navigation.selectPoint({ position, name: 'Selected point' })}
      />
      <MapTopBar
        visibility={visibility}
        mapCenter={viewport?.center}
        hasViewportError={featuresQuery.isError}
        isPointSheetOpen={selectedPoint !== null}
        onSelectPlace={navigation.zoomToPoint}
      />
      {renderSheetOrControls()}
    </>
  );
}

export function MapScreen(): ReactNode {
  const [lastSearchedPlaceQuery] = useLastSearchedPlace();
  return (
    <ScreenFrame title="Airspace map">
      <QueryContent query={lastSearchedPlaceQuery}>
        {(place) => <MapContent lastSearchedPosition={place?.position} />}
      </QueryContent>
    </ScreenFrame>
  );
}

import { createPin, needsPinConfirmation, type Pin } from '@drone-pilot/domain/search/pin';
import type { Place } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { useState, type ReactNode } from 'react';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { QueryContent } from '../../ui/status/query-content';
import { useLastSearchedPlace } from '../search/use-last-searched-place';
import { InteractiveMap } from './map-loader';
import { PinPanel } from './pin/pin-panel';
import { useTapSnapping } from './pin/use-tap-snapping';
import type { SelectedPoint } from './sheets/point-sheet';
import { useMapNavigation } from './use-map-navigation';

function MapContent({ lastSearchedPosition }: { lastSearchedPosition?: Position }): ReactNode {
  const navigation = useMapNavigation(lastSearchedPosition);
  const snapTap = useTapSnapping();
  const [pin, setPin] = useState<Pin | null>(null);

  function selectPoint(point: SelectedPoint): void {
    setPin(null);
    navigation.selectPoint(point);
  }

  function zoomToPoint(point: SelectedPoint): void {
    setPin(null);
    navigation.zoomToPoint(point);
  }

  function selectPlace(place: Place): void {
    if (!needsPinConfirmation(place)) return zoomToPoint(place);
    setPin(createPin(place));
    navigation.showPlace(place);
  }

  function handlePress(tapPosition: Position, zoom: number): void {
    if (pin?.position) setPin({ ...pin, position: tapPosition });
    else snapTap(tapPosition, zoom, (position) => selectPoint({ position }));
  }

  return (
    <>
      <InteractiveMap
        navigation={navigation}
        pinPosition={pin?.position ?? null}
        onPress={handlePress}
        onSelectPlace={selectPlace}
        onLocate={(position) => zoomToPoint({ position })}
      />
      {pin && (
        <PinPanel pin={pin} canSaveJob onConfirm={selectPoint} onClose={() => setPin(null)} />
      )}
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

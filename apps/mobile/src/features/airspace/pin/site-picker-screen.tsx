import { CEILING_LABEL_MIN_ZOOM } from '@drone-pilot/domain/airspace/viewport/viewport';
import { createCoordinatesPlace } from '@drone-pilot/domain/search/coordinates';
import { createPin } from '@drone-pilot/domain/search/pin';
import type { Place } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { NotFoundScreen } from '../../../ui/layout/not-found-screen';
import { ScreenFrame } from '../../../ui/layout/screen-frame';
import { useSitePickerRequest, type SitePickerRequest } from '../../search/site-picker-provider';
import { useLastSearchedPlace } from '../../search/use-last-searched-place';
import { InteractiveMap } from '../map-loader';
import { useMapNavigation } from '../use-map-navigation';
import { PinPanel } from './pin-panel';

function SitePicker({ initialPlace = null, onPick }: SitePickerRequest): ReactNode {
  const screenNavigation = useNavigation();
  const [{ data: lastSearchedPlace }] = useLastSearchedPlace();
  const mapNavigation = useMapNavigation(lastSearchedPlace?.position, initialPlace);
  const [pin, setPin] = useState(() => createPin(initialPlace));

  function selectPlace(place: Place): void {
    setPin(createPin(place));
    mapNavigation.showPlace(place);
  }

  function movePin(position: Position, zoom: number): void {
    Keyboard.dismiss();
    setPin({ ...pin, position });
    if (zoom < CEILING_LABEL_MIN_ZOOM) mapNavigation.showPlace(createCoordinatesPlace(position));
  }

  function confirmSite(site: Place): void {
    // The second tap of a double tap arrives while the modal closes.
    if (!screenNavigation.isFocused()) return;
    screenNavigation.goBack();
    onPick(site);
  }

  return (
    <ScreenFrame title="Pick the site">
      <InteractiveMap
        navigation={mapNavigation}
        pinPosition={pin.position}
        onPress={movePin}
        onSelectPlace={selectPlace}
        onLocate={(position) => selectPlace(createCoordinatesPlace(position))}
      />
      <PinPanel pin={pin} onConfirm={confirmSite} />
    </ScreenFrame>
  );
}

/** `useSitePicker` opens this screen. A browser's reload loses the request. */
export function SitePickerScreen(): ReactNode {
  const request = useSitePickerRequest();
  return request ? <SitePicker {...request} /> : <NotFoundScreen />;
}

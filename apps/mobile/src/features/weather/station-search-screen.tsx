import { needsPinConfirmation } from '@drone-pilot/domain/search/pin';
import { isAreaPlace, type Place } from '@drone-pilot/domain/search/place';
import { router } from 'expo-router';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { OfflineNotice } from '../../ui/status/offline-notice';
import { Text } from '../../ui/text';
import { useManualSite } from '../location/use-manual-site';
import { PlaceSearch } from '../search/place-search';
import { useSitePicker } from '../search/site-picker-provider';

export function StationSearchScreen(): ReactNode {
  const [, saveManualSite] = useManualSite();
  const openSitePicker = useSitePicker();

  function chooseSite(place: Place): void {
    saveManualSite(place);
    router.back();
  }

  function selectPlace(place: Place): void {
    // An area is enough for the weather. SiteChooser then asks for the exact point.
    if (isAreaPlace(place) || !needsPinConfirmation(place)) chooseSite(place);
    else openSitePicker({ initialPlace: place, onPick: chooseSite });
  }

  return (
    <Screen
      title="Station search"
      footer={
        <Button
          variant="secondary"
          icon={MapPinned}
          label="Pick on the map"
          onPress={() => openSitePicker({ onPick: chooseSite })}
        />
      }
    >
      <OfflineNotice message="Name search and new weather need a signal. Check another source before flight." />
      <PlaceSearch label="Station or place" autoFocus onSelect={selectPlace} />
      <Text variant="caption" color="textMuted">
        You get the weather of the nearest reporting station. Your choice is remembered.
      </Text>
    </Screen>
  );
}

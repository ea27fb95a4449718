import type { Place } from '@drone-pilot/domain/search/place';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OfflineNotice } from '../../ui/status/offline-notice';
import { Screen } from '../../ui/layout/screen';
import { Text } from '../../ui/text';
import { useManualSite } from '../location/use-manual-site';
import { PlaceSearch } from '../search/place-search';

export function StationSearchScreen(): ReactNode {
  const [, saveManualSite] = useManualSite();

  function selectPlace(place: Place): void {
    saveManualSite(place);
    router.back();
  }

  return (
    <Screen title="Station search">
      <OfflineNotice message="Search and new weather need a signal. Check another source before flight." />
      <PlaceSearch label="Station or place" autoFocus onSelect={selectPlace} />
      <Text variant="caption" color="textMuted">
        You get the weather of the nearest reporting station. Your choice is remembered.
      </Text>
    </Screen>
  );
}

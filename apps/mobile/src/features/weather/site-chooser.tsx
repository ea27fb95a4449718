import type { Place } from '@drone-pilot/domain/search/place';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { layoutStyles, useColors } from '../../ui/theme';
import { LOCATION_MESSAGES } from '../location/device-location-query';
import { useCurrentSite } from '../location/use-current-site';
import { PlaceSearch } from '../search/place-search';
import { WeatherBlock } from './weather-block';

/** Explains and requests location access, and offers the station search while there is no position. */
export function SiteChooser(): ReactNode {
  const { site, isLoading, deviceLocation, saveManualSite } = useCurrentSite();
  const { status, isRequesting, requestLocation } = deviceLocation;
  const [isChanging, setIsChanging] = useState(false);
  const colors = useColors();

  function selectPlace(place: Place): void {
    saveManualSite(place);
    setIsChanging(false);
  }

  if (status === 'located') return null;
  if (status === 'locating' || isLoading) {
    return (
      <WeatherBlock>
        <View style={layoutStyles.row}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="textMuted">Finding your position…</Text>
        </View>
      </WeatherBlock>
    );
  }
  return (
    <>
      {site?.name && (
        <ListRow
          icon={MapPin}
          title={site.name}
          trailing={
            <Text variant="label" color="accent">
              {isChanging ? 'Keep' : 'Change'}
            </Text>
          }
          onPress={() => setIsChanging(!isChanging)}
        />
      )}
      {(!site || isChanging) && (
        <WeatherBlock>
          <Text>{LOCATION_MESSAGES[status]}</Text>
          {status !== 'denied' && (
            <Button
              variant="secondary"
              icon={LocateFixed}
              label="Use my location"
              isBusy={isRequesting}
              onPress={() => void requestLocation()}
            />
          )}
          <Text variant="label" color="textMuted">
            Or search for a station or place
          </Text>
          <PlaceSearch label="Station search" onSelect={selectPlace} />
        </WeatherBlock>
      )}
    </>
  );
}

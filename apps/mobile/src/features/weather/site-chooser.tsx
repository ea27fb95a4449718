import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { layoutStyles, useColors } from '../../ui/theme';
import { LOCATION_MESSAGES } from '../location/device-location-query';
import { useCurrentSite } from '../location/use-current-site';
import { StationSearchField } from './station-search-field';
import { WeatherBlock } from './weather-block';

/** Shows `children` after a tap on the row. */
function ManualSiteRow({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        icon={MapPin}
        title={name}
        trailing={
          <Text variant="label" color="accent">
            {isExpanded ? 'Keep' : 'Change'}
          </Text>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
    </>
  );
}

/** Without a device position, explains and requests location access and offers the station search. */
export function SiteChooser(): ReactNode {
  const { site, isLoading, deviceLocation } = useCurrentSite();
  const { status, isRequesting, requestLocation } = deviceLocation;
  const colors = useColors();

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

  const choices = (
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
      <StationSearchField />
    </WeatherBlock>
  );
  if (!site?.name) return choices;
  return (
    <ManualSiteRow key={site.name} name={site.name}>
      {choices}
    </ManualSiteRow>
  );
}

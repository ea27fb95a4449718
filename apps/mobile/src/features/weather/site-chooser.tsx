import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { SectionBlock } from '../../ui/layout/section-block';
import { Text } from '../../ui/text';
import { layoutStyles, useColors } from '../../ui/theme';
import { LOCATION_MESSAGES } from '../location/device-location-query';
import { useCurrentSite } from '../location/use-current-site';
import { StationSearchField } from './station-search-field';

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
      <SectionBlock>
        <View style={layoutStyles.row}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="textMuted">Finding your position…</Text>
        </View>
      </SectionBlock>
    );
  }

  const choices = (
    <SectionBlock>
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
    </SectionBlock>
  );
  if (!site?.name) return choices;
  return (
    <ManualSiteRow key={site.name} name={site.name}>
      {choices}
    </ManualSiteRow>
  );
}

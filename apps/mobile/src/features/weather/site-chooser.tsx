import { describeAreaPlace, isAreaPlace } from '@drone-pilot/domain/search/place';
import { formatAge } from '@drone-pilot/domain/values/time';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAppServices } from '../../app-services';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { SectionBlock } from '../../ui/layout/section-block';
import { Notice } from '../../ui/status/notice';
import { UnknownNotice } from '../../ui/status/unknown-notice';
import { Text } from '../../ui/text';
import { layoutStyles, useColors } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';
import { LOCATION_MESSAGES } from '../location/location-messages';
import { useCurrentSite } from '../location/use-current-site';
import type { DeviceLocation } from '../location/use-device-location';
import { useManualSite, type ManualSite } from '../location/use-manual-site';
import { useSitePicker } from '../search/site-picker-provider';
import { StationSearchField } from './station-search-field';

function ExactPointRequest({ area }: { area: ManualSite }): ReactNode {
  const [, saveManualSite] = useManualSite();
  const openSitePicker = useSitePicker();
  return (
    <SectionBlock>
      <UnknownNotice message={describeAreaPlace(area)} />
      <Button
        variant="secondary"
        icon={MapPinned}
        label="Pick the exact point"
        onPress={() => openSitePicker({ initialPlace: area, onPick: saveManualSite })}
      />
    </SectionBlock>
  );
}

interface ManualSiteRowProps extends PropsWithChildren {
  site: ManualSite;
  /** The pilot allows location access, and the device has no fix. */
  isFallback: boolean;
}

/** Shows `children` after a tap on the row. */
function ManualSiteRow({ site, isFallback, children }: ManualSiteRowProps): ReactNode {
  const currentTime = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        icon={MapPin}
        title={`Chosen ${site.chosenAt ? formatAge(site.chosenAt, currentTime) : 'earlier'}`}
        subtitle="Your takeoff point may differ"
        trailing={
          <Text variant="label" color="accent">
            {isExpanded ? 'Keep' : 'Change'}
          </Text>
        }
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && children}
      {isFallback && (
        <SectionBlock>
          <Notice
            tone="warning"
            message="Couldn't get your position, so this is the place you chose. Still trying."
          />
        </SectionBlock>
      )}
      {isAreaPlace(site) && <ExactPointRequest area={site} />}
    </>
  );
}

/** The control that can improve the location's status, if there is one. */
function LocationAccessButton({ location }: { location: DeviceLocation }): ReactNode {
  const { openSettings } = useAppServices().location;
  if (location.status === 'denied' || location.status === 'approximate') {
    return (
      openSettings && (
        <Button
          variant="secondary"
          icon={Settings}
          label="Open Settings"
          onPress={() => void openSettings()}
        />
      )
    );
  }
  return (
    <Button
      variant="secondary"
      icon={LocateFixed}
      label="Use my location"
      isBusy={location.isRequesting}
      onPress={location.requestLocation}
    />
  );
}

interface SiteChooserProps {
  /** The parent is a Section, so the chooser has no sheet or title of its own. */
  isInSection?: boolean;
}

/** Without a current, precise position, says what stands in for it and offers the alternatives. */
export function SiteChooser({ isInSection = false }: SiteChooserProps): ReactNode {
  const { manualSite, isLoading, deviceLocation } = useCurrentSite();
  const { status, fix } = deviceLocation;
  const currentTime = useCurrentTime();
  const colors = useColors();

  function renderSheet(rows: ReactNode, title?: string): ReactNode {
    return isInSection ? rows : <Section title={title}>{rows}</Section>;
  }

  if (status === 'located') return null;
  if (status === 'lastKnown') {
    const age = formatAge(fix.receivedAt, currentTime);
    const notice = (
      <Notice tone="neutral" message={`Weak GPS signal. Using your position from ${age}.`} />
    );
    return isInSection ? <SectionBlock>{notice}</SectionBlock> : notice;
  }
  if (status === 'locating' || isLoading) {
    return renderSheet(
      <SectionBlock>
        <View style={layoutStyles.row}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="textMuted">Locating…</Text>
        </View>
      </SectionBlock>,
    );
  }

  const choices = (
    <SectionBlock>
      <Text>{LOCATION_MESSAGES[status]}</Text>
      <LocationAccessButton location={deviceLocation} />
      <StationSearchField />
    </SectionBlock>
  );
  if (!manualSite) return renderSheet(choices, 'Where are you flying?');
  return renderSheet(
    <ManualSiteRow key={manualSite.name} site={manualSite} isFallback={status === 'unavailable'}>
      {choices}
    </ManualSiteRow>,
  );
}

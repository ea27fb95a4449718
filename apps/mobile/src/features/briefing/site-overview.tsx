import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { DroneFields } from '@drone-pilot/domain/fleet/drone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SiteStatusBanner } from '../../components/briefing/site-status-banner';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { useSiteAirspace } from '../airspace/airspace-queries';
import { MissingAirspaceProgress } from '../airspace/download-progress';
import { WindowPicker } from '../forecast/window-picker';
import { WindowWarnings } from '../forecast/window-warnings';
import { useSiteName } from '../search/use-site-name';
import { setBriefingWindow } from './briefing-route';
import { SiteFigures } from './overview/site-figures';
import { SiteLine } from './overview/site-line';

/** The top of the briefing screen: the place, the time, the status and the figures. */
export function SiteOverview({
  briefing,
  drone,
}: {
  briefing: Briefing;
  drone: DroneFields | null;
}): ReactNode {
  const { position, manualSiteName, window = null } = briefing;
  const siteName = useSiteName(position, manualSiteName);
  const { isLoading } = useSiteAirspace(position);
  return (
    <View style={styles.overview}>
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {siteName ?? 'Takeoff point'}
        </Text>
        <SiteLine position={position} hasSampleData={briefing.hasSampleData} />
        {manualSiteName !== undefined && (
          <Text variant="caption" color="textMuted">
            A chosen place. The airspace at your takeoff point may differ.
          </Text>
        )}
      </View>
      <WindowPicker position={position} window={window} onChange={setBriefingWindow} />
      <SiteStatusBanner briefing={briefing} isLoading={isLoading} />
      <MissingAirspaceProgress />
      <WindowWarnings briefing={briefing} />
      <Section>
        <SiteFigures briefing={briefing} drone={drone} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ overview: { gap: 6 } });

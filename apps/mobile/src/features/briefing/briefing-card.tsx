import { joinDetails } from '@drone-pilot/domain/values/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { unique } from 'remeda';
import { SiteStatusBanner } from '../../components/briefing/site-status-banner';
import { Icon } from '../../ui/icon';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import { useCurrentSite } from '../location/use-current-site';
import { AltitudeLimit } from './altitude-limit';
import { openBriefing } from './briefing-route';
import { useBriefing } from './use-briefing';
import { useBriefingDrone } from './use-briefing-drone';

/** The summary on Home. Without a site it renders nothing, and the weather card asks for one. */
export function BriefingCard(): ReactNode {
  const { site } = useCurrentSite();
  const { selectedDrone } = useBriefingDrone();
  const briefing = useBriefing(site?.position ?? null, selectedDrone, site?.name ?? undefined);
  if (!briefing) return null;

  const concernTitles = briefing.findings
    .filter(({ level }) => level !== 'nothingFound' && level !== 'unknown')
    .map(({ title }) => title);
  return (
    <Section title="Site briefing">
      <Touchable onPress={() => openBriefing(briefing)} style={styles.content}>
        <SiteStatusBanner briefing={briefing} />
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <AltitudeLimit briefing={briefing} />
          </View>
          <Icon icon={ChevronRight} color="controlBorder" />
        </View>
        {concernTitles.length > 0 && (
          <Text variant="label">{joinDetails(unique(concernTitles))}</Text>
        )}
        {briefing.hasSampleData && <SampleDataNotice />}
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, padding: SPACING.md } });

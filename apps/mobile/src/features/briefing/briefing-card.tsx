import { listMainReasons } from '@drone-pilot/domain/briefing/main-reasons';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SiteStatusBanner } from '../../components/briefing/site-status-banner';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { useSiteAirspace } from '../airspace/airspace-queries';
import { MissingAirspaceProgress } from '../airspace/download-progress';
import type { Site } from '../location/use-current-site';
import { openBriefing } from './briefing-route';
import { FindingLine } from './finding-line';
import { SiteFigures } from './overview/site-figures';
import { SiteLine } from './overview/site-line';
import { useBriefing } from './use-briefing';
import { useBriefingDrone } from './use-briefing-drone';

/** The summary on Home. All of it opens the full briefing. */
export function BriefingCard({ site }: { site: Site }): ReactNode {
  const { selectedDrone } = useBriefingDrone();
  const briefing = useBriefing(site.position, selectedDrone, site.name ?? undefined);
  const { isLoading } = useSiteAirspace(site.position);
  if (!briefing) return null;

  const { reasons, omittedCount } = listMainReasons(briefing);
  return (
    <Touchable onPress={() => openBriefing(briefing)} style={styles.card}>
      <SiteLine position={briefing.position} hasSampleData={briefing.hasSampleData} />
      <SiteStatusBanner briefing={briefing} isLoading={isLoading} />
      <MissingAirspaceProgress />
      <Section>
        <SiteFigures briefing={briefing} drone={selectedDrone} />
        <View style={styles.reasons}>
          {reasons.map(({ topic, level, title, detail }, index) => (
            // The title of an airspace finding names the thing itself.
            <FindingLine
              key={index}
              level={level}
              title={title}
              detail={topic === 'airspace' ? undefined : detail}
            />
          ))}
          <View style={layoutStyles.row}>
            <Text variant="strong" color="accent" style={layoutStyles.fill}>
              {omittedCount > 0 ? `Full briefing, with ${omittedCount} more` : 'Full briefing'}
            </Text>
            <Icon icon={ChevronRight} color="accent" />
          </View>
        </View>
      </Section>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  reasons: { gap: 6, paddingHorizontal: SPACING.md, paddingVertical: 10 },
});

import { FINDING_LEVELS } from '@drone-pilot/domain/briefing/briefing';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countBy } from 'remeda';
import { Icon } from '../../ui/icon';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { Section } from '../../ui/layout/section';
import { layoutStyles, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import { useCurrentSite } from '../location/use-current-site';
import { AltitudeLimit } from './altitude-limit';
import { openBriefing } from './briefing-route';
import { LevelBadge } from './level-badge';
import { useBriefing } from './use-briefing';
import { useBriefingDrone } from './use-briefing-drone';

/** The summary on Home. Without a site it renders nothing, and the weather card asks for one. */
export function BriefingCard(): ReactNode {
  const { site } = useCurrentSite();
  const { selectedDrone } = useBriefingDrone();
  const briefing = useBriefing(site?.position ?? null, selectedDrone, site?.name ?? undefined);
  if (!briefing) return null;

  const findingCounts = countBy(briefing.findings, (finding) => finding.level);
  return (
    <Section title="Site briefing">
      <Touchable onPress={() => openBriefing(briefing)} style={styles.content}>
        <View style={layoutStyles.row}>
          <View style={layoutStyles.fill}>
            <AltitudeLimit briefing={briefing} />
          </View>
          <Icon icon={ChevronRight} color="controlBorder" />
        </View>
        <View style={layoutStyles.wrappingRow}>
          {FINDING_LEVELS.filter((level) => findingCounts[level]).map((level) => (
            <LevelBadge key={level} level={level} findingCount={findingCounts[level]} />
          ))}
        </View>
        {briefing.hasSampleData && <SampleDataNotice />}
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm, padding: SPACING.md } });

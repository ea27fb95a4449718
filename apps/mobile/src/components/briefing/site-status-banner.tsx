import type { AirspaceStatus } from '@drone-pilot/domain/briefing/briefing';
import {
  AIRSPACE_STATUS_TONES,
  describeUnknownFindings,
  getSiteStatus,
  type SiteFindings,
} from '@drone-pilot/domain/briefing/site-status';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FileCheck from 'lucide-react-native/icons/file-check';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { Text } from '../../ui/text';
import { layoutStyles, RADIUS, SPACING, useColors } from '../../ui/theme';

const STATUS_ICONS: Record<AirspaceStatus, IconComponent> = {
  restricted: OctagonAlert,
  authorizationRequired: Lock,
  unknown: CircleQuestionMark,
  authorized: FileCheck,
  caution: TriangleAlert,
  nothingFound: Info,
};

/** The headline of a site, with every unknown airspace finding named under it. */
export function SiteStatusBanner({ briefing }: { briefing: SiteFindings }): ReactNode {
  const colors = useColors();
  const { airspaceStatus, headline } = getSiteStatus(briefing);
  const tone = AIRSPACE_STATUS_TONES[airspaceStatus];
  const unknownText = describeUnknownFindings(briefing);
  return (
    <View
      accessible
      style={[
        layoutStyles.row,
        styles.banner,
        { backgroundColor: colors[`${tone}Soft`], borderColor: colors[tone] },
        airspaceStatus === 'unknown' && styles.unknown,
      ]}
    >
      <Icon icon={STATUS_ICONS[airspaceStatus]} color={tone} size={24} />
      <View style={layoutStyles.fill}>
        <Text variant="strong" color={tone}>
          {headline}
        </Text>
        {unknownText !== null && <Text variant="caption">{unknownText}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderWidth: 1.5, borderRadius: RADIUS.md },
  unknown: { borderStyle: 'dashed' },
});

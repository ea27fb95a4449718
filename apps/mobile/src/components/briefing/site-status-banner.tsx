import type { AirspaceStatus, SiteStatus } from '@drone-pilot/domain/briefing/briefing';
import {
  AIRSPACE_STATUS_TONES,
  describeUnknownFindings,
  describeWeatherMinimums,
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

function Banner({
  airspaceStatus,
  headline,
  detail,
}: SiteStatus & { detail: string | null }): ReactNode {
  const colors = useColors();
  const tone = AIRSPACE_STATUS_TONES[airspaceStatus];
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
        {detail !== null && <Text variant="caption">{detail}</Text>}
      </View>
    </View>
  );
}

/** The headline of a site with its unknown findings, and as prominently any weather that forbids flight. */
export function SiteStatusBanner({ briefing }: { briefing: SiteFindings }): ReactNode {
  const weatherText = describeWeatherMinimums(briefing);
  return (
    <View style={styles.banners}>
      <Banner {...getSiteStatus(briefing)} detail={describeUnknownFindings(briefing)} />
      {weatherText !== null && (
        <Banner airspaceStatus="restricted" headline={weatherText} detail={null} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
  banner: { padding: SPACING.md, borderWidth: 1.5, borderRadius: RADIUS.md },
  unknown: { borderStyle: 'dashed' },
});

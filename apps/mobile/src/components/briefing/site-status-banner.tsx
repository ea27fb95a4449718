import type { AirspaceStatus, SiteStatus } from '@drone-pilot/domain/briefing/briefing';
import {
  AIRSPACE_STATUS_TONES,
  describeOutrankedAuthorization,
  describeUnknownFindings,
  describeWeatherMinimums,
  getSiteStatus,
  listSiteNotamTitles,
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
import { layoutStyles, RADIUS, SPACING, useColors, type ColorName } from '../../ui/theme';

const STATUS_ICONS: Record<AirspaceStatus, IconComponent> = {
  restricted: OctagonAlert,
  authorizationRequired: Lock,
  unknown: CircleQuestionMark,
  authorized: FileCheck,
  caution: TriangleAlert,
  nothingFound: Info,
};

/** A status that stops a flight has a solid fill, which stays legible in sunlight. */
const SOLID_COLORS: Partial<Record<AirspaceStatus, { fill: ColorName; content: ColorName }>> = {
  restricted: { fill: 'dangerFill', content: 'onDangerFill' },
  authorizationRequired: { fill: 'warningFill', content: 'onWarningFill' },
};

/** Captures the first clause of a headline, such as "Don't fly here:" or "No restriction found", and the remainder. */
const HEADLINE_PATTERN = /^(.+?(?:[:.]| found)) (.+)$/;

function Banner({
  airspaceStatus,
  headline,
  details = [],
}: SiteStatus & { details?: string[] }): ReactNode {
  const colors = useColors();
  const tone = AIRSPACE_STATUS_TONES[airspaceStatus];
  const solidColors = SOLID_COLORS[airspaceStatus];
  const textColor = solidColors?.content;
  const [, firstClause = headline, remainder] = HEADLINE_PATTERN.exec(headline) ?? [];
  return (
    <View
      accessible
      style={[
        styles.banner,
        {
          backgroundColor: colors[solidColors?.fill ?? `${tone}Soft`],
          borderColor: colors[solidColors?.fill ?? tone],
        },
        airspaceStatus === 'unknown' && styles.unknown,
      ]}
    >
      <Icon icon={STATUS_ICONS[airspaceStatus]} color={textColor ?? tone} size={28} />
      <View style={layoutStyles.fill}>
        <Text variant="strong" color={textColor} maxFontSizeMultiplier={1.75}>
          <Text variant="headline" color={textColor} maxFontSizeMultiplier={1.25}>
            {firstClause}
          </Text>
          {remainder !== undefined && `\n${remainder}`}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color={textColor}>
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface SiteStatusBannerProps {
  briefing: SiteFindings;
  /** The device is still reading its airspace, which is not the same as having none. */
  isLoading?: boolean;
}

/** The headline of a site with its NOTAMs and unknowns, and as prominently any weather that forbids flight. */
export function SiteStatusBanner({
  briefing,
  isLoading = false,
}: SiteStatusBannerProps): ReactNode {
  const siteStatus = getSiteStatus(briefing);
  const details = listSiteNotamTitles(briefing).concat(describeUnknownFindings(briefing) ?? []);
  const authorizationText = describeOutrankedAuthorization(briefing);
  const weatherText = describeWeatherMinimums(briefing);
  const weatherBanner = weatherText !== null && (
    <Banner airspaceStatus="restricted" headline={weatherText} />
  );
  const isWeatherWorse = siteStatus.airspaceStatus !== 'restricted';
  return (
    <View style={styles.banners}>
      {isWeatherWorse && weatherBanner}
      {isLoading ? (
        <Banner airspaceStatus="unknown" headline="One moment. Reading the airspace…" />
      ) : (
        <Banner {...siteStatus} details={details} />
      )}
      {authorizationText !== null && (
        <Banner airspaceStatus="authorized" headline={authorizationText} />
      )}
      {!isWeatherWorse && weatherBanner}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.xs },
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: 10,
    borderWidth: 2,
    borderRadius: RADIUS.md,
  },
  unknown: { borderStyle: 'dashed' },
});

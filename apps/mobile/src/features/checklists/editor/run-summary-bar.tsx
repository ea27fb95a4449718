import { SAMPLE_DATA_LABEL } from '@drone-pilot/domain/api/data-source';
import { isAuthorizationApplied } from '@drone-pilot/domain/briefing/authorization';
import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import {
  AIRSPACE_STATUS_TONES,
  describeOutrankedAuthorization,
  describeUnknownFindings,
  describeWeatherMinimums,
  getSiteStatus,
} from '@drone-pilot/domain/briefing/site-status';
import { describeDistanceFromJob } from '@drone-pilot/domain/jobs/job';
import { isGrounded } from '@drone-pilot/domain/fleet/aircraft-alert';
import { joinDetails } from '@drone-pilot/domain/values/text';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../ui/controls/touchable';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { createThemedStyles, layoutStyles, SPACING, useColors, type Tone } from '../../../ui/theme';
import { useRunController, useRunState } from './state/run-context';
import { useRunAlerts } from './state/use-run-alerts';

/** The bar does not scroll, so larger text would leave no room for the items. */
const MAX_FONT_SCALE = 1.2;

interface StatusStripProps {
  tone: Tone;
  headline: string;
  detail?: string;
}

function StatusStrip({ tone, headline, detail }: StatusStripProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.strip,
        { backgroundColor: colors[`${tone}Soft`], borderColor: colors[tone] },
        tone === 'neutral' && styles.unknown,
      ]}
    >
      <View style={[layoutStyles.column, styles.line]}>
        <Text variant="label" color={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {headline}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** Says if the run is away from its job, or outside the site or time of its authorization. */
function MismatchStrip(): ReactNode {
  const distanceText = useRunState(
    ({ run, site }) =>
      run.job && site.briefing && describeDistanceFromJob(run.job, site.briefing.position),
  );
  const isAuthorizationUnused = useRunState(
    ({ run, site }) => run.authorization && site.briefing && !isAuthorizationApplied(site.briefing),
  );
  const sentences = [
    distanceText && `You're ${distanceText}. This briefing is for where you stand.`,
    isAuthorizationUnused && "Your authorization doesn't cover this site and time.",
  ].filter(Boolean);
  return sentences.length > 0 && <StatusStrip tone="warning" headline={sentences.join(' ')} />;
}

/** The unknown findings come last, since the bar cuts a long list. The details have all of it. */
function describeCaveats(briefing: Briefing): string {
  return joinDetails([
    briefing.hasSampleData && SAMPLE_DATA_LABEL,
    briefing.manualSiteName !== undefined && 'Site chosen manually',
    describeOutrankedAuthorization(briefing),
    describeUnknownFindings(briefing),
  ]);
}

function SiteStatusStrips(): ReactNode {
  const briefing = useRunState(({ site }) => site.briefing);
  const isLoading = useRunState(({ site }) => site.isLoading);
  if (!briefing) {
    const headline = isLoading
      ? 'Finding your position…'
      : 'Airspace unknown. Tap to set the site.';
    return <StatusStrip tone="neutral" headline={headline} />;
  }
  const { airspaceStatus, headline } = getSiteStatus(briefing);
  const weatherText = describeWeatherMinimums(briefing);
  return (
    <>
      <StatusStrip
        tone={AIRSPACE_STATUS_TONES[airspaceStatus]}
        headline={headline}
        detail={describeCaveats(briefing)}
      />
      {weatherText !== null && <StatusStrip tone="danger" headline={weatherText} />}
    </>
  );
}

function GroundedStrip(): ReactNode {
  return (
    isGrounded(useRunAlerts()) && <StatusStrip tone="danger" headline="This drone is grounded." />
  );
}

/** The site, the aircraft and the site's status. A tap opens their details. */
export function RunSummaryBar(): ReactNode {
  const styles = useStyles();
  const { setMode } = useRunController();
  const summary = useRunState(({ run, site }) =>
    joinDetails([
      run.siteName || site.defaultSiteName || 'Unnamed site',
      run.droneModel || 'Unnamed drone',
      run.authorizationReference,
    ]),
  );
  return (
    <Touchable
      accessibilityHint="Opens the site and drone details"
      onPress={() => setMode('editingDetails')}
      style={styles.bar}
    >
      <View style={[layoutStyles.column, layoutStyles.row, styles.line]}>
        <Icon icon={MapPin} color="onBandMuted" size={16} />
        <Text
          variant="label"
          color="onBand"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={layoutStyles.fill}
        >
          {summary}
        </Text>
        <Text
          variant="label"
          color="onBandMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.link}
        >
          Details
        </Text>
      </View>
      <MismatchStrip />
      <GroundedStrip />
      <SiteStatusStrips />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { backgroundColor: colors.band },
  line: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  link: { textDecorationLine: 'underline' },
  unknown: { borderStyle: 'dashed' },
  strip: { borderWidth: 1 },
}));

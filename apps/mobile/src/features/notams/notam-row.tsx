import {
  formatNotamName,
  hasNotamStarted,
  type Notam,
  type NotamCategory,
} from '@drone-pilot/domain/notams/notam';
import { findNotamActiveTime } from '@drone-pilot/domain/notams/notam-activity';
import { describeNotamLocation } from '@drone-pilot/domain/notams/notam-location';
import type { Position } from '@drone-pilot/domain/values/position';
import { formatSiteTime } from '@drone-pilot/domain/values/site-time';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { useRecyclingState } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/status/badge';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import { NotamTimes } from './notam-times';

const CATEGORY_BADGES: Record<NotamCategory, { label: string; tone: Tone }> = {
  tfr: { label: 'Restriction', tone: 'danger' },
  uas: { label: 'UAS', tone: 'warning' },
  airspace: { label: 'Airspace', tone: 'warning' },
  obstacle: { label: 'Obstacle', tone: 'accent' },
  other: { label: 'Other', tone: 'neutral' },
};

interface NotamRowProps {
  notam: Notam;
  /** The distance is measured from here. */
  position: Position;
  currentTime: Date;
  isInitiallyExpanded: boolean;
}

function describeStatus(notam: Notam, position: Position, currentTime: Date): string {
  if (notam.isUnreadable) return 'Raw text, times unknown';
  if (!hasNotamStarted(notam, currentTime)) return 'Upcoming';
  if (notam.schedule === null) return 'In force';
  const activeTime = findNotamActiveTime(notam, currentTime, position);
  return activeTime && activeTime > currentTime
    ? `On a schedule, next from ${formatSiteTime(activeTime, position, currentTime)}`
    : 'On a schedule';
}

/** Shows the start of the notice, and its full text after a tap. */
export function NotamRow({
  notam,
  position,
  currentTime,
  isInitiallyExpanded,
}: NotamRowProps): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useRecyclingState(isInitiallyExpanded, [notam.id]);
  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.row}
    >
      <View style={layoutStyles.row}>
        {notam.isUnreadable ? (
          <Badge label="Unreadable" tone="unknown" />
        ) : (
          <Badge {...CATEGORY_BADGES[notam.category]} />
        )}
        <Text variant="code" color="textMuted" style={layoutStyles.fill}>
          {formatNotamName(notam)}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="controlBorder" />
      </View>
      <Text variant="strong">
        {joinDetails([
          describeStatus(notam, position, currentTime),
          describeNotamLocation(notam, position),
        ])}
      </Text>
      <Text variant="code" numberOfLines={isExpanded ? undefined : 3}>
        {isExpanded ? notam.fullText : notam.text}
      </Text>
      {!notam.isUnreadable && <NotamTimes notam={notam} position={position} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: 6,
    padding: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));

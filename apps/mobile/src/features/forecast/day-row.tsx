import type { TimelineHour } from '@drone-pilot/domain/briefing/hourly/timeline';
import { formatHourOfDay } from '@drone-pilot/domain/forecast/site-hours';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';
import { describeHourResult } from './hour-display';
import { listHourRanges, type HourRange } from './hour-ranges';
import { BAR_HEIGHTS, RatingBar } from './rating-bar';

const DATE_LABEL_WIDTH = 32;
const AXIS_HOURS = [6, 12, 18];
/** Beyond this, the axis labels would overlap on a narrow phone. */
const MAX_AXIS_FONT_SCALE = 1.15;
/** One hour is narrower than an icon. */
const MIN_ICON_HOUR_COUNT = 2;

function useDateLabelWidth(): number {
  return DATE_LABEL_WIDTH * useWindowDimensions().fontScale;
}

function getHourCount({ firstHour, endHourOfDay }: HourRange): number {
  return endHourOfDay - firstHour.hourOfDay;
}

function getRangeStyle(range: HourRange): ViewStyle {
  return {
    position: 'absolute',
    bottom: 0,
    left: `${(range.firstHour.hourOfDay / 24) * 100}%`,
    width: `${(getHourCount(range) / 24) * 100}%`,
  };
}

function describeRange({ firstHour, endHourOfDay }: HourRange): string {
  const times = `${formatHourOfDay(firstHour.hourOfDay)} to ${formatHourOfDay(endHourOfDay)}`;
  return `${describeHourResult(firstHour)}, ${times}`;
}

/** Labels the times of day above the rows. */
export function DayAxis(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[layoutStyles.row, styles.row]}>
      <View style={{ width: useDateLabelWidth() }} />
      <View style={styles.axis}>
        {AXIS_HOURS.map((hourOfDay) => (
          <Text
            key={hourOfDay}
            variant="code"
            color="textMuted"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
            style={styles.axisLabel}
          >
            {formatHourOfDay(hourOfDay)}
          </Text>
        ))}
      </View>
    </View>
  );
}

interface DayRowProps {
  date: string;
  hours: TimelineHour[];
  isExpanded: boolean;
  onPress: () => void;
}

/** One day from midnight to midnight, as bars in front of the shaded hours of darkness. */
export function DayRow({ date, hours, isExpanded, onPress }: DayRowProps): ReactNode {
  const styles = useStyles();
  const day = parseISO(date);
  const ratingRanges = listHourRanges(hours, describeHourResult);
  const darkRanges = listHourRanges(hours, ({ isDaylight }) => isDaylight).filter(
    ({ firstHour }) => !firstHour.isDaylight,
  );
  return (
    <Touchable
      aria-label={[format(day, 'EEE d MMM'), ...ratingRanges.map(describeRange)].join('. ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[layoutStyles.row, styles.row]}
    >
      {isExpanded && <View style={styles.expandedMarker} />}
      <View style={{ width: useDateLabelWidth() }}>
        <Text variant="label" color="accent">
          {format(day, 'EEE')}
        </Text>
        <Text variant="code" color="textMuted">
          {format(day, 'd')}
        </Text>
      </View>
      <View style={styles.track}>
        {darkRanges.map((range) => (
          <View key={range.firstHour.startsAt} style={[getRangeStyle(range), styles.darkness]} />
        ))}
        {ratingRanges.map((range) => (
          <View key={range.firstHour.startsAt} style={getRangeStyle(range)}>
            <RatingBar
              result={range.firstHour}
              hasIcon={getHourCount(range) >= MIN_ICON_HOUR_COUNT}
              style={styles.bar}
            />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.rule },
  expandedMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 3,
    backgroundColor: colors.accent,
  },
  axis: { flex: 1, flexDirection: 'row', justifyContent: 'center', paddingVertical: SPACING.xs },
  axisLabel: { width: '25%', textAlign: 'center' },
  track: { flex: 1, height: BAR_HEIGHTS.tall },
  darkness: { top: 0, backgroundColor: colors.background },
  bar: { marginRight: 1 },
}));

import type { HourRating } from '@drone-pilot/domain/briefing/hourly/hour-rating';
import type { RestrictionPeriod } from '@drone-pilot/domain/briefing/hourly/restriction-periods';
import type { Timeline } from '@drone-pilot/domain/briefing/hourly/timeline';
import { formatPeriod } from '@drone-pilot/domain/airspace/tfr-schedule';
import { formatSiteWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { Position } from '@drone-pilot/domain/values/position';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { describeHourResult } from './hour-display';
import { RatingBar } from './rating-bar';

const LEGEND_RATINGS: HourRating[] = [
  'good',
  'partlyUnknown',
  'caution',
  'poor',
  'restricted',
  'unknown',
  'night',
];

function RestrictionRow({
  period,
  position,
}: {
  period: RestrictionPeriod;
  position: Position;
}): ReactNode {
  const { kind, name, closesSite, startsAt, endsAt } = period;
  return (
    <View accessible style={layoutStyles.row}>
      <RatingBar
        result={{ rating: closesSite ? 'restricted' : 'caution', cause: kind }}
        style={styles.bar}
      />
      <View style={layoutStyles.fill}>
        <Text variant="label">{name}</Text>
        <Text variant="caption">
          {startsAt && endsAt
            ? formatSiteWindow({ startsAt, endsAt }, position)
            : formatPeriod(period, position)}
        </Text>
      </View>
    </View>
  );
}

/** Explains the ratings that occur in `timeline`, and names its restrictions with their times. */
export const TimelineLegend = memo(function TimelineLegend({
  timeline,
  position,
}: {
  timeline: Timeline;
  position: Position;
}): ReactNode {
  const ratings = LEGEND_RATINGS.filter((rating) =>
    timeline.hours.some((hour) => hour.rating === rating),
  );
  return (
    <>
      <View aria-hidden style={[layoutStyles.wrappingRow, styles.ratings]}>
        {ratings.map((rating) => (
          <View key={rating} style={[layoutStyles.row, styles.rating]}>
            <RatingBar result={{ rating }} style={styles.bar} />
            <Text variant="caption">{describeHourResult({ rating })}</Text>
          </View>
        ))}
      </View>
      {timeline.restrictionPeriods.map((period, index) => (
        <RestrictionRow key={index} period={period} position={position} />
      ))}
      {ratings.includes('partlyUnknown') && (
        <Text variant="caption" color="textMuted">
          Partly unknown: no problem found, but ceiling, visibility or other data is missing or old.
        </Text>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  ratings: { columnGap: SPACING.md, rowGap: SPACING.xs },
  rating: { gap: 6 },
  bar: { width: 20 },
});

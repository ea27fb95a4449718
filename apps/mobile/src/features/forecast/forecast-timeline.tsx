import {
  createWindow,
  getWindowDurationMs,
  type StoredWindow,
} from '@drone-pilot/domain/briefing/flight-window';
import { computeTimeline, type TimelineHour } from '@drone-pilot/domain/briefing/hourly/timeline';
import type { Drone } from '@drone-pilot/domain/fleet/drone';
import { formatWindLimit } from '@drone-pilot/domain/fleet/wind-limit';
import type { ForecastReport } from '@drone-pilot/domain/forecast/site-forecast';
import type { Position } from '@drone-pilot/domain/values/position';
import {
  formatInSiteZone,
  formatSiteTime,
  getSiteDate,
} from '@drone-pilot/domain/values/site-time';
import { formatAge, HOUR_MS, MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { WindUnit } from '@drone-pilot/domain/values/wind-speed';
import { Fragment, memo, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy, last } from 'remeda';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';
import { useSiteAirspace } from '../airspace/airspace-queries';
import { useProfile } from '../profile/profile-context';
import { useWindUnit } from '../profile/use-wind-unit';
import { DayAxis, DayRow } from './day-row';
import { ForecastStatusNotice, WindLimitNotice } from './forecast-notices';
import { HourTable } from './hour-table';
import { TimelineLegend } from './timeline-legend';
import { useSiteForecast } from './use-site-forecast';

function describeWindBasis(drone: Drone | null, windUnit: WindUnit): string {
  const limit = drone && formatWindLimit(drone, windUnit);
  const comparison = limit ? `, against the ${limit} limit of ${drone.nickname}` : '';
  return `Forecast of surface wind${comparison}. Expect more wind at height.`;
}

function describeIssue(
  report: ForecastReport | null,
  position: Position,
  currentTime: Date,
): string {
  if (!report?.forecast) return '';
  const { issuedAt } = report.forecast;
  const source = report.source === 'sample' ? 'Sample' : 'National Weather Service';
  const time = formatSiteTime(issuedAt, position, currentTime);
  return `${source} forecast, issued ${time}, ${formatAge(issuedAt, currentTime)}.`;
}

interface ForecastTimelineProps {
  position: Position;
  drone: Drone | null;
  /** Its hours are outlined. Null means now. */
  window: StoredWindow | null;
  /** Receives a window from the tapped hour, as long as `window` or else 1 hour. */
  onSelectWindow: (window: StoredWindow) => void;
}

/** The next 7 days at a site, hour by hour. It loads its own data. */
export const ForecastTimeline = memo(function ForecastTimeline({
  position,
  drone,
  window,
  onSelectWindow,
}: ForecastTimelineProps): ReactNode {
  const currentTime = useCurrentTime(MINUTE_MS);
  const pilot = useProfile();
  const windUnit = useWindUnit();
  const forecastState = useSiteForecast(position);
  const siteForecast = forecastState.report;
  const airspace = useSiteAirspace(position).data ?? null;
  const timeline = useMemo(
    () => computeTimeline({ position, currentTime, pilot, drone, siteForecast, airspace }),
    [position, currentTime, pilot, drone, siteForecast, airspace],
  );
  const [expandedDate, setExpandedDate] = useState(
    () => window && getSiteDate(window.startsAt, position),
  );

  function selectHour({ startsAt }: TimelineHour): void {
    onSelectWindow(createWindow(startsAt, window ? getWindowDurationMs(window) : HOUR_MS));
  }

  return (
    <Section
      title="Pick the hour"
      detail={`Site time, ${formatInSiteZone(currentTime, position, 'zzz')}`}
    >
      <View style={[styles.block, styles.header]}>
        <ForecastStatusNotice state={forecastState} currentTime={currentTime} />
        <WindLimitNotice drone={drone} />
        <Text variant="caption" color="textMuted">
          {describeIssue(siteForecast, position, currentTime)} Tap a day, then an hour to brief it.
        </Text>
      </View>
      <DayAxis />
      {Object.entries(groupBy(timeline.hours, ({ date }) => date)).map(([date, hours]) => (
        <Fragment key={date}>
          <DayRow
            date={date}
            hours={hours}
            isExpanded={date === expandedDate}
            onPress={() => setExpandedDate(date === expandedDate ? null : date)}
          />
          {date === expandedDate && (
            <HourTable
              hours={hours}
              zoneName={formatInSiteZone(last(hours).startsAt, position, 'zzz')}
              window={window}
              onSelectHour={selectHour}
            />
          )}
        </Fragment>
      ))}
      <View style={styles.block}>
        <TimelineLegend timeline={timeline} position={position} />
        <Text variant="caption" color="textMuted">
          {describeWindBasis(drone, windUnit)}
        </Text>
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  block: { gap: SPACING.sm, padding: SPACING.md },
  header: { paddingBottom: 0 },
});

import {
  canTakeOff,
  formatElapsedTime,
  getAirborneMs,
  getTimedTotals,
  type FlightTimer,
} from '@drone-pilot/domain/flight-timer/flight-timer';
import { formatCount } from '@drone-pilot/domain/values/text';
import { HOUR_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/status/badge';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';

/** Longer than one battery lasts in nearly every small drone. */
const LONG_FLIGHT_MS = 1.5 * HOUR_MS;

function describeTimedFlights(timer: FlightTimer | null): string {
  if (!timer?.lastLandingAt) return 'Keeps running when you lock the phone.';
  const { flightCount, totalMinutes } = getTimedTotals(timer);
  return `${formatCount(flightCount, 'flight')}, ${totalMinutes} min not logged yet`;
}

/** The time of the current flight, or of all timed flights while on the ground. */
export function TimerDisplay({ timer }: { timer: FlightTimer | null }): ReactNode {
  const isAirborne = Boolean(timer?.takeoffAt);
  const currentTime = useCurrentTime(isAirborne ? SECOND_MS / 2 : undefined);
  const airborneMs = timer ? getAirborneMs(timer, currentTime) : 0;
  return (
    <>
      <View style={styles.display}>
        <Badge
          label={isAirborne ? 'In flight' : 'On the ground'}
          tone={isAirborne ? 'accent' : 'neutral'}
        />
        <Text
          role="timer"
          variant="largeFigure"
          color={isAirborne ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={1.2}
          style={styles.time}
        >
          {formatElapsedTime(isAirborne ? airborneMs : (timer?.flownMs ?? 0))}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {describeTimedFlights(timer)}
        </Text>
      </View>
      {airborneMs > LONG_FLIGHT_MS && (
        <Notice
          tone="warning"
          message="Still flying? If not, tap Land and correct the time before you save."
        />
      )}
      {timer && !isAirborne && !canTakeOff(timer, currentTime) && (
        <Notice
          tone="warning"
          message="These flights are from an earlier day. Log them before you time new ones."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center', gap: SPACING.xs },
  time: { fontSize: 48, lineHeight: 56 },
  caption: { textAlign: 'center' },
});

import type { Notam } from '@drone-pilot/domain/notams/notam';
import type { Position } from '@drone-pilot/domain/values/position';
import { formatSiteTimestamp } from '@drone-pilot/domain/values/site-time';
import { formatUtcTimestamp } from '@drone-pilot/domain/weather/utc-timestamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';

interface TimeColumnProps {
  label: string;
  /** Null for the end of a permanent notice. */
  timestamp: string | null;
  position: Position;
}

function TimeColumn({ label, timestamp, position }: TimeColumnProps): ReactNode {
  return (
    <View style={styles.column}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="caption">
        {timestamp ? formatSiteTimestamp(timestamp, position) : 'Permanent'}
      </Text>
      {timestamp !== null && (
        <Text variant="caption" color="textMuted">
          {formatUtcTimestamp(timestamp)}
        </Text>
      )}
    </View>
  );
}

/** Shows the period in the time zone of `position`, and in UTC. */
export function NotamTimes({ notam, position }: { notam: Notam; position: Position }): ReactNode {
  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        <TimeColumn label="From" timestamp={notam.startsAt} position={position} />
        <TimeColumn
          label={notam.isEndEstimated ? 'Until (estimated)' : 'Until'}
          timestamp={notam.endsAt}
          position={position}
        />
      </View>
      {notam.schedule !== null && <Text variant="label">Schedule (UTC): {notam.schedule}</Text>}
    </>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexBasis: 160 } });

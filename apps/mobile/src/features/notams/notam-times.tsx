import type { Notam } from '@drone-pilot/domain/notams/notam';
import { formatLocalTimestamp } from '@drone-pilot/domain/values/time';
import { formatUtcTimestamp } from '@drone-pilot/domain/weather/utc-timestamp';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';

/** A null `timestamp` is the end of a permanent notice. */
function TimeColumn({ label, timestamp }: { label: string; timestamp: string | null }): ReactNode {
  return (
    <View style={styles.column}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="caption">{timestamp ? formatLocalTimestamp(timestamp) : 'Permanent'}</Text>
      {timestamp !== null && (
        <Text variant="caption" color="textMuted">
          {formatUtcTimestamp(timestamp)}
        </Text>
      )}
    </View>
  );
}

export function NotamTimes({ notam }: { notam: Notam }): ReactNode {
  return (
    <>
      <View style={layoutStyles.wrappingRow}>
        <TimeColumn label="From" timestamp={notam.startsAt} />
        <TimeColumn
          label={notam.isEndEstimated ? 'Until (estimated)' : 'Until'}
          timestamp={notam.endsAt}
        />
      </View>
      {notam.schedule !== null && <Text variant="label">Schedule (UTC): {notam.schedule}</Text>}
    </>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, flexBasis: 160 } });

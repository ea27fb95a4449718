import { computeRemainingDayCount } from '@drone-pilot/domain/records/deletion-retention';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { formatCalendarDate, HOUR_MS } from '@drone-pilot/domain/values/time';
import type { DeletedEntry } from '@drone-pilot/local-store/records/earlier-version-repository';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';
import { LogRow } from '../../components/logbook/log-row';

interface DeletedEntryRowProps {
  entry: DeletedEntry<'log'>;
  onRestore: () => void;
}

export function DeletedEntryRow({ entry, onRestore }: DeletedEntryRowProps): ReactNode {
  const { fields, lastSupersededAt } = entry;
  const remainingDayCount = computeRemainingDayCount(lastSupersededAt, useCurrentTime(HOUR_MS));
  return (
    <LogRow entry={fields}>
      <View style={[layoutStyles.wrappingRow, styles.actions]}>
        <Button
          variant="secondary"
          icon={RotateCcw}
          label="Restore"
          accessibilityLabel={`Restore ${joinDetails([fields.locationName, formatCalendarDate(fields.date)])}`}
          onPress={onRestore}
        />
        <Text variant="caption" color="textMuted">
          {formatCount(remainingDayCount, 'day')} left
        </Text>
      </View>
    </LogRow>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', marginTop: SPACING.xs },
});

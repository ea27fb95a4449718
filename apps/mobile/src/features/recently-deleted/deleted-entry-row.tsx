import { computeRemainingDayCount } from '@drone-pilot/domain/records/deletion-retention';
import { formatCount } from '@drone-pilot/domain/values/text';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';
import { LogRow } from '../../components/logbook/log-row';
import { getDeletedEntryDisplay, type RestorableEntry } from './deleted-entry-display';

interface DeletedEntryRowProps {
  entry: RestorableEntry;
  onRestore: () => void;
}

export function DeletedEntryRow({ entry, onRestore }: DeletedEntryRowProps): ReactNode {
  const { title, subtitle } = getDeletedEntryDisplay(entry);
  const remainingDayCount = computeRemainingDayCount(
    entry.lastSupersededAt,
    useCurrentTime(HOUR_MS),
  );
  const actions = (
    <View style={[layoutStyles.wrappingRow, styles.actions]}>
      <Button
        variant="secondary"
        icon={RotateCcw}
        label="Restore"
        accessibilityLabel={`Restore ${title}`}
        onPress={onRestore}
      />
      <Text variant="caption" color="textMuted">
        {formatCount(remainingDayCount, 'day')} left
      </Text>
    </View>
  );
  if (entry.recordType === 'log') return <LogRow entry={entry.fields}>{actions}</LogRow>;
  return (
    <ListRow title={title} subtitle={subtitle}>
      {actions}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', marginTop: SPACING.xs },
});

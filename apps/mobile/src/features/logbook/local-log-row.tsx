import type { LocalFlightLog } from '@drone-pilot/local-store/repositories/log-repository';
import Tag from 'lucide-react-native/icons/tag';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { isDeepEqual } from 'remeda';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { openLogEntry } from '../log-entry/log-entry-route';
import { useCompanyNames } from '../log-entry/use-company-names';
import { LogRow } from '../../components/logbook/log-row';

function CompanyTagLine({ companyId }: { companyId: string }): ReactNode {
  const getCompanyName = useCompanyNames();
  return (
    <View style={[layoutStyles.row, { gap: SPACING.xs }]}>
      <Icon icon={Tag} color="accent" size={14} />
      <Text variant="label" color="accent" style={layoutStyles.fill}>
        {getCompanyName(companyId)}
      </Text>
    </View>
  );
}

/**
 * One of the pilot's own entries. It shows its tag and sync status and opens for editing. The props
 * are compared by value, because a query returns a new object for each entry whose index changes.
 */
export const LocalLogRow = memo(function LocalLogRow({
  entry,
}: {
  entry: LocalFlightLog;
}): ReactNode {
  return (
    <LogRow entry={entry} onPress={() => openLogEntry({ id: entry.id })}>
      {entry.companyId !== null && <CompanyTagLine companyId={entry.companyId} />}
      {entry.syncStatus === 'rejected' && (
        <Text variant="label" color="danger">
          Not synced: {entry.rejectionReason}
        </Text>
      )}
    </LogRow>
  );
}, isDeepEqual);

import type { LocalFlightLog } from '@drone-pilot/local-store/repositories/log-repository';
import type { ReactNode } from 'react';
import { Text } from '../../ui/text';
import { openLogEntry } from '../log-entry/log-entry-route';
import { LogRow } from '../../components/logbook/log-row';

/** One of the pilot's own entries. It shows its sync status and opens for editing. */
export function LocalLogRow({ entry }: { entry: LocalFlightLog }): ReactNode {
  return (
    <LogRow entry={entry} onPress={() => openLogEntry({ id: entry.id })}>
      {entry.syncStatus === 'rejected' && (
        <Text variant="label" color="danger">
          Not synced: {entry.rejectionReason}
        </Text>
      )}
    </LogRow>
  );
}

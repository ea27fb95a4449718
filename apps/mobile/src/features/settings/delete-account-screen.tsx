import { isDeletionConfirmed } from '@drone-pilot/domain/account/account-deletion';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { IdentifierField } from '../../forms/text-field';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/controls/button';
import { OfflineNotice } from '../../ui/status/offline-notice';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { useJobNoun } from '../job-actions/use-job-noun';
import { useCsvExport } from '../logbook/use-csv-export';
import { SyncBanner } from '../sync/sync-banner';
import { DeleteAccountControl } from './delete-account-control';
import { useDataExport } from './use-data-export';

export function DeleteAccountScreen(): ReactNode {
  const { account } = useUserSession();
  const jobNoun = useJobNoun();
  const dataExport = useDataExport();
  const csvExport = useCsvExport();
  const [typedText, setTypedText] = useState('');
  return (
    <Screen
      title="Delete account"
      footer={<DeleteAccountControl isConfirmed={isDeletionConfirmed(typedText)} />}
    >
      <OfflineNotice message="Deleting your account needs a signal." />
      {/* The export lacks entries while the first download is incomplete or sync is paused. */}
      <SyncBanner />
      <Section title="1. Keep a copy" isPadded>
        <Text>
          {"Your logbook can't be recovered afterward. Export it first if you may need it."}
        </Text>
        <Button
          variant="secondary"
          icon={Share}
          label="Export logbook as CSV"
          isBusy={csvExport.isPending}
          onPress={() => csvExport.mutate({})}
        />
        <Button
          variant="secondary"
          icon={Download}
          label="Export all my data"
          isBusy={dataExport.isPending}
          onPress={dataExport.mutate}
        />
      </Section>
      <Section title="2. Confirm" isPadded>
        <Text>
          This permanently deletes the flights, {jobNoun}s, checklist records, drones, batteries,
          maintenance records, incidents, profile and company membership of{' '}
          <Text variant="strong">{account.email}</Text>. Your other devices erase their copy when
          they next connect. A company's drones keep their hours, with nothing about you.
        </Text>
        <IdentifierField
          label="Type DELETE to confirm"
          returnKeyType="done"
          value={typedText}
          onChange={setTypedText}
        />
      </Section>
    </Screen>
  );
}

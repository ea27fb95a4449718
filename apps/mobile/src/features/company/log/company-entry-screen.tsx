import { hasErrorCode } from '@drone-pilot/domain/api/api-error';
import { useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/status/empty-state';
import { QueryContent } from '../../../ui/status/query-content';
import { Screen } from '../../../ui/layout/screen';
import { ConnectionNotice } from '../connection-notice';
import { OwnerGuard } from '../owner/owner-guard';
import { CompanyEntryDetails } from './company-entry-details';
import { useCompanyLogEntry } from './company-log-queries';

function CompanyEntryLoader({ companyId }: { companyId: string }): ReactNode {
  const { pilotId, entryId } = useLocalSearchParams<{ pilotId: string; entryId: string }>();
  const entryQuery = useCompanyLogEntry(companyId, pilotId, entryId);
  return (
    <Screen title="Company flight" onRefresh={entryQuery.refetch}>
      {hasErrorCode(entryQuery.error, 'entry_not_found') ? (
        <EmptyState
          icon={EyeOff}
          title="This flight is no longer in the company log"
          message="Its pilot deleted it or stopped sharing it."
        />
      ) : (
        <>
          <ConnectionNotice queries={[entryQuery]} />
          <QueryContent query={entryQuery}>
            {(logEntry) => <CompanyEntryDetails {...logEntry} />}
          </QueryContent>
        </>
      )}
    </Screen>
  );
}

export function CompanyEntryScreen(): ReactNode {
  return <OwnerGuard>{(companyId) => <CompanyEntryLoader companyId={companyId} />}</OwnerGuard>;
}

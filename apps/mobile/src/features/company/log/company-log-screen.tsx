import type { CompanyLogFilter } from '@drone-pilot/domain/company/company-log';
import { isFilterActive } from '@drone-pilot/domain/logbook/logbook-filter';
import type { UseQueryResult } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { describeError } from '../../../api/describe-error';
import { getRecoveryAction } from '../../../api/error-recovery';
import { useUserSession } from '../../../session/user-session';
import { WideLayout } from '../../../ui/wide-layout';
import { EmptyState } from '../../../ui/status/empty-state';
import { Notice } from '../../../ui/status/notice';
import { PagedList } from '../../../ui/layout/paged-list';
import { ScreenFrame } from '../../../ui/layout/screen-frame';
import { FlightKindTabs } from '../../../components/logbook/flight-kind-tabs';
import { NoMatchingFlights } from '../../../components/logbook/no-matching-flights';
import { TotalsBar } from '../../../components/logbook/totals-bar';
import { OnlineButton } from '../company-action-button';
import { ConnectionNotice } from '../connection-notice';
import { OwnerGuard } from '../owner/owner-guard';
import { useCompanyDetails } from '../owner/owner-queries';
import { PlanNotice } from '../owner/plan-section';
import { refreshCompanyQueries } from '../use-company-action';
import { CompanyLogFilters } from './company-log-filters';
import {
  useCompanyFilterOptions,
  useCompanyLogPages,
  useCompanyLogTotals,
} from './company-log-queries';
import { LogTableHeader, PilotLogRow } from './company-log-row';
import { useCompanyLogExport } from './use-company-log-export';

/** Offers a retry for a query that failed without data. */
function LoadFailureNotice({
  subject,
  query,
}: {
  subject: string;
  query: UseQueryResult;
}): ReactNode {
  if (!query.isLoadingError) return null;
  return (
    <Notice
      tone="warning"
      message={`Couldn't load the ${subject}. ${describeError(query.error)}`}
      action={getRecoveryAction(query.error, query.refetch)}
    />
  );
}

function CompanyLog({ companyId }: { companyId: string }): ReactNode {
  const { queryClient } = useUserSession();
  const [isSimulator, setIsSimulator] = useState(false);
  const [filter, setFilter] = useState<CompanyLogFilter>({});
  const pagesQuery = useCompanyLogPages(companyId, filter, isSimulator);
  const totalsQuery = useCompanyLogTotals(companyId, filter);
  const filterOptionsQuery = useCompanyFilterOptions(companyId);
  const company = useCompanyDetails(companyId).data;
  const csvExport = useCompanyLogExport(companyId);
  const selectedPilot = totalsQuery.data?.pilots.find((pilot) => pilot.id === filter.pilotId);

  const emptyState = isFilterActive(filter) ? (
    <NoMatchingFlights onRemoveFilters={() => setFilter({})} />
  ) : (
    <EmptyState
      icon={BookOpen}
      title="No company flights yet"
      message="A flight appears here when a member tags it to the company."
    />
  );

  return (
    <ScreenFrame
      title="Company log"
      topBar={
        <>
          <TotalsBar totals={filter.pilotId ? selectedPilot?.totals : totalsQuery.data?.totals} />
          <FlightKindTabs isSimulator={isSimulator} onChange={setIsSimulator} />
        </>
      }
      footer={
        <OnlineButton
          label={isFilterActive(filter) ? 'Export filtered CSV' : 'Export CSV'}
          icon={Share}
          isBusy={csvExport.isPending}
          onPress={() => csvExport.mutate(filter)}
        />
      }
    >
      <PagedList
        query={pagesQuery}
        header={
          <>
            <CompanyLogFilters companyId={companyId} filter={filter} onChange={setFilter}>
              <ConnectionNotice queries={[pagesQuery, totalsQuery]} />
              {company && <PlanNotice company={company} />}
              <LoadFailureNotice subject="totals" query={totalsQuery} />
              <LoadFailureNotice subject="filters" query={filterOptionsQuery} />
            </CompanyLogFilters>
            <LogTableHeader />
          </>
        }
        renderRow={(row) => <PilotLogRow row={row} />}
        emptyState={emptyState}
        onRefresh={() => refreshCompanyQueries(queryClient)}
      />
    </ScreenFrame>
  );
}

export function CompanyLogScreen(): ReactNode {
  return (
    <OwnerGuard>
      {(companyId) => (
        <WideLayout>
          <CompanyLog companyId={companyId} />
        </WideLayout>
      )}
    </OwnerGuard>
  );
}

import { describeUsage } from '@drone-pilot/domain/company/company-currency';
import { describePlanLapse } from '@drone-pilot/domain/company/company-fleet';
import {
  computeReportTotal,
  describeReportPeriod,
  formatChecklistShare,
  insurerReportSchema,
  reportRequestSchema,
  type InsurerReport,
} from '@drone-pilot/domain/company/insurer-report';
import { renderInsurerReport } from '@drone-pilot/domain/company/insurer-report-document';
import type { LogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { DAY_MS, getLocalDate } from '@drone-pilot/domain/values/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useAppServices } from '../../../app-services';
import { DateRangeFilter } from '../../../components/logbook/date-range-filter';
import { useUserSession } from '../../../session/user-session';
import { DetailRow } from '../../../ui/layout/detail-row';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { Notice } from '../../../ui/status/notice';
import { QueryContent } from '../../../ui/status/query-content';
import { Text } from '../../../ui/text';
import { OnlineButton } from '../company-action-button';
import { ConnectionNotice } from '../connection-notice';
import { OwnerGuard } from '../owner/owner-guard';
import { getOwnerQueryKey, useCompanyRequest } from '../owner/owner-queries';
import { refetchForExport } from '../refetch-for-export';

const DEFAULT_DAY_COUNT = 365;

function ReportSummary({ report }: { report: InsurerReport }): ReactNode {
  const { pilotRows, aircraftRows, planLapseDate } = report;
  const total = computeReportTotal(pilotRows);
  return (
    <>
      {planLapseDate !== null && (
        <Notice tone="warning" message={describePlanLapse(planLapseDate)} />
      )}
      <Section title="In the report">
        <DetailRow label="Period" value={describeReportPeriod(report)} />
        <DetailRow label="Flying" value={describeUsage(total)} />
        <DetailRow label="Pilots" value={String(pilotRows.length)} />
        <DetailRow label="Drones" value={String(aircraftRows.length)} />
        {total.flightCount > 0 && (
          <DetailRow label="Checklists" value={`${formatChecklistShare(total)} of flights`} />
        )}
      </Section>
      <Text variant="caption" color="textMuted">
        The PDF lists hours and flights by pilot, drone and operation type, each member&apos;s
        currency, and the fleet&apos;s maintenance.
      </Text>
    </>
  );
}

function ReportBuilder({ companyId }: { companyId: string }): ReactNode {
  const { clock, documents } = useAppServices();
  const session = useUserSession();
  const sendRequest = useCompanyRequest(companyId);
  const currentTime = clock.getCurrentTime();
  const [period, setPeriod] = useState<LogbookFilter>({
    startDate: getLocalDate(new Date(currentTime.getTime() - (DEFAULT_DAY_COUNT - 1) * DAY_MS)),
  });
  const query = { ...period, currentDate: getLocalDate(currentTime) };
  const isPeriodValid = reportRequestSchema.safeParse(query).success;
  const reportQuery = useQuery({
    queryKey: getOwnerQueryKey(companyId, 'report', query),
    queryFn: () => sendRequest('/report', { query, responseSchema: insurerReportSchema }),
    enabled: isPeriodValid,
    // A cached report could be shared before its refetch ends.
    gcTime: 0,
  });
  const sharing = useMutation({
    meta: { errorTitle: "Couldn't share the report" },
    async mutationFn() {
      const report = await refetchForExport(session, reportQuery);
      if (!report) return;
      await documents.sharePdf(`company-report-${report.endDate}.pdf`, renderInsurerReport(report));
    },
  });

  return (
    <Screen
      title="Insurer's report"
      footer={
        <OnlineButton
          label="Share as PDF"
          icon={Share}
          isDisabled={!reportQuery.data}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
      }
    >
      <ConnectionNotice queries={[reportQuery]} />
      <Section title="Period">
        <DateRangeFilter filter={period} onChange={setPeriod} />
      </Section>
      {isPeriodValid && (
        <QueryContent query={reportQuery}>
          {(report) => <ReportSummary report={report} />}
        </QueryContent>
      )}
    </Screen>
  );
}

export function InsurerReportScreen(): ReactNode {
  return <OwnerGuard>{(companyId) => <ReportBuilder companyId={companyId} />}</OwnerGuard>;
}

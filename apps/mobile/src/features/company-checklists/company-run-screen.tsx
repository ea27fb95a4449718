import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { listRunDetails } from '@drone-pilot/domain/checklists/run-details';
import { renderRunDocument } from '@drone-pilot/domain/checklists/run-document';
import { listFailedItems } from '@drone-pilot/domain/checklists/run-progress';
import { findCompanyAircraft } from '@drone-pilot/domain/company/company-fleet';
import { PRIVATE_SECTIONS_TEXT, sharedRunSchema } from '@drone-pilot/domain/company/company-run';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { Button } from '../../ui/controls/button';
import { DetailRow } from '../../ui/layout/detail-row';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Notice } from '../../ui/status/notice';
import { QueryContent } from '../../ui/status/query-content';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { AnswerSection } from '../checklists/record/answer-section';
import { RecordBriefingSection } from '../checklists/record/record-briefing-section';
import { ResultBanner } from '../checklists/record/result-banner';
import { openCompanyAircraft } from '../company/company-routes';
import { OwnerGuard } from '../company/owner/owner-guard';
import { getOwnerQueryKey, useCompanyRequest } from '../company/owner/owner-queries';

function SharedRunRecord({ run }: { run: ChecklistRun }): ReactNode {
  const drone = findCompanyAircraft(useCompanyCopy().data, run.droneId)?.drone;
  return (
    <>
      <ResultBanner run={run} />
      {run.briefing?.hasSampleData && <SampleDataNotice />}
      <Notice tone="neutral" icon={Lock} message={PRIVATE_SECTIONS_TEXT} />
      <AnswerSection title="Failed items" items={listFailedItems(run)} run={run} />
      <Section title="Record">
        {drone && (
          <ListRow
            title={drone.nickname}
            subtitle="Maintenance and defects"
            onPress={() => openCompanyAircraft(drone.id)}
          />
        )}
        {listRunDetails(run).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Section>
      {run.sections.map(({ key, title, items }) => (
        <AnswerSection key={key} title={title} items={items} run={run} />
      ))}
      {run.briefing && <RecordBriefingSection briefing={run.briefing} />}
    </>
  );
}

function CompanyRun({ companyId }: { companyId: string }): ReactNode {
  const { documents } = useAppServices();
  const { pilotId, runId } = useLocalSearchParams<{ pilotId: string; runId: string }>();
  const sendRequest = useCompanyRequest(companyId);
  const path = `/pilots/${encodeURIComponent(pilotId)}/runs/${encodeURIComponent(runId)}`;
  const runQuery = useQuery({
    queryKey: getOwnerQueryKey(companyId, 'run', pilotId, runId),
    queryFn: () => sendRequest(path, { responseSchema: sharedRunSchema }),
  });
  const sharing = useMutation({
    meta: { errorTitle: "Couldn't share the record" },
    mutationFn: (run: ChecklistRun) =>
      documents.sharePdf(
        `preflight-${getLocalDate(new Date(run.startedAt))}.pdf`,
        renderRunDocument(run, {
          includesImsafeAnswers: false,
          omissionText: PRIVATE_SECTIONS_TEXT,
        }),
      ),
  });
  const run = runQuery.data;
  return (
    <Screen
      title="Checklist record"
      footer={
        run && (
          <Button
            label="Share record"
            icon={Share}
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate(run)}
          />
        )
      }
    >
      <QueryContent query={runQuery}>
        {(sharedRun) => <SharedRunRecord run={sharedRun} />}
      </QueryContent>
    </Screen>
  );
}

export function CompanyRunScreen(): ReactNode {
  return <OwnerGuard>{(companyId) => <CompanyRun companyId={companyId} />}</OwnerGuard>;
}

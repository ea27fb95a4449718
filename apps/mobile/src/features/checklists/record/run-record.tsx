import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { listRunDetails } from '@drone-pilot/domain/checklists/run-details';
import { listFailedItems } from '@drone-pilot/domain/checklists/run-progress';
import { isFailedAircraftItem } from '@drone-pilot/domain/maintenance/checklist-items';
import { listRechecks, listRunEntries } from '@drone-pilot/local-store/repositories/run-repository';
import type { ReactNode } from 'react';
import { getRunTitle, RunRow } from '../../../components/checklist/run-row';
import { useLocalQuery } from '../../../session/local-queries';
import { DoubleTapGuard } from '../../../ui/controls/double-tap-guard';
import { DetailRow } from '../../../ui/layout/detail-row';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { SampleDataNotice } from '../../../ui/status/sample-data-notice';
import { DefectOffer } from '../../maintenance/defect-offer';
import { AnswerSection } from './answer-section';
import { EarlierFailuresSection } from './earlier-failures-section';
import { LoggedFlightsSection } from './logged-flights-section';
import { RecordBriefingSection } from './record-briefing-section';
import { RecordFooter } from './record-footer';
import { ResultBanner } from './result-banner';
import { ShareRecordSection } from './share-record-section';
import { useRecordSharing } from './use-record-sharing';

interface RunRecordProps {
  run: ChecklistRun;
  /** The record is a modal over the form of its log entry, so it opens no other entry. */
  isLinked: boolean;
}

/** A completed run, read-only. */
export function RunRecord({ run, isLinked }: RunRecordProps): ReactNode {
  const sharing = useRecordSharing(run);
  const relationsQuery = useLocalQuery(
    ['run', 'log'],
    ['run-relations', run.id],
    async (store) => ({
      entries: await listRunEntries(store, run.id),
      rechecks: await listRechecks(store, run.id),
    }),
  );
  const { entries = [], rechecks = [] } = relationsQuery.data ?? {};
  const hasFooter = !isLinked && !relationsQuery.isPending;
  const isLogged = entries.length > 0;
  const runPathname = isLinked ? '/linked-run' : '/runs/[id]';
  return (
    <>
      <Screen
        title={getRunTitle(run)}
        footer={
          hasFooter && (
            <RecordFooter
              run={run}
              isLogged={isLogged}
              isRechecked={rechecks.length > 0}
              sharing={sharing}
            />
          )
        }
      >
        <ResultBanner run={run} />
        {run.briefing?.hasSampleData && <SampleDataNotice />}
        <AnswerSection
          title="Failed items"
          items={listFailedItems(run)}
          run={run}
          renderAction={(item) =>
            isFailedAircraftItem(run, item.key) && (
              <DefectOffer runId={run.id} droneId={run.droneId} item={item} />
            )
          }
        />
        {rechecks.length > 0 && (
          <Section title="Rechecked in">
            {rechecks.map((recheck) => (
              <RunRow key={recheck.id} run={recheck} pathname={runPathname} />
            ))}
          </Section>
        )}
        {!isLinked && isLogged && <LoggedFlightsSection runId={run.id} entries={entries} />}
        <EarlierFailuresSection previousRunId={run.previousRunId} linkPathname={runPathname} />
        <Section title="Record">
          {listRunDetails(run).map((detail) => (
            <DetailRow key={detail.label} {...detail} />
          ))}
        </Section>
        <ShareRecordSection sharing={sharing} hasButton={!hasFooter || !isLogged} />
        {run.sections.map((section) => (
          <AnswerSection key={section.key} title={section.title} items={section.items} run={run} />
        ))}
        {run.briefing && <RecordBriefingSection briefing={run.briefing} />}
      </Screen>
      {/* The footer appears where Complete was. */}
      {hasFooter && <DoubleTapGuard />}
    </>
  );
}

import { UNCHECKED_TOPICS_TEXT } from '@drone-pilot/domain/briefing/briefing';
import type { DroneType } from '@drone-pilot/domain/fleet/drone';
import { getJobTitle, type Job } from '@drone-pilot/domain/jobs/job';
import { listJobRuns } from '@drone-pilot/local-store/jobs/job-repository';
import { deleteRecord } from '@drone-pilot/local-store/records/record-repository';
import { applyJobEdits } from '@drone-pilot/local-store/repositories/run-lifecycle';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { CompanyFlightSwitch } from '../../components/checklist/company-flight-switch';
import { RunRow } from '../../components/checklist/run-row';
import { StartRunButton } from '../../components/checklist/start-run-button';
import { CompanyRunNotice } from '../../components/company/company-run-notice';
import { confirmAction } from '../../platform/dialogs';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { useLocalMutation, useLocalQuery, useRecord } from '../../session/local-queries';
import { Button, IconButton } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { SectionBlock } from '../../ui/layout/section-block';
import { Notice } from '../../ui/status/notice';
import { LoadingIndicator, QueryContent } from '../../ui/status/query-content';
import { OpenFindingsSection } from '../briefing/finding-sections';
import { useBriefingDrone } from '../briefing/use-briefing-drone';
import { useBriefingRefresh } from '../briefing/use-briefing-refresh';
import { openJobForm } from '../job-actions/job-routes';
import { useJobNoun } from '../job-actions/use-job-noun';
import { DroneAlertNotices } from '../maintenance/drone-alert-notices';
import { JobAircraftRow } from './job-aircraft-row';
import { JobDetailsSection } from './job-details-section';
import { JobStatusSection } from './job-status-section';
import { useJobBriefing } from './use-job-briefing';

const MAX_LISTED_RUN_COUNT = 5;

function DeleteJobButton({ jobId }: { jobId: string }): ReactNode {
  const noun = useJobNoun();
  const deletion = useLocalMutation("Couldn't delete", async (store) => {
    const isConfirmed = await confirmAction({
      title: `Delete this ${noun}?`,
      message: 'Its checklists and log entries are kept.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return;
    await deleteRecord(store, 'job', jobId);
    router.back();
  });
  return (
    <Button variant="destructive" icon={Trash} label={`Delete ${noun}`} onPress={deletion.mutate} />
  );
}

function ContinueRunButton({ runId, job }: { runId: string; job: Job }): ReactNode {
  const continuation = useLocalMutation("Couldn't open the checklist", async (store) => {
    await applyJobEdits(store, runId, job);
    router.navigate(`/runs/${runId}`);
  });
  return (
    <Button
      label="Continue checklist"
      isBusy={continuation.isPending}
      onPress={continuation.mutate}
    />
  );
}

function JobContent({ job }: { job: Job }): ReactNode {
  const { id } = job;
  const noun = useJobNoun();
  const briefing = useJobBriefing(job);
  const refreshBriefing = useBriefingRefresh();
  const { selectedDrone } = useBriefingDrone(job.droneId ?? undefined);
  const [droneType, setDroneType] = useState<DroneType>('multirotor');
  const company = useCompanyCopy().data?.company;
  const canFlyForCompany = company !== undefined && !selectedDrone?.company;
  const [isForCompany, setIsForCompany] = useState(false);
  const runCompany = isForCompany ? company : selectedDrone?.company;
  const { data: runs = [] } = useLocalQuery(['run'], ['job-runs', id], (store) =>
    listJobRuns(store, id, MAX_LISTED_RUN_COUNT),
  );
  // Setting the header renders this component again, so a new element each time would loop.
  const editButton = useMemo(
    () => (
      <IconButton
        icon={Pencil}
        label={`Edit ${noun}`}
        color="onBand"
        onPress={() => openJobForm({ id })}
      />
    ),
    [id, noun],
  );
  if (!briefing) return <LoadingIndicator />;

  const openRun = runs.find(({ outcome }) => outcome === 'inProgress');
  return (
    <>
      <Screen
        title={getJobTitle(job)}
        onRefresh={refreshBriefing}
        headerActions={editButton}
        footer={
          openRun ? (
            <ContinueRunButton runId={openRun.id} job={job} />
          ) : (
            <>
              <CompanyRunNotice companyId={runCompany?.id ?? null} />
              <StartRunButton
                label="Start checklist"
                request={{ aircraft: selectedDrone ?? droneType, job, isForCompany }}
              />
            </>
          )
        }
      >
        <DroneAlertNotices droneId={selectedDrone?.id ?? null} />
        <JobStatusSection job={job} briefing={briefing} />
        <JobDetailsSection job={job} briefing={briefing}>
          <JobAircraftRow job={job} droneType={droneType} onDroneTypeChange={setDroneType} />
          {canFlyForCompany && (
            <SectionBlock>
              <CompanyFlightSwitch value={isForCompany} onChange={setIsForCompany} />
            </SectionBlock>
          )}
        </JobDetailsSection>
        {runs.length > 0 && (
          <Section title="Checklists and reports">
            {runs.map((run) => (
              <RunRow key={run.id} run={run} />
            ))}
          </Section>
        )}
        <OpenFindingsSection briefing={briefing} />
        <Notice tone="neutral" message={UNCHECKED_TOPICS_TEXT} />
        <Button
          variant="secondary"
          icon={Repeat}
          label="Repeat on another day"
          onPress={() => openJobForm({ repeatedId: id })}
        />
        <DeleteJobButton jobId={id} />
      </Screen>
      {/* The footer appears where Save was. */}
      <DoubleTapGuard />
    </>
  );
}

export function JobScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryContent query={useRecord('job', id)}>
      {(job) => (job ? <JobContent job={job} /> : <NotFoundScreen />)}
    </QueryContent>
  );
}

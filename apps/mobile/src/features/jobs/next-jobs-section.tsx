import type { Job } from '@drone-pilot/domain/jobs/job';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/controls/button';
import { Section } from '../../ui/layout/section';
import { useJobNoun } from '../job-actions/use-job-noun';
import { BaselineRecorder, useJobBaseline } from './job-baseline';
import { JobAirspaceRow, JobStatusRow } from './job-row';
import { useJobBriefing } from './use-job-briefing';
import { useUpcomingJobs } from './use-upcoming-jobs';

const VISIBLE_JOB_COUNT = 2;

function NextJobRow({ job }: { job: Job }): ReactNode {
  const briefing = useJobBriefing(job);
  // The first view of a job that was planned on another device is this row.
  const isFirstView = useJobBaseline(job) === null;
  return (
    <>
      <JobStatusRow job={job} briefing={briefing} />
      {isFirstView && briefing && <BaselineRecorder job={job} findings={briefing.findings} />}
    </>
  );
}

/** Home's next jobs, and any later one that has become worse. Without one it renders nothing. */
export function NextJobsSection(): ReactNode {
  const noun = useJobNoun();
  const jobs = useUpcomingJobs();
  if (jobs.length === 0) return null;
  return (
    <Section title={`Next ${noun}${jobs.length > 1 ? 's' : ''}`}>
      {jobs.slice(0, VISIBLE_JOB_COUNT).map((job) => (
        <NextJobRow key={job.id} job={job} />
      ))}
      {jobs.slice(VISIBLE_JOB_COUNT).map((job) => (
        <JobAirspaceRow key={job.id} job={job} isHiddenUnlessWorse />
      ))}
      {jobs.length > VISIBLE_JOB_COUNT && (
        <Button variant="plain" label={`All ${noun}s`} onPress={() => router.navigate('/jobs')} />
      )}
    </Section>
  );
}

import { getJobTitle, isJobDueAt } from '@drone-pilot/domain/jobs/job';
import type { Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { truncate } from 'remeda';
import { Button } from '../../ui/controls/button';
import { useCurrentTime } from '../../ui/use-current-time';
import { openJob } from '../job-actions/job-routes';
import { useUpcomingJobs } from '../jobs/use-upcoming-jobs';

const MAX_TITLE_LENGTH = 30;

/** At the site and time of a job it opens that job, since the picker's run would lack its details. */
export function StartChecklistButton({ position }: { position: Position | null }): ReactNode {
  const currentTime = useCurrentTime(MINUTE_MS);
  const dueJob = useUpcomingJobs().find(
    (job) => position && isJobDueAt(job, position, currentTime),
  );
  return (
    <Button
      label={
        dueJob
          ? `Start checklist: ${truncate(getJobTitle(dueJob), MAX_TITLE_LENGTH)}`
          : 'Start checklist'
      }
      icon={ClipboardCheck}
      onPress={() => (dueJob ? openJob(dueJob.id) : router.navigate('/checklist'))}
    />
  );
}

import type { Job } from '@drone-pilot/domain/jobs/job';
import { listJobs, type JobGroup } from '@drone-pilot/local-store/jobs/job-repository';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { capitalize } from 'remeda';
import { useLocalPages } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import type { Option } from '../../ui/controls/options';
import { SegmentedTabs } from '../../ui/controls/segmented-tabs';
import { PagedList } from '../../ui/layout/paged-list';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { EmptyState } from '../../ui/status/empty-state';
import { openJobForm } from '../job-actions/job-routes';
import { useJobNoun } from '../job-actions/use-job-noun';
import { FirstDownloadGate } from '../sync/first-download-gate';
import { JobAirspaceRow, JobRow, JobStatusRow } from './job-row';
import { useJobBriefing } from './use-job-briefing';
import { MAX_MONITORED_JOB_COUNT, useUpcomingJobs } from './use-upcoming-jobs';

const GROUP_OPTIONS: Option<JobGroup>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'unscheduled', label: 'No date' },
  { value: 'past', label: 'Past' },
];

const UNMONITORED_JOB_TEXT = 'Open it to check its weather and NOTAMs';

function MonitoredJobRow({ job }: { job: Job }): ReactNode {
  return <JobStatusRow job={job} briefing={useJobBriefing(job)} />;
}

export function JobsScreen(): ReactNode {
  const noun = useJobNoun();
  const [group, setGroup] = useState<JobGroup>('upcoming');
  const query = useLocalPages(['job', 'run'], ['jobs', group], (store, range) =>
    listJobs(store, group, range),
  );
  const monitoredJobs = useUpcomingJobs();

  function renderRow(job: Job): ReactElement {
    if (group === 'past') return <JobRow job={job} />;
    if (monitoredJobs.some(({ id }) => id === job.id)) return <MonitoredJobRow job={job} />;
    return <JobAirspaceRow job={job} scopeText={UNMONITORED_JOB_TEXT} />;
  }

  return (
    <ScreenFrame
      title={`${capitalize(noun)}s`}
      topBar={<SegmentedTabs options={GROUP_OPTIONS} value={group} onChange={setGroup} />}
      footer={<Button icon={Plus} label={`Add ${noun}`} onPress={() => openJobForm({})} />}
    >
      <PagedList
        key={group}
        query={query}
        renderRow={renderRow}
        emptyState={
          <FirstDownloadGate>
            <EmptyState
              icon={CalendarDays}
              title={
                group === 'unscheduled' ? `No ${noun}s without a date` : `No ${group} ${noun}s`
              }
              message={`Save a site from the map or a briefing, or add one here. The next ${MAX_MONITORED_JOB_COUNT} with a time keep their forecast and NOTAMs on this device, for a site with no signal.`}
            />
          </FirstDownloadGate>
        }
      />
    </ScreenFrame>
  );
}

import { listJobs, type JobGroup } from '@drone-pilot/local-store/jobs/job-repository';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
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
import { JobAirspaceRow, JobRow } from './job-row';

const GROUP_OPTIONS: Option<JobGroup>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'unscheduled', label: 'No date' },
  { value: 'past', label: 'Past' },
];

export function JobsScreen(): ReactNode {
  const noun = useJobNoun();
  const [group, setGroup] = useState<JobGroup>('upcoming');
  const query = useLocalPages(['job', 'run'], ['jobs', group], (store, range) =>
    listJobs(store, group, range),
  );
  return (
    <ScreenFrame
      title={`${capitalize(noun)}s`}
      topBar={<SegmentedTabs options={GROUP_OPTIONS} value={group} onChange={setGroup} />}
      footer={<Button icon={Plus} label={`New ${noun}`} onPress={() => openJobForm({})} />}
    >
      <PagedList
        key={group}
        query={query}
        renderRow={(job) =>
          group === 'past' ? <JobRow job={job} /> : <JobAirspaceRow job={job} />
        }
        emptyState={
          <FirstDownloadGate>
            <EmptyState
              icon={CalendarDays}
              title={`No ${group} ${noun}s`}
              message="Save a site from the map or a briefing, or add one here. Give it a time, and its forecast and NOTAMs stay on this device for a site with no signal."
            />
          </FirstDownloadGate>
        }
      />
    </ScreenFrame>
  );
}

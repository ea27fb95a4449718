import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { formatSiteWindow, parseWindow } from '@drone-pilot/domain/briefing/flight-window';
import {
  AIRSPACE_STATUS_TONES,
  describeUnknownFindings,
  describeWeatherMinimums,
  getSiteStatus,
  type SiteFindings,
} from '@drone-pilot/domain/briefing/site-status';
import { assessSite } from '@drone-pilot/domain/briefing/site/assess-site';
import { getBriefedWindow, getJobTitle, type Job } from '@drone-pilot/domain/jobs/job';
import { describeWorsening } from '@drone-pilot/domain/jobs/job-baseline';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text';
import { useCurrentTime } from '../../ui/use-current-time';
import { useSiteAirspace } from '../airspace/airspace-queries';
import { openJob } from '../job-actions/job-routes';
import { useProfile } from '../profile/profile-context';
import { useJobBaseline } from './job-baseline';

export function JobRow({ job, children }: PropsWithChildren<{ job: Job }>): ReactNode {
  const title = getJobTitle(job);
  const address = job.address === title ? undefined : job.address;
  return (
    <ListRow
      title={title}
      subtitle={job.window ? formatSiteWindow(job.window, job.position) : address}
      onPress={() => openJob(job.id)}
    >
      {children}
    </ListRow>
  );
}

interface JobStatusRowProps {
  job: Job;
  /** Null while the device reads the airspace. */
  briefing: (SiteFindings & Pick<Briefing, 'window'>) | null;
  isHiddenUnlessWorse?: boolean;
}

export function JobStatusRow({ job, briefing, isHiddenUnlessWorse }: JobStatusRowProps): ReactNode {
  const baseline = useJobBaseline(job);
  const worseningText = baseline && briefing && describeWorsening(baseline, briefing.findings);
  if (isHiddenUnlessWorse && !worseningText) return null;
  if (!briefing) return <JobRow job={job} />;

  const { airspaceStatus, headline } = getSiteStatus(briefing);
  const weatherText = describeWeatherMinimums(briefing);
  const unknownText = describeUnknownFindings(briefing);
  return (
    <JobRow job={job}>
      <Text variant="label" color={AIRSPACE_STATUS_TONES[airspaceStatus]}>
        {briefing.window ? headline : `Now: ${headline}`}
      </Text>
      {weatherText !== null && (
        <Text variant="label" color="danger">
          {weatherText}
        </Text>
      )}
      {unknownText !== null && (
        <Text variant="caption" color="textMuted">
          {unknownText}
        </Text>
      )}
      {worseningText ? <Notice tone="danger" message={worseningText} /> : null}
    </JobRow>
  );
}

/** Uses the device's airspace alone, so that a long list makes no requests. */
export function JobAirspaceRow(props: Omit<JobStatusRowProps, 'briefing'>): ReactNode {
  const { job } = props;
  const currentTime = useCurrentTime(MINUTE_MS);
  const pilot = useProfile();
  const { data: airspace = null, isPending } = useSiteAirspace(job.position);
  const assessment = useMemo(() => {
    if (isPending) return null;
    const { position, authorization } = job;
    const storedWindow = getBriefedWindow(job, currentTime);
    const window = storedWindow ? parseWindow(storedWindow) : undefined;
    return assessSite({ position, authorization, window, currentTime, pilot, airspace });
  }, [job, currentTime, pilot, airspace, isPending]);
  return <JobStatusRow {...props} briefing={assessment} />;
}

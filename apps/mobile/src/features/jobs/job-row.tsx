import { SAMPLE_DATA_LABEL } from '@drone-pilot/domain/api/data-source';
import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { formatSiteWindow, parseWindow } from '@drone-pilot/domain/briefing/flight-window';
import { checkNotams } from '@drone-pilot/domain/briefing/notam-rule';
import {
  AIRSPACE_STATUS_TONES,
  describeOutrankedAuthorization,
  describeUnknownFindings,
  describeWeatherMinimums,
  getSiteStatus,
  listSiteNotamTitles,
  type SiteFindings,
} from '@drone-pilot/domain/briefing/site-status';
import { assessSite } from '@drone-pilot/domain/briefing/site/assess-site';
import { getBriefedWindow, getJobTitle, type Job } from '@drone-pilot/domain/jobs/job';
import { describeWorsening } from '@drone-pilot/domain/jobs/job-baseline';
import { joinDetails } from '@drone-pilot/domain/values/text';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text';
import { useCurrentTime } from '../../ui/use-current-time';
import { useSiteAirspace } from '../airspace/airspace-queries';
import { openJob } from '../job-actions/job-routes';
import { useCachedNotams } from '../notams/use-notams';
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

/** Names what needs the pilot's attention beside the site status. */
function describeWarnings(briefing: SiteFindings): string {
  const titles = briefing.findings
    .filter(({ topic, level }) => topic !== 'airspace' && level === 'actionNeeded')
    .map(({ title }) => title);
  return joinDetails([
    ...listSiteNotamTitles(briefing),
    titles.length > 0 && `Action needed: ${titles.join(', ')}`,
  ]);
}

interface JobStatusRowProps {
  job: Job;
  /** Null while the device reads the airspace. */
  briefing: (SiteFindings & Pick<Briefing, 'window' | 'hasSampleData'>) | null;
  isHiddenUnlessWorse?: boolean;
  /** Says what the status does not cover. */
  scopeText?: string;
}

export function JobStatusRow({
  job,
  briefing,
  isHiddenUnlessWorse,
  scopeText,
}: JobStatusRowProps): ReactNode {
  const baseline = useJobBaseline(job);
  const worseningText = baseline && briefing && describeWorsening(baseline, briefing.findings);
  if (isHiddenUnlessWorse && !worseningText) return null;
  if (!briefing) return <JobRow job={job} />;

  const { airspaceStatus, headline } = getSiteStatus(briefing);
  const weatherText = describeWeatherMinimums(briefing);
  const warningText = describeWarnings(briefing);
  const caveatText = joinDetails([
    describeOutrankedAuthorization(briefing),
    describeUnknownFindings(briefing),
    briefing.hasSampleData && SAMPLE_DATA_LABEL,
    scopeText,
  ]);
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
      {warningText !== '' && (
        <Text variant="caption" color="warning">
          {warningText}
        </Text>
      )}
      {caveatText !== '' && (
        <Text variant="caption" color="textMuted">
          {caveatText}
        </Text>
      )}
      {worseningText ? <Notice tone="danger" message={worseningText} /> : null}
    </JobRow>
  );
}

/** Uses only the airspace and NOTAMs on the device, so that a long list makes no requests. */
export function JobAirspaceRow(props: Omit<JobStatusRowProps, 'briefing'>): ReactNode {
  const { job } = props;
  const currentTime = useCurrentTime(MINUTE_MS);
  const pilot = useProfile();
  const { data: airspace = null, isPending } = useSiteAirspace(job.position);
  const notams = useCachedNotams(job.position);
  const assessment = useMemo(() => {
    if (isPending) return null;
    const { position, authorization } = job;
    const storedWindow = getBriefedWindow(job, currentTime);
    const window = storedWindow ? parseWindow(storedWindow) : undefined;
    const input = { position, authorization, window, currentTime, pilot, airspace, notams };
    const site = assessSite(input);
    return {
      ...site,
      findings: [...site.findings, ...checkNotams(input)],
      hasSampleData: Object.values(airspace?.layers ?? {}).some(
        (layer) => layer?.source === 'sample',
      ),
    };
  }, [job, currentTime, pilot, airspace, notams, isPending]);
  return <JobStatusRow {...props} briefing={assessment} />;
}

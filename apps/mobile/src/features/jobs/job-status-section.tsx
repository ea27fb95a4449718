import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { formatSiteWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { Job } from '@drone-pilot/domain/jobs/job';
import { describeWorsening } from '@drone-pilot/domain/jobs/job-baseline';
import type { Position } from '@drone-pilot/domain/values/position';
import { formatAge } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { SiteStatusBanner } from '../../components/briefing/site-status-banner';
import { Section } from '../../ui/layout/section';
import { Notice } from '../../ui/status/notice';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { Text } from '../../ui/text';
import { useCurrentTime } from '../../ui/use-current-time';
import { AltitudeLimit } from '../briefing/altitude-limit';
import { useSiteForecast } from '../forecast/use-site-forecast';
import { WindowWarnings } from '../forecast/window-warnings';
import { useNotams } from '../notams/use-notams';
import { useWeather } from '../weather/use-weather';
import { BaselineRecorder, useJobBaseline } from './job-baseline';

function ReportAges({ position }: { position: Position }): ReactNode {
  const currentTime = useCurrentTime();
  const reports = {
    forecast: useSiteForecast(position).report,
    weather: useWeather(position).report,
    NOTAMs: useNotams(position).report,
  };
  const ages = Object.entries(reports).map(([name, report]) =>
    report ? `${name} from ${formatAge(report.fetchedAt, currentTime)}` : `no ${name}`,
  );
  return (
    <Text variant="caption" color="textMuted">
      On this device: {ages.join(', ')}.
    </Text>
  );
}

export function JobStatusSection({ job, briefing }: { job: Job; briefing: Briefing }): ReactNode {
  const baseline = useJobBaseline(job, { readsOnce: true });
  const worseningText = baseline && describeWorsening(baseline, briefing.findings);
  const nowText = job.window ? 'Now. The planned time has passed.' : 'Now. No time is set.';
  return (
    <Section title="Status" isPadded>
      <Text variant="strong">
        {briefing.window ? formatSiteWindow(briefing.window, job.position) : nowText}
      </Text>
      {worseningText ? <Notice tone="danger" message={worseningText} /> : null}
      <SiteStatusBanner briefing={briefing} />
      <WindowWarnings briefing={briefing} />
      <AltitudeLimit briefing={briefing} />
      <ReportAges position={job.position} />
      {briefing.hasSampleData && <SampleDataNotice />}
      {baseline !== undefined && <BaselineRecorder job={job} findings={briefing.findings} />}
    </Section>
  );
}

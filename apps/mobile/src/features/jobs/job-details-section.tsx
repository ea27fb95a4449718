import {
  describeAuthorization,
  isAuthorizationApplied,
} from '@drone-pilot/domain/briefing/authorization';
import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { formatSiteWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { Job } from '@drone-pilot/domain/jobs/job';
import { formatPosition } from '@drone-pilot/domain/values/position';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactNode } from 'react';
import { openDirections } from '../../platform/links';
import { DetailRow } from '../../ui/layout/detail-row';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { openBriefing } from '../briefing/briefing-route';
import { openJobForm } from '../job-actions/job-routes';

interface JobDetailsSectionProps extends PropsWithChildren {
  job: Job;
  briefing: Briefing;
}

/** `children` are the aircraft's rows. */
export function JobDetailsSection({ job, briefing, children }: JobDetailsSectionProps): ReactNode {
  const { id, position, window, droneId, authorization } = job;
  const needsAuthorization = briefing.siteStatus?.airspaceStatus === 'authorizationRequired';
  return (
    <Section title="Plan" detail={formatPosition(position)}>
      {(!window || needsAuthorization) && (
        <ListRow
          icon={Pencil}
          title={window ? 'Enter your authorization' : 'Set the time'}
          onPress={() => openJobForm({ id })}
        />
      )}
      <ListRow
        icon={Navigation}
        title="Directions"
        subtitle={job.address}
        onPress={() => openDirections(position)}
      />
      <ListRow
        icon={CloudSun}
        title="Briefing and forecast"
        subtitle="Pick the hour"
        onPress={() => openBriefing({ ...briefing, droneId, jobId: id })}
      />
      {window && !briefing.window && (
        <DetailRow label="Planned for" value={formatSiteWindow(window, position)} />
      )}
      {children}
      {/* An authorization that applies is one of the findings. */}
      {authorization && !isAuthorizationApplied(briefing) && (
        <DetailRow label="Authorization" value={describeAuthorization(authorization)} />
      )}
      <DetailRow label="Client" value={job.clientReference} />
      <DetailRow label="Notes" value={job.notes} />
    </Section>
  );
}

import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { Drone } from '@drone-pilot/domain/fleet/drone';
import type { Job } from '@drone-pilot/domain/jobs/job';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isDeepEqual } from 'remeda';
import { StartRunButton } from '../../components/checklist/start-run-button';
import { layoutStyles } from '../../ui/theme';
import { RescheduleJobButton } from '../job-actions/reschedule-job-button';
import { SaveJobButton } from '../job-actions/save-job-button';
import { useSiteName } from '../search/use-site-name';

interface BriefingFooterProps {
  briefing: Briefing;
  drone: Drone | null;
  /** The job from which the briefing was opened. */
  job: Job | undefined;
}

export function BriefingFooter({ briefing, drone, job }: BriefingFooterProps): ReactNode {
  const { position, manualSiteName, window = null } = briefing;
  const name = useSiteName(position, manualSiteName) ?? '';
  if (job && window && !isDeepEqual(window, job.window)) {
    return <RescheduleJobButton jobId={job.id} window={window} />;
  }
  return (
    <View style={layoutStyles.row}>
      {!job && <SaveJobButton fields={{ name, position, window, droneId: drone?.id ?? null }} />}
      <View style={layoutStyles.fill}>
        <StartRunButton
          label={`Start ${drone?.nickname ?? 'Multirotor'} checklist`}
          request={{ aircraft: drone ?? 'multirotor', job }}
        />
      </View>
    </View>
  );
}

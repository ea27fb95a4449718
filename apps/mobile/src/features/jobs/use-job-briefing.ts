import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { getBriefedWindow, type Job } from '@drone-pilot/domain/jobs/job';
import { useAppServices } from '../../app-services';
import { useSiteAirspace } from '../airspace/airspace-queries';
import { useBriefing } from '../briefing/use-briefing';
import { useBriefingDrone } from '../briefing/use-briefing-drone';

/** Briefs the window of `job` with its drone and authorization. Null while the airspace is read. */
export function useJobBriefing(job: Job): Briefing | null {
  const { clock } = useAppServices();
  const { selectedDrone } = useBriefingDrone(job.droneId ?? undefined);
  const { isPending } = useSiteAirspace(job.position);
  const window = getBriefedWindow(job, clock.getCurrentTime());
  const briefing = useBriefing(job.position, selectedDrone, undefined, window, job.authorization);
  return isPending ? null : briefing;
}

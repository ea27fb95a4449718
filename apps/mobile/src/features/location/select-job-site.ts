import { getJobTitle, type JobSnapshot } from '@drone-pilot/domain/jobs/job';
import { APPROXIMATE_ERROR_NM, computeDistanceNm } from '@drone-pilot/domain/values/position';
import type { CurrentSite, Site } from './use-current-site';

/**
 * Returns the site of a run that was started from `job` at `startedAt`. That is where the pilot
 * stands. The job's site stands in, as a manual site, only if nothing says where that is.
 */
export function selectJobSite(
  currentSite: CurrentSite,
  job: JobSnapshot,
  startedAt: string,
): CurrentSite {
  const { site, manualSite, isLoading, deviceLocation } = currentSite;
  const { fix } = deviceLocation;
  const isFarAway =
    fix !== null && computeDistanceNm(fix.position, job.position) > APPROXIMATE_ERROR_NM;
  const wasChosenInRun = manualSite?.chosenAt !== undefined && manualSite.chosenAt >= startedAt;
  if (isLoading || site?.origin === 'device' || isFarAway || wasChosenInRun) return currentSite;

  const jobSite: Site = { origin: 'manual', position: job.position, name: getJobTitle(job) };
  return { ...currentSite, site: jobSite, weatherSite: jobSite };
}

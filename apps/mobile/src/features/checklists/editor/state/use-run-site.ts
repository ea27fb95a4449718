import { isSameSite } from '@drone-pilot/domain/briefing/authorization';
import type { ChecklistRunFields } from '@drone-pilot/domain/checklists/checklist-run';
import type { SiteSnapshot } from '@drone-pilot/domain/checklists/run-transitions';
import type { Position } from '@drone-pilot/domain/values/position';
import { roundPosition } from '@drone-pilot/domain/weather/area-report';
import { createMetarSnapshot } from '@drone-pilot/domain/weather/metar-snapshot';
import { useFlyableDrone } from '../../../../session/company-copy-queries';
import { useSiteAirspace } from '../../../airspace/airspace-queries';
import { useBriefing } from '../../../briefing/use-briefing';
import { selectJobSite } from '../../../location/select-job-site';
import { useCurrentSite } from '../../../location/use-current-site';
import { useNearestPlaceName } from '../../../search/use-site-name';
import { useWeather } from '../../../weather/use-weather';

export interface RunSite extends SiteSnapshot {
  /** It can be approximate. */
  weatherPosition: Position | null;
  /** The device is reading its position or its stored airspace. It never covers a network request. */
  isLoading: boolean;
}

export function useRunSite({
  droneId,
  job,
  authorization,
  startedAt,
}: ChecklistRunFields): RunSite {
  const currentSite = useCurrentSite();
  const {
    site,
    weatherSite,
    isLoading: isLocating,
  } = job ? selectJobSite(currentSite, job, startedAt) : currentSite;
  const position = site?.position ?? null;
  const drone = useFlyableDrone(droneId).data ?? null;
  const briefing = useBriefing(position, drone, site?.name ?? undefined, null, authorization);
  const weatherPosition = weatherSite?.position ?? null;
  const weather = useWeather(weatherPosition);
  const airspaceLookup = useSiteAirspace(position);

  const nearestPlaceName = useNearestPlaceName(site?.origin === 'device' ? position : null);
  const jobSiteName =
    job && position && isSameSite(job.position, position) && (job.name || job.address);
  return {
    weatherPosition,
    areaPosition: weatherPosition && {
      ...roundPosition(weatherPosition),
      isApproximate: position === null,
    },
    briefing,
    metarSnapshot: weather.report && createMetarSnapshot(weather.report, weather.isStale),
    defaultSiteName: jobSiteName || (weatherSite?.name ?? nearestPlaceName ?? ''),
    isLoading: isLocating || airspaceLookup.isLoading,
  };
}

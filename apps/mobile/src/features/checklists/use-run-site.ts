import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { roundPosition } from '@drone-pilot/domain/weather/area-report';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useRecord } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { useBriefing } from '../briefing/use-briefing';
import { useCurrentSite, type Site } from '../location/use-current-site';
import { fetchNearestPlaceName } from '../search/nearest-place';

export interface RunSite {
  site: Site | null;
  briefing: Briefing | null;
  /** Recorded as the site name unless the pilot types one. */
  defaultSiteName: string;
}

export function useRunSite(run: ChecklistRun): RunSite {
  const { apiClient } = useUserSession();
  const { site } = useCurrentSite();
  const drone = useRecord('drone', run.droneId).data ?? null;
  const briefing = useBriefing(site?.position ?? null, drone);

  const devicePosition = site?.origin === 'device' ? roundPosition(site.position) : null;
  const { data: nearestPlaceName } = useQuery({
    queryKey: ['nearest-place-name', devicePosition],
    queryFn: devicePosition ? () => fetchNearestPlaceName(apiClient, devicePosition) : skipToken,
    gcTime: 0,
  });
  return { site, briefing, defaultSiteName: site?.name ?? nearestPlaceName ?? '' };
}

import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { computeBriefing } from '@drone-pilot/domain/briefing/compute-briefing';
import type { DroneFields } from '@drone-pilot/domain/fleet/drone';
import type { Position } from '@drone-pilot/domain/values/position';
import { useMemo } from 'react';
import { useCurrentTime } from '../../ui/use-current-time';
import { useSiteAirspace } from '../airspace/airspace-queries';
import { useNotams } from '../notams/use-notams';
import { useProfile } from '../profile/profile-context';
import { useWeather } from '../weather/use-weather';

/** Returns null without a `position`. An input that is still loading counts as unknown. */
export function useBriefing(
  position: Position | null,
  drone: DroneFields | null,
  manualSiteName?: string,
): Briefing | null {
  const currentTime = useCurrentTime();
  const pilot = useProfile();
  const { report: weather, hasRefreshFailed: isWeatherFallback } = useWeather(position);
  const { report: notams, hasRefreshFailed: isNotamFallback } = useNotams(position);
  const airspace = useSiteAirspace(position).data ?? null;

  return useMemo(
    () =>
      position &&
      computeBriefing({
        position,
        manualSiteName,
        currentTime,
        pilot,
        drone,
        weather: weather && { ...weather, isFallback: isWeatherFallback },
        notams: notams && { ...notams, isFallback: isNotamFallback },
        airspace,
      }),
    [
      position,
      manualSiteName,
      currentTime,
      pilot,
      drone,
      weather,
      isWeatherFallback,
      notams,
      isNotamFallback,
      airspace,
    ],
  );
}

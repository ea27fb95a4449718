import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { BRIEFING_RADIUS_NM } from '@drone-pilot/domain/briefing/briefing-input';
import { computeBriefing } from '@drone-pilot/domain/briefing/compute-briefing';
import type { DroneFields } from '@drone-pilot/domain/fleet/drone';
import type { Position } from '@drone-pilot/domain/values/position';
import { useMemo } from 'react';
import { useCurrentTime } from '../../ui/use-current-time';
import { useAirspaceLookup, useTextOnlyTfrs } from '../airspace/airspace-queries';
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
  const lookup = useAirspaceLookup(position, BRIEFING_RADIUS_NM).data;
  const textOnlyTfrs = useTextOnlyTfrs().data;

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
        airspace: lookup && textOnlyTfrs ? { ...lookup, textOnlyTfrs } : null,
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
      lookup,
      textOnlyTfrs,
    ],
  );
}

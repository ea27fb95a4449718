import type { Authorization } from '@drone-pilot/domain/briefing/authorization';
import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { computeBriefing } from '@drone-pilot/domain/briefing/compute-briefing';
import { parseWindow, type StoredWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { DroneFields } from '@drone-pilot/domain/fleet/drone';
import type { Position } from '@drone-pilot/domain/values/position';
import { useMemo } from 'react';
import { useCurrentTime } from '../../ui/use-current-time';
import { useSiteAirspace } from '../airspace/airspace-queries';
import { useSiteForecast } from '../forecast/use-site-forecast';
import { useNotams } from '../notams/use-notams';
import { useProfile } from '../profile/profile-context';
import { useWeather } from '../weather/use-weather';

/**
 * Briefs a flight in `window`, or without one a flight now. Returns null without a `position`. An
 * input that is still loading counts as unknown.
 */
export function useBriefing(
  position: Position | null,
  drone: DroneFields | null,
  manualSiteName?: string,
  window?: StoredWindow | null,
  authorization?: Authorization | null,
): Briefing | null {
  const currentTime = useCurrentTime();
  const pilot = useProfile();
  const { report: weather, hasRefreshFailed: isWeatherFallback } = useWeather(position);
  const { report: notams, hasRefreshFailed: isNotamFallback } = useNotams(position);
  const airspace = useSiteAirspace(position).data ?? null;
  const siteForecast = useSiteForecast(position, { isCacheOnly: !window }).report;
  // The memo depends on the timestamps, so a caller may pass a new `window` object each time.
  const { startsAt, endsAt } = window ?? {};

  return useMemo(
    () =>
      position &&
      computeBriefing({
        position,
        manualSiteName,
        currentTime,
        window: startsAt && endsAt ? parseWindow({ startsAt, endsAt }) : undefined,
        authorization,
        pilot,
        drone,
        weather: weather && { ...weather, isFallback: isWeatherFallback },
        notams: notams && { ...notams, isFallback: isNotamFallback },
        siteForecast,
        airspace,
      }),
    [
      position,
      manualSiteName,
      currentTime,
      startsAt,
      endsAt,
      authorization,
      pilot,
      drone,
      weather,
      isWeatherFallback,
      notams,
      isNotamFallback,
      siteForecast,
      airspace,
    ],
  );
}

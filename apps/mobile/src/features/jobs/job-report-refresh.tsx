import type { Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { AreaReport } from '@drone-pilot/domain/weather/area-report';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { useAppServices } from '../../app-services';
import { useUserSession } from '../../session/user-session';
import { getForecastOptions } from '../forecast/use-site-forecast';
import { buildAreaReportQuery, type AreaReportOptions } from '../location/use-area-report';
import { getNotamOptions } from '../notams/use-notams';
import { getWeatherOptions } from '../weather/use-weather';
import { useUpcomingJobs } from './use-upcoming-jobs';

const REFRESH_INTERVAL_MS = 10 * MINUTE_MS;
const RETRY_INTERVAL_MS = 2 * MINUTE_MS;

/** The query has an observer, so the reports of sites that the pilot browses cannot evict it. */
function useReportRefresh<Report extends AreaReport>(options: AreaReportOptions<Report>): void {
  useQuery({
    ...buildAreaReportQuery(useUserSession(), options),
    enabled: useIsOnline(),
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: ({ state }) =>
      state.error || state.data?.isFallback ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}

function SiteReportRefresh({ position }: { position: Position }): null {
  const { clock } = useAppServices();
  useReportRefresh(getForecastOptions(position));
  useReportRefresh(getWeatherOptions(position, clock.getCurrentTime()));
  useReportRefresh(getNotamOptions(position));
  return null;
}

/** Keeps the forecast, weather and NOTAMs of the upcoming jobs on the device, on every screen. */
export function JobReportRefresh(): ReactNode {
  return useUpcomingJobs().map(({ id, position }) => (
    <SiteReportRefresh key={id} position={position} />
  ));
}

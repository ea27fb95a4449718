import type { Position } from '@drone-pilot/domain/values/position';
import type { AreaReport } from '@drone-pilot/domain/weather/area-report';
import type { UserSession } from '../../session/user-session';
import { getForecastOptions } from '../forecast/use-site-forecast';
import { buildAreaReportQuery, type AreaReportOptions } from '../location/use-area-report';
import { getNotamOptions } from '../notams/use-notams';
import { getWeatherOptions } from '../weather/use-weather';

/**
 * Stores the forecast, weather and NOTAMs that `useBriefing` reads for `position`, for use offline.
 * It never rejects: after a failed request, the previous report stays.
 */
export async function prefetchBriefingReports(
  session: UserSession,
  position: Position,
  currentTime: Date,
): Promise<void> {
  function prefetchReport<Report extends AreaReport>(
    options: AreaReportOptions<Report>,
  ): Promise<void> {
    return session.queryClient.prefetchQuery(buildAreaReportQuery(session, options));
  }
  await Promise.all([
    prefetchReport(getForecastOptions(position)),
    prefetchReport(getWeatherOptions(position, currentTime)),
    prefetchReport(getNotamOptions(position)),
  ]);
}

import type { NotamReport } from '@drone-pilot/domain/notams/notam-report';
import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { roundPosition } from '@drone-pilot/domain/weather/area-report';
import { useQuery } from '@tanstack/react-query';
import { firstBy } from 'remeda';
import { useUserSession } from '../../session/user-session';
import { getCachedReports } from '../location/use-area-report';
import { getNotamOptions } from './use-notams';

/**
 * Returns the NOTAMs at a point on the map, else a saved report that covers it, else null. The
 * response is not persisted, so that taps on the map never evict the reports saved for use offline.
 */
export function usePointNotams(position: Position): NotamReport | null {
  const { apiClient, queryClient } = useUserSession();
  const { path, parameters, responseSchema, timeoutMs, isReusable } = getNotamOptions(position);
  const query = { ...roundPosition(position), ...parameters };
  const { data } = useQuery({
    queryKey: ['point-notams', query],
    queryFn: () => apiClient.sendRequest(path, { query, responseSchema, timeoutMs }),
    staleTime: MINUTE_MS,
    gcTime: 0,
  });
  const savedReports = getCachedReports<NotamReport>(queryClient, path).filter((report) =>
    isReusable(report, computeDistanceNm(position, report.center)),
  );
  return data ?? firstBy(savedReports, [({ fetchedAt }) => fetchedAt, 'desc']) ?? null;
}

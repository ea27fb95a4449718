import {
  isNotamReportStale,
  MIN_NOTAM_RADIUS_NM,
  NOTAM_MARGIN_NM,
  notamReportSchema,
  type NotamReport,
} from '@drone-pilot/domain/notams/notam-report';
import type { Position } from '@drone-pilot/domain/values/position';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { useMemo } from 'react';
import { useCurrentTime } from '../../ui/use-current-time';
import {
  useAreaReport,
  type AreaReportOptions,
  type AreaReportState,
} from '../location/use-area-report';

export interface NotamState extends AreaReportState<NotamReport> {
  /** The report could not be refreshed, or is older than 1 hour. */
  isStale: boolean;
}

export function getNotamOptions(
  position: Position | null,
  radiusNm = MIN_NOTAM_RADIUS_NM,
): AreaReportOptions<NotamReport> {
  return {
    path: '/notams/search',
    position,
    parameters: { radiusNm },
    responseSchema: notamReportSchema,
    timeoutMs: 15 * SECOND_MS,
    maxCachedReportCount: 12,
    isReusable: (report, distanceNm) => distanceNm + radiusNm <= report.radiusNm + NOTAM_MARGIN_NM,
  };
}

export function useNotams(position: Position | null, radiusNm?: number): NotamState {
  const currentTime = useCurrentTime();
  const state = useAreaReport(getNotamOptions(position, radiusNm));
  const isExpired = state.report !== null && isNotamReportStale(state.report, currentTime);
  return { ...state, isStale: state.hasRefreshFailed || isExpired };
}

/** Returns the report that the device has for `position`, without a request. */
export function useCachedNotams(position: Position): NotamReport | null {
  const { report, hasRefreshFailed } = useAreaReport({
    ...getNotamOptions(position),
    isCacheOnly: true,
  });
  return useMemo(
    () => report && { ...report, isFallback: hasRefreshFailed },
    [report, hasRefreshFailed],
  );
}

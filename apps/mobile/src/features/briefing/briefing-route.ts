import { storedWindowSchema, type StoredWindow } from '@drone-pilot/domain/briefing/flight-window';
import type { Position } from '@drone-pilot/domain/values/position';
import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

/** What the briefing screen briefs. A `Briefing` is one. */
interface BriefingTarget {
  position: Position;
  manualSiteName?: string;
  /** The default is now. */
  window?: StoredWindow | null;
  /** The default is the drone that the pilot last chose for a briefing. */
  droneId?: string | null;
  /** The job whose authorization applies, and which can be moved to another window. */
  jobId?: string;
}

type RouteParameter =
  'lat' | 'lon' | 'manualSiteName' | 'startsAt' | 'endsAt' | 'droneId' | 'runId' | 'jobId';

interface BriefingRoute {
  /** Null if the parameters are no valid position. */
  position: Position | null;
  window: StoredWindow | null;
  manualSiteName?: string;
  droneId?: string;
  runId?: string;
  jobId?: string;
}

/** Opens the full briefing. With `runId`, it uses that run's drone. */
export function openBriefing(
  { position, manualSiteName, window, droneId, jobId }: BriefingTarget,
  runId?: string,
): void {
  const params = {
    ...position,
    manualSiteName,
    ...window,
    droneId: droneId ?? undefined,
    runId,
    jobId,
  };
  router.push({ pathname: '/briefing', params });
}

/** Changes the window of the open briefing. Null selects now. */
export function setBriefingWindow(window: StoredWindow | null): void {
  router.setParams({ startsAt: window?.startsAt, endsAt: window?.endsAt });
}

export function useBriefingRoute(): BriefingRoute {
  const { lat, lon, startsAt, endsAt, manualSiteName, droneId, runId, jobId } =
    useLocalSearchParams<Partial<Record<RouteParameter, string>>>();
  const position = useMemo(
    () => positionQuerySchema.safeParse({ lat, lon }).data ?? null,
    [lat, lon],
  );
  const window = useMemo(
    () => storedWindowSchema.safeParse({ startsAt, endsAt }).data ?? null,
    [startsAt, endsAt],
  );
  return { position, window, manualSiteName, droneId, runId, jobId };
}

import type { Drone } from '@drone-pilot/domain/fleet/drone';
import { isForecastStale, type ForecastReport } from '@drone-pilot/domain/forecast/site-forecast';
import { formatAge } from '@drone-pilot/domain/values/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Notice } from '../../ui/status/notice';
import { UnknownNotice } from '../../ui/status/unknown-notice';
import type { AreaReportState } from '../location/use-area-report';

/** Says why the forecast is missing or may be outdated. Renders nothing for a current one. */
export function ForecastStatusNotice({
  state: { report, isLoading, refetch },
  currentTime,
}: {
  state: AreaReportState<ForecastReport>;
  currentTime: Date;
}): ReactNode {
  const isOnline = useIsOnline();
  const retryAction = isOnline ? { label: 'Try again', onPress: () => void refetch() } : undefined;
  if (!report) {
    if (!isOnline)
      return <UnknownNotice message="No forecast is saved for this site. Connect to get one." />;
    if (isLoading) return <Notice tone="neutral" message="Getting the forecast…" />;
    return (
      <Notice
        tone="warning"
        message="The forecast is unavailable right now."
        action={retryAction}
      />
    );
  }
  if (!report.forecast) {
    return <UnknownNotice message="The National Weather Service has no forecast for this place." />;
  }
  const age = formatAge(report.forecast.issuedAt, currentTime);
  if (isForecastStale(report.forecast, currentTime)) {
    return <UnknownNotice message={`This forecast was issued ${age}, too long ago to rely on.`} />;
  }
  if (!report.isFallback) return null;
  return (
    <Notice
      tone="warning"
      message={`Saved forecast, issued ${age}. There may be a newer one.`}
      action={retryAction}
    />
  );
}

/** Without a wind limit every hour is unknown, so this links to the form that sets one. */
export function WindLimitNotice({ drone }: { drone: Drone | null }): ReactNode {
  if (drone?.maxWindKt) return null;
  return (
    <Notice
      tone="accent"
      message="To see the good hours, add your drone's wind limit."
      action={{
        label: drone ? 'Add limit' : 'Add drone',
        onPress: () => router.push({ pathname: '/drone', params: { id: drone?.id } }),
      }}
    />
  );
}

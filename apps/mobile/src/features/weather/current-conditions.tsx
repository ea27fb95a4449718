import type { Position } from '@drone-pilot/domain/values/position';
import { MAX_STATION_DISTANCE_NM } from '@drone-pilot/domain/weather/weather-report';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Notice } from '../../ui/status/notice';
import { LoadingIndicator } from '../../ui/status/query-content';
import { SampleDataNotice } from '../../ui/status/sample-data-notice';
import { MetarSummary } from './metar-summary';
import type { WeatherState } from './use-weather';

interface CurrentConditionsProps {
  weather: WeatherState;
  position: Position;
}

/** The METAR nearest to `position`, or the reason why there is none. */
export function CurrentConditions({ weather, position }: CurrentConditionsProps): ReactNode {
  const { report, isLoading, isStale, hasRefreshFailed, refetch } = weather;
  const failureReason = useIsOnline() ? "Couldn't get the latest report." : "You're offline.";
  if (isLoading) return <LoadingIndicator />;

  if (!report?.observation) {
    const absenceReason = hasRefreshFailed
      ? failureReason
      : `No station within ${MAX_STATION_DISTANCE_NM} NM is reporting.`;
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        message={`Weather unknown. ${absenceReason} Check another source before flight.`}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  }

  const staleReason = hasRefreshFailed ? failureReason : 'Conditions may have changed.';
  return (
    <>
      {report.source === 'sample' && <SampleDataNotice />}
      <MetarSummary
        {...report.observation}
        position={position}
        staleReason={isStale ? staleReason : null}
      />
    </>
  );
}

import type { Place } from '@drone-pilot/domain/search/place';
import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import { findSilentStation } from '@drone-pilot/domain/weather/report-selection';
import { MAX_STATION_DISTANCE_NM } from '@drone-pilot/domain/weather/weather-report';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Notice } from '../../ui/status/notice';
import { LoadingIndicator } from '../../ui/status/query-content';
import { MetarSummary } from './metar-summary';
import type { WeatherState } from './use-weather';

/** The provider's position of a station can differ this much from that of its airport. */
const MAX_ON_FIELD_DISTANCE_NM = 1;

interface CurrentConditionsProps {
  weather: WeatherState;
  position: Position;
  /** The search result at `position`, if the pilot chose one. */
  chosenPlace?: Place | null;
}

/** Returns why the report is not from the station that the pilot would expect, or null if it is. */
function explainStation({ weather, position, chosenPlace }: CurrentConditionsProps): string | null {
  const { report, hasRefreshFailed } = weather;
  if (!report?.observation || hasRefreshFailed) return null;

  const { station } = report.observation;
  const substitution = `${station.id} is the nearest station with a report.`;
  const silentStation = findSilentStation(report, position);
  if (silentStation) return `${silentStation.id} isn't reporting. ${substitution}`;

  const isOffField = computeDistanceNm(position, station.position) > MAX_ON_FIELD_DISTANCE_NM;
  return chosenPlace?.kind === 'airport' && isOffField
    ? `${chosenPlace.name} has no weather station. ${substitution}`
    : null;
}

/** The METAR nearest to `position`, or the reason why there is none. The screen labels sample data. */
export function CurrentConditions(props: CurrentConditionsProps): ReactNode {
  const { weather, position } = props;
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
  const stationExplanation = explainStation(props);
  return (
    <>
      {stationExplanation !== null && <Notice tone="neutral" message={stationExplanation} />}
      <MetarSummary
        {...report.observation}
        position={position}
        staleReason={isStale ? staleReason : null}
      />
    </>
  );
}

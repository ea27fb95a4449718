import { firstBy } from 'remeda';
import { computeDistanceNm, type Position } from '../values/position';
import { getAgeMs, HOUR_MS } from '../values/time';
import { MAX_STATION_DISTANCE_NM, type Station, type WeatherReport } from './weather-report';

/** An older report says less about a site than a newer one from a more distant station. */
const MAX_RECENT_REPORT_AGE_MS = 6 * HOUR_MS;

function findNearestReport<Report extends { station: Station }>(
  reports: (Report | null)[],
  position: Position,
): Report | null {
  const stationReports = reports.filter((report) => report !== null);
  return (
    firstBy(stationReports, ({ station }) => computeDistanceNm(position, station.position)) ?? null
  );
}

function getStationDistanceNm({ observation }: WeatherReport, position: Position): number {
  return observation ? computeDistanceNm(position, observation.station.position) : Infinity;
}

/** The server receives a rounded position. This selects the stations for the exact `position`. */
export function selectNearestStations(report: WeatherReport, position: Position): WeatherReport {
  const { observation, forecast, otherObservations = [], otherForecasts = [] } = report;
  return {
    ...report,
    observation: findNearestReport([observation, ...otherObservations], position),
    forecast: findNearestReport([forecast, ...otherForecasts], position),
    otherObservations: [],
    otherForecasts: [],
  };
}

/** Returns the saved report that best stands in at `position`: recent, then nearest, then newest. */
export function selectSavedReport(
  savedReports: WeatherReport[],
  position: Position,
  currentTime: Date,
): WeatherReport | null {
  const candidates = savedReports
    .map((report) => selectNearestStations(report, position))
    .filter((report) => getStationDistanceNm(report, position) <= MAX_STATION_DISTANCE_NM);
  const bestReport = firstBy(
    candidates,
    ({ fetchedAt }) => getAgeMs(fetchedAt, currentTime) > MAX_RECENT_REPORT_AGE_MS,
    (report) => getStationDistanceNm(report, position),
    [({ fetchedAt }) => fetchedAt, 'desc'],
  );
  return bestReport ?? null;
}

/** Returns the station nearest to `position` if it has no METAR, so that another one is shown. */
export function findSilentStation(report: WeatherReport, position: Position): Station | null {
  const getDistanceNm = (station: Station): number => computeDistanceNm(position, station.position);
  const station = firstBy(report.silentStations ?? [], getDistanceNm);
  return station && getDistanceNm(station) < getStationDistanceNm(report, position)
    ? station
    : null;
}

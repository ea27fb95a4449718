import type { TimeWindow } from '../airspace/airspace-area';
import type { AirspaceLookup } from '../airspace/matches/airspace-match';
import type { Tfr } from '../airspace/tfr';
import type { DroneFields } from '../fleet/drone';
import type { ForecastReport } from '../forecast/site-forecast';
import type { NotamReport } from '../notams/notam-report';
import type { ProfileFields } from '../profile/profile';
import type { Position } from '../values/position';
import { HOUR_MS } from '../values/time';
import type { WeatherReport } from '../weather/weather-report';
import type { Authorization } from './authorization';
import type { Finding } from './briefing';

/** A TFR counts within this distance of the site. */
export const BRIEFING_RADIUS_NM = 1;

/** TFRs, NOTAMs, the forecast and sunset count this far ahead. */
export const LOOKAHEAD_MS = 2 * HOUR_MS;

/** A station reports every hour, so a METAR describes no later time than this. */
const METAR_HORIZON_MS = HOUR_MS;

/** The lookup must cover BRIEFING_RADIUS_NM. */
export interface SiteAirspace extends AirspaceLookup {
  textOnlyTfrs: Tfr[];
}

/** Null means that the input is unavailable. */
export interface BriefingInput {
  position: Position;
  manualSiteName?: string;
  /** The age of data is always judged against this time. */
  currentTime: Date;
  /** The planned flight, for which schedules are judged. By default, the flight is now. */
  window?: TimeWindow;
  authorization?: Authorization | null;
  pilot: Pick<ProfileFields, 'pilotCategory' | 'trainingDate' | 'windUnit'>;
  drone: DroneFields | null;
  /** `isFallback` must also be set if the device could not refresh the report. */
  weather: WeatherReport | null;
  /** The hourly forecast. It is read if `needsSiteForecast` is true or the METAR is stale. */
  siteForecast?: ForecastReport | null;
  notams: NotamReport | null;
  airspace: SiteAirspace | null;
}

/** The inputs that are on the device, and that the site status depends on. */
export interface SiteInput extends Pick<
  BriefingInput,
  'position' | 'currentTime' | 'window' | 'authorization' | 'airspace'
> {
  pilot: Pick<ProfileFields, 'pilotCategory'>;
}

type FlightTime = Pick<BriefingInput, 'currentTime' | 'window'>;

/**
 * A restriction that is in force at any time in this window applies to the flight. Of a window that
 * is in progress, only the remainder counts.
 */
export function getFlightWindow({ window, currentTime }: FlightTime): TimeWindow {
  if (!window) return { startTime: currentTime, endTime: currentTime };
  const isInProgress = window.startTime <= currentTime && currentTime <= window.endTime;
  return isInProgress ? { ...window, startTime: currentTime } : window;
}

/** Returns whether the current METAR describes the start of the flight. */
export function isMetarApplicable(input: FlightTime): boolean {
  const leadTimeMs = getFlightWindow(input).startTime.getTime() - input.currentTime.getTime();
  return leadTimeMs >= 0 && leadTimeMs <= METAR_HORIZON_MS;
}

/** Returns whether the flight lasts beyond the time that the current METAR describes. */
export function needsSiteForecast(input: FlightTime): boolean {
  const remainingMs = getFlightWindow(input).endTime.getTime() - input.currentTime.getTime();
  return !isMetarApplicable(input) || remainingMs > METAR_HORIZON_MS;
}

/** Extends the flight window by LOOKAHEAD_MS. A restriction in the extension is a caution. */
export function getLookaheadWindow(input: SiteInput): TimeWindow {
  const { startTime, endTime } = getFlightWindow(input);
  return { startTime, endTime: new Date(endTime.getTime() + LOOKAHEAD_MS) };
}

export type BriefingRule = (input: BriefingInput) => Finding[];

/** The part of a finding that depends on the data. */
export type Assessment = Pick<Finding, 'level' | 'detail' | 'altitudeLimitFt'>;

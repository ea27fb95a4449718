import type { TimeWindow } from '../airspace/airspace-area';
import type { AirspaceLookup } from '../airspace/matches/airspace-match';
import type { Tfr } from '../airspace/tfr';
import type { DroneFields } from '../fleet/drone';
import type { NotamReport } from '../notams/notam-report';
import type { ProfileFields } from '../profile/profile';
import type { Position } from '../values/position';
import { HOUR_MS } from '../values/time';
import type { WeatherReport } from '../weather/weather-report';
import type { Finding } from './briefing';

/** A TFR counts within this distance of the site. */
export const BRIEFING_RADIUS_NM = 1;

/** TFRs, NOTAMs, the forecast and sunset count this far ahead. */
export const LOOKAHEAD_MS = 2 * HOUR_MS;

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
  pilot: Pick<ProfileFields, 'pilotCategory' | 'trainingDate'>;
  drone: DroneFields | null;
  /** `isFallback` must also be set if the device could not refresh the report. */
  weather: WeatherReport | null;
  notams: NotamReport | null;
  airspace: SiteAirspace | null;
}

/** The inputs that are on the device, and that the site status depends on. */
export interface SiteInput extends Pick<
  BriefingInput,
  'position' | 'currentTime' | 'window' | 'airspace'
> {
  pilot: Pick<ProfileFields, 'pilotCategory'>;
}

/** A restriction that is in force at any time in this window applies to the flight. */
export function getFlightWindow({ window, currentTime }: SiteInput): TimeWindow {
  return window ?? { startTime: currentTime, endTime: currentTime };
}

/** Extends the flight window by LOOKAHEAD_MS. A restriction in the extension is a caution. */
export function getLookaheadWindow(input: SiteInput): TimeWindow {
  const { startTime, endTime } = getFlightWindow(input);
  return { startTime, endTime: new Date(endTime.getTime() + LOOKAHEAD_MS) };
}

export type BriefingRule = (input: BriefingInput) => Finding[];

/** The part of a finding that depends on the data. */
export type Assessment = Pick<Finding, 'level' | 'detail' | 'altitudeLimitFt'>;

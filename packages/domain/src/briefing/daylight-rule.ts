import { getPosition, getTimes } from 'suncalc';
import type { Position } from '../values/position';
import { formatSiteTime } from '../values/site-time';
import { DAY_MS, MINUTE_MS } from '../values/time';
import type { Finding } from './briefing';
import {
  getFlightWindow,
  getLookaheadWindow,
  type Assessment,
  type SiteInput,
} from './briefing-input';
import { RECREATIONAL_STATUTE } from './citations';

// suncalc's altitude includes 0.48° of refraction. The geometric angles are -0.833° and -6°.
const SUNSET_ALTITUDE_DEGREES = -0.35;
const DUSK_ALTITUDE_DEGREES = -5.52;
/** suncalc's sunset time and the altitude above can disagree by this much in the Arctic. */
const SUNSET_TOLERANCE_MS = 5 * MINUTE_MS;

const FIXED_TWILIGHT_MS = 30 * MINUTE_MS;
/** No other US state or territory reaches this latitude. */
const ALASKA_MIN_LATITUDE = 51;
const NIGHT_RULES = {
  part107: {
    regulation: '14 CFR 107.29',
    lightingText: 'anti-collision lighting visible for 3 SM',
  },
  recreational: {
    regulation: RECREATIONAL_STATUTE,
    lightingText: "the lights in your community organization's guidelines",
  },
};

function computeSunAltitudeDegrees(timeMs: number, { lat, lon }: Position): number {
  return getPosition(new Date(timeMs), lat, lon).altitude;
}

/** Uses the sun's altitude, because an Arctic day can have a sunset without a sunrise. */
export function isSunUp(timeMs: number, position: Position): boolean {
  return computeSunAltitudeDegrees(timeMs, position) > SUNSET_ALTITUDE_DEGREES;
}

/** 14 CFR 107.29(c): a fixed 30 minutes, except in Alaska, where the sun's angle defines it. */
export function isCivilTwilight(timeMs: number, position: Position): boolean {
  return position.lat >= ALASKA_MIN_LATITUDE
    ? computeSunAltitudeDegrees(timeMs, position) > DUSK_ALTITUDE_DEGREES
    : isSunUp(timeMs - FIXED_TWILIGHT_MS, position) ||
        isSunUp(timeMs + FIXED_TWILIGHT_MS, position);
}

/** Returns undefined if the sun does not set within a day of `timeMs`. */
export function findNextSunset(timeMs: number, { lat, lon }: Position): Date | undefined {
  return [timeMs - DAY_MS, timeMs, timeMs + DAY_MS]
    .flatMap((dayMs) => getTimes(new Date(dayMs), lat, lon).sunset ?? [])
    .find((sunset) => {
      const remainingMs = sunset.getTime() - timeMs;
      return remainingMs > -SUNSET_TOLERANCE_MS && remainingMs < DAY_MS;
    });
}

function assessDaylight(input: SiteInput): Assessment {
  const { position } = input;
  const { lightingText } = NIGHT_RULES[input.pilot.pilotCategory];
  const { startTime, endTime } = getFlightWindow(input);
  const startMs = startTime.getTime();
  if (!isSunUp(startMs, position)) {
    const period = isCivilTwilight(startMs, position) ? 'Civil twilight' : 'Night';
    return { level: 'actionNeeded', detail: `${period}. You need ${lightingText}.` };
  }

  const sunset = findNextSunset(startMs, position);
  if (!sunset) return { level: 'nothingFound', detail: "The sun doesn't set within a day." };
  const detail = `Sunset is at ${formatSiteTime(sunset, position)}.`;
  if (sunset > getLookaheadWindow(input).endTime) return { level: 'nothingFound', detail };
  return {
    level: sunset < endTime ? 'actionNeeded' : 'caution',
    detail: `${detail} After that you need ${lightingText}.`,
  };
}

export function checkDaylight(input: SiteInput): Finding[] {
  return [
    {
      topic: 'daylight',
      title: 'Daylight',
      regulation: NIGHT_RULES[input.pilot.pilotCategory].regulation,
      dataTimestamp: null,
      ...assessDaylight(input),
    },
  ];
}

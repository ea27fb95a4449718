import { format } from 'date-fns/format';
import { getTimes, type SunTimes } from 'suncalc';
import type { Position } from '../values/position';
import { MINUTE_MS } from '../values/time';
import type { Finding } from './briefing';
import { LOOKAHEAD_MS, type Assessment, type BriefingInput } from './briefing-input';

const FIXED_TWILIGHT_MS = 30 * MINUTE_MS;
/** No other US state or territory reaches this latitude. */
const ALASKA_MIN_LATITUDE = 51;
const LIGHTING_TEXT = 'anti-collision lighting visible for 3 SM';

function isBetween(time: Date, start: Date | null, end: Date | null, marginMs = 0): boolean {
  if (!start || !end) return false;
  return time.getTime() >= start.getTime() - marginMs && time.getTime() < end.getTime() + marginMs;
}

/** 14 CFR 107.29(c): a fixed 30 minutes, except in Alaska, where the sun's angle defines it. */
function isCivilTwilight(time: Date, { lat }: Position, sunTimes: SunTimes): boolean {
  return lat >= ALASKA_MIN_LATITUDE
    ? isBetween(time, sunTimes.dawn, sunTimes.dusk)
    : isBetween(time, sunTimes.sunrise, sunTimes.sunset, FIXED_TWILIGHT_MS);
}

function assessDaylight(position: Position, currentTime: Date): Assessment {
  const sunTimes = getTimes(currentTime, position.lat, position.lon);
  const { sunrise, sunset, dusk, alwaysUp } = sunTimes;
  if (alwaysUp) return { level: 'nothingFound', detail: "The sun doesn't set today." };

  if (sunset && isBetween(currentTime, sunrise, sunset)) {
    // The time is in the device's zone, which a site on the map need not share.
    const detail = `Sunset is at ${format(sunset, 'h:mm a O')}.`;
    return sunset.getTime() - currentTime.getTime() <= LOOKAHEAD_MS
      ? { level: 'caution', detail: `${detail} After that you need ${LIGHTING_TEXT}.` }
      : { level: 'nothingFound', detail };
  }

  // If the sun sets but never reaches the angle of dusk, twilight lasts all night.
  const isTwilight =
    (sunset !== null && dusk === null) || isCivilTwilight(currentTime, position, sunTimes);
  return {
    level: 'actionNeeded',
    detail: `${isTwilight ? 'Civil twilight' : 'Night'}. You need ${LIGHTING_TEXT}.`,
  };
}

export function checkDaylight({ position, currentTime }: BriefingInput): Finding[] {
  const assessment = assessDaylight(position, currentTime);
  return [
    {
      topic: 'daylight',
      title: 'Daylight',
      regulation: '14 CFR 107.29',
      dataTimestamp: null,
      ...assessment,
    },
  ];
}

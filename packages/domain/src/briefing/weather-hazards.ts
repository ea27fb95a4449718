import { MAX_DRONE_ALTITUDE_FT } from '../airspace/altitude';
import { CLOUD_CLEARANCE_FT } from '../weather/cloud-clearance';
import type { Conditions, Wind } from '../weather/conditions';

/** The labels of a weather finding that has no minimum of its own. */
export const GENERAL_WEATHER = { topic: 'weather', regulation: '14 CFR 107.49(a)' } as const;

/** 14 CFR 107.51(c). */
export const MIN_VISIBILITY_SM = 3;

/** A lower cloud base limits the altitude. */
export const LOW_CLOUD_THRESHOLD_FT = MAX_DRONE_ALTITUDE_FT + CLOUD_CLEARANCE_FT;

/** Each pattern matches two-letter codes of a METAR or TAF weather group. */
const HAZARD_PATTERNS = [
  ['thunderstorm', /TS/],
  ['squall or funnel cloud', /SQ|FC/],
  ['precipitation', /DZ|RA|SN|SG|IC|PL|GR|GS|UP|SH/],
  ['icing', /FZ/],
] as const;

type WeatherHazard = (typeof HAZARD_PATTERNS)[number][0];

export function listWeatherHazards({ weatherCodes }: Conditions): WeatherHazard[] {
  return HAZARD_PATTERNS.filter(([, pattern]) => pattern.test(weatherCodes ?? '')).map(
    ([hazard]) => hazard,
  );
}

export function getPeakWindKt({ windKt, gustKt }: Wind): number | null {
  return gustKt ?? windKt;
}

import type { Conditions, Wind } from '../weather/conditions';

/** 14 CFR 107.51(c). */
export const MIN_VISIBILITY_SM = 3;

/** 400 ft plus the 500 ft of 14 CFR 107.51(d). A lower cloud base limits the altitude. */
export const LOW_CLOUD_THRESHOLD_FT = 900;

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

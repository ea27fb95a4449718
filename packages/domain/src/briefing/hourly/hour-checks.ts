import { MAX_DRONE_ALTITUDE_FT } from '../../airspace/altitude';
import { formatWindLimit } from '../../fleet/wind-limit';
import type { SiteForecastHour } from '../../forecast/site-forecast';
import { getWindUnit } from '../../profile/profile';
import { formatWindSpeed } from '../../values/wind-speed';
import { computeLimitBelowCloudFt } from '../../weather/cloud-clearance';
import { formatFahrenheit } from '../../weather/weather-format';
import type { Finding } from '../briefing';
import type { Assessment, BriefingInput } from '../briefing-input';
import { GENERAL_WEATHER, MIN_VISIBILITY_SM } from '../weather-hazards';
import { assessWeatherLimit, describeCloudRule, describeVisibilityRule } from '../weather-minimums';

/** Surface wind from this fraction of the drone's limit is a caution, since wind rises with height. */
const CAUTION_WIND_FRACTION = 0.8;
const CAUTION_PRECIPITATION_PERCENT = 25;
const LIKELY_PRECIPITATION_PERCENT = 50;
const CAUTION_THUNDER_PERCENT = 10;
const LIKELY_THUNDER_PERCENT = 25;

const NOT_FORECAST: Assessment = { level: 'unknown', detail: 'Not in the forecast for this time.' };

export type HourContext = Pick<BriefingInput, 'pilot' | 'drone'>;

interface HourCheck {
  labels: Pick<Finding, 'topic' | 'title' | 'regulation'>;
  assessHour: (hour: SiteForecastHour, context: HourContext) => Assessment;
  /** Of two hours with the same level, the one with the greater result is worse. */
  getSeverity: (hour: SiteForecastHour) => number;
}

function getStrongestWindKt({ windKt, gustKt }: SiteForecastHour): number {
  return Math.max(windKt ?? 0, gustKt ?? 0);
}

function assessWind(hour: SiteForecastHour, { pilot, drone }: HourContext): Assessment {
  if (hour.windKt === null && hour.gustKt === null) return NOT_FORECAST;
  const peakWindKt = getStrongestWindKt(hour);
  const unit = getWindUnit(pilot);
  const speed = formatWindSpeed(peakWindKt, unit);
  const wind = `${hour.gustKt === null ? 'Wind of' : 'Gusts to'} ${speed} at the surface`;
  if (!drone?.maxWindKt) {
    return {
      level: 'unknown',
      detail: `${wind}. To compare it, use a fleet drone with a wind limit.`,
    };
  }
  const limit = `${formatWindLimit(drone, unit)} limit of ${drone.nickname}`;
  if (peakWindKt > drone.maxWindKt) {
    return { level: 'actionNeeded', detail: `${wind}, above the ${limit}. Pick another time.` };
  }
  if (peakWindKt >= drone.maxWindKt * CAUTION_WIND_FRACTION) {
    return { level: 'caution', detail: `${wind}, near the ${limit}. Expect more at height.` };
  }
  return hour.gustKt === null
    ? { level: 'unknown', detail: `${wind}. Gusts aren't in the forecast.` }
    : { level: 'nothingFound', detail: `${wind}, within the ${limit}.` };
}

function assessThunder({ thunderPercent, weatherTypes }: SiteForecastHour): Assessment {
  const isListed = weatherTypes?.includes('thunderstorms');
  // Some offices give no probability, and only name thunderstorms among the weather types.
  if (thunderPercent === null) {
    if (isListed) return { level: 'caution', detail: 'Thunderstorms are possible.' };
    return weatherTypes ? { level: 'nothingFound', detail: 'None forecast.' } : NOT_FORECAST;
  }
  const detail = `${thunderPercent}% chance of thunder.`;
  if (thunderPercent >= LIKELY_THUNDER_PERCENT) {
    return { level: 'actionNeeded', detail: `${detail} Pick another time.` };
  }
  const isPossible = isListed === true || thunderPercent >= CAUTION_THUNDER_PERCENT;
  return { level: isPossible ? 'caution' : 'nothingFound', detail };
}

function assessPrecipitation({ precipitationPercent }: SiteForecastHour): Assessment {
  if (precipitationPercent === null) return NOT_FORECAST;
  const detail = `${precipitationPercent}% chance of rain or snow.`;
  if (precipitationPercent >= LIKELY_PRECIPITATION_PERCENT) {
    return { level: 'actionNeeded', detail: `${detail} Pick another time.` };
  }
  const isPossible = precipitationPercent >= CAUTION_PRECIPITATION_PERCENT;
  return { level: isPossible ? 'caution' : 'nothingFound', detail };
}

function assessTemperature({ temperatureC }: SiteForecastHour): Assessment {
  if (temperatureC === null) return NOT_FORECAST;
  const detail = `Down to ${formatFahrenheit(temperatureC)}.`;
  return temperatureC > 0
    ? { level: 'nothingFound', detail }
    : { level: 'caution', detail: `${detail} Expect less battery time, and watch for ice.` };
}

function assessVisibility(
  { visibilitySm, weatherTypes }: SiteForecastHour,
  { pilot }: HourContext,
): Assessment {
  const ruleText = describeVisibilityRule(pilot);
  if (visibilitySm !== null && visibilitySm < MIN_VISIBILITY_SM) {
    return assessWeatherLimit(0, `Down to ${visibilitySm} SM. ${ruleText}`, pilot);
  }
  if (weatherTypes?.some((weatherType) => weatherType.endsWith('fog'))) {
    return { level: 'caution', detail: `Fog is possible. ${ruleText}` };
  }
  if (visibilitySm === null) return NOT_FORECAST;
  return { level: 'nothingFound', detail: `${visibilitySm} SM or more.` };
}

function assessCeiling(
  { ceilingFt, hasNoCeiling }: SiteForecastHour,
  { pilot }: HourContext,
): Assessment {
  if (hasNoCeiling) return { level: 'nothingFound', detail: 'None forecast.' };
  if (ceilingFt === null) return NOT_FORECAST;
  const detail = `Down to ${ceilingFt} ft.`;
  const limitFt = computeLimitBelowCloudFt(ceilingFt);
  if (limitFt === MAX_DRONE_ALTITUDE_FT) return { level: 'nothingFound', detail };
  return assessWeatherLimit(limitFt, `${detail} ${describeCloudRule(limitFt, pilot)}`, pilot);
}

export const FORECAST_ELEMENTS = [
  'thunder',
  'wind',
  'precipitation',
  'visibility',
  'ceiling',
  'temperature',
] as const;
export type ForecastElement = (typeof FORECAST_ELEMENTS)[number];

/** The briefing and the timeline share these, so that they agree on every hour. */
export const HOUR_CHECKS: Record<ForecastElement, HourCheck> = {
  thunder: {
    labels: { ...GENERAL_WEATHER, title: 'Forecast thunder' },
    assessHour: assessThunder,
    getSeverity: ({ thunderPercent }) => thunderPercent ?? 0,
  },
  wind: {
    labels: { ...GENERAL_WEATHER, title: 'Forecast wind' },
    assessHour: assessWind,
    getSeverity: getStrongestWindKt,
  },
  precipitation: {
    labels: { ...GENERAL_WEATHER, title: 'Forecast rain or snow' },
    assessHour: assessPrecipitation,
    getSeverity: ({ precipitationPercent }) => precipitationPercent ?? 0,
  },
  visibility: {
    labels: { topic: 'visibility', title: 'Forecast visibility', regulation: '14 CFR 107.51(c)' },
    assessHour: assessVisibility,
    getSeverity: ({ visibilitySm }) => -(visibilitySm ?? Infinity),
  },
  ceiling: {
    labels: { topic: 'visibility', title: 'Forecast ceiling', regulation: '14 CFR 107.51(d)' },
    assessHour: assessCeiling,
    getSeverity: ({ ceilingFt }) => -(ceilingFt ?? Infinity),
  },
  temperature: {
    labels: { ...GENERAL_WEATHER, title: 'Forecast temperature' },
    assessHour: assessTemperature,
    getSeverity: ({ temperatureC }) => -(temperatureC ?? Infinity),
  },
};

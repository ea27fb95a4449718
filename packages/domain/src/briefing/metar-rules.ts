import { MAX_DRONE_ALTITUDE_FT } from '../airspace/altitude';
import { formatWindLimit } from '../fleet/wind-limit';
import { getWindUnit } from '../profile/profile';
import { computeDistanceNm } from '../values/position';
import { formatWindSpeed } from '../values/wind-speed';
import { computeCloudClearanceLimitFt } from '../weather/cloud-clearance';
import { findLowestBaseFt } from '../weather/flight-category';
import { isMetarStale, type Metar } from '../weather/metar';
import type { Station } from '../weather/weather-report';
import type { Finding } from './briefing';
import type { Assessment, BriefingInput } from './briefing-input';
import { applyDataGap } from './data-gap';
import {
  GENERAL_WEATHER,
  getPeakWindKt,
  listWeatherHazards,
  LOW_CLOUD_THRESHOLD_FT,
  MIN_VISIBILITY_SM,
} from './weather-hazards';
import { assessWeatherLimit, describeCloudRule, describeVisibilityRule } from './weather-minimums';

const MAX_REPRESENTATIVE_DISTANCE_NM = 10;

/** Applies `assessMetar` to the observation. The finding is unknown without a current one. */
function checkMetar(
  { weather, currentTime }: BriefingInput,
  labels: Pick<Finding, 'topic' | 'title' | 'regulation'>,
  assessMetar: (metar: Metar, station: Station) => Assessment,
): Finding[] {
  if (!weather?.observation) {
    return [{ ...labels, level: 'unknown', detail: 'No weather report.', dataTimestamp: null }];
  }
  const { metar, station } = weather.observation;
  const isStale = weather.isFallback || isMetarStale(metar, currentTime);
  const header = { ...labels, dataTimestamp: metar.observedAt };
  return applyDataGap(
    [{ ...header, ...assessMetar(metar, station) }],
    isStale ? { ...header, detail: 'Stale. Conditions may have changed.' } : null,
  );
}

export function checkVisibility(input: BriefingInput): Finding[] {
  const labels = {
    topic: 'visibility',
    title: 'Visibility',
    regulation: '14 CFR 107.51(c)',
  } as const;
  return checkMetar(input, labels, ({ visibilitySm }) => {
    if (visibilitySm === null) return { level: 'unknown', detail: 'Not reported.' };
    if (visibilitySm >= MIN_VISIBILITY_SM)
      return { level: 'nothingFound', detail: `${visibilitySm} SM.` };

    const detail = `${visibilitySm} SM at the station. ${describeVisibilityRule(input.pilot)}`;
    return assessWeatherLimit(0, detail, input.pilot);
  });
}

export function checkCloudClearance(input: BriefingInput): Finding[] {
  const labels = {
    topic: 'visibility',
    title: 'Distance from clouds',
    regulation: '14 CFR 107.51(d)',
  } as const;
  return checkMetar(input, labels, (metar) => {
    const limitFt = computeCloudClearanceLimitFt(metar);
    if (limitFt === null) return { level: 'unknown', detail: 'Cloud heights not reported.' };
    if (limitFt >= MAX_DRONE_ALTITUDE_FT)
      return {
        level: 'nothingFound',
        detail: `No cloud reported below ${LOW_CLOUD_THRESHOLD_FT} ft.`,
      };

    const baseFt = findLowestBaseFt(metar.cloudLayers ?? []);
    const detail = `Cloud at ${baseFt} ft above the station. ${describeCloudRule(limitFt, input.pilot)}`;
    return assessWeatherLimit(limitFt, detail, input.pilot);
  });
}

export function checkWind(input: BriefingInput): Finding[] {
  return checkMetar(input, { ...GENERAL_WEATHER, title: 'Wind' }, (metar) => {
    const peakWindKt = getPeakWindKt(metar);
    if (peakWindKt === null) return { level: 'unknown', detail: 'Not reported.' };

    const unit = getWindUnit(input.pilot);
    const speed = formatWindSpeed(peakWindKt, unit);
    const wind = metar.gustKt === null ? speed : `Gusts to ${speed}`;
    if (!input.drone?.maxWindKt) {
      return {
        level: 'unknown',
        detail: `${wind}. To compare it, use a fleet drone with a wind limit.`,
      };
    }
    const limit = `${formatWindLimit(input.drone, unit)} limit of ${input.drone.nickname}`;
    return peakWindKt > input.drone.maxWindKt
      ? { level: 'actionNeeded', detail: `${wind}, above the ${limit}. Wait for less wind.` }
      : { level: 'nothingFound', detail: `${wind} at the surface, within the ${limit}.` };
  });
}

export function checkWeatherHazards(input: BriefingInput): Finding[] {
  return checkMetar(input, { ...GENERAL_WEATHER, title: 'Storms and precipitation' }, (metar) => {
    const hazards = listWeatherHazards(metar);
    if (hazards.length === 0) return { level: 'nothingFound', detail: 'None reported.' };
    const detail = `Reported: ${hazards.join(', ')}.`;
    return hazards.includes('thunderstorm') || hazards.includes('squall or funnel cloud')
      ? { level: 'actionNeeded', detail: `${detail} Wait until it has passed.` }
      : { level: 'caution', detail };
  });
}

export function checkFreezing(input: BriefingInput): Finding[] {
  return checkMetar(input, { ...GENERAL_WEATHER, title: 'Freezing' }, ({ temperatureC }) => {
    if (temperatureC === null) return { level: 'unknown', detail: 'Temperature not reported.' };
    return temperatureC > 0
      ? { level: 'nothingFound', detail: 'Above freezing at the station.' }
      : {
          level: 'caution',
          detail: 'At or below freezing. Expect less battery time, and watch for ice.',
        };
  });
}

export function checkStationDistance(input: BriefingInput): Finding[] {
  return checkMetar(input, { ...GENERAL_WEATHER, title: 'Weather station' }, (_metar, station) => {
    const distanceNm = computeDistanceNm(input.position, station.position);
    const detail = `${station.id} is ${distanceNm.toFixed(1)} NM away.`;
    return distanceNm > MAX_REPRESENTATIVE_DISTANCE_NM
      ? { level: 'caution', detail: `${detail} Conditions here may differ.` }
      : { level: 'nothingFound', detail };
  });
}

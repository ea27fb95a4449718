import { firstBy } from 'remeda';
import type { TimeWindow } from '../../airspace/airspace-area';
import { isForecastStale, type SiteForecastHour } from '../../forecast/site-forecast';
import { HOUR_MS } from '../../values/time';
import { isMetarStale } from '../../weather/metar';
import { FINDING_LEVELS, type Finding } from '../briefing';
import { getFlightWindow, type Assessment, type BriefingInput } from '../briefing-input';
import { applyDataGap } from '../data-gap';
import { FORECAST_ELEMENTS, HOUR_CHECKS, type ForecastElement } from './hour-checks';

/** Its topic makes the altitude limit uncertain, since the missing hours may have low cloud. */
const COVERAGE_GAP = {
  topic: 'visibility',
  level: 'unknown',
  title: 'Site forecast',
  regulation: '14 CFR 107.49(a)',
  dataTimestamp: null,
} as const;

function findWindowHours(
  hours: SiteForecastHour[],
  { startTime, endTime }: TimeWindow,
): { windowHours: SiteForecastHour[]; isCovered: boolean } {
  const startMs = Math.floor(startTime.getTime() / HOUR_MS) * HOUR_MS;
  const endMs = Math.max(endTime.getTime(), startMs + HOUR_MS);
  const windowHours = hours.filter(({ startsAt }) => {
    const hourStartMs = Date.parse(startsAt);
    return hourStartMs >= startMs && hourStartMs < endMs;
  });
  return { windowHours, isCovered: windowHours.length * HOUR_MS >= endMs - startMs };
}

function assessWorstHour(
  element: ForecastElement,
  hours: SiteForecastHour[],
  input: BriefingInput,
): Assessment | undefined {
  const { assessHour, getSeverity } = HOUR_CHECKS[element];
  return firstBy(
    hours.map((hour) => ({ hour, assessment: assessHour(hour, input) })),
    ({ assessment }) => FINDING_LEVELS.indexOf(assessment.level),
    [({ hour }) => getSeverity(hour), 'desc'],
  )?.assessment;
}

/** Rates each element of the hourly forecast by its worst hour in the flight window. */
export function checkSiteForecast(input: BriefingInput): Finding[] {
  const report = input.siteForecast;
  if (!report?.forecast) {
    const detail = report ? 'There is no forecast for this place.' : 'No forecast on this device.';
    return [{ ...COVERAGE_GAP, detail }];
  }

  const { windowHours, isCovered } = findWindowHours(report.forecast.hours, getFlightWindow(input));
  const isStale = report.isFallback || isForecastStale(report.forecast, input.currentTime);
  const dataTimestamp = report.forecast.issuedAt;
  const findings = FORECAST_ELEMENTS.flatMap((element) => {
    const assessment = assessWorstHour(element, windowHours, input);
    if (!assessment) return [];
    const header = { ...HOUR_CHECKS[element].labels, dataTimestamp };
    const hasGap = isStale && assessment.level !== 'unknown';
    return applyDataGap(
      [{ ...header, ...assessment }],
      hasGap ? { ...header, detail: 'Stale. There may be a newer forecast.' } : null,
    );
  });
  if (isCovered) return findings;
  const extent = windowHours.length > 0 ? 'all of this time' : 'this time';
  const detail = `The forecast doesn't cover ${extent}. It reaches about 7 days ahead.`;
  return [...findings, { ...COVERAGE_GAP, dataTimestamp, detail }];
}

/** Without a recent METAR, as at a site with no signal, lists the hazards of the saved forecast. */
export function checkForecastWithoutMetar(input: BriefingInput): Finding[] {
  const metar = input.weather?.observation?.metar;
  if (metar && !isMetarStale(metar, input.currentTime)) return [];
  return checkSiteForecast(input).filter(
    ({ level }) => level !== 'unknown' && level !== 'nothingFound',
  );
}

import { fromKeys } from 'remeda';
import type { SiteForecastHour } from '../../forecast/site-forecast';
import { HOUR_MS } from '../../values/time';
import type { FindingLevel } from '../briefing';
import { LOOKAHEAD_MS } from '../briefing-input';
import { MAX_OVERRUN_MS } from '../site/stadium-check';
import {
  FORECAST_ELEMENTS,
  HOUR_CHECKS,
  type ForecastElement,
  type HourContext,
} from './hour-checks';
import type { RestrictionPeriod } from './restriction-periods';

/** The first that applies is the rating of an hour. */
export const HOUR_RATINGS = [
  'restricted',
  'poor',
  'unknown',
  'night',
  'caution',
  'partlyUnknown',
  'good',
] as const;
export type HourRating = (typeof HOUR_RATINGS)[number];

export type HourCause = ForecastElement | RestrictionPeriod['kind'];

export interface HourResult {
  rating: HourRating;
  /** What makes the hour `restricted`, `poor` or a `caution`. */
  cause?: HourCause;
}

export type ElementLevels = Record<ForecastElement, FindingLevel>;

export function selectWorstResult(results: HourResult[]): HourResult {
  return results.reduce(
    (worst, result) =>
      HOUR_RATINGS.indexOf(result.rating) < HOUR_RATINGS.indexOf(worst.rating) ? result : worst,
    { rating: 'good' },
  );
}

export function assessElements(hour: SiteForecastHour | null, context: HourContext): ElementLevels {
  return fromKeys(FORECAST_ELEMENTS, (element) =>
    hour ? HOUR_CHECKS[element].assessHour(hour, context).level : 'unknown',
  );
}

export function rateElement(element: ForecastElement, level: FindingLevel): HourResult {
  if (level === 'nothingFound') return { rating: 'good' };
  if (level === 'unknown') {
    // Half of the forecast offices publish neither, so their absence must not hide the rest.
    const isOptional = element === 'ceiling' || element === 'visibility';
    return { rating: isOptional ? 'partlyUnknown' : 'unknown' };
  }
  return { rating: level === 'caution' ? 'caution' : 'poor', cause: element };
}

/** Returns a function that rates the hour from `hourStartMs`, with the margins of the briefing. */
export function createPeriodRater(period: RestrictionPeriod): (hourStartMs: number) => HourResult {
  const { kind, closesSite, startsAt, endsAt } = period;
  const startMs = startsAt ? Date.parse(startsAt) : -Infinity;
  const endMs = endsAt ? Date.parse(endsAt) : Infinity;
  const overrunMs = kind === 'event' ? MAX_OVERRUN_MS : 0;
  return (hourStartMs) => {
    const hourEndMs = hourStartMs + HOUR_MS;
    if (closesSite && startMs < hourEndMs && hourStartMs < endMs) {
      return { rating: 'restricted', cause: kind };
    }
    const isNear = startMs <= hourEndMs + LOOKAHEAD_MS && hourStartMs <= endMs + overrunMs;
    return isNear ? { rating: 'caution', cause: kind } : { rating: 'good' };
  };
}

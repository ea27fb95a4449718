import { isForecastStale, type SiteForecastHour } from '../../forecast/site-forecast';
import { listSiteHours, type SiteHour } from '../../forecast/site-hours';
import { HOUR_MS } from '../../values/time';
import { LOOKAHEAD_MS, type BriefingInput, type SiteInput } from '../briefing-input';
import { isSunUp } from '../daylight-rule';
import { assessSite } from '../site/assess-site';
import { findEventListEndMs, MAX_OVERRUN_MS } from '../site/stadium-check';
import { FORECAST_ELEMENTS } from './hour-checks';
import {
  assessElements,
  createPeriodRater,
  rateElement,
  selectWorstResult,
  type ElementLevels,
  type HourResult,
} from './hour-rating';
import {
  isScheduledMatch,
  listRestrictionPeriods,
  type RestrictionPeriod,
} from './restriction-periods';

const TIMELINE_HOUR_COUNT = 7 * 24;

type TimelineInput = Pick<
  BriefingInput,
  'position' | 'currentTime' | 'pilot' | 'drone' | 'siteForecast' | 'airspace'
>;

export interface TimelineHour extends SiteHour, HourResult {
  /** The sun is up for the whole hour. */
  isDaylight: boolean;
  forecast: SiteForecastHour | null;
  levels: ElementLevels;
}

export interface Timeline {
  /** Starts with the current hour. */
  hours: TimelineHour[];
  restrictionPeriods: RestrictionPeriod[];
}

/** Rates what is the same in every hour: permanent restrictions, and gaps in the airspace data. */
function rateSite(input: SiteInput): HourResult {
  const airspace = input.airspace && {
    ...input.airspace,
    matches: input.airspace.matches.filter((match) => !isScheduledMatch(match)),
  };
  const levels = assessSite({ ...input, airspace }).findings.map(({ level }) => level);
  if (levels.includes('restricted')) return { rating: 'restricted', cause: 'area' };
  return { rating: levels.includes('unknown') ? 'partlyUnknown' : 'good' };
}

function rateForecastAge({ siteForecast, currentTime }: TimelineInput): HourResult {
  if (!siteForecast?.forecast || isForecastStale(siteForecast.forecast, currentTime)) {
    return { rating: 'unknown' };
  }
  return { rating: siteForecast.isFallback ? 'partlyUnknown' : 'good' };
}

/** Rates each hour of the next 7 days at the site. An hour is `good` only if nothing is unknown. */
export function computeTimeline(input: TimelineInput): Timeline {
  const { position, currentTime, siteForecast } = input;
  const restrictionPeriods = listRestrictionPeriods(input, {
    startTime: new Date(currentTime.getTime() - MAX_OVERRUN_MS),
    endTime: new Date(currentTime.getTime() + TIMELINE_HOUR_COUNT * HOUR_MS + LOOKAHEAD_MS),
  });
  const periodRaters = restrictionPeriods.map(createPeriodRater);
  const weekResult = selectWorstResult([rateSite(input), rateForecastAge(input)]);
  const eventListEndMs = findEventListEndMs(input);
  const forecastHours = new Map(siteForecast?.forecast?.hours.map((hour) => [hour.startsAt, hour]));

  const hours = listSiteHours(currentTime, TIMELINE_HOUR_COUNT, position).map((siteHour) => {
    const { startsAt, startMs } = siteHour;
    const endMs = startMs + HOUR_MS;
    const isDaylight = isSunUp(startMs, position) && isSunUp(endMs, position);
    const forecast = forecastHours.get(startsAt) ?? null;
    const levels = assessElements(forecast, input);
    const result = selectWorstResult([
      weekResult,
      { rating: isDaylight ? 'good' : 'night' },
      { rating: endMs < eventListEndMs ? 'good' : 'partlyUnknown' },
      ...periodRaters.map((ratePeriod) => ratePeriod(startMs)),
      ...FORECAST_ELEMENTS.map((element) => rateElement(element, levels[element])),
    ]);
    return { ...siteHour, ...result, isDaylight, forecast, levels };
  });
  return { hours, restrictionPeriods };
}

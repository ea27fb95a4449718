import { sortBy, uniqueBy } from 'remeda';
import { overlapsWindow } from '../../airspace/airspace-area';
import { classifyFloor, formatVerticalLimits } from '../../airspace/altitude';
import type { TfrMatch } from '../../airspace/matches/airspace-match';
import { describeUnreadableTfrs, isWashingtonProcedure, type Tfr } from '../../airspace/tfr';
import {
  findActiveEndTime,
  findNextActiveTime,
  formatPeriod,
  formatTfrSchedule,
} from '../../airspace/tfr-schedule';
import { formatShortDistance } from '../../geometry/distance-text';
import { computeDistanceNm, type Position } from '../../values/position';
import { formatSiteTime } from '../../values/site-time';
import { joinDetails } from '../../values/text';
import { FINDING_LEVELS } from '../briefing';
import {
  BRIEFING_RADIUS_NM,
  getFlightWindow,
  getLookaheadWindow,
  type SiteInput,
} from '../briefing-input';
import { assessRestriction } from './restriction';
import { INFORMATION, listMatches, type SiteCheck, type SiteResult } from './site-check';

const REGULATION = '14 CFR 107.47';
const INSTRUCTION = "Don't fly here while it's in force, unless the notice allows your flight.";

interface TimedMatch extends TfrMatch {
  /** The first time, from the start of the flight, at which the area is in force. */
  activeTime: Date;
}

function listUnexpiredMatches(input: SiteInput): TimedMatch[] {
  return listMatches(input, ['tfr'], BRIEFING_RADIUS_NM).flatMap((match) => {
    const activeTime = findNextActiveTime(match.area.schedules, getFlightWindow(input).startTime);
    return activeTime ? { ...match, activeTime } : [];
  });
}

function isTimely({ activeTime }: TimedMatch, input: SiteInput): boolean {
  return activeTime <= getLookaheadWindow(input).endTime;
}

/** Returns the TFR areas near the site that are in force during the flight or soon after it. */
export function listTimelyTfrMatches(input: SiteInput): TfrMatch[] {
  return listUnexpiredMatches(input).filter((match) => isTimely(match, input));
}

/** The end is that of all TFRs over the site together, so that one cannot hide a longer one. */
function describeTiming(activeTime: Date, input: SiteInput): string {
  const { position, currentTime } = input;
  if (activeTime > getFlightWindow(input).startTime) {
    return `TFR from ${formatSiteTime(activeTime, position, currentTime)}`;
  }
  const schedules = listMatches(input, ['tfr']).flatMap(({ area }) => area.schedules);
  const endTime = findActiveEndTime(schedules, activeTime);
  return endTime ? `TFR until ${formatSiteTime(endTime, position, currentTime)}` : 'TFR in force';
}

function assessTfrArea(match: TimedMatch, input: SiteInput): SiteResult[] {
  const { tfr, area, distanceNm, activeTime } = match;
  const isInForce = activeTime <= getFlightWindow(input).endTime;
  const title = `${isInForce ? 'Active' : 'Upcoming'} TFR ${tfr.id}`;
  if (!isTimely(match, input)) {
    const detail = `Not in force for this flight: ${describeTiming(activeTime, input)}.`;
    return distanceNm === 0 ? [{ ...INFORMATION, title, detail }] : [];
  }
  if (distanceNm === 0) {
    const subject = describeTiming(activeTime, input);
    const restriction = { floor: area.floor, subject, instruction: INSTRUCTION, isInForce };
    return [{ ...assessRestriction(restriction, input.position), title }];
  }
  if (classifyFloor(area.floor, input.position) === 'overhead') return [];
  const distance = `${formatShortDistance(distanceNm)} away`;
  return [
    {
      level: 'caution',
      title: `${title}, ${distance}`,
      headline: `Check first: TFR ${distance}`,
      detail: 'This site is outside it. Find its edge on the map and keep your drone out.',
    },
  ];
}

function listOutlinedResults(input: SiteInput): SiteResult[] {
  return listUnexpiredMatches(input).flatMap((match) => {
    const { tfr, area } = match;
    const facts = joinDetails([
      tfr.title,
      formatVerticalLimits(area),
      ...area.schedules.map((schedule) => formatTfrSchedule(schedule, input.position)),
    ]);
    return assessTfrArea(match, input).map((result) => ({
      ...result,
      detail: `${result.detail} ${facts}`,
      regulation: tfr.regulation ?? REGULATION,
      tfrId: tfr.id,
    }));
  });
}

/** Returns the place near `sitePosition` that a TFR without an outline names. */
export function findNamedPlace(tfr: Tfr, sitePosition: Position): { name: string } | undefined {
  const place = tfr.places?.find(
    ({ position, radiusNm }) => computeDistanceNm(sitePosition, position) <= radiusNm,
  );
  return place && !isWashingtonProcedure(tfr) ? place : undefined;
}

function assessTextOnlyTfr(tfr: Tfr, input: SiteInput): SiteResult[] {
  const place = findNamedPlace(tfr, input.position);
  if (!place || !overlapsWindow(tfr, getLookaheadWindow(input))) return [];
  return [
    {
      level: 'caution',
      title: `TFR ${tfr.id} near ${place.name}`,
      detail: `The map can't draw this notice. Read it to see whether it covers your flight. ${formatPeriod(tfr, input.position)}`,
      regulation: tfr.regulation ?? REGULATION,
      tfrId: tfr.id,
    },
  ];
}

function listUnreadableResults(tfrs: Tfr[]): SiteResult[] {
  const detail = describeUnreadableTfrs(tfrs);
  const headline = "Can't tell: a TFR couldn't be read";
  return detail ? [{ level: 'unknown', title: 'Unreadable TFRs', headline, detail }] : [];
}

/** A TFR with several areas gives one result: that of its most restrictive area. */
function listTfrResults(input: SiteInput): SiteResult[] {
  const textOnlyTfrs = input.airspace?.textOnlyTfrs ?? [];
  const results = sortBy(
    [
      ...listOutlinedResults(input),
      ...textOnlyTfrs.flatMap((tfr) => assessTextOnlyTfr(tfr, input)),
    ],
    ({ level }) => FINDING_LEVELS.indexOf(level),
    ({ altitudeLimitFt }) => altitudeLimitFt ?? Infinity,
  );
  return [...uniqueBy(results, ({ tfrId }) => tfrId), ...listUnreadableResults(textOnlyTfrs)];
}

export const TFR_CHECK: SiteCheck = {
  title: 'TFRs',
  regulation: REGULATION,
  link: 'tfrList',
  layers: ['tfr'],
  emptyDetail: 'None within 1 NM or 2 hours of this flight. Nationwide notices still apply.',
  listResults: listTfrResults,
};

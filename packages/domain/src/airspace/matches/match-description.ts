import { isTruthy } from 'remeda';
import { joinDetails } from '../../values/text';
import { formatCalendarDate, getUtcDate } from '../../values/time';
import type { AirspaceLayer } from '../airspace-layer';
import type { AirspaceMatch, AreaMatch, GridMatch, TfrMatch } from './airspace-match';
import { LAYER_BY_KIND } from '../airspace-record';
import { classifyFloor, formatAltitude, formatVerticalLimits } from '../altitude';
import { KIND_DESCRIPTIONS } from './kind-descriptions';
import { getMatchLevel, type MatchLevel } from './match-level';
import { formatPeriod, formatTfrSchedule, getScheduleStatus } from '../tfr-schedule';

interface MatchText {
  /** Such as "Class B", "Grid ceiling 200 ft" or "Active TFR 6/4313". */
  title: string;
  /** The published name, such as "P-56". */
  name: string;
  meaning: string;
  /** Altitudes, times and agency, one line each. */
  details: string[];
}

export interface MatchDescription extends MatchText {
  level: MatchLevel;
  regulation: string;
  layer: AirspaceLayer;
}

function describeMeaning({ kind, area }: AreaMatch | TfrMatch): string {
  const { meaning } = KIND_DESCRIPTIONS[kind];
  const floor = formatAltitude(area.floor);
  switch (classifyFloor(area.floor)) {
    case 'surface':
      return meaning;
    case 'low':
      return `It starts at ${floor}. ${meaning}`;
    case 'overhead':
      return `Overhead: it starts at ${floor}. Stay below it.`;
    case 'msl':
      return `It starts at ${floor}, which can be close to the ground on high terrain. Check your elevation and stay below it.`;
  }
}

function describeGridMatch({ cell }: GridMatch): MatchText {
  return {
    title: `Grid ceiling ${cell.ceilingFt} ft`,
    name: joinDetails([cell.airportId, cell.airportName]),
    meaning: KIND_DESCRIPTIONS.grid.meaning,
    details: [
      cell.hasLaanc ? 'LAANC serves this cell' : 'No LAANC here: send the FAA a manual request',
      cell.effectiveDate && `Effective ${formatCalendarDate(cell.effectiveDate)}`,
    ].filter(isTruthy),
  };
}

function describeTfrMatch(match: TfrMatch, currentTime: Date): MatchText {
  const { tfr, area } = match;
  const statusLabels = { active: 'Active', upcoming: 'Upcoming', expired: 'Expired' };
  return {
    title: `${statusLabels[getScheduleStatus(area.schedules, currentTime)]} TFR ${tfr.id}`,
    name: tfr.title,
    meaning: describeMeaning(match),
    details: [
      formatVerticalLimits(area),
      ...area.schedules.map(formatTfrSchedule),
      !tfr.isParsed && "The latest notice couldn't be read in full. Its area and times may differ.",
    ].filter(isTruthy),
  };
}

function listAreaDetails({ kind, area }: AreaMatch): string[] {
  if (kind === 'fria') {
    return area.endsAt ? [`Expires ${formatCalendarDate(getUtcDate(new Date(area.endsAt)))}`] : [];
  }
  return [
    formatVerticalLimits(area),
    area.timesOfUse && `Times of use: ${area.timesOfUse}`,
    area.endsAt && `Last announced: ${formatPeriod(area)}`,
    area.agency && `Agency: ${area.agency}`,
  ].filter(isTruthy);
}

function describeMatchText(match: AirspaceMatch, currentTime: Date): MatchText {
  if (match.kind === 'grid') return describeGridMatch(match);
  if (match.kind === 'tfr') return describeTfrMatch(match, currentTime);
  return {
    title: KIND_DESCRIPTIONS[match.kind].label,
    name: match.area.name,
    meaning: describeMeaning(match),
    details: listAreaDetails(match),
  };
}

/** Describes `match` in the pilot's words. */
export function describeMatch(match: AirspaceMatch, currentTime: Date): MatchDescription {
  const issuingRegulation = match.kind === 'tfr' ? match.tfr.regulation : null;
  return {
    ...describeMatchText(match, currentTime),
    level: getMatchLevel(match, currentTime),
    regulation: issuingRegulation ?? KIND_DESCRIPTIONS[match.kind].regulation,
    layer: LAYER_BY_KIND[match.kind],
  };
}

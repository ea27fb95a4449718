import { sortBy } from 'remeda';
import { AREA_KINDS, isWithinPeriod } from '../airspace-area';
import type { AirspaceMatch } from './airspace-match';
import type { AirspaceKind } from '../airspace-record';
import { classifyFloor } from '../altitude';
import { getScheduleStatus } from '../tfr-schedule';

/** Most restrictive first. */
const MATCH_LEVELS = ['restricted', 'actionNeeded', 'caution', 'overhead', 'information'] as const;
export type MatchLevel = (typeof MATCH_LEVELS)[number];

const KIND_ORDER: AirspaceKind[] = ['tfr', ...AREA_KINDS, 'grid'];

/** Returns the level that applies inside the matched area at `currentTime`. */
export function getMatchLevel(match: AirspaceMatch, currentTime: Date): MatchLevel {
  if (match.kind === 'grid') return 'actionNeeded';
  const floorClass = classifyFloor(match.area.floor);
  if (floorClass === 'overhead') return 'overhead';
  if (floorClass === 'msl') return 'caution';
  switch (match.kind) {
    case 'tfr':
      return getScheduleStatus(match.area.schedules, currentTime) === 'active'
        ? 'restricted'
        : 'caution';
    case 'partTimeSecurity':
      return isWithinPeriod(match.area, currentTime) ? 'restricted' : 'caution';
    case 'prohibited':
    case 'security':
    case 'restricted':
      return 'restricted';
    case 'classB':
    case 'classC':
    case 'classD':
    case 'classE2':
      return 'actionNeeded';
    case 'stadium':
      return 'caution';
    case 'fria':
      return 'information';
  }
}

function isMatchCurrent(match: AirspaceMatch, currentTime: Date): boolean {
  if (match.kind === 'tfr')
    return getScheduleStatus(match.area.schedules, currentTime) !== 'expired';
  return match.kind !== 'fria' || isWithinPeriod(match.area, currentTime);
}

/** Drops expired TFRs and FRIAs outside their term, and orders the rest most restrictive first. */
export function rankMatches(matches: AirspaceMatch[], currentTime: Date): AirspaceMatch[] {
  return sortBy(
    matches.filter((match) => isMatchCurrent(match, currentTime)),
    (match) => MATCH_LEVELS.indexOf(getMatchLevel(match, currentTime)),
    (match) => match.distanceNm,
    (match) => KIND_ORDER.indexOf(match.kind),
  );
}

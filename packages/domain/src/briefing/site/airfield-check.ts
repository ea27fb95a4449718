import { groupBy, sortBy } from 'remeda';
import type { AirfieldMatch } from '../../airspace/matches/airspace-match';
import { formatShortDistance, getCompassDirection } from '../../geometry/distance-text';
import type { Position } from '../../values/position';
import type { SiteInput } from '../briefing-input';
import { listMatches, type SiteCheck, type SiteResult } from './site-check';

const TYPE_LABELS = { airport: 'airport', heliport: 'heliport', seaplaneBase: 'seaplane base' };
/** Nearer than this, a direction means nothing: the listed position is one point of the field. */
const MIN_DIRECTION_DISTANCE_NM = 0.03;
const MAX_NAMED_OTHER_COUNT = 4;

function describeAirfield({ airfield, centerDistanceNm }: AirfieldMatch, site: Position): string {
  const typeLabel = TYPE_LABELS[airfield.type];
  const name = airfield.name.toLowerCase().includes(typeLabel)
    ? airfield.name
    : `${airfield.name} ${typeLabel}`;
  if (centerDistanceNm < MIN_DIRECTION_DISTANCE_NM) return `${name} at this site`;
  return `${name} ${formatShortDistance(centerDistanceNm)} ${getCompassDirection(site, airfield.position)}`;
}

/** A city center can have dozens of rooftop heliports, so each type is one result, led by the nearest. */
function assessAirfields(matches: AirfieldMatch[], site: Position): SiteResult[] {
  const [title, ...others] = matches.map((match) => describeAirfield(match, site));
  if (!title) return [];

  const unnamedCount = others.length - MAX_NAMED_OTHER_COUNT;
  const suffix = unnamedCount > 0 ? ` and ${unnamedCount} more` : '';
  const othersText =
    others.length > 0
      ? ` Also: ${others.slice(0, MAX_NAMED_OTHER_COUNT).join(', ')}${suffix}.`
      : '';
  const detail = `Expect low aircraft. Stay out of their traffic pattern and approach paths, and give way.${othersText}`;
  return [{ level: 'caution', title, detail }];
}

function listAirfieldResults(input: SiteInput): SiteResult[] {
  const matches = sortBy(listMatches(input, ['airfield']), (match) => match.centerDistanceNm);
  const groups = Object.values(groupBy(matches, ({ airfield }) => airfield.type));
  return groups.flatMap((group) => assessAirfields(group, input.position));
}

export const AIRFIELD_CHECK: SiteCheck = {
  title: 'Airports and heliports',
  regulation: '14 CFR 107.43',
  layers: ['airports'],
  emptyDetail:
    'No public airport within 3 NM, private strip within 1 NM or heliport within 0.5 NM.',
  listResults: listAirfieldResults,
};

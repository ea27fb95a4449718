import { sortBy, uniqueBy } from 'remeda';
import {
  isVesselStandoffArea,
  overlapsWindow,
  type Period,
  type TimeWindow,
} from '../../airspace/airspace-area';
import { classifyFloor, type Altitude } from '../../airspace/altitude';
import type { AirspaceMatch } from '../../airspace/matches/airspace-match';
import { listActivePeriods } from '../../airspace/tfr-schedule';
import { BRIEFING_RADIUS_NM, type SiteInput } from '../briefing-input';
import { listMatches } from '../site/site-check';
import { findNamedPlace } from '../site/tfr-check';

/** A time in which a restriction at or near the site is in force. */
export interface RestrictionPeriod extends Period {
  kind: 'tfr' | 'event' | 'area';
  name: string;
  /** False if the pilot must check whether it applies, as for a TFR next to the site. */
  closesSite: boolean;
}

const SCHEDULED_AREA_KINDS = ['security', 'partTimeSecurity'] as const;

/** Returns whether `listRestrictionPeriods` covers `match`. Any other match applies at all times. */
export function isScheduledMatch({ kind }: AirspaceMatch): boolean {
  return ['tfr', 'venue', ...SCHEDULED_AREA_KINDS].includes(kind);
}

/** Returns null for an area that is above any drone flight. */
function getAreaEffect(
  { area, distanceNm }: { area: { floor: Altitude }; distanceNm: number },
  { position }: SiteInput,
): Pick<RestrictionPeriod, 'closesSite'> | null {
  const floorClass = classifyFloor(area.floor, position);
  if (floorClass === 'overhead') return null;
  return { closesSite: distanceNm === 0 && floorClass !== 'msl' };
}

function listOutlinedTfrPeriods(input: SiteInput, window: TimeWindow): RestrictionPeriod[] {
  return listMatches(input, ['tfr'], BRIEFING_RADIUS_NM).flatMap((match) => {
    const effect = getAreaEffect(match, input);
    if (!effect) return [];
    const name = `TFR ${match.tfr.id}${effect.closesSite ? '' : ' nearby'}`;
    return match.area.schedules
      .flatMap((schedule) => listActivePeriods(schedule, window))
      .map((period): RestrictionPeriod => ({ ...period, ...effect, kind: 'tfr', name }));
  });
}

function listTextOnlyTfrPeriods({ airspace, position }: SiteInput): RestrictionPeriod[] {
  return (airspace?.textOnlyTfrs ?? [])
    .filter((tfr) => findNamedPlace(tfr, position))
    .map(({ id, startsAt, endsAt }) => ({
      kind: 'tfr',
      name: `TFR ${id} nearby`,
      closesSite: false,
      startsAt,
      endsAt,
    }));
}

function listEventPeriods(input: SiteInput): RestrictionPeriod[] {
  return listMatches(input, ['venue']).flatMap(({ area }) =>
    area.events.map(({ name, startsAt, endsAt, isTimeAnnounced }): RestrictionPeriod => ({
      kind: 'event',
      name: `${name} at ${area.name}${isTimeAnnounced ? '' : ', time not announced'}`,
      closesSite: isTimeAnnounced,
      startsAt,
      endsAt,
    })),
  );
}

function listAreaPeriods(input: SiteInput): RestrictionPeriod[] {
  return listMatches(input, SCHEDULED_AREA_KINDS).flatMap((match): RestrictionPeriod[] => {
    const { name, startsAt, endsAt } = match.area;
    const effect = getAreaEffect(match, input);
    if (!effect || isVesselStandoffArea(match.area)) return [];
    return [{ ...effect, kind: 'area', name, startsAt, endsAt }];
  });
}

/** Lists the TFRs, stadium events and security restrictions in `window`, by their start. */
export function listRestrictionPeriods(input: SiteInput, window: TimeWindow): RestrictionPeriod[] {
  const periods = [
    ...listOutlinedTfrPeriods(input, window),
    ...listTextOnlyTfrPeriods(input),
    ...listEventPeriods(input),
    ...listAreaPeriods(input),
  ].filter((period) => overlapsWindow(period, window));
  // The inner and outer ring of a TFR usually have the same times.
  const uniquePeriods = uniqueBy(periods, ({ name, startsAt, endsAt }) =>
    [name, startsAt, endsAt].join(),
  );
  return sortBy(uniquePeriods, ({ startsAt }) => startsAt ?? '');
}

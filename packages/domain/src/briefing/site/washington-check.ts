import { isWashingtonProcedure } from '../../airspace/tfr';
import { formatShortDistance } from '../../geometry/distance-text';
import { BRIEFING_RADIUS_NM, type SiteInput } from '../briefing-input';
import { listMatches, type SiteCheck, type SiteResult } from './site-check';

const OUTER_RING_CONDITIONS = {
  part107: 'Part 107 flights are allowed in this outer ring.',
  recreational:
    'Recreational flights are allowed in this outer ring with a registered drone, in visual conditions, and not at night.',
};

/** Of the standing notices on Washington, only the one for drones contains this ban. */
const DRONE_BAN_PATTERN = /UAS\s+OPERATIONS\s+ARE\s+PROHIBITED/;

function listWashingtonResults(input: SiteInput): SiteResult[] {
  const [innerZone] = listMatches(input, ['flightRestrictedZone'], BRIEFING_RADIUS_NM);
  const [outerRing] = listMatches(input, ['specialFlightRules']);
  if (!outerRing) return [];

  const tfrId = input.airspace?.textOnlyTfrs.find(
    (tfr) => isWashingtonProcedure(tfr) && DRONE_BAN_PATTERN.test(tfr.text),
  )?.id;
  if (innerZone?.distanceNm === 0) {
    const detail = 'Drone flights are banned here at all hours, except with an airspace waiver.';
    return [{ level: 'restricted', title: innerZone.area.name, detail, altitudeLimitFt: 0, tfrId }];
  }
  const conditions = OUTER_RING_CONDITIONS[input.pilot.pilotCategory];
  const distance = innerZone ? `, ${formatShortDistance(innerZone.distanceNm)} away` : '';
  const detail = `${conditions} Stay out of the inner Flight Restricted Zone${distance}.`;
  return [{ level: 'caution', title: outerRing.area.name, detail, tfrId }];
}

export const WASHINGTON_CHECK: SiteCheck = {
  title: 'Washington, DC',
  regulation: '14 CFR 93.335',
  layers: [],
  listResults: listWashingtonResults,
};

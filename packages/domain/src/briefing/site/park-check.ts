import { uniqueBy } from 'remeda';
import type { AreaMatch } from '../../airspace/matches/airspace-match';
import { listMatches, type SiteCheck, type SiteResult } from './site-check';

/** 55 m, which exceeds the most that the server's simplification moves a park's boundary. */
const BOUNDARY_UNCERTAINTY_NM = 0.03;

/** The rule is about land, not airspace, so it sets no altitude limit. */
function assessPark({ area: { name }, distanceNm }: AreaMatch): SiteResult {
  if (distanceNm > 0) {
    return {
      level: 'caution',
      title: `Edge of ${name}`,
      headline: `Check first: edge of ${name}`,
      detail:
        'National Park Service land starts about here. Take off, fly from and land outside it.',
    };
  }
  return {
    level: 'restricted',
    title: `Park land: ${name}`,
    headline: `No takeoff on park land: ${name}`,
    detail:
      "Don't launch, land or operate a drone from National Park Service land or water without the superintendent's written approval. The boundary can enclose other owners' land.",
  };
}

export const PARK_CHECK: SiteCheck = {
  title: 'National park land',
  regulation: '36 CFR 1.5',
  layers: ['national-parks'],
  emptyDetail: 'None at this site.',
  listResults: (input) =>
    uniqueBy(listMatches(input, ['park'], BOUNDARY_UNCERTAINTY_NM), ({ area }) => area.name).map(
      assessPark,
    ),
};

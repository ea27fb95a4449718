import { partition, sortBy, uniqueBy } from 'remeda';
import {
  hasNotamExpired,
  hasNotamStarted,
  NOTAM_CATEGORIES,
  type Circle,
  type Notam,
} from './notam';
import { computeNotamDistanceNm, getNotamCircle } from './notam-location';

export interface NotamGroups {
  nearbyNotams: Notam[];
  /** Notices for the region, or the whole country, that give no location. */
  unlocatedNotams: Notam[];
}

/** Keeps the first of the notices that differ only by their number. */
export function removeDuplicateNotams(notams: Notam[]): Notam[] {
  return uniqueBy(notams, ({ locationId, startsAt, endsAt, schedule, text }) =>
    [locationId, startsAt, endsAt, schedule, text].join('|'),
  );
}

/**
 * Returns the unexpired notices that are not known to lie outside `searchArea`: by category, then
 * started first, then nearest.
 */
export function selectNotams(notams: Notam[], searchArea: Circle, currentTime: Date): Notam[] {
  const matches = removeDuplicateNotams(notams)
    .filter((notam) => !hasNotamExpired(notam, currentTime))
    .map((notam) => ({ notam, distanceNm: computeNotamDistanceNm(notam, searchArea.center) ?? 0 }))
    .filter(({ distanceNm }) => distanceNm <= searchArea.radiusNm);
  return sortBy(
    matches,
    ({ notam }) => NOTAM_CATEGORIES.indexOf(notam.category),
    ({ notam }) => !hasNotamStarted(notam, currentTime),
    ({ distanceNm }) => distanceNm,
  ).map(({ notam }) => notam);
}

/** Like `selectNotams`, with the notices that have no location set apart. */
export function groupNotams(notams: Notam[], searchArea: Circle, currentTime: Date): NotamGroups {
  const [nearbyNotams, unlocatedNotams] = partition(
    selectNotams(notams, searchArea, currentTime),
    (notam) => getNotamCircle(notam) !== null,
  );
  return { nearbyNotams, unlocatedNotams };
}

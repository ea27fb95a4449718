import { sortBy } from 'remeda';
import {
  computeDistanceToCircleNm,
  hasNotamExpired,
  hasNotamStarted,
  NOTAM_CATEGORIES,
  type Circle,
  type Notam,
} from './notam';

/** False only if the notice is known to lie outside `searchArea`. */
function canAffectArea({ category, area, filedArea }: Notam, searchArea: Circle): boolean {
  // A TFR, or airspace without coordinates, can reach far from the point where it is filed.
  const isAirspace = category === 'uas' || category === 'airspace';
  if (category === 'tfr' || (isAirspace && area === null)) return true;

  const distancesNm = [area, filedArea].flatMap((circle) =>
    circle ? computeDistanceToCircleNm(searchArea.center, circle) : [],
  );
  return distancesNm.length === 0 || Math.min(...distancesNm) <= searchArea.radiusNm;
}

/** Returns the unexpired notices for `searchArea`: by category, then started first, then nearest. */
export function selectNotams(notams: Notam[], searchArea: Circle, currentTime: Date): Notam[] {
  return sortBy(
    notams.filter(
      (notam) => !hasNotamExpired(notam, currentTime) && canAffectArea(notam, searchArea),
    ),
    (notam) => NOTAM_CATEGORIES.indexOf(notam.category),
    (notam) => !hasNotamStarted(notam, currentTime),
    ({ area, filedArea }) => {
      const circle = area ?? filedArea;
      return circle ? computeDistanceToCircleNm(searchArea.center, circle) : 0;
    },
  );
}

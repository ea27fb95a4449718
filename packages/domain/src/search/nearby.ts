import { computeDistanceNm, NM_PER_LATITUDE_DEGREE, type Position } from '../values/position';

/** Returns the `items` within `radiusNm` of `center`, the nearest first. */
export function findNearbyItems<Item extends { position: Position }>(
  items: Item[],
  center: Position,
  radiusNm: number,
): Item[] {
  const nearbyItems = items
    // This cheap test spares most items the great-circle computation.
    .filter(
      ({ position }) => Math.abs(position.lat - center.lat) * NM_PER_LATITUDE_DEGREE <= radiusNm,
    )
    .map((item) => ({ item, distanceNm: computeDistanceNm(center, item.position) }))
    .filter(({ distanceNm }) => distanceNm <= radiusNm);
  nearbyItems.sort((first, second) => first.distanceNm - second.distanceNm);
  return nearbyItems.map(({ item }) => item);
}

import { findNearbyItems } from '@drone-pilot/domain/search/nearby';
import type { Position } from '@drone-pilot/domain/values/position';
import { MAX_STATION_DISTANCE_NM } from '@drone-pilot/domain/weather/weather-report';
import type { BatchedStation } from './station-batches';

/** No position is farther than this from the nearest whole degrees of latitude and longitude. */
const MAX_ROUNDING_DISTANCE_NM = 43;

/** Lists the stations within MAX_STATION_DISTANCE_NM of `center`, the nearest first. */
export type StationFinder = (center: Position) => BatchedStation[];

export function createStationFinder(stations: BatchedStation[]): StationFinder {
  const candidatesByCell = new Map<string, BatchedStation[]>();
  return (center) => {
    const cellCenter = { lat: Math.round(center.lat), lon: Math.round(center.lon) };
    const cellKey = `${cellCenter.lat},${cellCenter.lon}`;
    const candidates =
      candidatesByCell.get(cellKey) ??
      findNearbyItems(stations, cellCenter, MAX_STATION_DISTANCE_NM + MAX_ROUNDING_DISTANCE_NM);
    candidatesByCell.set(cellKey, candidates);
    return findNearbyItems(candidates, center, MAX_STATION_DISTANCE_NM);
  };
}

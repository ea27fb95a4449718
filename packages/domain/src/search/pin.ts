import { computeDistanceNm, formatPosition, type Position } from '../values/position';
import { createCoordinatesPlace } from './coordinates';
import { isAreaPlace, type Place } from './place';

/** A pin that is moved farther from its search result marks another site. */
const MAX_NAMED_PIN_DISTANCE_NM = 1;

/** A pin on the map that the pilot has not confirmed. */
export interface Pin {
  searchResult: Place | null;
  /** Null until the pilot taps the map, unless `searchResult` is a point. */
  position: Position | null;
}

export function createPin(searchResult: Place | null): Pin {
  const position = searchResult && !isAreaPlace(searchResult) ? searchResult.position : null;
  return { searchResult, position };
}

/** Whether the pilot must confirm or set the position of `place` on the map before it is a site. */
export function needsPinConfirmation(place: Place): boolean {
  return isAreaPlace(place) || place.kind === 'address' || place.kind === 'mapCenter';
}

/** Returns the site of a pin that the pilot confirmed at `position`, starting from `searchResult`. */
export function createPinnedPlace(position: Position, searchResult: Place | null): Place {
  const keepsName =
    searchResult !== null &&
    !isAreaPlace(searchResult) &&
    searchResult.name !== formatPosition(searchResult.position) &&
    computeDistanceNm(searchResult.position, position) <= MAX_NAMED_PIN_DISTANCE_NM;
  const place = createCoordinatesPlace(position);
  return keepsName ? { ...place, name: searchResult.name, detail: place.name } : place;
}

import { placeSchema, type Place } from '@drone-pilot/domain/search/place';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePreference } from '../../session/local-queries';

const LAST_SEARCHED_PLACE_PREFERENCE = { key: 'last-searched-place', schema: placeSchema };

/** The result that the pilot last selected in any PlaceSearch, and its setter. */
export function useLastSearchedPlace(): [UseQueryResult<Place | null>, (place: Place) => void] {
  return usePreference(LAST_SEARCHED_PLACE_PREFERENCE);
}

import { createCoordinatesPlace, parseCoordinates } from '@drone-pilot/domain/search/coordinates';
import { placeSearchResponseSchema, type Place } from '@drone-pilot/domain/search/place';
import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { useMutation, useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client';
import { useDebouncedText } from '../../forms/use-debounced-text';
import { useUserSession } from '../../session/user-session';

const MIN_TEXT_LENGTH = 2;
const DEBOUNCE_MS = 200;
const DECIMAL_NUMBER_PATTERN = /\d\.\d/;

export interface PlaceSearchState {
  /** Undefined until there is a result for the current or the previous text. */
  places: Place[] | undefined;
  isSearching: boolean;
  error: Error | null;
  retrySearch: () => void;
  /** Searches without the debounce delay. `onResult` is not called after a failure or an unmount. */
  submitSearch: (onResult: (places: Place[]) => void) => void;
}

async function searchPlaces(apiClient: ApiClient, text: string): Promise<Place[]> {
  // Coordinates, complete or partial, stay on the device.
  const position = parseCoordinates(text);
  if (position) return [createCoordinatesPlace(position)];
  if (DECIMAL_NUMBER_PATTERN.test(text)) return [];

  const { places } = await apiClient.sendRequest('/places/search', {
    query: { text },
    responseSchema: placeSearchResponseSchema,
    timeoutMs: 8 * SECOND_MS,
  });
  return places;
}

function getSearchOptions(apiClient: ApiClient, text: string): FetchQueryOptions<Place[]> {
  return {
    queryKey: ['place-search', text],
    queryFn: () => searchPlaces(apiClient, text),
    staleTime: MINUTE_MS,
    gcTime: 0,
  };
}

export function usePlaceSearch(text: string): PlaceSearchState {
  const { apiClient, queryClient } = useUserSession();
  const debouncedText = useDebouncedText(text, DEBOUNCE_MS);

  const hasText = text.length >= MIN_TEXT_LENGTH;
  const isEnabled = hasText && debouncedText.length >= MIN_TEXT_LENGTH;
  const query = useQuery({
    ...getSearchOptions(apiClient, debouncedText),
    enabled: isEnabled,
    // Results stay visible while the pilot extends the text, but never carry over to a new search.
    placeholderData: (places, previousQuery) =>
      debouncedText.startsWith(String(previousQuery?.queryKey[1])) ? places : undefined,
  });
  const submission = useMutation({
    mutationFn: (submittedText: string) =>
      queryClient.fetchQuery(getSearchOptions(apiClient, submittedText)),
  });
  return {
    places: isEnabled ? query.data : undefined,
    isSearching: hasText && (query.isFetching || text !== debouncedText),
    error: isEnabled ? query.error : null,
    retrySearch: () => void query.refetch(),
    submitSearch(onResult) {
      if (hasText) submission.mutate(text, { onSuccess: onResult });
    },
  };
}

import {
  ADDRESS_TIMEOUT_MS,
  placeSearchResponseSchema,
  type Place,
} from '@drone-pilot/domain/search/place';
import type { SearchQuery } from '@drone-pilot/domain/search/search-query';
import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { useMutation, useQuery, type FetchQueryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../../api/api-client';
import { useDebouncedText } from '../../forms/use-debounced-text';
import { useUserSession } from '../../session/user-session';

const DEBOUNCE_MS = 200;

type ServerSearchQuery = Extract<SearchQuery, { text: string }>;

interface PlaceSearchState {
  /** Undefined until there is a result for the current or the previous text. */
  places: Place[] | undefined;
  isSearching: boolean;
  error: Error | null;
  /** Searches without a delay. `onResult` is not called after a failure or an unmount. */
  submitSearch: (onResult?: (places: Place[]) => void) => void;
  /** Prevents the call of `onResult` for the submission in progress. */
  cancelSubmission: () => void;
}

function requestPlaces(
  apiClient: ApiClient,
  { kind, text }: ServerSearchQuery,
): Promise<{ places: Place[] }> {
  if (kind === 'address') {
    return apiClient.sendRequest('/addresses/search', {
      method: 'POST',
      body: { address: text },
      responseSchema: placeSearchResponseSchema,
      timeoutMs: ADDRESS_TIMEOUT_MS,
    });
  }
  return apiClient.sendRequest('/places/search', {
    query: { text },
    responseSchema: placeSearchResponseSchema,
    timeoutMs: 8 * SECOND_MS,
  });
}

function getSearchOptions(
  apiClient: ApiClient,
  query: ServerSearchQuery,
): FetchQueryOptions<Place[]> {
  return {
    queryKey: ['place-search', query.text, query.kind],
    queryFn: async () => (await requestPlaces(apiClient, query)).places,
    staleTime: MINUTE_MS,
    gcTime: 0,
  };
}

/** Searches for a name while it is typed, and for an address only on `submitSearch`. */
export function usePlaceSearch(query: ServerSearchQuery | null): PlaceSearchState {
  const { apiClient, queryClient } = useUserSession();
  const name = query?.kind === 'name' ? query.text : '';
  const debouncedName = useDebouncedText(name, DEBOUNCE_MS);
  const observedQuery: ServerSearchQuery =
    query?.kind === 'address' ? query : { kind: 'name', text: name && debouncedName };
  const isNameSearch = observedQuery.kind === 'name' && observedQuery.text !== '';

  const { data, isFetching, error } = useQuery({
    ...getSearchOptions(apiClient, observedQuery),
    enabled: isNameSearch,
    // Results stay visible while the pilot extends a name, but never carry over to a new search.
    placeholderData: (places, previousQuery) =>
      isNameSearch && debouncedName.startsWith(String(previousQuery?.queryKey[1]))
        ? places
        : undefined,
  });
  const submission = useMutation({
    mutationFn: (submittedQuery: ServerSearchQuery) =>
      queryClient.fetchQuery(getSearchOptions(apiClient, submittedQuery)),
  });
  return {
    places: data,
    isSearching: isFetching || (name !== '' && name !== debouncedName),
    error,
    submitSearch(onResult) {
      if (query) submission.mutate(query, { onSuccess: onResult });
    },
    cancelSubmission: submission.reset,
  };
}

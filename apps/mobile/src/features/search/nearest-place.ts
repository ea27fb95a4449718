import { nearestPlaceResponseSchema } from '@drone-pilot/domain/search/place';
import type { Position } from '@drone-pilot/domain/values/position';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { roundPosition } from '@drone-pilot/domain/weather/area-report';
import type { ApiClient } from '../../api/api-client';

/** Returns null if no town is near `position` or the request fails: the name is only a suggestion. */
export function fetchNearestPlaceName(
  apiClient: ApiClient,
  position: Position,
): Promise<string | null> {
  return apiClient
    .sendRequest('/places/nearest', {
      query: roundPosition(position),
      responseSchema: nearestPlaceResponseSchema,
      timeoutMs: 4 * SECOND_MS,
    })
    .then(
      ({ place }) => place?.name ?? null,
      () => null,
    );
}

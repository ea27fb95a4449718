import { formatPosition, type Position } from '@drone-pilot/domain/values/position';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { roundPosition } from '@drone-pilot/domain/weather/area-report';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useUserSession } from '../../session/user-session';
import { fetchNearestPlaceName } from './nearest-place';

/** Returns null while loading, offline, or if no town is near `position`. */
export function useNearestPlaceName(position: Position | null): string | null {
  const { apiClient } = useUserSession();
  const roundedPosition = position && roundPosition(position);
  const { data = null } = useQuery({
    queryKey: ['nearest-place-name', roundedPosition],
    queryFn: roundedPosition ? () => fetchNearestPlaceName(apiClient, roundedPosition) : skipToken,
    // A failed request gives null, and is repeated on reconnection.
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    gcTime: HOUR_MS,
    subscribed: useIsFocused(),
  });
  return data;
}

/** Returns `chosenName` unless it is only coordinates, else "Near" and the nearest town, else null. */
export function useSiteName(position: Position | null, chosenName?: string | null): string | null {
  const name = position && chosenName !== formatPosition(position) ? chosenName : null;
  const nearestPlaceName = useNearestPlaceName(name ? null : position);
  return name ?? (nearestPlaceName && `Near ${nearestPlaceName}`);
}

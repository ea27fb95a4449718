import { createCoordinatesPlace } from '@drone-pilot/domain/search/coordinates';
import type { Place } from '@drone-pilot/domain/search/place';
import { positionQuerySchema } from '@drone-pilot/domain/weather/area-report';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useCurrentSite } from '../location/use-current-site';
import { useLastSearchedPlace } from '../search/use-last-searched-place';

interface SearchCenter {
  center: Pick<Place, 'name' | 'position'> | null;
  isLoading: boolean;
  selectPlace: (place: Place) => void;
}

/** Uses the first of: a search on this screen, the link's position, the site, an earlier search. */
export function useSearchCenter(): SearchCenter {
  const [selectedPlace, selectPlace] = useState<Place | null>(null);
  const linkedPosition = positionQuerySchema.safeParse(useLocalSearchParams()).data;
  const { weatherSite: site, isLoading: isLocating } = useCurrentSite();
  const [lastSearch] = useLastSearchedPlace();

  const linkedPlace = linkedPosition && createCoordinatesPlace(linkedPosition);
  const sitePlace = site && { name: site.name ?? 'your position', position: site.position };
  const earlierPlace = isLocating ? null : lastSearch.data;
  const center = selectedPlace ?? linkedPlace ?? sitePlace ?? earlierPlace ?? null;
  return { center, isLoading: !center && (isLocating || lastSearch.isPending), selectPlace };
}

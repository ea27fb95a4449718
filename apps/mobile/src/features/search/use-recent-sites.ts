import { placeSchema, type Place } from '@drone-pilot/domain/search/place';
import {
  findPreference,
  savePreference,
} from '@drone-pilot/local-store/repositories/preference-repository';
import { uniqueBy } from 'remeda';
import { z } from 'zod';
import { useLocalMutation, usePreference } from '../../session/local-queries';

const MAX_RECENT_SITE_COUNT = 20;
const RECENT_SITES_PREFERENCE = { key: 'recent-sites', schema: z.array(placeSchema) };

/** The results that the pilot selected and the pins they confirmed on this device, newest first. */
export function useRecentSites(): Place[] {
  const [query] = usePreference(RECENT_SITES_PREFERENCE);
  return query.data ?? [];
}

/** The returned function replaces a site of the same name, such as an address by its confirmed pin. */
export function useRecentSiteSaver(): (place: Place) => void {
  return useLocalMutation("Couldn't save this site", async (store, place: Place) => {
    const savedSites = (await findPreference(store, RECENT_SITES_PREFERENCE)) ?? [];
    const sites = uniqueBy([place, ...savedSites], ({ name }) => name);
    await savePreference(store, RECENT_SITES_PREFERENCE, sites.slice(0, MAX_RECENT_SITE_COUNT));
  }).mutate;
}

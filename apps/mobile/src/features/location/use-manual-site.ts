import { placeSchema, type Place } from '@drone-pilot/domain/search/place';
import { timestampSchema } from '@drone-pilot/domain/values/time';
import type { UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { useAppServices } from '../../app-services';
import { usePreference } from '../../session/local-queries';

const manualSiteSchema = placeSchema.extend({ chosenAt: timestampSchema.optional() });
export type ManualSite = z.infer<typeof manualSiteSchema>;

const MANUAL_SITE_PREFERENCE = { key: 'manual-site', schema: manualSiteSchema };

/** The place that stands in for the device's position, and its setter. */
export function useManualSite(): [UseQueryResult<ManualSite | null>, (place: Place) => void] {
  const { clock } = useAppServices();
  const [query, saveValue] = usePreference(MANUAL_SITE_PREFERENCE);
  return [
    query,
    (place) => saveValue({ ...place, chosenAt: clock.getCurrentTime().toISOString() }),
  ];
}

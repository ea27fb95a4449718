import { sortBy, uniqueBy } from 'remeda';
import { z } from 'zod';
import { convertNmsFeature, nmsFeatureSchema, type NmsFeature } from './nms-feature';
import type { Notam } from './notam';

/** Captures the number of the notice that a cancellation or a replacement supersedes. */
const SUPERSEDED_NUMBER_PATTERN = /\bNOTAM[CR] (\S+)/;
const TRAILING_TIMES_PATTERN = /\d{10}-(\d{10}(EST)?|PERM)$/;

const responseSchema = z.object({
  status: z.literal('Success', {
    error: ({ input }) => `status must be Success, received ${String(input)}`,
  }),
  /** An empty result has no `geojson`. */
  data: z.object({ geojson: z.array(nmsFeatureSchema).default([]) }),
});

type NmsNotam = NmsFeature['properties']['coreNOTAMData']['notam'];

function getNmsNotam(feature: NmsFeature): NmsNotam {
  return feature.properties.coreNOTAMData.notam;
}

/** The domestic and international copies of a notice differ by a location prefix and the times. */
function getContentKey({ locationId, startsAt, endsAt, schedule, text }: Notam): string {
  const body = text.startsWith(`${locationId} `) ? text.slice(locationId.length + 1) : text;
  const subject = body
    .replace(/^OBST /, '')
    .replace(TRAILING_TIMES_PATTERN, '')
    .trim();
  return [locationId, startsAt, endsAt, schedule, subject].join('|');
}

function removeCanceledFeatures(features: NmsFeature[], currentTime: Date): NmsFeature[] {
  const supersededKeys = new Set(
    features.map(getNmsNotam).flatMap(({ location, text }) => {
      const [, number] = SUPERSEDED_NUMBER_PATTERN.exec(text) ?? [];
      return number ? `${location} ${number}` : [];
    }),
  );
  return features.filter((feature) => {
    const { type, location, number, cancelationDate } = getNmsNotam(feature);
    if (type === 'C' || supersededKeys.has(`${location} ${number}`)) return false;
    return !cancelationDate || cancelationDate > currentTime.toISOString();
  });
}

/**
 * Parses a NOTAM Management Service response to its notices, without cancellations and duplicates.
 * Throws if any record is malformed, because a partial list would look complete.
 */
export function parseNmsResponse(response: unknown, currentTime: Date): Notam[] {
  const features = removeCanceledFeatures(responseSchema.parse(response).data.geojson, currentTime);
  const domesticFirst = sortBy(
    features,
    (feature) => getNmsNotam(feature).classification === 'INTL',
  );
  return uniqueBy(domesticFirst.map(convertNmsFeature), getContentKey);
}

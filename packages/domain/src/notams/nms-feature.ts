import { chunk } from 'remeda';
import { z } from 'zod';
import { positionSchema } from '../values/position';
import type { Circle, Notam } from './notam';
import {
  classifyNotamText,
  computeEnclosingCircle,
  findAreaInText,
  findScheduleInText,
  unwrapText,
} from './notam-text';

/** EST after an end time means estimated, not Eastern time. */
const ESTIMATED_END_PATTERN = /\d{10} ?EST\b/;

const nmsTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString());

const geometrySchema = z.object({ coordinates: z.array(z.unknown()).default([]) });

/** One GeoJSON feature of the NOTAM Management Service. */
export const nmsFeatureSchema = z.object({
  geometry: geometrySchema.extend({ geometries: z.array(geometrySchema).default([]) }).nullish(),
  properties: z.object({
    coreNOTAMData: z.object({
      notam: z.object({
        id: z.string(),
        number: z.string(),
        type: z.string().nullish(),
        classification: z.string(),
        location: z.string(),
        text: z.string(),
        effectiveStart: nmsTimestampSchema,
        effectiveEnd: z.union([z.literal('PERM'), nmsTimestampSchema]),
        estimated: z.string().nullish(),
        schedule: z.string().nullish(),
        cancelationDate: nmsTimestampSchema.nullish(),
      }),
      notamTranslation: z
        .array(z.object({ simpleText: z.string().nullish(), formattedText: z.string().nullish() }))
        .default([]),
    }),
  }),
});
export type NmsFeature = z.infer<typeof nmsFeatureSchema>;

function readFiledArea({ geometry }: NmsFeature): Circle | null {
  const geometries = geometry ? [geometry, ...geometry.geometries] : [];
  const positions = geometries
    // The coordinates of a MultiPolygon, the deepest geometry, are nested three more levels.
    .flatMap(({ coordinates }) => chunk(coordinates.flat(3), 2))
    .flatMap(([lon, lat]) => positionSchema.safeParse({ lat, lon }).data ?? [])
    // The service sends [0, 0] for an unknown position.
    .filter(({ lat, lon }) => lat !== 0 || lon !== 0);
  return computeEnclosingCircle(positions, 0);
}

/** The `schedule` field can be absent, or lack the hours that the text has. */
function readSchedule(scheduleField: string, text: string): string | null {
  const textSchedule = findScheduleInText(text);
  return textSchedule?.includes(scheduleField) ? textSchedule : scheduleField || null;
}

export function convertNmsFeature(feature: NmsFeature): Notam {
  const { notam, notamTranslation } = feature.properties.coreNOTAMData;
  const text = unwrapText(notam.text);
  const translations = [
    ...notamTranslation.flatMap(({ simpleText }) => simpleText || []),
    ...notamTranslation.flatMap(({ formattedText }) => formattedText || []),
  ];
  return {
    id: notam.id,
    number: notam.number,
    locationId: notam.location,
    category: classifyNotamText(text),
    text,
    fullText: translations[0] ?? notam.text,
    startsAt: notam.effectiveStart,
    endsAt: notam.effectiveEnd === 'PERM' ? null : notam.effectiveEnd,
    isEndEstimated:
      notam.estimated?.toLowerCase() === 'true' ||
      [text, ...translations].some((version) => ESTIMATED_END_PATTERN.test(version)),
    schedule: readSchedule(unwrapText(notam.schedule ?? ''), text),
    area: findAreaInText(text),
    filedArea: readFiledArea(feature),
  };
}

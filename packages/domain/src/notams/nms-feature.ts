import { decodeXML } from 'entities';
import { z } from 'zod';
import { normalizeText } from '../values/text';
import { timestampSchema } from '../values/time';

/** The service writes entity names in either case, and XML defines only the lowercase ones. */
function decodeText(text: string): string {
  return normalizeText(decodeXML(text.replace(/&\w+;/g, (entity) => entity.toLowerCase())));
}

const textSchema = z.string().default('').transform(decodeText).catch('');

const nmsTimestampSchema = z.iso
  .datetime({ offset: true })
  .transform((timestamp) => new Date(timestamp).toISOString())
  .pipe(timestampSchema);

const geometrySchema = z.object({ coordinates: z.array(z.unknown()).default([]) });

const coreDataSchema = z.object({
  notam: z
    .object({
      id: textSchema,
      number: textSchema,
      type: textSchema,
      classification: textSchema,
      location: textSchema,
      affectedFir: textSchema,
      text: textSchema,
      estimated: textSchema,
      schedule: textSchema,
      effectiveStart: nmsTimestampSchema.nullable().default(null).catch(null),
      effectiveEnd: z.literal('PERM').or(nmsTimestampSchema).nullable().default(null).catch(null),
      cancelationDate: nmsTimestampSchema.nullable().default(null).catch(null),
    })
    .prefault({}),
  notamTranslation: z
    .array(z.object({ simpleText: textSchema, formattedText: textSchema }))
    .default([])
    .catch([]),
});

const featureSchema = z
  .object({
    geometry: geometrySchema
      .extend({ geometries: z.array(geometrySchema).default([]) })
      .nullable()
      .catch(null),
    properties: z.object({ coreNOTAMData: coreDataSchema.prefault({}) }).prefault({}),
  })
  .transform(({ geometry, properties }) => ({ geometry, ...properties.coreNOTAMData }));

/** One GeoJSON feature of the NOTAM Management Service. A missing or invalid value is '' or null. */
export type NmsFeature = z.infer<typeof featureSchema>;

/** Never throws, so that one malformed record cannot hide the others. */
export function parseNmsFeature(value: unknown): NmsFeature {
  return featureSchema.safeParse(value).data ?? featureSchema.parse({});
}

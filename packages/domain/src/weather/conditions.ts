import { z } from 'zod';

/** From best to worst. */
export const FLIGHT_CATEGORIES = ['VFR', 'MVFR', 'IFR', 'LIFR'] as const;
export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];

export const cloudLayerSchema = z.object({
  /** VV is the vertical visibility into an obscured sky. */
  cover: z.enum(['FEW', 'SCT', 'BKN', 'OVC', 'VV']),
  /** Above the station. Null if the station could not measure it. */
  baseFt: z.number().nullable(),
});
export type CloudLayer = z.infer<typeof cloudLayerSchema>;

/** The fields that an observation and a forecast period share. Null means not reported. */
export const conditionsSchema = z.object({
  category: z.enum(FLIGHT_CATEGORIES).nullable(),
  /** Degrees true. */
  windDirection: z.union([z.number(), z.literal('variable')]).nullable(),
  windKt: z.number().nullable(),
  gustKt: z.number().nullable(),
  visibilitySm: z.number().nullable(),
  /** Empty for a clear sky. */
  cloudLayers: z.array(cloudLayerSchema).nullable(),
  /** Also null if no layer forms a ceiling. */
  ceilingFt: z.number().nullable(),
  /** The coded weather groups, such as "-TSRA BR". */
  weatherCodes: z.string().nullable(),
});
export type Conditions = z.infer<typeof conditionsSchema>;

export type Wind = Pick<Conditions, 'windDirection' | 'windKt' | 'gustKt'>;

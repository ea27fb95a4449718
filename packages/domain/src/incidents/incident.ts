import { z } from 'zod';
import { idSchema } from '../values/id';
import { latitudeSchema, longitudeSchema } from '../values/position';
import { createTextSchema, MAX_NOTES_LENGTH, shortTextSchema } from '../values/text';
import { calendarDateSchema, timestampSchema } from '../values/time';

const longTextSchema = createTextSchema(MAX_NOTES_LENGTH);

export const incidentFieldsSchema = z.object({
  date: calendarDateSchema,
  /** Local time at the site, HH:mm. */
  time: z.iso.time({ precision: -1, error: 'Enter a valid time.' }).nullable(),
  locationName: shortTextSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  /** The log entry of the flight. */
  logId: idSchema.nullable(),
  droneId: idSchema.nullable(),
  /** The model and the registration are copies, so that they outlive the drone's record. */
  droneModel: shortTextSchema,
  registration: shortTextSchema,
  description: longTextSchema.min(1, 'Enter what happened.'),
  hasSeriousInjury: z.boolean(),
  hasLossOfConsciousness: z.boolean(),
  injuryDetails: longTextSchema,
  /** The damage to property other than the drone. Null while it is unknown. */
  propertyDamageUsd: z
    .number('Enter the cost in dollars, such as 750.')
    .min(0)
    .max(1_000_000_000)
    .nullable(),
  damageDetails: longTextSchema,
  /** 14 CFR 107.9 does not apply to the flight. Only the pilot sets it. */
  isOutsidePart107: z.boolean(),
  /** The day on which the pilot filed the FAA report. */
  reportFiledDate: calendarDateSchema.nullable(),
  reportReference: shortTextSchema,
  createdAt: timestampSchema,
});

export type IncidentFields = z.infer<typeof incidentFieldsSchema>;
export type Incident = IncidentFields & { id: string };

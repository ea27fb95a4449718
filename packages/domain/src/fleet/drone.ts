import { z } from 'zod';
import type { SyncedRecord } from '../records/record-stamp';
import { shortTextSchema } from '../values/text';
import { calendarDateSchema } from '../values/time';

export const DRONE_TYPES = ['multirotor', 'fixedWing', 'vtol', 'singleRotor'] as const;
export const droneTypeSchema = z.enum(DRONE_TYPES, 'Choose a drone type.');
export type DroneType = z.infer<typeof droneTypeSchema>;

export const DRONE_TYPE_LABELS: Record<DroneType, string> = {
  multirotor: 'Multirotor',
  fixedWing: 'Fixed-wing',
  vtol: 'VTOL hybrid',
  singleRotor: 'Single-rotor',
};

const windLimitSchema = z.int('Enter a whole number from 1 to 99.').min(1).max(99).nullable();

export const droneFieldsSchema = z.object({
  nickname: shortTextSchema.min(1, 'Enter a nickname.'),
  model: shortTextSchema.min(1, 'Enter the model.'),
  type: droneTypeSchema,
  // Any format is accepted: Part 48 numbers start with FA, but N-numbers are valid too.
  registration: shortTextSchema,
  serial: shortTextSchema.nullable(),
  // The maximum exceeds the 55 lb of 14 CFR 107.3 because exempted spray drones are heavier.
  weightGrams: z.int('Enter the weight in whole grams, such as 249.').min(1).max(1_000_000),
  retired: z.boolean(),
  maxWindKt: windLimitSchema.default(null),
  /** The limit as typed in mph, which whole knots cannot represent. Rules use `maxWindKt`. */
  maxWindMph: windLimitSchema.default(null),
  registrationExpiryDate: calendarDateSchema.nullable().default(null),
  /** The flight time and the flights that no log entry records. */
  priorMinutes: z.int('Enter the hours, such as 42.5.').min(0).max(6_000_000).default(0),
  priorFlightCount: z.int('Enter a whole number of flights.').min(0).max(1_000_000).default(0),
});

export type DroneFields = z.infer<typeof droneFieldsSchema>;
export type Drone = SyncedRecord<DroneFields>;

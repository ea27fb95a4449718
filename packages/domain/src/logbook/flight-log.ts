import { z } from 'zod';
import { batteryUsesSchema } from '../batteries/battery-use';
import { droneTypeSchema } from '../fleet/drone';
import type { SyncedRecord } from '../records/record-stamp';
import { idSchema } from '../values/id';
import { latitudeSchema, longitudeSchema } from '../values/position';
import { createTextSchema, MAX_NOTES_LENGTH, shortTextSchema } from '../values/text';
import { calendarDateSchema, timestampSchema } from '../values/time';

export const OPERATION_TYPES = [
  'part107',
  'recreational',
  'publicCoa',
  'training',
  'other',
] as const;
export const operationTypeSchema = z.enum(OPERATION_TYPES, 'Choose an operation type.');
export type OperationType = z.infer<typeof operationTypeSchema>;

export const OPERATION_TYPE_LABELS: Record<OperationType, string> = {
  part107: 'Part 107',
  recreational: 'Recreational',
  publicCoa: 'Public COA',
  training: 'Training',
  other: 'Other',
};

export const MAX_TOTAL_MINUTES = 1440;

export const flightLogFieldsSchema = z
  .object({
    date: calendarDateSchema,
    locationName: shortTextSchema,
    lat: latitudeSchema.nullable(),
    lon: longitudeSchema.nullable(),
    droneId: idSchema.nullable(),
    droneModel: shortTextSchema,
    droneType: droneTypeSchema,
    totalMinutes: z
      .int('Flight time must be between 1 minute and 24 hours.')
      .min(1)
      .max(MAX_TOTAL_MINUTES),
    picMinutes: z.int('PIC time must be whole minutes, 0 or more.').min(0),
    remotePicMinutes: z.int('Remote PIC time must be whole minutes, 0 or more.').min(0),
    flightCount: z.int('Enter a number of flights from 1 to 999.').min(1).max(999),
    operationType: operationTypeSchema,
    registration: shortTextSchema,
    certificateNumber: shortTextSchema,
    crewSize: z.int('Enter a crew size from 1 to 999.').min(1).max(999),
    notes: createTextSchema(MAX_NOTES_LENGTH),
    isSimulator: z.boolean(),
    companyId: idSchema.nullable(),
    checklistRunId: idSchema.nullable(),
    /** Orders the entries of one date and start time. An edit does not change it. */
    createdAt: timestampSchema,
    /** Local time at the site, HH:mm. */
    startTime: z.iso.time({ precision: -1, error: 'Enter a valid time.' }).nullable().default(null),
    isNight: z.boolean().default(false),
    jobReference: shortTextSchema.default(''),
    authorizationReference: shortTextSchema.default(''),
    batteryUses: batteryUsesSchema.default([]),
  })
  .refine((entry) => entry.picMinutes <= entry.totalMinutes, {
    path: ['picMinutes'],
    error: "PIC time can't be more than the total flight time.",
  })
  .refine((entry) => entry.remotePicMinutes <= entry.totalMinutes, {
    path: ['remotePicMinutes'],
    error: "Remote PIC time can't be more than the total flight time.",
  });

export type FlightLogFields = z.infer<typeof flightLogFieldsSchema>;
export type FlightLog = SyncedRecord<FlightLogFields>;

/** Sorts by date, then start time, then creation. Entries without a start time open their day. */
export function getChronologicalKey(entry: FlightLogFields): string {
  return `${entry.date} ${entry.startTime ?? ''} ${entry.createdAt}`;
}

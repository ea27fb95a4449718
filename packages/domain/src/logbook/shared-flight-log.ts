import { pick } from 'remeda';
import { z } from 'zod';
import { idSchema } from '../values/id';
import { timestampSchema } from '../values/time';
import { flightLogFieldsSchema } from './flight-log';

/** The allowlist of what a company receives of a tagged entry. Any other field is private. */
export const sharedFlightLogSchema = z.object({
  id: idSchema,
  updatedAt: timestampSchema,
  changeId: idSchema,
  ...pick(flightLogFieldsSchema.shape, [
    'date',
    'startTime',
    'locationName',
    'lat',
    'lon',
    'droneId',
    'droneModel',
    'droneType',
    'registration',
    'totalMinutes',
    'picMinutes',
    'remotePicMinutes',
    'flightCount',
    'operationType',
    'certificateNumber',
    'crewSize',
    'isSimulator',
    'isNight',
    'jobReference',
    'authorizationReference',
    'notes',
    'companyId',
    'checklistRunId',
    'createdAt',
  ]),
});
export type SharedFlightLog = z.infer<typeof sharedFlightLogSchema>;

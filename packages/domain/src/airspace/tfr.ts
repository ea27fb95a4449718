import { z } from 'zod';
import { timestampSchema } from '../values/time';
import { verticalLimitsSchema } from './altitude';
import { polygonSchema } from '../geometry/geometry';
import {
  getScheduleStatus,
  tfrScheduleSchema,
  type TfrSchedule,
  type TfrStatus,
} from './tfr-schedule';

const tfrAreaSchema = verticalLimitsSchema.extend({
  schedules: z.array(tfrScheduleSchema).min(1),
  geometry: polygonSchema,
});
export type TfrArea = z.infer<typeof tfrAreaSchema>;

export const tfrSchema = z.object({
  /** The NOTAM number, such as "6/4313". */
  id: z.string(),
  title: z.string(),
  /** The rule that it is issued under, such as "14 CFR 91.141". */
  regulation: z.string().nullable(),
  text: z.string(),
  /** Null if already in force. */
  startsAt: timestampSchema.nullable(),
  /** Null if permanent. */
  endsAt: timestampSchema.nullable(),
  /** The areas that have an outline. */
  areas: z.array(tfrAreaSchema),
  /** False if the current detail could not be read in full: `areas` and the times may be incomplete. */
  isParsed: z.boolean(),
});
export type Tfr = z.infer<typeof tfrSchema>;

function getTfrSchedules({ areas, startsAt, endsAt }: Tfr): TfrSchedule[] {
  if (areas.length === 0) return [{ startsAt, endsAt, dailyWindow: null }];
  return areas.flatMap((area) => area.schedules);
}

export function getTfrStatus(tfr: Tfr, timestamp: Date): TfrStatus {
  return getScheduleStatus(getTfrSchedules(tfr), timestamp);
}

/** Returns whether any area of `tfr` is in force at `timestamp`. */
export function isTfrActive(tfr: Tfr, timestamp: Date): boolean {
  return getTfrStatus(tfr, timestamp) === 'active';
}

/** Returns whether `tfr` may still apply somewhere that the map cannot draw. */
export function isTextOnlyTfr(tfr: Tfr, currentTime: Date): boolean {
  if (!tfr.isParsed) return true;
  return tfr.areas.length === 0 && getTfrStatus(tfr, currentTime) !== 'expired';
}

import { z } from 'zod';
import { authorizationSchema, isSameSite } from '../briefing/authorization';
import { storedWindowSchema, type StoredWindow } from '../briefing/flight-window';
import { formatShortDistance } from '../geometry/distance-text';
import type { ProfileFields } from '../profile/profile';
import type { SyncedRecord } from '../records/record-stamp';
import type { Place } from '../search/place';
import { idSchema } from '../values/id';
import {
  computeDistanceNm,
  formatPosition,
  positionSchema,
  type Position,
} from '../values/position';
import { createTextSchema, MAX_NOTES_LENGTH, shortTextSchema } from '../values/text';
import { getAgeMs, HOUR_MS } from '../values/time';

const MAX_EARLY_ARRIVAL_MS = 2 * HOUR_MS;

/** A planned flight. Without a window it is a saved site. */
export const jobFieldsSchema = z.object({
  name: shortTextSchema,
  position: positionSchema,
  address: shortTextSchema,
  window: storedWindowSchema.nullable(),
  droneId: idSchema.nullable(),
  clientReference: shortTextSchema,
  notes: createTextSchema(MAX_NOTES_LENGTH),
  authorization: authorizationSchema.nullable(),
});
export type JobFields = z.infer<typeof jobFieldsSchema>;
export type Job = SyncedRecord<JobFields>;

/** What a run copies from its job, so that a later edit or deletion cannot change the record. */
export const jobSnapshotSchema = jobFieldsSchema.pick({
  name: true,
  position: true,
  address: true,
  clientReference: true,
});
export type JobSnapshot = z.infer<typeof jobSnapshotSchema>;

export const JOB_DEFAULTS: Omit<JobFields, 'position'> = {
  name: '',
  address: '',
  window: null,
  droneId: null,
  clientReference: '',
  notes: '',
  authorization: null,
};

export const JOB_NOUNS: Record<ProfileFields['pilotCategory'], string> = {
  part107: 'job',
  recreational: 'planned flight',
};

export function getJobTitle({ name, address, position }: JobSnapshot): string {
  return name || address || formatPosition(position);
}

/** Returns the window to brief. Null means now: `job` has no window, or it has ended. */
export function getBriefedWindow({ window }: JobFields, currentTime: Date): StoredWindow | null {
  return window && window.endsAt >= currentTime.toISOString() ? window : null;
}

/** Returns whether a pilot at `position` has arrived for the upcoming `job`. */
export function isJobDueAt(job: JobFields, position: Position, currentTime: Date): boolean {
  if (!job.window || !isSameSite(job.position, position)) return false;
  return getAgeMs(job.window.startsAt, currentTime) >= -MAX_EARLY_ARRIVAL_MS;
}

/** Returns text such as "3.2 NM from Roof survey", or null if `position` is at the site of `job`. */
export function describeDistanceFromJob(job: JobSnapshot, position: Position): string | null {
  if (isSameSite(job.position, position)) return null;
  return `${formatShortDistance(computeDistanceNm(job.position, position))} from ${getJobTitle(job)}`;
}

/** Returns an empty string if `name` only repeats the coordinates. */
export function getSiteName({ name, position }: Place): string {
  return name !== formatPosition(position) ? name : '';
}

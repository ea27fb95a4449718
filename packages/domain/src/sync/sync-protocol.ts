import { z } from 'zod';
import { timestampSchema } from '../values/time';
import type { ConflictState } from '../records/record-stamp';
import { idSchema } from '../values/id';
import { RECORD_TYPES } from './record-types';

export const SYNC_PROTOCOL_VERSION = 1;
export const MAX_PUSH_CHANGE_COUNT = 1000;
export const MAX_PUSH_BODY_BYTES = 8 * 1024 * 1024;

/** Error code of a request whose `epoch` predates a restore of the server's database. */
export const EPOCH_MISMATCH_CODE = 'sync_epoch_mismatch';

export type RecordFields = Record<string, unknown>;

/** The content of `fields` is validated per record, so that an invalid record fails alone. */
const recordFieldsSchema = z.custom<RecordFields>(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
  'fields must be an object or null',
);

export const syncChangeSchema = z.object({
  recordType: z.enum(RECORD_TYPES),
  id: idSchema,
  updatedAt: timestampSchema,
  changeId: idSchema,
  /** Null for a tombstone. */
  fields: recordFieldsSchema.nullable(),
});
export type SyncChange = z.infer<typeof syncChangeSchema>;

const changeListSchema = z.array(z.compile(syncChangeSchema));

const syncRequestSchema = z.object({
  protocolVersion: z.int().min(1).max(SYNC_PROTOCOL_VERSION),
  /** The owner of the device database. The server refuses a session of any other user. */
  userId: idSchema,
  /** The epoch of the last response, or null before the first one. */
  epoch: idSchema.nullable(),
});

export const pushRequestSchema = syncRequestSchema.extend({
  changes: changeListSchema.max(MAX_PUSH_CHANGE_COUNT),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['applied', 'superseded']) }),
  z.object({ status: z.literal('rejected'), reason: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

export const pushResponseSchema = z.object({
  epoch: idSchema,
  /** One result for each change, in request order. */
  results: z.array(pushResultSchema),
  /** The versions after `previousVersion`, up to `currentVersion`, are the applied changes. */
  previousVersion: z.int(),
  currentVersion: z.int(),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullRequestSchema = syncRequestSchema.extend({ cursor: z.int().min(0) });
export type PullRequest = z.infer<typeof pullRequestSchema>;

/** An edit of a log entry that a later edit or a tombstone superseded. */
const logVersionSchema = z.object({
  entryId: idSchema,
  changeId: idSchema,
  updatedAt: timestampSchema,
  supersededAt: timestampSchema,
  fields: recordFieldsSchema,
});
export type LogVersion = z.infer<typeof logVersionSchema>;

export const pullResponseSchema = z.object({
  epoch: idSchema,
  changes: changeListSchema,
  logVersions: z.array(logVersionSchema),
  /** The cursor of the next request. More pages follow while it is below `currentVersion`. */
  cursor: z.int(),
  currentVersion: z.int(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

export function getConflictState(change: SyncChange): ConflictState {
  return {
    updatedAt: change.updatedAt,
    changeId: change.changeId,
    isImmutable: change.recordType === 'run' && Boolean(change.fields?.completedAt),
  };
}

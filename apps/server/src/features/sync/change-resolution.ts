import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { supersedesServerState } from '@drone-pilot/domain/records/record-stamp';
import { FIELD_SCHEMAS } from '@drone-pilot/domain/sync/record-types';
import { getConflictState, type SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { FUTURE_DATE_MESSAGE } from '@drone-pilot/domain/values/time';

export type ChangeResolution =
  /** `change` replaces `storedChange`, if there is one. */
  | { status: 'applied'; change: SyncChange; storedChange: SyncChange | undefined }
  /** The change is already stored: its request was repeated. */
  | { status: 'duplicate' }
  /** `change` is valid, and the stored change takes precedence. */
  | { status: 'superseded'; change: SyncChange }
  | { status: 'rejected'; reason: string };

type Validation = { change: SyncChange } | { reason: string };

function validateChange(
  change: SyncChange,
  storedChange: SyncChange | undefined,
  maxFlightDate: string,
): Validation {
  if (change.recordType === 'profile' && (change.id !== PROFILE_ID || change.fields === null)) {
    return { reason: `a profile change must have id ${PROFILE_ID} and non-null fields` };
  }
  if (change.fields === null) return { change };

  // An older app omits the fields that it does not know, and those keep their stored values.
  const fields = storedChange ? { ...storedChange.fields, ...change.fields } : change.fields;
  const result = FIELD_SCHEMAS[change.recordType].safeParse(fields);
  if (!result.success) return { reason: result.error.issues[0]?.message ?? result.error.message };
  if ('date' in result.data && result.data.date > maxFlightDate)
    return { reason: FUTURE_DATE_MESSAGE };
  return { change: { ...change, fields: result.data } };
}

/** Decides the result of `pushedChange`, given the change that the server stores for its record. */
export function resolveChange(
  pushedChange: SyncChange,
  storedChange: SyncChange | undefined,
  maxFlightDate: string,
): ChangeResolution {
  if (pushedChange.changeId === storedChange?.changeId) return { status: 'duplicate' };

  const validation = validateChange(pushedChange, storedChange, maxFlightDate);
  if ('reason' in validation) return { status: 'rejected', reason: validation.reason };

  const { change } = validation;
  if (
    storedChange &&
    !supersedesServerState(getConflictState(change), getConflictState(storedChange))
  ) {
    return { status: 'superseded', change };
  }
  return { status: 'applied', change, storedChange };
}

import { supersedesServerState } from '@drone-pilot/domain/records/record-stamp';
import { getInheritedFields, inheritFields } from '@drone-pilot/domain/sync/inherited-fields';
import { getDeclaration } from '@drone-pilot/domain/sync/record-types';
import {
  ACCOUNT_FULL_MESSAGE,
  MAX_RECORD_BYTES,
  RECORD_TOO_LARGE_MESSAGE,
} from '@drone-pilot/domain/sync/size-limits';
import {
  getConflictState,
  type PushResult,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import { timestampSchema } from '@drone-pilot/domain/values/time';
import { isDeepEqual } from 'remeda';
import { addByteCount, type Sized } from './byte-count';

/** What the server stores for the record of a pushed change. */
export interface StoredRecord {
  /** The record or its tombstone. */
  storedChange?: SyncChange;
  /** The newest earlier version of a deleted record. */
  deletedChange?: SyncChange;
}

export interface PushContext {
  serverTime: Date;
  isAccountFull: boolean;
}

export interface ChangeResolution {
  result: PushResult;
  /** The pushed change, if it becomes the record. */
  appliedChange?: Sized<SyncChange>;
  /** The stored record, if it stays and inherits values from the pushed change. */
  amendedChange?: Sized<SyncChange>;
  /** The pushed or the stored change, whichever loses. */
  supersededChange?: SyncChange;
}

type Validation = { change: Sized<SyncChange> } | { reason: string };

function validateChange(change: SyncChange, serverTime: Date): Validation {
  const declaration = getDeclaration(change.recordType);
  const { fieldsSchema, singletonId } = declaration;
  if (!timestampSchema.safeParse(change.updatedAt).success) {
    return {
      reason: "Its time of saving isn't valid. Check this device's date and edit it again.",
    };
  }
  if (singletonId && (change.id !== singletonId || change.fields === null)) {
    return {
      reason: `a ${change.recordType} change must have id ${singletonId} and non-null fields`,
    };
  }
  if (change.fields === null) return { change: addByteCount(change) };

  const result = fieldsSchema.safeParse(change.fields);
  if (!result.success) return { reason: result.error.issues[0]?.message ?? result.error.message };
  const validChange = addByteCount({ ...change, fields: result.data });
  if (validChange.byteCount > MAX_RECORD_BYTES) return { reason: RECORD_TOO_LARGE_MESSAGE };
  const reason = declaration.findRejectionReason?.(result.data, serverTime);
  return reason ? { reason } : { change: validChange };
}

/** Returns `storedChange` with the values that it inherits from `pushedChange`, if there are any. */
function amendStoredChange(
  storedChange: SyncChange,
  pushedChange: SyncChange,
  serverTime: Date,
): Sized<SyncChange> | undefined {
  const change = inheritFields(storedChange, pushedChange);
  if (isDeepEqual(change.inheritedFields, getInheritedFields(storedChange))) return undefined;
  const validation = validateChange(change, serverTime);
  return 'change' in validation ? validation.change : undefined;
}

/** Decides the result of `pushedChange`, and what to store for it. */
export function resolveChange(
  pushedChange: SyncChange,
  { storedChange, deletedChange }: StoredRecord,
  { serverTime, isAccountFull }: PushContext,
): ChangeResolution {
  // A repeated request, or another device's copy of the change after a restore.
  if (pushedChange.changeId === storedChange?.changeId) {
    const amendedChange = amendStoredChange(storedChange, pushedChange, serverTime);
    return { result: { status: 'applied' }, amendedChange };
  }

  const isDeletionOfStoredRecord = pushedChange.fields === null && storedChange !== undefined;
  if (isAccountFull && !isDeletionOfStoredRecord) {
    return { result: { status: 'rejected', reason: ACCOUNT_FULL_MESSAGE } };
  }

  const completeChange = inheritFields(pushedChange, deletedChange ?? storedChange);
  const validation = validateChange(completeChange, serverTime);
  if ('reason' in validation) return { result: { status: 'rejected', reason: validation.reason } };

  const { change } = validation;
  if (
    storedChange &&
    !supersedesServerState(getConflictState(change), getConflictState(storedChange))
  ) {
    const amendedChange = getConflictState(storedChange).isImmutable
      ? undefined
      : amendStoredChange(storedChange, change, serverTime);
    return { result: { status: 'superseded' }, amendedChange, supersededChange: change };
  }
  return { result: { status: 'applied' }, appliedChange: change, supersededChange: storedChange };
}

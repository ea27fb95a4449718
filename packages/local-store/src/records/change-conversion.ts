import { getInheritedFields } from '@drone-pilot/domain/sync/inherited-fields';
import { readKnownFields } from '@drone-pilot/domain/sync/known-fields';
import {
  getDeclaration,
  listFieldNames,
  type RecordFields,
  type RecordType,
} from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { isDeepEqual, pick } from 'remeda';
import type { SyncStatus } from '../schema/sync-columns';
import type { RecordTable } from './record-tables';

/** A record or tombstone of this device. */
export interface LocalChange {
  change: SyncChange;
  /** The fields as the screens read them. Null for a tombstone. */
  knownFields: RecordFields | null;
  syncStatus: SyncStatus;
}

function isAltered(originalValue: unknown, knownValue: unknown): boolean {
  if (originalValue === knownValue || originalValue === undefined) return false;
  return !isDeepEqual(originalValue, knownValue);
}

/** The field columns of the row hold the known fields. */
export function convertChangeToRow(change: SyncChange, syncStatus: SyncStatus): RecordFields {
  const { recordType, id, updatedAt, changeId, fields } = change;
  if (fields === null) return { recordType, id, updatedAt, changeId, syncStatus };

  const knownFields = readKnownFields(getDeclaration(recordType).fieldsSchema, fields);
  const alteredNames = listFieldNames(recordType).filter((name) =>
    isAltered(fields[name], knownFields[name]),
  );
  const originalValues = alteredNames.length > 0 ? pick(fields, alteredNames) : null;
  const inheritedFields = getInheritedFields(change) ?? null;
  return { id, updatedAt, changeId, syncStatus, inheritedFields, originalValues, ...knownFields };
}

export function convertRowToChange(
  recordType: RecordType,
  row: RecordTable['$inferSelect'],
): LocalChange {
  const { id, updatedAt, changeId, syncStatus } = row;
  const knownFields = pick<RecordFields, string[]>(row, listFieldNames(recordType));
  const fields = { ...knownFields, ...row.originalValues };
  const inheritedFields = row.inheritedFields ?? undefined;
  const change = { recordType, id, updatedAt, changeId, fields, inheritedFields };
  return { change, knownFields, syncStatus };
}

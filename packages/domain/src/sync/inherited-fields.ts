// A change does not set the fields that its writer did not know. Each of them inherits its value
// from the latest change of the record that did set it, in whichever order the two arrive.
import { fromKeys, isEmpty, pick } from 'remeda';
import { getSortKey } from '../records/record-stamp';
import { listFieldNames } from './record-types';
import type { InheritedFields, SyncChange } from './sync-protocol';

/** The source of a field that no change has set. It sorts before every change. */
export const DEFAULT_SORT_KEY = '';

/** Returns the inherited fields of `change` that this version knows. An omitted field is one. */
export function getInheritedFields(change: SyncChange): InheritedFields | undefined {
  const { recordType, fields } = change;
  if (fields === null) return undefined;
  const fieldNames = listFieldNames(recordType);
  const omittedNames = fieldNames.filter((name) => fields[name] === undefined);
  if (omittedNames.length === 0 && !change.inheritedFields) return undefined;
  const inheritedFields = {
    ...(change.inheritedFields && pick(change.inheritedFields, fieldNames)),
    ...fromKeys(omittedNames, () => DEFAULT_SORT_KEY),
  };
  return isEmpty(inheritedFields) ? undefined : inheritedFields;
}

/** Returns `change` with each inherited field for which `otherChange` has a later value replaced. */
export function inheritFields(change: SyncChange, otherChange: SyncChange | undefined): SyncChange {
  const inheritedFields = getInheritedFields(change);
  if (!inheritedFields && !change.inheritedFields) return change;
  if (!inheritedFields || !otherChange?.fields) return { ...change, inheritedFields };

  const fields = { ...change.fields };
  const otherInheritedFields = getInheritedFields(otherChange);
  for (const [name, sortKey] of Object.entries(inheritedFields)) {
    const otherSortKey = otherInheritedFields?.[name] ?? getSortKey(otherChange);
    if (otherSortKey <= sortKey) continue;
    fields[name] = otherChange.fields[name];
    inheritedFields[name] = otherSortKey;
  }
  return { ...change, fields, inheritedFields };
}

// A newer app version can write nested properties and enum values that this one does not know.
// This version works on the record's known fields, and carries each edit over to the original ones.
import { isDeepEqual, isPlainObject, mapValues, omit, pickBy } from 'remeda';
import type { z } from 'zod';
import type { RecordFields } from './record-types';

/** An unknown enum value reads as the first of these that its enum has, or as its first value. */
const NEUTRAL_ENUM_VALUES = ['unknown', 'other', 'na', 'noGo'];

function replaceAtPath(container: unknown, [key, ...path]: PropertyKey[], value: unknown): unknown {
  if (key === undefined) return value;
  if (Array.isArray(container)) {
    return container.map((element: unknown, index) =>
      index === key ? replaceAtPath(element, path, value) : element,
    );
  }
  if (!isPlainObject(container)) return container;
  return { ...container, [key]: replaceAtPath(container[key], path, value) };
}

/**
 * Returns `originalFields` with the default of each omitted field, a neutral value for each
 * unknown enum value, and no unknown property. It never throws: a record that breaks another rule
 * of `schema` was valid for the server, and stays readable.
 */
export function readKnownFields<Fields>(
  schema: z.ZodType<Fields>,
  originalFields: RecordFields,
): Fields {
  const result = schema.safeParse(originalFields);
  if (result.success) return result.data;

  let fields: unknown = originalFields;
  for (const issue of result.error.issues) {
    if (issue.code !== 'invalid_value') continue;
    const neutralValue = NEUTRAL_ENUM_VALUES.find((value) => issue.values.includes(value));
    fields = replaceAtPath(fields, issue.path, neutralValue ?? issue.values[0]);
  }
  return schema.safeParse(fields).data ?? (fields as Fields);
}

function applyArrayEdit(original: unknown[], known: unknown[], edited: unknown[]): unknown[] {
  return edited.map((element, index) => {
    if (isDeepEqual(element, known[index])) return original[index];
    const previousIndex = known.findIndex((knownElement) => isDeepEqual(element, knownElement));
    if (previousIndex >= 0) return original[previousIndex];
    const isEditedInPlace = edited.length === known.length;
    return isEditedInPlace ? applyValueEdit(original[index], known[index], element) : element;
  });
}

function applyValueEdit(original: unknown, known: unknown, edited: unknown): unknown {
  if (isDeepEqual(known, edited)) return original;
  if (isPlainObject(original) && isPlainObject(known) && isPlainObject(edited)) {
    return applyEdit(original, known, edited);
  }
  if (Array.isArray(original) && Array.isArray(known) && Array.isArray(edited)) {
    return applyArrayEdit(original, known, edited);
  }
  return edited;
}

/**
 * Applies the differences between `knownFields` and `editedFields` to `originalFields`. Whatever
 * the edit did not change stays as it was: an unknown value is kept, an omitted one is not added.
 */
export function applyEdit(
  originalFields: RecordFields,
  knownFields: RecordFields,
  editedFields: RecordFields,
): RecordFields {
  const values = mapValues(editedFields, (value, key) =>
    applyValueEdit(originalFields[key], knownFields[key], value),
  );
  return {
    ...omit(originalFields, Object.keys(knownFields)),
    ...pickBy(values, (value) => value !== undefined),
  };
}

import type { z } from 'zod';

/** The first error message of each invalid field, by field name. */
export type FieldErrors = Record<string, string>;

export type FormResult<Fields> =
  { isValid: true; fields: Fields } | { isValid: false; fieldErrors: FieldErrors };

/** Parses `input` with `schema`. An entry of `formErrors` overrides the schema's message. */
export function parseFormFields<Fields>(
  schema: z.ZodType<Fields>,
  input: unknown,
  formErrors: FieldErrors = {},
): FormResult<Fields> {
  const result = schema.safeParse(input);
  const fieldErrors = { ...formErrors };
  for (const issue of result.error?.issues ?? []) {
    fieldErrors[String(issue.path[0])] ??= issue.message;
  }
  return result.success && Object.keys(fieldErrors).length === 0
    ? { isValid: true, fields: result.data }
    : { isValid: false, fieldErrors };
}

/** Parses digits with optional thousands separators. Returns NaN, which schemas reject, otherwise. */
export function parseWholeNumber(text: string): number {
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(text.trim()) ? Number(text.replaceAll(',', '')) : NaN;
}

/** Like `parseWholeNumber`, and returns null for blank `text`. */
export function parseOptionalWholeNumber(text: string): number | null {
  return text.trim() ? parseWholeNumber(text) : null;
}

import { z } from 'zod';

export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;

const NUL_OR_SURROGATE_PATTERN = /[\0\uD800-\uDFFF]/;
const SURROGATE_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Removes NUL and replaces unpaired surrogates with U+FFFD, since PostgreSQL rejects both. */
export function normalizeText(text: string): string {
  if (!NUL_OR_SURROGATE_PATTERN.test(text)) return text;
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\uFFFD'));
}

/** Schema for user-entered text: normalized, trimmed and at most `maxLength` UTF-16 code units. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => normalizeText(text).trim())
    .max(maxLength, `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`);
}

export const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH);

/** Formats `count` with the singular or plural noun, such as "1 flight" or "1,200 flights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

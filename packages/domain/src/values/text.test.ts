import { expect, it } from 'vitest';
import { normalizeText } from './text';

it.each([
  ['removes NUL', 'a\0b', 'ab'],
  ['replaces an unpaired high surrogate', 'a\uD83Db', 'a\uFFFDb'],
  ['replaces an unpaired low surrogate', 'a\uDE81b', 'a\uFFFDb'],
  ['keeps a surrogate pair', 'a🚁b', 'a🚁b'],
])('normalizeText %s', (_title, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

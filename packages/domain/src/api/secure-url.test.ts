import { expect, it } from 'vitest';
import { secureUrlSchema } from './secure-url';

it.each([
  ['https://app.example.com', true],
  ['http://localhost:3000', true],
  ['http://app.example.com', false],
  ['http://localhost.example.com', false],
  ['http://localhost:80@example.com', false],
  [undefined, false],
])('validates %s as %s', (url, expectedValidity) => {
  expect(secureUrlSchema.safeParse(url).success).toBe(expectedValidity);
});

import { expect, it } from 'vitest';
import { parseCoordinates } from './coordinates';

it.each([
  '37.62, -122.38',
  ' 37.62 -122.38 ',
  '37.62,−122.38',
  '37.62° N, 122.38° W',
  '37.62n 122.38w',
])('parses "%s"', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 37.62, lon: -122.38 });
});

it.each(['94103', '37.62,', '-122.38, 37.62', '37.62, -190', 'SFO'])('rejects "%s"', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

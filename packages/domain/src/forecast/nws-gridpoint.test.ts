import {
  buildNwsElement,
  buildNwsGridpoint,
} from '@drone-pilot/test/support/builders/forecast-builders';
import { expect, it } from 'vitest';
import { parseNwsGridpoint } from './nws-gridpoint';

function parseHours(properties) {
  return parseNwsGridpoint(buildNwsGridpoint(properties)).hours;
}

it('returns updateTime as the issue time', () => {
  expect(parseNwsGridpoint(buildNwsGridpoint()).issuedAt).toBe('2027-01-05T16:29:19.000Z');
});

it.each([
  ['windSpeed', 'km_h-1', 37.04, { windKt: 20 }],
  ['windSpeed', 'km_h-1', 0, { windKt: 0 }],
  ['windSpeed', 'km_h-1', null, { windKt: null }],
  ['windSpeed', 'm_s-1', 10, { windKt: null }],
  ['windGust', 'km_h-1', 46.3, { gustKt: 25 }],
  ['ceilingHeight', 'm', 152.4, { ceilingFt: 500 }],
  ['visibility', 'm', 4828.032, { visibilitySm: 3 }],
  ['temperature', 'degC', -5, { temperatureC: -5 }],
  ['probabilityOfThunder', undefined, 33, { thunderPercent: 33 }],
  ['weather', undefined, [{ weather: null }], { weatherTypes: [] }],
  ['weather', undefined, [{ weather: 'fog' }], { weatherTypes: ['fog'] }],
])('parses %s in %s with the value %j as %j', (elementName, unit, value, expectedFields) => {
  const hours = parseHours({
    skyCover: buildNwsElement('percent', 0),
    [elementName]: buildNwsElement(unit, value),
  });
  expect(hours).toMatchObject([expectedFields]);
});

it('returns null for an element that is empty or absent', () => {
  expect(parseHours({})).toMatchObject([
    { ceilingFt: null, hasNoCeiling: false, visibilitySm: null, gustKt: null, weatherTypes: null },
  ]);
});

it.each([
  ['PT3H', 3],
  ['PT1H30M', 2],
  ['P1D', 24],
  ['P1DT6H', 30],
  ['P9999D', 240],
])('repeats a value with the duration %s for %i hours', (duration, expectedCount) => {
  const hours = parseHours({ windSpeed: buildNwsElement('km_h-1', 18.52, duration) });
  expect(hours.filter(({ windKt }) => windKt === 10)).toHaveLength(expectedCount);
});

it('does not extend a value beyond its interval', () => {
  expect(parseHours({ windGust: buildNwsElement('km_h-1', 37.04, 'PT2H') })).toMatchObject([
    { startsAt: '2027-01-05T18:00:00.000Z', windKt: 10, gustKt: 20 },
    { startsAt: '2027-01-05T19:00:00.000Z', windKt: null, gustKt: 20 },
  ]);
});

it.each([
  [50, true],
  [69, false],
  [null, false],
])('with a negative ceiling and a sky cover of %s, hasNoCeiling is %s', (percent, hasNoCeiling) => {
  const hours = parseHours({
    ceilingHeight: buildNwsElement('m', -30.48),
    skyCover: buildNwsElement('percent', percent),
  });
  expect(hours).toMatchObject([{ ceilingFt: null, hasNoCeiling }]);
});

it('returns no hours for a grid without values', () => {
  expect(parseHours({ windSpeed: { values: [] } })).toEqual([]);
});

it.each([
  ['an error body', { title: 'Unexpected Problem' }],
  ['a grid without updateTime', buildNwsGridpoint({ updateTime: undefined })],
  ['a malformed duration', buildNwsGridpoint({ windSpeed: buildNwsElement('km_h-1', 5, '1h') })],
])('rejects %s', (_description, response) => {
  expect(() => parseNwsGridpoint(response)).toThrow();
});

import { expect, it } from 'vitest';
import { convertModelToForm, listModelSuggestions } from './model-suggestions';

it.each(['mini 4 p', 'MINI4PRO', 'DJI Mini-4 Pro'])('finds a model by %j', (text) => {
  expect(listModelSuggestions(text)).toMatchObject([{ name: 'DJI Mini 4 Pro' }]);
});

it.each([
  ['kt', { maxWindKt: '20' }],
  ['mph', { maxWindMph: '23' }],
])('rounds a limit of 10.7 m/s down in %s', (windUnit, expectedValues) => {
  const [model] = listModelSuggestions('Mini 4 Pro');
  expect(convertModelToForm(model, windUnit)).toMatchObject(expectedValues);
});

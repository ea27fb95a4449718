import { buildDrone } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { convertDroneToForm, parseDroneForm } from './drone-form';

const VALID_VALUES = convertDroneToForm(buildDrone());

it('parses an unedited form to the original fields', () => {
  expect(parseDroneForm(VALID_VALUES)).toEqual({ isValid: true, fields: buildDrone() });
});

it('accepts a weight with a thousands separator', () => {
  expect(parseDroneForm({ ...VALID_VALUES, weightGrams: '6,470' })).toHaveProperty(
    'fields.weightGrams',
    6470,
  );
});

it.each([
  ['nickname', ' '],
  ['model', ''],
  ['weightGrams', ''],
  ['weightGrams', '0'],
  ['weightGrams', '1,5'],
  ['maxWindKt', '100'],
])('rejects %s of %j', (fieldName, text) => {
  expect(parseDroneForm({ ...VALID_VALUES, [fieldName]: text })).toHaveProperty([
    'fieldErrors',
    fieldName,
  ]);
});

it.each([
  ['', 0],
  ['42', 2520],
  ['42.5', 2550],
  ['42,5', 2550],
  ['42:30', 2550],
  ['42 h', 2520],
  ['1,200', 72_000],
])('reads prior hours of %j as %i minutes', (text, expectedMinutes) => {
  expect(parseDroneForm({ ...VALID_VALUES, priorMinutes: text })).toHaveProperty(
    'fields.priorMinutes',
    expectedMinutes,
  );
});

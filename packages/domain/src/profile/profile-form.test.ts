import { expect, it } from 'vitest';
import { createProfileForm, parseProfileForm } from './profile-form';

function parseValues(overrides) {
  return parseProfileForm({ ...createProfileForm('Test pilot'), ...overrides }, '2027-01-05');
}

it.each([
  ['2027-01-05', true],
  ['2027-01-06', false],
])('on 2027-01-05, the training date %s is valid: %s', (trainingDate, expectedIsValid) => {
  expect(parseValues({ trainingDate }).isValid).toBe(expectedIsValid);
});

it('parses a blank certificate number to null', () => {
  expect(parseValues({ certificateNumber: ' ' })).toHaveProperty('fields.certificateNumber', null);
});

import { expect, it } from 'vitest';
import { EMPTY_BATTERY_FORM, listBatteryNames, parseBatteryForm } from './battery-form';

const VALUES = { ...EMPTY_BATTERY_FORM, name: 'Pack' };

it.each([
  ['1', [], ['Pack']],
  ['2', ['Spare 7'], ['Pack 1', 'Pack 2']],
  ['2', ['pack 9', 'Pack A'], ['Pack 10', 'Pack 11']],
])('names %s batteries beside %j', (quantity, existingNames, expectedNames) => {
  expect(listBatteryNames({ ...VALUES, quantity }, existingNames)).toEqual(expectedNames);
});

it.each(['', '0', '51', '1.5'])('rejects the quantity %j', (quantity) => {
  expect(parseBatteryForm({ ...VALUES, quantity }, [])).toMatchObject({
    fieldErrors: { quantity: 'Enter a number from 1 to 50.' },
  });
});

it('gives several batteries no common serial number', () => {
  expect(parseBatteryForm({ ...VALUES, quantity: '3', serial: 'SN1' }, [])).toMatchObject({
    fields: { serial: null },
  });
});

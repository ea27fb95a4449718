import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { convertFlightLogToForm } from './flight-log-form';
import { findImplausibleTime } from './implausible-time';

const VALUES = convertFlightLogToForm(buildLog());

it.each([
  ['2:00', '1', false],
  ['121', '1', true],
  ['4:30', '12', false],
  ['10:00', '30', false],
  ['18:42', '30', true],
  ['18:42', '', true],
  ['', '1', false],
])(
  'a total of %j in %j flights is implausible: %s',
  (totalMinutes, flightCount, expectedResult) => {
    expect(findImplausibleTime({ ...VALUES, totalMinutes, flightCount }) !== null).toBe(
      expectedResult,
    );
  },
);

it.each([
  [
    { totalMinutes: '18:42', picMinutes: '18:42' },
    { totalMinutes: '19', picMinutes: '19' },
  ],
  [{ totalMinutes: '25:10', picMinutes: '5' }, { totalMinutes: '25' }],
  [{ totalMinutes: '18h' }, null],
])('offers to correct %j to %j', (times, expectedCorrection) => {
  expect(findImplausibleTime({ ...VALUES, ...times }).correction).toEqual(expectedCorrection);
});

import { expect, it } from 'vitest';
import { getTrainingStatus, isBelowMinimum, type PilotCurrency } from './company-currency';

it.each([
  [false, null, 'not shared'],
  [true, null, 'no date in profile'],
  [true, '2026-12-31', 'lapsed after Dec 31, 2026'],
  [true, '2027-01-31', 'lapses after Jan 31, 2027'],
  [true, '2027-04-30', 'current through Apr 30, 2027'],
])(
  'describes consent %s and expiry %s as "%s"',
  (sharesTrainingDate, trainingExpiryDate, expectedText) => {
    const pilot = { sharesTrainingDate, trainingExpiryDate } as PilotCurrency;
    expect(getTrainingStatus(pilot, '2027-01-31').text).toBe(expectedText);
  },
);

it.each([
  [3, 2, false],
  [4, 2, true],
  [3, 3, true],
  [null, 3, true],
  [null, null, false],
])(
  'finds 3 flights in 2 hours below %s flights and %s hours: %s',
  (minimumFlightCount, minimumHours, expectedResult) => {
    const usage = { flightCount: 3, totalMinutes: 120 };
    expect(isBelowMinimum(usage, { minimumFlightCount, minimumHours })).toBe(expectedResult);
  },
);

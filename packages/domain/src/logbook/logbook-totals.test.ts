import { expect, it } from 'vitest';
import { computeLogbookTotals } from './logbook-totals';

const ROW = { totalMinutes: 30, picMinutes: 10, remotePicMinutes: 15, isSimulator: false };

it('adds picMinutes and remotePicMinutes of real flights', () => {
  expect(computeLogbookTotals([ROW, ROW])).toEqual({
    flightMinutes: 60,
    picMinutes: 50,
    simulatorMinutes: 0,
  });
});

it('counts a simulator flight as simulator time only', () => {
  expect(computeLogbookTotals([{ ...ROW, isSimulator: true }])).toEqual({
    flightMinutes: 0,
    picMinutes: 0,
    simulatorMinutes: 30,
  });
});

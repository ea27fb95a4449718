import { buildBriefingInput } from '@drone-pilot/test/support/builders/briefing-builders';
import { buildDrone } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { checkRegistration, checkTraining, listExpiryWarnings } from './document-rules';
import { computeTrainingExpiryDate } from './training-expiry';

const PILOT = { pilotCategory: 'part107', trainingDate: '2025-01-10' };

it.each([
  ['2025-01-10', '2027-01-31'],
  ['2024-02-29', '2026-02-28'],
  ['2026-02-01', '2028-02-29'],
])('training on %s is current through %s', (completionDate, expectedDate) => {
  expect(computeTrainingExpiryDate(completionDate)).toBe(expectedDate);
});

it.each([
  ['2026-12-01', 'nothingFound'],
  ['2026-12-02', 'caution'],
  ['2027-01-31', 'caution'],
  ['2027-02-01', 'actionNeeded'],
])('on %s, rates training from 2025-01-10 as %s', (currentDate, level) => {
  const currentTime = new Date(`${currentDate}T12:00`);
  expect(checkTraining(buildBriefingInput({ pilot: PILOT, currentTime }))).toMatchObject([
    { level },
  ]);
});

it('requires no training of a recreational pilot', () => {
  expect(
    checkTraining(buildBriefingInput({ pilot: { ...PILOT, pilotCategory: 'recreational' } })),
  ).toEqual([]);
});

it.each([
  ['recreational', 249, 'nothingFound'],
  ['recreational', 250, 'actionNeeded'],
  ['part107', 249, 'actionNeeded'],
])('rates an unregistered %s drone of %i g as %s', (pilotCategory, weightGrams, level) => {
  const input = buildBriefingInput({
    pilot: { pilotCategory },
    drone: buildDrone({ registration: '', weightGrams }),
  });
  expect(checkRegistration(input)).toMatchObject([{ level }]);
});

it.each([
  ['2026-03-02', 1],
  ['2026-03-03', 0],
  [null, 0],
])(
  'on 2026-01-01, a registration that expires on %s gives %i warnings',
  (registrationExpiryDate, expectedCount) => {
    expect(
      listExpiryWarnings(
        PILOT,
        [buildDrone({ registrationExpiryDate })],
        new Date('2026-01-01T12:00'),
      ),
    ).toHaveLength(expectedCount);
  },
);

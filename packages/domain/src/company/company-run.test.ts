import { buildBriefingInput } from '@drone-pilot/test/support/builders/briefing-builders';
import { buildAnsweredRun, buildChange } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { computeBriefing } from '../briefing/compute-briefing';
import { createSharedRun } from './company-run';

const run = { ...buildChange(), ...buildAnsweredRun() };

it('removes the training expiry from the briefing', () => {
  const briefing = computeBriefing(
    buildBriefingInput({ pilot: { pilotCategory: 'part107', trainingDate: '2025-01-10' } }),
  );
  const sharedRun = createSharedRun({ ...run, briefing });
  expect(
    [briefing, sharedRun].map((value) => JSON.stringify(value).includes('Jan 31, 2027')),
  ).toEqual([true, false]);
});

it('removes an answer that belongs to no shared item', () => {
  const answers = { ...run.answers, unlisted: { result: null, note: 'Private', answeredAt: null } };
  expect(createSharedRun({ ...run, answers }).answers).not.toHaveProperty('unlisted');
});

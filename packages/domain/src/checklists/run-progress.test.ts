import { buildAnsweredRun } from '@drone-pilot/test/support/builders/record-builders';
import { describe, expect, it } from 'vitest';
import { checklistRunFieldsSchema } from './checklist-run';
import { RISK_ACCEPTANCE_ITEM_KEY } from './risk';
import { findCompletionBlocker } from './run-progress';
import { completeRun, setRiskRating } from './run-transitions';

const COMPLETION_TIME = new Date('2027-01-05T18:10:00Z');

describe('findCompletionBlocker', () => {
  it('returns the first unanswered item', () => {
    const run = buildAnsweredRun({
      payload: { result: null, note: 'Later' },
      fatigue: { result: null },
    });
    expect(findCompletionBlocker(run)).toEqual({ reason: 'unansweredItem', itemKey: 'payload' });
  });

  it('requires a risk rating', () => {
    expect(findCompletionBlocker({ ...buildAnsweredRun(), riskScore: null })).toEqual({
      reason: 'missingRiskRating',
    });
  });

  it.each([
    { likelihood: 4, result: 'pass', note: '', expectedReason: undefined },
    { likelihood: 5, result: 'pass', note: '', expectedReason: 'missingMitigationNote' },
    { likelihood: 5, result: 'na', note: 'Road closed', expectedReason: 'missingMitigationNote' },
    { likelihood: 5, result: 'pass', note: 'Road closed', expectedReason: undefined },
    { likelihood: 5, result: 'fail', note: '', expectedReason: undefined },
  ])(
    'returns $expectedReason for risk 3 x $likelihood answered $result with note $note',
    ({ likelihood, result, note, expectedReason }) => {
      const run = setRiskRating(
        buildAnsweredRun({ [RISK_ACCEPTANCE_ITEM_KEY]: { result, note } }),
        { severity: 3, likelihood },
      );
      expect(findCompletionBlocker(run)?.reason).toBe(expectedReason);
    },
  );
});

describe('completeRun', () => {
  it.each([
    ['pass', 'go'],
    ['na', 'go'],
    ['fail', 'noGo'],
  ])('maps one answer of %s to the outcome %s', (result, expectedOutcome) => {
    expect(completeRun(buildAnsweredRun({ payload: { result } }), COMPLETION_TIME).outcome).toBe(
      expectedOutcome,
    );
  });

  it('throws for a run with an unanswered item', () => {
    expect(() =>
      completeRun(buildAnsweredRun({ payload: { result: null } }), COMPLETION_TIME),
    ).toThrow('unansweredItem');
  });
});

it('checklistRunFieldsSchema rejects the outcome go with a failed item', () => {
  const run = completeRun(buildAnsweredRun({ payload: { result: 'fail' } }), COMPLETION_TIME);
  expect(checklistRunFieldsSchema.safeParse({ ...run, outcome: 'go' }).success).toBe(false);
});

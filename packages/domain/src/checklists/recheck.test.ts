import { getOffsetTimestamp } from '@drone-pilot/test/support/builders/briefing-builders';
import { buildAnsweredRun } from '@drone-pilot/test/support/builders/record-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { COMMON_ITEMS } from './common-items';
import { createRecheckRun, getCarriedOverTimestamp, isRecheckOffered } from './recheck';
import { listUnansweredItems } from './run-progress';
import { completeRun } from './run-transitions';

const noGoRun = {
  ...completeRun(buildAnsweredRun({ payload: { result: 'fail' } }), new Date(TEST_TIMESTAMP)),
  id: 'first-run',
};
const recheckRun = createRecheckRun(noGoRun, new Date(getOffsetTimestamp(30)));

it('asks the failed item and the four repeated sections again', () => {
  const { battery, environment, risk, imsafe } = COMMON_ITEMS;
  const expectedKeys = [
    'payload',
    ...[...battery, ...environment, ...risk, ...imsafe].map((item) => item.key),
  ];
  expect(listUnansweredItems(recheckRun).map((item) => item.key)).toEqual(expectedKeys);
});

it('asks for the risk rating again', () => {
  expect(recheckRun.riskScore).toBeNull();
});

it('keeps the original time of a carried-over answer', () => {
  expect(getCarriedOverTimestamp(recheckRun, recheckRun.answers.airframe)).toBe(TEST_TIMESTAMP);
});

it.each([
  ['noGo', 120, true],
  ['noGo', 121, false],
  ['go', 0, false],
])(
  'for the outcome %s after %i minutes, isRecheckOffered is %s',
  (outcome, ageMinutes, expectedResult) => {
    expect(
      isRecheckOffered({ ...noGoRun, outcome }, new Date(getOffsetTimestamp(ageMinutes))),
    ).toBe(expectedResult);
  },
);

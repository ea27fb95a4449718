import {
  buildAirspace,
  buildBriefingInput,
  buildNotamReport,
  buildTfrMatch,
  buildWeather,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { buildJob, buildStoredWindow } from '@drone-pilot/test/support/builders/job-builders';
import { expect, it } from 'vitest';
import { computeBriefing } from '../briefing/compute-briefing';
import { createJobBaseline, describeWorsening, isBaselineOfJob } from './job-baseline';

const ACTIVE_TFR = { airspace: buildAirspace([buildTfrMatch(0)]) };
const UPCOMING_TFR = { airspace: buildAirspace([buildTfrMatch(90)]) };

function describeChange(viewedInput, currentInput) {
  const listFindings = (input) => computeBriefing(buildBriefingInput(input)).findings;
  return describeWorsening(
    createJobBaseline(buildJob(), listFindings(viewedInput)),
    listFindings(currentInput),
  );
}

it.each([
  ['a new TFR', {}, ACTIVE_TFR, 'Active TFR 7/0001'],
  ['a TFR that now covers the flight', UPCOMING_TFR, ACTIVE_TFR, 'Active TFR 7/0001'],
  ['a new NOTAM', {}, { notams: buildNotamReport([{}]) }, 'NOTAM'],
  ['wind above the limit', {}, { weather: buildWeather({ wspd: 30 }) }, 'Wind'],
])('names %s', (_case, viewedInput, currentInput, expectedText) => {
  expect(describeChange(viewedInput, currentInput)).toContain(expectedText);
});

it.each([
  ['a TFR that was viewed', ACTIVE_TFR, ACTIVE_TFR],
  ['a TFR that was postponed', ACTIVE_TFR, UPCOMING_TFR],
  ['data that became stale', {}, { airspace: buildAirspace([], 180) }],
])('ignores %s', (_case, viewedInput, currentInput) => {
  expect(describeChange(viewedInput, currentInput)).toBeNull();
});

it('does not apply a baseline to a rescheduled job', () => {
  const rescheduledJob = buildJob({ window: buildStoredWindow(1440, 1500) });
  expect(isBaselineOfJob(createJobBaseline(buildJob(), []), rescheduledJob)).toBe(false);
});

import {
  buildBriefingInput,
  buildWeather,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { describe, expect, it } from 'vitest';
import { computeBriefing } from './compute-briefing';
import { applyDataGap, mergeMissingDataFindings } from './data-gap';

const GAP = { title: 'NOTAMs', detail: 'Stale.' };

it('changes nothing without a gap', () => {
  const findings = [{ level: 'nothingFound', detail: 'None.' }];
  expect(applyDataGap(findings, null)).toEqual(findings);
});

it.each(['restricted', 'actionNeeded', 'caution'])('adds unknown beside %s', (level) => {
  expect(applyDataGap([{ level }], GAP)).toEqual([{ level }, { ...GAP, level: 'unknown' }]);
});

it('replaces "nothing found" with unknown', () => {
  expect(applyDataGap([{ level: 'nothingFound', detail: 'None.' }], GAP)).toMatchObject([
    { level: 'unknown', detail: 'Stale. Last known: None.' },
  ]);
});

it.each([
  ['Visibility', 'restricted'],
  ['Forecast', 'caution'],
])('adds unknown beside %s from weather that could not be refreshed', (title, level) => {
  const weather = { ...buildWeather({ visib: 1 }, [{ weatherCodes: 'TSRA' }]), isFallback: true };
  const { findings } = computeBriefing(buildBriefingInput({ weather }));
  expect(findings.filter((finding) => finding.title === title)).toMatchObject([
    { level },
    { level: 'unknown' },
  ]);
});

describe('mergeMissingDataFindings', () => {
  const MISSING = { level: 'unknown', title: 'Stadiums', detail: 'Missing.', dataTimestamp: null };

  it('joins the titles of findings that lack data for the same reason', () => {
    const findings = mergeMissingDataFindings([MISSING, { ...MISSING, title: 'TFRs' }]);
    expect(findings).toMatchObject([{ title: 'Stadiums, TFRs' }]);
  });

  it('keeps the link of a merged finding', () => {
    const findings = mergeMissingDataFindings([MISSING, { ...MISSING, link: 'tfrList' }]);
    expect(findings).toMatchObject([{ link: 'tfrList' }]);
  });

  it.each([
    ['another reason', { detail: 'No weather report.' }],
    ['another level', { level: 'caution' }],
    ['old data', { dataTimestamp: '2027-01-05T18:00:00.000Z' }],
  ])('keeps a finding with %s separate', (_case, fields) => {
    expect(mergeMissingDataFindings([MISSING, { ...MISSING, ...fields }])).toHaveLength(2);
  });
});

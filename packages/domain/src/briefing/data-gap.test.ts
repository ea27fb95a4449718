import {
  buildBriefingInput,
  buildWeather,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import { computeBriefing } from './compute-briefing';
import { applyDataGap } from './data-gap';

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

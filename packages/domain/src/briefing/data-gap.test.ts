import { expect, it } from 'vitest';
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

import { expect, it } from 'vitest';
import { listMainReasons } from './main-reasons';

function buildFinding(title: string, overrides = {}) {
  return { topic: 'airspace', level: 'caution', title, ...overrides };
}

const CAUTIONS = ['A', 'B', 'C', 'D'].map((title) => buildFinding(title));

it('names the first three findings and counts the others', () => {
  expect(listMainReasons({ findings: CAUTIONS })).toEqual({
    reasons: CAUTIONS.slice(0, 3),
    omittedCount: 1,
  });
});

it('names a NOTAM in force at the site behind any number of other findings', () => {
  const notamFinding = buildFinding('NOTAM', { notam: { id: '1' }, headline: 'Check first' });

  expect(listMainReasons({ findings: [...CAUTIONS, notamFinding] }).reasons).toContain(
    notamFinding,
  );
});

it.each([
  ['Wind', { topic: 'weather', level: 'actionNeeded' }],
  ['Daylight', { topic: 'daylight' }],
  ['Visibility', { topic: 'visibility', level: 'restricted' }],
])('leaves %s to its own line', (title, overrides) => {
  expect(listMainReasons({ findings: [buildFinding(title, overrides)] }).reasons).toEqual([]);
});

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

it.each([
  ['Wind', { topic: 'weather', level: 'actionNeeded' }],
  ['A NOTAM in force at the site', { notam: { id: '1' }, headline: 'Check first' }],
  ['Daylight', { topic: 'daylight' }],
  ['Visibility', { topic: 'visibility', level: 'restricted' }],
])('leaves %s to its own line', (title, overrides) => {
  expect(listMainReasons({ findings: [buildFinding(title, overrides)] }).reasons).toEqual([]);
});

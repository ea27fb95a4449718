import {
  buildBriefingInput,
  buildNotamReport,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import { checkNotams } from './notam-rule';

it.each([
  [{ category: 'obstacle' }, 'caution'],
  [{ category: 'other' }, 'nothingFound'],
  [{ startsAt: getOffsetTimestamp(120) }, 'caution'],
  [{ startsAt: getOffsetTimestamp(121) }, 'nothingFound'],
  [{ endsAt: getOffsetTimestamp(0) }, 'nothingFound'],
])('rates the NOTAM %j as %s', (notam, level) => {
  expect(checkNotams(buildBriefingInput({ notams: buildNotamReport([notam]) }))).toMatchObject([
    { level },
  ]);
});

it('rates an empty report that could not be refreshed as unknown', () => {
  const notams = { ...buildNotamReport(), isFallback: true };
  expect(checkNotams(buildBriefingInput({ notams }))).toMatchObject([{ level: 'unknown' }]);
});

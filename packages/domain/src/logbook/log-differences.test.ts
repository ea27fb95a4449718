import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { describeLogDifferences } from './log-differences';

it.each([
  [{}, {}, []],
  [{ totalMinutes: 90 }, { totalMinutes: 30 }, ['Total flight time: 1:30']],
  [{ notes: '' }, { notes: 'Gusty' }, ['Notes: none']],
  [{ companyId: null }, { companyId: 'a' }, ['Company tag: none']],
  [{ companyId: 'a' }, { companyId: null }, ['Company tag: yes']],
  [{ companyId: 'a' }, { companyId: 'b' }, ['Company tag: a different one']],
])('describes the version %j of the entry %j as %j', (version, entry, expectedLines) => {
  expect(describeLogDifferences(buildLog(version), buildLog(entry))).toEqual(expectedLines);
});

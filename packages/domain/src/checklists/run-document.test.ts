import { buildBriefingInput } from '@drone-pilot/test/support/builders/briefing-builders';
import { buildAnsweredRun } from '@drone-pilot/test/support/builders/record-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { computeBriefing } from '../briefing/compute-briefing';
import { renderRunDocument } from './run-document';
import { completeRun } from './run-transitions';

const run = completeRun(
  buildAnsweredRun({
    payload: { note: '<img src=x>' },
    medication: { result: 'fail', note: 'Antihistamine' },
  }),
  new Date(TEST_TIMESTAMP),
);
const defaultDocument = renderRunDocument(run, { includesImsafeAnswers: false });

it.each(['Medication', 'Antihistamine'])('omits the IMSAFE text %j by default', (text) => {
  expect(defaultDocument).not.toContain(text);
});

it('shows the result of the IMSAFE section by default', () => {
  expect(defaultDocument.split('<h2>IMSAFE')[1]).toContain('Fail');
});

it('includes the IMSAFE notes on request', () => {
  expect(renderRunDocument(run, { includesImsafeAnswers: true })).toContain('Antihistamine');
});

it('escapes markup in a note', () => {
  expect(defaultDocument).toContain('&#60;img src=x&#62;');
});

it('labels a record made from sample data', () => {
  const briefing = { ...computeBriefing(buildBriefingInput()), hasSampleData: true };
  expect(renderRunDocument({ ...run, briefing }, { includesImsafeAnswers: false })).toContain(
    'Sample data – not for flight',
  );
});

it('says that a briefing is for a manually chosen site', () => {
  const briefing = computeBriefing(buildBriefingInput({ manualSiteName: 'Oakland' }));
  expect(renderRunDocument({ ...run, briefing }, { includesImsafeAnswers: false })).toContain(
    'For Oakland, chosen by name.',
  );
});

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
    'For Oakland, chosen manually.',
  );
});

it('names an unresolved restriction before the first item', () => {
  const siteStatus = { airspaceStatus: 'restricted', headline: 'TFR until 6 PM' };
  const briefing = { ...computeBriefing(buildBriefingInput()), siteStatus };
  const document = renderRunDocument({ ...run, briefing }, { includesImsafeAnswers: false });
  expect(document.split('<table>')[0]).toContain('TFR until 6 PM');
});

it('calls the IMSAFE check partial if an item is N/A', () => {
  const partialRun = completeRun(
    buildAnsweredRun({ alcohol: { result: 'na' } }),
    new Date(TEST_TIMESTAMP),
  );
  const document = renderRunDocument(partialRun, { includesImsafeAnswers: false });
  expect(document.split('<h2>IMSAFE')[1]).toMatch(/Partial.*1 of 6 items marked N/s);
});

it("prints times in the site's zone", () => {
  const honoluluRun = { ...run, areaPosition: { lat: 21.31, lon: -157.86 } };
  expect(renderRunDocument(honoluluRun, { includesImsafeAnswers: false })).toContain(
    'Jan 5, 2027, 8:00 AM HST',
  );
});

it.each([
  ['Loose mount', true],
  ['Antihistamine', false],
])('in a recheck, prints the earlier failure %j by default: %s', (note, isPrinted) => {
  const previousRun = buildAnsweredRun({
    payload: { result: 'fail', note: 'Loose mount' },
    medication: { result: 'fail', note: 'Antihistamine' },
  });
  const document = renderRunDocument(run, { includesImsafeAnswers: false, previousRun });
  expect(document.includes(note)).toBe(isPrinted);
});

import {
  buildNmsFeature,
  buildNmsResponse,
} from '@drone-pilot/test/support/builders/provider-report-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseNmsResponse } from './nms-response';
import { notamSchema } from './notam';

function parseFeatures(...features: object[]) {
  return parseNmsResponse(buildNmsResponse(features), new Date(TEST_TIMESTAMP));
}

it.each([
  { estimated: 'true' },
  { estimated: 'True' },
  { text: 'TWY A CLSD 2701010000-2702010000EST' },
])('reads %j as an estimated end in UTC', (overrides) => {
  expect(parseFeatures(buildNmsFeature(overrides))).toMatchObject([
    { isEndEstimated: true, endsAt: '2027-02-01T00:00:00.000Z' },
  ]);
});

it('reads PERM as no end', () => {
  expect(parseFeatures(buildNmsFeature({ effectiveEnd: 'PERM' }))).toMatchObject([
    { endsAt: null },
  ]);
});

it.each([
  [{ schedule: 'MON-FRI 1300-2200' }, 'MON-FRI 1300-2200'],
  [{ text: 'AIRSPACE UAS SFC-400FT AGL DLY\nSR-SS' }, 'DLY SR-SS'],
  [{ schedule: 'TUE THU', text: 'AIRSPACE PJE TUE THU 1500-2100' }, 'TUE THU 1500-2100'],
  [{ schedule: 'MON TUE WED THU FRI', text: 'UAS MON-FRI 1600-0130' }, 'MON-FRI 1600-0130'],
  [{ schedule: 'Daily:1600-0500~DLY 1600-0500' }, 'DLY 1600-0500'],
  [{ text: 'TWY A CLSD' }, null],
])('reads the schedule of %j as %s', (overrides, expectedSchedule) => {
  expect(parseFeatures(buildNmsFeature(overrides))).toMatchObject([{ schedule: expectedSchedule }]);
});

it.each([{ type: 'C' }, { cancelationDate: '2027-01-05T17:00:00Z' }])(
  'omits a notice with %j',
  (overrides) => {
    expect(parseFeatures(buildNmsFeature(overrides))).toEqual([]);
  },
);

it('keeps a notice until its cancelationDate', () => {
  expect(parseFeatures(buildNmsFeature({ cancelationDate: '2027-01-05T19:00:00Z' }))).toHaveLength(
    1,
  );
});

it('omits the notice that a cancellation names', () => {
  const cancellation = buildNmsFeature({ type: 'C', text: 'A0002/27 NOTAMC A0001/27' });
  expect(parseFeatures(buildNmsFeature({ number: 'A0001/27' }), cancellation)).toEqual([]);
});

it.each([
  ['NAV VOR U/S', 'SFO NAV VOR U/S'],
  ['AIRSPACE UAS SFC-13000FT AVOIDANCE ADZ', 'AIRSPACE UAS AVOIDANCE ADZ.'],
  ['OBST TOWER LGT U/S', 'TOWER LGT U/S'],
  ['AIRSPACE ADS-B MAY NOT BE AVBL.SFC-7000FT.', 'AIRSPACE ADS-B MAY NOT BE AVBL.'],
  ['!CARF 01/001 SFO AIRSPACE ALT RESERVATION SFC-UNL', 'SFO AIRSPACE ALT RESERVATION'],
  ['IAP RWY 28L\nNA. 2701010000-2702010000EST', 'IAP RWY 28L NA.'],
])('lists %j once, without its international copy', (domesticText, internationalText) => {
  const copy = buildNmsFeature({
    classification: 'INTL',
    number: 'A0001/27',
    text: internationalText,
  });
  expect(parseFeatures(copy, buildNmsFeature({ text: domesticText }))).toMatchObject([
    { number: '01/001' },
  ]);
});

it.each([{ location: 'OAK' }, { effectiveStart: '2027-01-20T00:00:00Z' }, { schedule: 'MON' }])(
  'keeps a notice that differs only by %j',
  (overrides) => {
    expect(parseFeatures(buildNmsFeature(), buildNmsFeature(overrides))).toHaveLength(2);
  },
);

it('prefers the domestic format as the full text', () => {
  const notamTranslation = [
    { type: 'ICAO', formattedText: 'E) TWY A CLSD' },
    { type: 'LOCAL_FORMAT', simpleText: '!SFO 01/001 SFO TWY A CLSD' },
  ];
  expect(parseFeatures(buildNmsFeature({}, { notamTranslation }))).toMatchObject([
    { fullText: '!SFO 01/001 SFO TWY A CLSD' },
  ]);
});

it.each([
  buildNmsFeature({ text: 'RWY 10 CLSD', effectiveEnd: undefined }),
  buildNmsFeature({ text: 'RWY 10 CLSD', effectiveStart: 'WIE' }),
  buildNmsFeature({ text: 10 }, { notamTranslation: [{ simpleText: 'RWY 10 CLSD' }] }),
  { properties: 'RWY 10 CLSD' },
])('lists unreadable record %# as raw text beside the others', (feature) => {
  expect(parseFeatures(buildNmsFeature(), feature)).toMatchObject([
    { isUnreadable: false },
    { isUnreadable: true, fullText: expect.stringContaining('RWY 10 CLSD') },
  ]);
});

it('converts any JSON value to a valid notice', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => notamSchema.safeParse(parseFeatures(value)[0]).success),
  );
});

it('omits a cancellation without effectiveEnd', () => {
  expect(parseFeatures(buildNmsFeature({ type: 'C', effectiveEnd: undefined }))).toEqual([]);
});

it('reads a schedule that only the translation has', () => {
  const notamTranslation = [
    { simpleText: '!SFO 01/001 SFO TWY A CLSD DLY 1400-2330 2701010000-PERM' },
  ];
  expect(parseFeatures(buildNmsFeature({}, { notamTranslation }))).toMatchObject([
    { schedule: 'DLY 1400-2330' },
  ]);
});

it.each([
  ['&apos;NTL DEFENSE AIRSPACE&apos;', "'NTL DEFENSE AIRSPACE'"],
  ['&QUOT;A&QUOT; &amp; &APOS;B&APOS;', `"A" & 'B'`],
  ['TEMPORARY FLIGHT \r\nRESTRICTIONS', 'TEMPORARY FLIGHT RESTRICTIONS'],
  ['A) KSFO\r\nE) TWY A\nCLSD', 'A) KSFO\nE) TWY A CLSD'],
])('reads the full text %j as %j', (text, expectedText) => {
  expect(parseFeatures(buildNmsFeature({ text }))).toMatchObject([{ fullText: expectedText }]);
});

it('rejects a response with the status Failure', () => {
  expect(() => parseNmsResponse({ status: 'Failure', data: {} }, new Date(TEST_TIMESTAMP))).toThrow(
    'received Failure',
  );
});

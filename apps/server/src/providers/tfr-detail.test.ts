import { isTextOnlyTfr, isTfrActive } from '@drone-pilot/domain/airspace/tfr';
import {
  buildTfrAreaXml,
  buildTfrXml,
  buildXmlElements,
} from '@drone-pilot/test/http-fakes/tfr-fake';
import { expect, it } from 'vitest';
import { parseTfrDetail } from './tfr-detail';

/** From Monday to Saturday. */
const PERIOD = { dateEffective: '2027-01-04T12:00:00', dateExpire: '2027-01-09T06:00:00' };

function parseWithArea(areaOptions: Parameters<typeof buildTfrAreaXml>[0]) {
  return parseTfrDetail(
    buildTfrXml({ noticeElements: PERIOD, areasXml: buildTfrAreaXml(areaOptions) }),
  );
}

function parseWithWindow(dayCode: string, startTime: string, endTime: string) {
  // Only the time of day of startTime and endTime has a meaning.
  const ScheduleGroup = buildXmlElements({
    isTimeSeparate: 'TRUE',
    ...PERIOD,
    startTime: `2026-12-01T${startTime}:00`,
    endTime: `2026-08-01T${endTime}:00`,
  });
  return parseWithArea({ scheduleXml: buildXmlElements({ dayCode, ScheduleGroup }) });
}

it('builds the ID from the year and the sequence number', () => {
  expect(parseTfrDetail(buildTfrXml()).id).toBe('7/0042');
});

it('reads times as UTC whatever codeTimeZone says', () => {
  const tfr = parseTfrDetail(buildTfrXml({ noticeElements: { ...PERIOD, codeTimeZone: 'EST' } }));
  expect(tfr.startsAt).toBe('2027-01-04T12:00:00.000Z');
});

it('prefers the text of txtDescrUSNS', () => {
  expect(
    parseTfrDetail(buildTfrXml({ noticeElements: { txtDescrUSNS: 'SAR &amp; FIRE' } })).text,
  ).toBe('SAR & FIRE');
});

it('decodes quotation marks that are escaped twice', () => {
  const noticeElements = { txtDescrUSNS: '&amp;quot;FRZ&amp;quot;' };
  expect(parseTfrDetail(buildTfrXml({ noticeElements })).text).toBe('"FRZ"');
});

it('converts the vertices to a closed ring', () => {
  expect(parseWithArea({}).areas[0].geometry.coordinates).toEqual([
    [
      [-77.1, 38],
      [-77, 38],
      [-77, 38.1],
      [-77.1, 38.1],
      [-77.1, 38],
    ],
  ]);
});

it.each([
  [['HEI', '1500', 'FT'], 1500, 'AGL'],
  [['ALT', '3500', 'FT'], 3500, 'MSL'],
  [['HEI', '320', 'FL'], 32_000, 'MSL'],
])('reads the floor %j as %i ft %s', (floor, valueFt, reference) => {
  expect(parseWithArea({ floor }).areas[0].floor).toEqual({ valueFt, reference });
});

it.each([
  ['2027-01-04T02:00Z', false],
  ['2027-01-04T12:00Z', true],
  ['2027-01-05T02:00Z', true],
  ['2027-01-05T06:00Z', true],
  ['2027-01-05T06:01Z', false],
  ['2027-01-05T09:00Z', false],
  ['2027-01-09T13:00Z', false],
])('a daily window of 12:00 to 06:00 UTC is active at %s: %s', (time, expected) => {
  expect(isTfrActive(parseWithWindow('Daily', '12:00', '06:00'), new Date(time))).toBe(expected);
});

it.each([
  ['Tuesday in UTC', true, '2027-01-05T02:00Z'],
  ['Tuesday in local time', true, '2027-01-06T02:00Z'],
  ['Tuesday in neither', false, '2027-01-07T02:00Z'],
])('a Tuesday window at a time that is %s is active: %s', (_, expected, time) => {
  expect(isTfrActive(parseWithWindow('Tuesday', '01:00', '03:00'), new Date(time))).toBe(expected);
});

it.each([
  ['2027-01-05T15:00Z', true],
  ['2027-01-06T02:00Z', false],
  ['2027-01-06T15:00Z', true],
])('an area with two periods is active at %s: %s', (time, expected) => {
  const scheduleXml = ['05', '06']
    .map((day) =>
      buildXmlElements({
        dateEffective: `2027-01-${day}T14:00:00`,
        dateExpire: `2027-01-${day}T22:00:00`,
      }),
    )
    .map((ScheduleGroup) => buildXmlElements({ ScheduleGroup }))
    .join('');
  expect(isTfrActive(parseWithArea({ scheduleXml }), new Date(time))).toBe(expected);
});

it.each([
  ['no start as in force', { dateExpire: PERIOD.dateExpire }, '2020-01-01T00:00Z'],
  ['no end as permanent', { dateEffective: PERIOD.dateEffective }, '2050-01-01T00:00Z'],
])('treats a TFR with %s', (_, noticeElements, time) => {
  expect(isTfrActive(parseTfrDetail(buildTfrXml({ noticeElements })), new Date(time))).toBe(true);
});

it('lists a TFR with no geometry as text', () => {
  expect(isTextOnlyTfr(parseWithArea({ vertices: [] }), new Date('2027-01-05T00:00Z'))).toBe(true);
});

it('marks a TFR as unparsed if only some of its areas have an outline', () => {
  const areasXml = buildTfrAreaXml() + buildTfrAreaXml({ vertices: [] });
  expect(parseTfrDetail(buildTfrXml({ areasXml })).isParsed).toBe(false);
});

it.each([
  ['a truncated document', buildTfrXml().split('</TfrNot>')[0]],
  ['an HTML page', '<html><body>Access Denied</body></html>'],
  ['a latitude in degrees, minutes and seconds', buildTfrXml().replace('38.0N', '380000N')],
  ['an unreadable time', buildTfrXml({ noticeElements: { dateExpire: 'PERM' } })],
])('throws for %s', (_, xml) => {
  expect(() => parseTfrDetail(xml)).toThrow();
});

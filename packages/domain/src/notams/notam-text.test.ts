import { expect, it } from 'vitest';
import { findLocationInText } from './notam-location';
import { findScheduleInText } from './notam-schedule';
import { classifyNotamText } from './notam-text';

it.each([
  ['CA..AIRSPACE NAPA, CA..TEMPORARY FLIGHT RESTRICTIONS. UAS OPS PROHIBITED', 'tfr'],
  ['PURSUANT TO 14 CFR 91.137(A)(2)', 'tfr'],
  ['AIRSPACE UAS SFC-400FT AGL', 'uas'],
  ['AIRSPACE R2531 ACT SFC-4000FT', 'airspace'],
  ['NAV GPS MAY NOT BE AVBL', 'airspace'],
  ['OBST TOWER LGT 310FT (99.7FT AGL) U/S', 'obstacle'],
  ['IAP RNAV (GPS) RWY 10. TEMPORARY CRANE 210 MSL', 'other'],
  ['PART 1 OF 2 ODP TAKEOFF MINIMUMS AND (OBSTACLE) DEPARTURE PROCEDURES', 'other'],
  ['AIRSPACE ADS-B, TIS-B MAY NOT BE AVBL. AP AIRSPACE AFFECTED MAY INCLUDE PSP', 'other'],
  ['RWY 10/28 CLSD', 'other'],
])('classifies "%s" as %s', (text, expectedCategory) => {
  expect(classifyNotamText(text)).toBe(expectedCategory);
});

it.each([
  ['OBST CRANE 373000.00N1221500.00W (9.3NM SE SFO)', 0],
  ['UAS WI .5NM RADIUS OF 373000N1221500W (9.3NM SE SFO)', 0.5],
  ['UAS WI 2NM EITHER SIDE OF A LINE FM 3725N12215W TO 3735N12215W', 7],
])('encloses "%s" in %d NM', (text, expectedRadiusNm) => {
  expect(findLocationInText(text).area).toEqual({
    center: { lat: 37.5, lon: -122.25 },
    radiusNm: expect.closeTo(expectedRadiusNm, 1),
  });
});

it.each([
  'TUE, THU, SAT 1100-1300',
  'TUES/THURS AND SATURDAY 1100-1300',
  'MON THRU FRI SR-SS',
  'DLY EXC SUN 1300-2200',
  'DLY 1300-1500, 1700-1800 AND 2000-2200',
  'MON-FRI 1300-2200, SAT 1500-1800',
])('finds all of the schedule "%s"', (schedule) => {
  expect(findScheduleInText(`AIRSPACE UAS SFC-400FT AGL ${schedule}`)).toBe(schedule);
});

it('returns a repeated schedule once', () => {
  expect(findScheduleInText('AREA A DLY 1200-0600. AREA B DLY 1200-0600.')).toBe('DLY 1200-0600');
});

it('encloses coordinates on both sides of the antimeridian', () => {
  expect(findLocationInText('520000N1790000E TO 520000N1790000W').area.radiusNm).toBeCloseTo(37, 0);
});

import { expect, it } from 'vitest';
import { classifyNotamText, findAreaInText } from './notam-text';

it.each([
  ['CA..AIRSPACE NAPA, CA..TEMPORARY FLIGHT RESTRICTIONS. UAS OPS PROHIBITED', 'tfr'],
  ['PURSUANT TO 14 CFR 91.137(A)(2)', 'tfr'],
  ['AIRSPACE UAS SFC-400FT AGL', 'uas'],
  ['AIRSPACE R2531 ACT SFC-4000FT', 'airspace'],
  ['NAV GPS MAY NOT BE AVBL', 'airspace'],
  ['OBST TOWER LGT 310FT (99.7FT AGL) U/S', 'obstacle'],
  ['IAP RNAV (GPS) RWY 10. TEMPORARY CRANE 210 MSL', 'other'],
  ['RWY 10/28 CLSD', 'other'],
])('classifies "%s" as %s', (text, expectedCategory) => {
  expect(classifyNotamText(text)).toBe(expectedCategory);
});

it.each([
  ['OBST CRANE 373000.00N1221500.00W (9.3NM SE SFO)', 0],
  ['UAS WI .5NM RADIUS OF 373000N1221500W (9.3NM SE SFO)', 0.5],
  ['UAS WI 2NM EITHER SIDE OF A LINE FM 3725N12215W TO 3735N12215W', 7],
])('encloses "%s" in %d NM', (text, expectedRadiusNm) => {
  expect(findAreaInText(text)).toEqual({
    center: { lat: 37.5, lon: -122.25 },
    radiusNm: expect.closeTo(expectedRadiusNm, 1),
  });
});

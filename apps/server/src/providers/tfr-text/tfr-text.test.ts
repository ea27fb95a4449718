import { findMatches } from '@drone-pilot/domain/airspace/matches/airspace-match';
import {
  buildTfrAreaXml,
  buildTfrXml,
  buildXmlElements,
} from '@drone-pilot/test/http-fakes/tfr-fake';
import { describe, expect, it } from 'vitest';
import { parseTfrDetail } from '../tfr-detail';

function parseWithoutOutline(txtDescrUSNS, location = {}) {
  const noticeElements = { txtDescrUSNS, AffLocGroup: buildXmlElements(location) };
  return parseTfrDetail(
    buildTfrXml({ noticeElements, areasXml: buildTfrAreaXml({ vertices: [] }) }),
  );
}

function isCovered(tfr, lat, lon) {
  return findMatches([{ kind: 'tfr', tfr }], { lat, lon }, 0).length > 0;
}

describe('a distance from the border', () => {
  const tfr = parseWithoutOutline(
    'WI 1NM INLAND FROM THE U.S./MEXICO BORDER ALONG A LINE STARTING AT 323202N1170832W (PGY227009.5) ENDING AT 320619N1133034W (GBN206066.3) EXCLUDING MEXICAN AIRSPACE SFC-400FT AGL',
  );

  it.each([
    ['0.4 NM north of it', 32.585, -116.62, true],
    ['1.3 NM north of it', 32.6, -116.62, false],
    ['in Mexico', 32.57, -116.62, false],
    ['at its bend near Yuma', 32.6, -114.8, true],
    ['beyond the end point', 31.34, -110.94, false],
  ])('covers a site %s (%f, %f): %s', (_siteName, lat, lon, expectedResult) => {
    expect(isCovered(tfr, lat, lon)).toBe(expectedResult);
  });
});

it.each([
  '2NM RADIUS OF 380100N0770100W (DCA180050)',
  'DEFINED AS 380000N0770000W TO 381000N0770000W TO 380000N0771000W TO POINT OF ORIGIN',
])('outlines %s', (text) => {
  expect(isCovered(parseWithoutOutline(text), 38.02, -77.02)).toBe(true);
});

it.each([
  ['SFC-400FT AGL', [0, 'AGL'], [400, 'AGL']],
  ['3500FT MSL-FL180', [3500, 'MSL'], [18_000, 'MSL']],
  ['200FT-900FT AGL', [200, 'AGL'], [900, 'AGL']],
])('reads the limits %s', (limitsText, expectedFloor, expectedCeiling) => {
  const [{ floor, ceiling }] = parseWithoutOutline(
    `2NM RADIUS OF 380100N0770100W ${limitsText}`,
  ).areas;
  expect([floor, ceiling].map(Object.values)).toEqual([expectedFloor, expectedCeiling]);
});

it.each([
  ['THE BASE NEAR BREMERTON, WA, AND NEAR ST. MARYS, GA', {}, ['Bremerton, WA', 'St. Marys, GA']],
  ['IN THE VICINITY OF CAPE CANAVERAL AND THE SPACE CENTER.', {}, ['Cape Canaveral, FL']],
  ['ALONG THE RIVER FROM 384216N0931342W', {}, ['Sedalia, MO']],
  ['GAS LEAK', { txtNameCity: '8NM NE OF SEDALIA', txtNameUSState: 'MISSOURI' }, ['Sedalia, MO']],
  ['FIRE', { txtNameCity: 'UNLISTED GULCH', txtNameUSState: 'MONTANA' }, ['Montana']],
  ['MULTIPLE LOCATIONS NATIONWIDE', { txtNameUSState: 'UNITED STATES' }, undefined],
])('locates "%s" filed under %o at %o', (text, location, expectedNames) => {
  expect(parseWithoutOutline(text, location).places?.map(({ name }) => name)).toEqual(
    expectedNames,
  );
});

it('decodes entities that are escaped twice', () => {
  expect(parseWithoutOutline('&amp;apos;NTL DEFENSE AIRSPACE&amp;apos;').text).toBe(
    "'NTL DEFENSE AIRSPACE'",
  );
});

it("does not outline the standing rules of Washington's outer ring", () => {
  const text = 'PURSUANT TO 14 CFR 93.335, WITHIN 30NM OF 385134N0770211W';
  expect(parseWithoutOutline(text).areas).toEqual([]);
});

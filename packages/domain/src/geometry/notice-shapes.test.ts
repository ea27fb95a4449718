import { expect, it } from 'vitest';
import { listNoticeCoordinates, parseNoticeShapes } from './notice-shapes';

const VERTICES = '380000N0770000W (DCA180050) TO 381000N0770000W TO\n381000N0771000W';

it.each([
  ['385134N0770211W', 38.8594, -77.0364],
  ['390517N/771001.47W', 39.0881, -77.1671],
  ['3458N09003W', 34.9667, -90.05],
  ['133349N1445041E', 13.5636, 144.8447],
  ['141954S1704241W', -14.3317, -170.7114],
])('reads the coordinate %s', (text, lat, lon) => {
  expect(listNoticeCoordinates(`AT ${text}.`)).toEqual([
    { lat: expect.closeTo(lat, 3), lon: expect.closeTo(lon, 3) },
  ]);
});

it.each([
  ['.5NM RADIUS OF 385134N0770211W', 0.5],
  ['A 3 NMR OF 282445N/0813420W', 3],
  [
    '2NM RADIUS OF 2601010500-PERM END PART 1 OF 4 !FDC 7/0001 ZHU PART 2 OF 4 TX..AIRSPACE 255950N0970921W',
    2,
  ],
])('reads the circle %s', (text, distanceNm) => {
  expect(parseNoticeShapes(text)).toMatchObject([{ type: 'circle', distanceNm }]);
});

it.each(['TO POINT OF ORIGIN', 'TO 380000N0770000W', 'SFC-400FT AGL'])(
  'reads a polygon that ends with %s',
  (ending) => {
    expect(parseNoticeShapes(`DEFINED AS ${VERTICES} ${ending}`)).toMatchObject([
      { type: 'polygon' },
    ]);
  },
);

it('skips a polygon with an arc', () => {
  const arc = 'THEN CLOCKWISE ON A 5NM ARC CENTERED ON 380500N0771000W TO POINT OF ORIGIN';
  expect(parseNoticeShapes(`DEFINED AS ${VERTICES} ${arc}`)).toEqual([]);
});

it('reads a distance from the border between two points', () => {
  const text =
    'WI 1NM INLAND FROM THE U.S./MEXICO BORDER STARTING AT 323202N1170832W (PGY227009.5) ENDING AT 320619N1133034W';
  expect(parseNoticeShapes(text)).toMatchObject([{ type: 'borderStrip', distanceNm: 1 }]);
});

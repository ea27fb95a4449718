import {
  buildArea,
  buildSquare,
  buildTfrArea,
  buildTfrRecord,
  TEST_SITE,
} from '@drone-pilot/test/support/builders/airspace-builders';
import { expect, it } from 'vitest';
import { findMatches } from './airspace-match';

it.each([
  [0.5, 0, [0]],
  [1.1, 0, []],
  [1.9, 1, [expect.closeTo(0.9, 2)]],
  [2.1, 1, []],
])(
  '%f NM from the center of a 1 NM TFR, with radiusNm %i, finds the expected distances',
  (offsetNm, radiusNm, expectedDistances) => {
    const position = { ...TEST_SITE, lat: TEST_SITE.lat + offsetNm / 60 };
    const matches = findMatches([buildTfrRecord()], position, radiusNm);
    expect(matches.map((match) => match.distanceNm)).toEqual(expectedDistances);
  },
);

it.each([
  [0, []],
  [2, [expect.closeTo(1, 1)]],
])('treats a hole as outside with radiusNm %i', (radiusNm, expectedDistances) => {
  const coordinates = [...buildSquare(TEST_SITE, 5).coordinates, ...buildSquare().coordinates];
  const matches = findMatches(
    [buildArea({ geometry: { type: 'Polygon', coordinates } })],
    TEST_SITE,
    radiusNm,
  );
  expect(matches.map((match) => match.distanceNm)).toEqual(expectedDistances);
});

it('reports overlapping areas of one TFR once if their limits and times are equal', () => {
  const record = buildTfrRecord({
    areas: [buildTfrArea(), { ...buildTfrArea(), geometry: buildSquare(TEST_SITE, 5) }],
  });
  expect(findMatches([record], TEST_SITE, 0)).toHaveLength(1);
});

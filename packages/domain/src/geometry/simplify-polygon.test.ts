import { buildSquare, TEST_SITE } from '@drone-pilot/test/support/builders/airspace-builders';
import { expect, it } from 'vitest';
import { NM_PER_LATITUDE_DEGREE } from '../values/position';
import { buildCircle, findDistanceWithinNm } from './geometry';
import { simplifyPolygon } from './simplify-polygon';

const TOLERANCE_DEGREES = 0.015;
const CIRCLE = buildCircle(TEST_SITE, 5);

it('removes the vertices within the tolerance of their predecessor', () => {
  const [ring] = simplifyPolygon(CIRCLE, TOLERANCE_DEGREES).coordinates;
  expect(ring).toHaveLength(33);
});

it('keeps the ring closed', () => {
  const [ring] = simplifyPolygon(CIRCLE, 0.023).coordinates;
  expect(ring.at(-1)).toEqual(ring[0]);
});

it('keeps every vertex within the tolerance of the result', () => {
  const polygon = simplifyPolygon(CIRCLE, TOLERANCE_DEGREES);
  const distancesNm = CIRCLE.coordinates[0].map(([lon, lat]) =>
    findDistanceWithinNm({ lat, lon }, polygon, TOLERANCE_DEGREES * NM_PER_LATITUDE_DEGREE),
  );
  expect(distancesNm).not.toContain(null);
});

it('does not collapse a ring smaller than the tolerance', () => {
  expect(simplifyPolygon(buildSquare(), 1)).toEqual(buildSquare());
});

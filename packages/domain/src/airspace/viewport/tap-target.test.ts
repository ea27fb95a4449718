import { expect, it } from 'vitest';
import { buildCircle, buildRectangle, findDistanceWithinNm } from '../../geometry/geometry';
import { snapTapPosition } from './tap-target';
import { convertPointsToDegrees } from './viewport';

const TAP = { position: { lat: 37, lon: -122 }, zoom: 5 };

function getPositionEast(offsetPoints: number) {
  return { lat: 37, lon: -122 + convertPointsToDegrees(offsetPoints, TAP.zoom) };
}

function buildDot(kind: string, offsetPoints: number) {
  return { properties: { kind }, geometry: buildCircle(getPositionEast(offsetPoints), 0.1) };
}

function isSnappedInto(expectedArea, areas) {
  return findDistanceWithinNm(snapTapPosition(TAP, areas), expectedArea.geometry, 0) === 0;
}

it.each([
  [3, true],
  [11, true],
  [13, false],
])('a tap %i points from a dot moves into its area: %s', (offsetPoints, expected) => {
  const dot = buildDot('fria', offsetPoints);
  expect(isSnappedInto(dot, [dot])).toBe(expected);
});

it.each([
  ['the nearer dot', buildDot('fria', 2), buildDot('tfr', 10)],
  ["a TFR's dot that covers the nearer one", buildDot('tfr', 3), buildDot('fria', 2)],
])('selects %s', (_description, expectedDot, otherDot) => {
  expect(isSnappedInto(expectedDot, [otherDot, expectedDot])).toBe(true);
});

it('moves into the part of a long strip that is near the tap', () => {
  const geometry = buildRectangle({ west: -123, south: 37.05, east: -110, north: 37.06 });
  expect(snapTapPosition(TAP, [{ geometry, properties: { kind: 'tfr' } }])).toEqual({
    lat: expect.closeTo(37.055, 2),
    lon: expect.closeTo(-122, 0),
  });
});

it('leaves a tap beside a wide area where it is', () => {
  const geometry = buildRectangle({ west: -121.99, south: 36, east: -120, north: 38 });
  expect(snapTapPosition(TAP, [{ geometry, properties: { kind: 'tfr' } }])).toBe(TAP.position);
});

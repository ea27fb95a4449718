import { describe, expect, it } from 'vitest';
import { computeQueryViewport } from './query-viewport';

describe('computeQueryViewport', () => {
  const visibleViewport = { zoom: 4, bounds: { west: -100, south: 30, east: -80, north: 40 } };
  const currentViewport = computeQueryViewport(visibleViewport);

  it('adds a margin on each side', () => {
    expect(currentViewport.bounds).toEqual({
      west: -108.4375,
      south: 21.5625,
      east: -71.5625,
      north: 48.4375,
    });
  });

  it.each([
    ['a short pan', 4, { west: -105, east: -85 }],
    ['a zoom within the same level', 4.9, { west: -95, east: -85 }],
  ])('returns currentViewport after %s', (_movement, zoom, changedBounds) => {
    const bounds = { ...visibleViewport.bounds, ...changedBounds };

    expect(computeQueryViewport({ zoom, bounds }, currentViewport)).toBe(currentViewport);
  });

  it.each([{ west: -106 }, { south: 24 }, { east: -74 }, { north: 46 }])(
    'returns a new viewport once the edge %j nears the end of the margin',
    (changedBounds) => {
      const bounds = { ...visibleViewport.bounds, ...changedBounds };

      expect(computeQueryViewport({ zoom: 4, bounds }, currentViewport)).not.toEqual(
        currentViewport,
      );
    },
  );

  it('returns the new integer zoom after a zoom to another level', () => {
    expect(computeQueryViewport({ ...visibleViewport, zoom: 5.7 }, currentViewport).zoom).toBe(5);
  });

  it.each([
    [-181, -179],
    [179, 181],
    [179, -179],
    [-216, -215],
  ])('covers every longitude for west %i and east %i', (west, east) => {
    const { bounds } = computeQueryViewport({
      zoom: 10,
      bounds: { west, east, south: 13, north: 14 },
    });

    expect(bounds).toMatchObject({ west: -180, east: 180 });
  });
});

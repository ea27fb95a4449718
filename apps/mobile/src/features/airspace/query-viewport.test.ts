import { describe, expect, it } from 'vitest';
import { computeQueryViewport } from './query-viewport';

describe('computeQueryViewport', () => {
  it('adds a margin on each side', () => {
    const viewport = { zoom: 2.7, bounds: { west: -100, south: 30, east: -80, north: 40 } };

    expect(computeQueryViewport(viewport)).toEqual({
      zoom: 2,
      bounds: { west: -135, south: 0, east: -45, north: 67.5 },
    });
  });

  it('returns the same viewport after a short pan', () => {
    const bounds = { west: -122.39, south: 37.6, east: -122.36, north: 37.64 };
    const pannedBounds = { ...bounds, west: -122.391, east: -122.361 };

    expect(computeQueryViewport({ zoom: 13, bounds: pannedBounds })).toEqual(
      computeQueryViewport({ zoom: 13, bounds }),
    );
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

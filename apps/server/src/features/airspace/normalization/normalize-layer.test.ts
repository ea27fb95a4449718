import { findMatches } from '@drone-pilot/domain/airspace/matches/airspace-match';
import { buildRectangle } from '@drone-pilot/domain/geometry/geometry';
import {
  buildCellFeatures,
  buildSourceFeature,
  buildSquare,
  TEST_SITE,
} from '@drone-pilot/test/support/builders/airspace-builders';
import { expect, it } from 'vitest';
import type { ChartedLayer } from '../airspace-source';
import { normalizeLayer } from './normalize-layer';

async function convertFeatures(layer: ChartedLayer, ...features: object[]) {
  return (await normalizeLayer(layer, features)).records;
}

it.each([
  ['CLASS_B', 0, ['classB']],
  ['CLASS_C', 0, ['classC']],
  ['CLASS_D', 0, ['classD']],
  ['CLASS_E2', 0, ['classE2']],
  ['CLASS_C', 700, []],
  ['CLASS_E4', 0, []],
  ['MODE C', 0, []],
])(
  'converts %s from %i ft above the surface to %j',
  async (LOCAL_TYPE, LOWER_VAL, expectedKinds) => {
    const records = await convertFeatures(
      'class-airspace',
      buildSourceFeature({ LOCAL_TYPE, LOWER_VAL, LOWER_CODE: 'SFC' }),
    );
    expect(records.map((record) => record.kind)).toEqual(expectedKinds);
  },
);

it('keeps only prohibited and restricted special use areas', async () => {
  const features = ['P', 'R', 'MOA', 'W', 'A'].map((TYPE_CODE) =>
    buildSourceFeature({ TYPE_CODE }),
  );
  expect(await convertFeatures('special-use', ...features)).toMatchObject([
    { kind: 'prohibited' },
    { kind: 'restricted' },
  ]);
});

it.each([
  ['500', 'FT', 'SFC', 500, 'AGL'],
  ['2500', 'FT', 'MSL', 2500, 'MSL'],
  ['180', 'FL', 'STD', 18_000, 'MSL'],
  ['unknown', null, null, 0, 'AGL'],
])(
  'reads the floor %s %s %s as %i ft %s',
  async (LOWER_VAL, LOWER_UOM, LOWER_CODE, valueFt, reference) => {
    const feature = buildSourceFeature({ TYPE_CODE: 'R', LOWER_VAL, LOWER_UOM, LOWER_CODE });
    expect(await convertFeatures('special-use', feature)).toMatchObject([
      { floor: { valueFt, reference } },
    ]);
  },
);

it('reads the sentinel -9998 as no ceiling', async () => {
  const feature = buildSourceFeature({ TYPE_CODE: 'R', UPPER_VAL: '-9998' });
  expect(await convertFeatures('special-use', feature)).toMatchObject([{ ceiling: null }]);
});

it('reads the ceiling of a security restriction from text', async () => {
  const feature = buildSourceFeature({ Floor: 'Surface', Ceiling: "2,000' MSL" });
  expect(await convertFeatures('security-restrictions', feature)).toMatchObject([
    { ceiling: { valueFt: 2000, reference: 'MSL' } },
  ]);
});

it.each([Date.UTC(2027, 7, 30), '2027-08-30T00:00:00+00:00', '2027-08-30 00:00 UTC'])(
  'reads the date %s',
  async (endDate) => {
    const feature = buildSourceFeature({ refNumber: '1', endDate });
    expect(await convertFeatures('fria', feature)).toMatchObject([
      { endsAt: '2027-08-30T00:00:00.000Z' },
    ]);
  },
);

it('splits a MultiPolygon into one record for each part', async () => {
  const coordinates = [buildSquare(), buildSquare({ lat: 52, lon: 174 })].map(
    (part) => part.coordinates,
  );
  const feature = buildSourceFeature({ TYPE_CODE: 'P' }, { type: 'MultiPolygon', coordinates });
  expect(await convertFeatures('special-use', feature)).toHaveLength(2);
});

it('simplifies an arc of 5,000 vertices', async () => {
  const angles = Array.from({ length: 5001 }, (_, index) => ((index % 5000) / 2500) * Math.PI);
  const ring = angles.map((angle) => [
    -100 + 0.07 * Math.cos(angle),
    40 + 0.07 * Math.sin(angle),
    0,
  ]);
  const [record] = await convertFeatures(
    'special-use',
    buildSourceFeature({ TYPE_CODE: 'P' }, { type: 'Polygon', coordinates: [ring] }),
  );
  expect(JSON.stringify(record).length).toBeLessThan(7000);
});

it.each([
  [2.99, 1],
  [3.02, 0],
])('at %f NM from a stadium has %i matches', async (distanceNm, matchCount) => {
  const point = { type: 'Point', coordinates: [TEST_SITE.lon, TEST_SITE.lat + distanceNm / 60] };
  const records = await convertFeatures('stadiums', buildSourceFeature({ NAME: 'Park' }, point));
  expect(findMatches(records, TEST_SITE, 0)).toHaveLength(matchCount);
});

it('encodes adjacent cells of one ceiling as a run, in any input order', async () => {
  const features = [...buildCellFeatures(3), buildCellFeatures(4, { CEILING: 0 })[3]].reverse();
  expect(await convertFeatures('facility-map', ...features)).toMatchObject([
    {
      runs: [
        [4860, -12061, 3, 200],
        [4860, -12058, 1, 0],
      ],
    },
  ]);
});

it('indexes a cell by its center when its corners are off the lattice', async () => {
  const geometry = buildRectangle({
    west: -100.00001,
    south: 39.99999,
    east: -99.99168,
    north: 40.00832,
  });
  expect(
    await convertFeatures('facility-map', buildSourceFeature({ CEILING: 50 }, geometry)),
  ).toMatchObject([{ runs: [[4800, -12000, 1, 50]] }]);
});

it.each([
  [100, 400],
  [400, 100],
])('keeps the lower of the ceilings %i and %i of one cell', async (...ceilings) => {
  const records = await convertFeatures(
    'facility-map',
    ...ceilings.flatMap((CEILING) => buildCellFeatures(1, { CEILING })),
  );
  expect(findMatches(records, TEST_SITE, 0)).toMatchObject([{ cell: { ceilingFt: 100 } }]);
});

it('reports no LAANC for a cell if one of its airports has none', async () => {
  const features = buildCellFeatures(1, { APT2_FAAID: 'MIL', APT2_LAANC: 0 });
  expect(await convertFeatures('facility-map', ...features)).toMatchObject([
    { facility: { airportId: 'TST / MIL', hasLaanc: false } },
  ]);
});

it('skips and counts one invalid feature among 100', async () => {
  const features = [...buildCellFeatures(100), ...buildCellFeatures(1, { CEILING: null })];
  expect(await normalizeLayer('facility-map', features)).toMatchObject({
    featureCount: 100,
    invalidFeatureCount: 1,
  });
});

it('rejects two invalid features among 100', async () => {
  const features = [...buildCellFeatures(100), ...buildCellFeatures(2, { CEILING: null })];
  await expect(normalizeLayer('facility-map', features)).rejects.toThrow('2 invalid features');
});

it('stops when its signal is aborted', async () => {
  await expect(
    normalizeLayer('facility-map', buildCellFeatures(1), AbortSignal.abort()),
  ).rejects.toThrow('aborted');
});

import { LAYER_BY_KIND, type AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import { computeBoundsAround } from '@drone-pilot/domain/airspace/geometry';
import {
  buildArea,
  buildGridRecord,
  buildSquare,
  buildTfrArea,
  buildTfrRecord,
  TEST_SITE,
} from '@drone-pilot/test/support/airspace-builders';
import { openTestAirspaceStore } from '@drone-pilot/test/support/airspace-device';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { mapValues } from 'remeda';
import { expect, it } from 'vitest';
import { getViewportFeatures, listTextOnlyTfrs, lookUpAirspace } from './airspace-queries';

const CURRENT_TIME = new Date(TEST_TIMESTAMP);
const PAST = '2027-01-01T00:00:00.000Z';
const NO_FEATURES = { cells: 0, cellLabels: 0, areas: 0, markers: 0 };

function openStoreWith(...records: AirspaceRecord[]) {
  return openTestAirspaceStore({ [LAYER_BY_KIND[records[0].kind]]: { chunks: [records] } });
}

async function getFeatures(
  record: AirspaceRecord,
  zoom: number,
  bounds = computeBoundsAround(TEST_SITE, 5),
) {
  return getViewportFeatures(await openStoreWith(record), { bounds, zoom }, CURRENT_TIME);
}

it('returns the grid cell at a position', async () => {
  const { matches } = await lookUpAirspace(await openStoreWith(buildGridRecord(150)), TEST_SITE);
  expect(matches).toMatchObject([{ cell: { ceilingFt: 150, airportId: 'TST', hasLaanc: true } }]);
});

it('tells a layer with no match from one that is not loaded', async () => {
  const lookup = await lookUpAirspace(await openStoreWith(buildArea()), { lat: 30, lon: -90 });
  expect(lookup).toMatchObject({
    matches: [],
    layers: { 'special-use': { dataDate: '2027-01-01' }, tfr: null },
  });
});

it('finds an area within radiusNm that lies in the adjacent tile', async () => {
  const store = await openStoreWith(
    buildArea({ geometry: buildSquare({ lat: 41.005, lon: -100.5 }, 0.1) }),
  );
  const { matches } = await lookUpAirspace(store, { lat: 40.995, lon: -100.5 }, 1);
  expect(matches).toHaveLength(1);
});

it.each([
  ['a grid', 5, { markers: 1 }, buildGridRecord()],
  ['a grid', 10, { cells: 1 }, buildGridRecord()],
  ['a grid', 13, { cells: 3, cellLabels: 3 }, buildGridRecord()],
  ['a FRIA', 5, { markers: 1 }, buildArea({ kind: 'fria' })],
  ['a FRIA', 13, { areas: 1 }, buildArea({ kind: 'fria' })],
  ['an expired FRIA', 5, {}, buildArea({ kind: 'fria', endsAt: PAST })],
  ['an expired FRIA', 13, {}, buildArea({ kind: 'fria', endsAt: PAST })],
  ['a small TFR', 5, { areas: 1, markers: 1 }, buildTfrRecord()],
  ['an expired TFR', 13, {}, buildTfrRecord({ areas: [buildTfrArea({ endsAt: PAST })] })],
])('draws %s at zoom %i as %j', async (_, zoom, expectedCounts, record) => {
  const collections = await getFeatures(record, zoom);
  expect(mapValues(collections, ({ features }) => features.length)).toEqual({
    ...NO_FEATURES,
    ...expectedCounts,
  });
});

it('omits the cells outside the viewport', async () => {
  const { cells } = await getFeatures(buildGridRecord(), 16, computeBoundsAround(TEST_SITE, 0.01));
  expect(cells.features).toMatchObject([{ properties: { ceiling: 200, apt: 'TST' } }]);
});

it('marks an upcoming TFR as not active', async () => {
  const record = buildTfrRecord({
    areas: [buildTfrArea({ startsAt: '2027-02-01T00:00:00.000Z' })],
  });
  const { areas } = await getFeatures(record, 13);
  expect(areas.features).toMatchObject([{ properties: { kind: 'tfr', isActive: false } }]);
});

it.each([
  [170, -170],
  [170, 190],
  [-190, -170],
  [-400, 400],
])('covers both sides of the antimeridian from west %i to east %i', async (west, east) => {
  const store = await openStoreWith(
    ...[174, -176].map((lon) => buildArea({ geometry: buildSquare({ lat: 52, lon }) })),
  );
  const { markers } = await getViewportFeatures(
    store,
    { bounds: { west, south: 50, east, north: 55 }, zoom: 4 },
    CURRENT_TIME,
  );
  expect(markers.features).toHaveLength(2);
});

it('lists the text-only TFRs with the unparsed ones first', async () => {
  const store = await openStoreWith(
    buildTfrRecord({ id: 'outlined' }),
    buildTfrRecord({ id: 'no geometry', areas: [] }),
    buildTfrRecord({ id: 'expired', areas: [], endsAt: PAST }),
    buildTfrRecord({ id: 'unparsed', isParsed: false }),
  );
  const tfrs = await listTextOnlyTfrs(store, CURRENT_TIME);
  expect(tfrs.map((tfr) => tfr.id)).toEqual(['unparsed', 'no geometry']);
});

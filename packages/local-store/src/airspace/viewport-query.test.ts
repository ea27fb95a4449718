import type { AirspaceRecord } from '@drone-pilot/domain/airspace/airspace-record';
import { buildRectangle, computeBoundsAround } from '@drone-pilot/domain/geometry/geometry';
import {
  buildArea,
  buildGridRecord,
  buildSquare,
  buildTfrArea,
  buildTfrRecord,
  TEST_SITE,
} from '@drone-pilot/test/support/builders/airspace-builders';
import {
  createMemoryTransport,
  openStoreWithRecords,
} from '@drone-pilot/test/support/airspace-device';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { countBy, range } from 'remeda';
import { describe, expect, it } from 'vitest';
import { downloadChangedLayers } from './airspace-download';
import { getViewportFeatures } from './viewport-query';

const CURRENT_TIME = new Date(TEST_TIMESTAMP);
const PAST = '2027-01-01T00:00:00.000Z';
const FUTURE = '2027-02-01T00:00:00.000Z';
const SITE_BOUNDS = computeBoundsAround(TEST_SITE, 5);

async function getFeatures(records: AirspaceRecord[], zoom: number, bounds = SITE_BOUNDS) {
  const store = await openStoreWithRecords(records);
  return [...(await getViewportFeatures(store, { bounds, zoom }, CURRENT_TIME))];
}

function buildAreaAt(lat: number, lon: number) {
  return buildArea({ geometry: buildSquare({ lat, lon }) });
}

const AIRFIELD = {
  kind: 'airfield',
  name: 'Test',
  type: 'airport',
  isPublic: true,
  position: TEST_SITE,
};

function buildVenue(startsAt: string) {
  const events = [{ name: 'Game', startsAt, endsAt: FUTURE, isTimeAnnounced: true }];
  return { ...buildArea(), kind: 'venue', events };
}

it.each([
  ['an airfield', 8, {}, AIRFIELD],
  ['an airfield', 9, { marker: 1 }, AIRFIELD],
  ['an airfield', 11, { marker: 1, area: 1 }, AIRFIELD],
  ['a venue during an event', 11, { area: 1 }, buildVenue(PAST)],
  ['a venue before an event', 11, {}, buildVenue(FUTURE)],
  ['a grid', 7, { marker: 1 }, buildGridRecord()],
  ['a grid', 8, { cell: 1 }, buildGridRecord()],
  ['a grid', 12, { cell: 3 }, buildGridRecord()],
  ['a grid', 13, { cell: 3, cellLabel: 3 }, buildGridRecord()],
  ['a FRIA', 5, { marker: 1 }, buildArea({ kind: 'fria' })],
  ['a FRIA', 13, { area: 1 }, buildArea({ kind: 'fria' })],
  ['an expired FRIA', 5, {}, buildArea({ kind: 'fria', endsAt: PAST })],
  ['an expired FRIA', 13, {}, buildArea({ kind: 'fria', endsAt: PAST })],
  ['a small TFR', 5, { marker: 1 }, buildTfrRecord()],
  ['an expired TFR', 13, {}, buildTfrRecord({ areas: [buildTfrArea({ endsAt: PAST })] })],
])('draws %s at zoom %i as %j', async (_, zoom, expectedCounts, record) => {
  const features = await getFeatures([record], zoom);
  expect(countBy(features, ({ role }) => role)).toEqual(expectedCounts);
});

it.each(range(2, 19))('draws a restriction 40 m wide at zoom %i', async (zoom) => {
  const record = buildArea({ kind: 'security', geometry: buildSquare(TEST_SITE, 0.01) });
  expect(await getFeatures([record], zoom)).toMatchObject([{ properties: { kind: 'security' } }]);
});

it.each([
  [5, ['Polygon', 'LineString']],
  [14, ['Polygon']],
])('draws a strip 20 m wide at zoom %i as %j', async (zoom, expectedTypes) => {
  const geometry = buildRectangle({ west: -101, south: 40.5, east: -100, north: 40.50018 });
  const features = await getFeatures([buildArea({ geometry })], zoom);
  expect(features.map((feature) => feature.geometry.type)).toEqual(expectedTypes);
});

it('omits the cells outside the viewport', async () => {
  const features = await getFeatures([buildGridRecord()], 12, computeBoundsAround(TEST_SITE, 0.01));
  expect(features).toMatchObject([{ properties: { ceiling: 200, apt: 'TST' } }]);
});

it('marks an upcoming TFR as not active', async () => {
  const record = buildTfrRecord({ areas: [buildTfrArea({ startsAt: FUTURE })] });
  expect(await getFeatures([record], 13)).toMatchObject([
    { properties: { kind: 'tfr', isActive: false } },
  ]);
});

it('yields a record that a download replaces before the iteration', async () => {
  const store = await openStoreWithRecords([buildArea()]);
  const features = await getViewportFeatures(
    store,
    { bounds: SITE_BOUNDS, zoom: 13 },
    CURRENT_TIME,
  );

  await downloadChangedLayers(
    store,
    createMemoryTransport({ 'special-use': { version: 'b2', chunks: [[buildAreaAt(30, -90)]] } }),
  );

  expect([...features]).toMatchObject([{ properties: { kind: 'prohibited' } }]);
});

describe('markers', () => {
  it('merges only those that would touch', async () => {
    const records = [-100.02, -100, -99].map((lon) => buildAreaAt(40, lon));
    const [marker] = await getFeatures(records, 3, computeBoundsAround(TEST_SITE, 200));
    expect(marker.geometry.coordinates).toEqual([
      [-100.01, 40],
      [-99, 40],
    ]);
  });

  it('does not merge a restriction with another kind', async () => {
    expect(await getFeatures([buildArea(), buildArea({ kind: 'fria' })], 3)).toHaveLength(2);
  });

  it('does not merge an active restriction with an inactive one', async () => {
    const records = [null, PAST].map((endsAt) => buildArea({ kind: 'partTimeSecurity', endsAt }));
    const markers = await getFeatures(records, 3);
    expect(markers.map(({ properties }) => properties.isActive)).toEqual([false, true]);
  });

  it.each([
    [170, -170],
    [170, 190],
    [-190, -170],
    [-400, 400],
  ])('covers both sides of the antimeridian from west %i to east %i', async (west, east) => {
    const records = [174, -176].map((lon) => buildAreaAt(52, lon));
    const [marker] = await getFeatures(records, 4, { west, south: 50, east, north: 55 });
    expect(marker.geometry.coordinates).toHaveLength(2);
  });
});

describe.each([
  ['marker', 3],
  ['area', 13],
])('the %s of a part-time restriction', (role, zoom) => {
  it.each([
    [TEST_TIMESTAMP, FUTURE, true],
    [PAST, TEST_TIMESTAMP, true],
    [null, null, true],
    [FUTURE, null, false],
    [null, PAST, false],
  ])('from %s to %s has isActive %s', async (startsAt, endsAt, isActive) => {
    const record = buildArea({ kind: 'partTimeSecurity', startsAt, endsAt });
    expect(await getFeatures([record], zoom)).toMatchObject([{ role, properties: { isActive } }]);
  });
});

it('draws waters that are restricted only near naval vessels as inactive', async () => {
  const record = buildArea({ kind: 'security', name: 'NB Kitsap · ZSE 2' });
  expect(await getFeatures([record], 13)).toMatchObject([{ properties: { isActive: false } }]);
});

it("draws Washington's areas without any layer", async () => {
  const features = await getFeatures([], 9, computeBoundsAround({ lat: 38.9, lon: -77 }, 5));
  expect(features.map(({ properties }) => properties.kind)).toEqual([
    'flightRestrictedZone',
    'specialFlightRules',
  ]);
});

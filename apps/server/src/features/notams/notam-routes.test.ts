import { createFakeNotamSource } from '@drone-pilot/dev-server/fakes/fake-notam-source';
import { SURFACE } from '@drone-pilot/domain/airspace/altitude';
import { buildCircle } from '@drone-pilot/domain/geometry/geometry';
import { describeNotamLocation } from '@drone-pilot/domain/notams/notam-location';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { createTestMirror } from '@drone-pilot/test/notam-mirror/test-mirror';
import { buildNmsFeature } from '@drone-pilot/test/support/builders/provider-report-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { expect, it, onTestFinished } from 'vitest';
import { publishImport } from '../airspace/import-layer';
import { normalizeLayer } from '../airspace/normalization/normalize-layer';
import { publishDataSet } from '../airspace/publish-data-set';
import { refreshNotamMirror } from './refresh-mirror';

const SFO_PATH = '/notams/search?lat=37.62&lon=-122.38&radiusNm=5';
const SFO_FEATURE = buildNmsFeature({ id: 'sfo', affectedFir: 'KZOA' });

async function openMirror(...features) {
  const mirror = await createTestMirror([SFO_FEATURE, ...features]);
  onTestFinished(mirror.close);
  return mirror;
}

/** Makes the bulk load and the first delta. */
async function loadMirror(...features) {
  const mirror = await openMirror(...features);
  await mirror.refreshAfter();
  await mirror.refreshAfter();
  return mirror;
}

async function describeCenterNotams(mirror) {
  const { notams, center } = await mirror.searchNotams();
  return notams
    .filter(({ locationId }) => locationId === 'ZOA')
    .map((notam) => describeNotamLocation(notam, center));
}

it.each([
  [5, ['SFO']],
  [10, ['SFO', 'OAK']],
])(
  'locates a notice without geometry at its airport: %i NM has %j',
  async (radiusNm, expectedIds) => {
    const mirror = await loadMirror(buildNmsFeature({ location: 'OAK' }, { coordinates: [0, 0] }));
    const { notams } = await mirror.searchNotams(`lat=37.62&lon=-122.38&radiusNm=${radiusNm}`);
    expect(notams.map((notam) => notam.locationId)).toEqual(expectedIds);
  },
);

it("finds another center's nearby notice that follows one without a location", async () => {
  const text = 'AIRSPACE UAS WI AN AREA DEFINED AS 2NM RADIUS OF 373700N1222300W SFC-400FT AGL';
  const mirror = await createTestMirror([
    buildNmsFeature({ id: 'unlocated', location: 'ZNY' }),
    buildNmsFeature({ id: 'nearby', location: 'ZLA', text }),
  ]);
  onTestFinished(mirror.close);

  await mirror.refreshAfter();

  expect((await mirror.searchNotams()).notams).toMatchObject([{ id: 'nearby' }]);
});

it('lists the unlocated notices of the region and the nation only', async () => {
  const mirror = await loadMirror(
    ...['ZOA', 'ZNY', 'FDC'].map((location) => buildNmsFeature({ id: location, location })),
  );
  const { notams } = await mirror.searchNotams();
  expect(notams.map((notam) => notam.locationId)).toEqual(['FDC', 'ZOA', 'SFO']);
});

it.each([
  ['2NM RADIUS OF OAK230008.5', ['near OAK']],
  ['10NM RADIUS OF HAF', ['near HAF']],
  ['RNO239009 TO RNO203003 TO RNO187006 TO POINT OF ORIGIN', []],
  ['RNO239009 TO SAU203003', ['location not given']],
])("describes a center's notice for %s as %j", async (areaText, expectedLocations) => {
  const text = `AIRSPACE UAS WI AN AREA DEFINED AS ${areaText} SFC-400FT AGL`;
  const mirror = await loadMirror(buildNmsFeature({ location: 'ZOA', text }));
  expect(await describeCenterNotams(mirror)).toEqual(expectedLocations);
});

const PERIOD = { startsAt: null, endsAt: null };
const DISTANT_AREA = {
  ...PERIOD,
  floor: SURFACE,
  ceiling: null,
  geometry: buildCircle({ lat: 39, lon: -121 }, 3),
};
const DISTANT_TFR = {
  ...PERIOD,
  id: '7/0001',
  title: '',
  text: '',
  regulation: null,
  isParsed: true,
  areas: [{ ...DISTANT_AREA, schedules: [{ ...PERIOD, dailyWindow: null }] }],
};

it("omits a notice whose TFR's outline is far away", async () => {
  const mirror = await loadMirror(
    buildNmsFeature({ location: 'ZOA', number: '7/0001', text: 'TFR' }),
  );
  await mirror.searchNotams();

  await publishDataSet(mirror.testServer.database, {
    layer: 'tfr',
    records: [{ kind: 'tfr', tfr: DISTANT_TFR }],
    featureCount: 1,
    source: 'live',
    dataDate: '2027-01-05',
    checkedAt: TEST_TIMESTAMP,
    sourceRevisions: {},
  });

  expect((await mirror.searchNotams()).notams).toMatchObject([{ id: 'sfo' }]);
});

const NEARBY_OUTLINE = buildCircle({ lat: 37.62, lon: -122.38 }, 3);
const SPECIAL_USE_FEATURES = [
  ['R', 'R-2510A', DISTANT_AREA.geometry],
  ['R', 'R-2204 LOW', NEARBY_OUTLINE],
  ['MOA', 'DOME MOA', DISTANT_AREA.geometry],
  ['MOA', "O'NEILL MOA", NEARBY_OUTLINE],
  ['W', 'W-102L', NEARBY_OUTLINE],
].map(([TYPE_CODE, NAME, geometry]) => ({ properties: { TYPE_CODE, NAME }, geometry }));

it.each([
  ['R2510A', []],
  ['R2204 LOW', ['at this site']],
  ['DOME MOA', []],
  ['ONEILL MOA', ['at this site']],
  ['W102L', ['at this site']],
  ['W122', ['location not given']],
])('describes the activation of %s as %j', async (areaName, expectedLocations) => {
  const text = `!SUAW 01/001 ZOA AIRSPACE ${areaName} ACT SFC-15000FT`;
  const mirror = await loadMirror(buildNmsFeature({ location: 'ZOA', text }));
  await publishImport(mirror.testServer.database, {
    layer: 'special-use',
    content: await normalizeLayer('special-use', SPECIAL_USE_FEATURES),
    readTime: mirror.clock.getCurrentTime(),
  });

  expect(await describeCenterNotams(mirror)).toEqual(expectedLocations);
});

it('makes no provider request', async () => {
  const mirror = await openMirror();
  await mirror.searchNotams();
  expect(mirror.fake.requests).toEqual([]);
});

it.each([
  [10, false],
  [11, true],
])('%i minutes after the last pull, isFallback is %s', async (minutes, expectedIsFallback) => {
  const mirror = await loadMirror();
  mirror.clock.advanceTime(minutes * MINUTE_MS);
  expect((await mirror.searchNotams()).isFallback).toBe(expectedIsFallback);
});

it("reports a source error while the mirror holds another source's data", async () => {
  const { testServer, clock, searchNotams } = await loadMirror();
  await refreshNotamMirror({ ...testServer, notamSource: createFakeNotamSource(clock) });
  expect((await searchNotams()).code).toBe('source_unavailable');
});

it('reports a source error without credentials', async () => {
  const testServer = await createTestServer({ notamSource: null });
  onTestFinished(testServer.close);
  const user = await signInTestUser(testServer);

  expect((await user.sendRequest('GET', SFO_PATH)).json().code).toBe('source_unavailable');
});

it.each([4, 31])('rejects a radiusNm of %i', async (radiusNm) => {
  const mirror = await openMirror();
  const { message } = await mirror.searchNotams(`lat=37.62&lon=-122.38&radiusNm=${radiusNm}`);
  expect(message).toContain(`radiusNm must be between 5 and 30, received ${radiusNm}`);
});

it('requires a session', async () => {
  const { testServer } = await openMirror();
  expect((await testServer.server.inject(SFO_PATH)).statusCode).toBe(401);
});

import { buildFeature } from '@drone-pilot/domain/geometry/geojson-features';
import { buildCircle } from '@drone-pilot/domain/geometry/geometry';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { airspaceDataSets } from '../../database/schema/airspace';
import { publishImport } from '../airspace/import-layer';
import { normalizeLayer } from '../airspace/normalization/normalize-layer';

const VALLEY = { lat: 37.74, lon: -119.59 };

const testServer = await createTestServer();
const user = await signInTestUser(testServer);
afterAll(testServer.close);
beforeEach(async () => {
  await testServer.database.delete(airspaceDataSets);
});

function buildPark(name: string, center = VALLEY, radiusNm = 10) {
  return buildFeature(buildCircle(center, radiusNm), { UNIT_NAME: name });
}

function buildStadium(name: string, coordinates: number[]) {
  return buildFeature({ type: 'Point', coordinates }, { NAME: name });
}

async function publishLayer(layer, features: object[]) {
  const content = await normalizeLayer(layer, features);
  await publishImport(testServer.database, { layer, content, readTime: new Date() });
}

async function searchPlaces(text: string) {
  const response = await user.sendRequest('GET', `/places/search?text=${encodeURIComponent(text)}`);
  return response.json().places;
}

it.each(['yosemite', 'Yosemite National Park', 'yosemite national monument', 'yosemite, ca'])(
  'finds a park by "%s", with a kind that installed apps accept',
  async (text) => {
    await publishLayer('national-parks', [buildPark('Yosemite')]);
    expect((await searchPlaces(text))[0]).toMatchObject({
      name: 'Yosemite',
      kind: 'coordinates',
      landmarkType: 'park',
    });
  },
);

it('lists a park of several parts once, at its largest part', async () => {
  const annex = buildPark('Zzz Reef', { lat: 36, lon: -118 }, 1);
  await publishLayer('national-parks', [annex, buildPark('Zzz Reef')]);
  expect(await searchPlaces('zzz reef')).toMatchObject([
    { position: { lat: expect.closeTo(VALLEY.lat, 1) } },
  ]);
});

it('tells two stadiums of one name apart by their towns', async () => {
  await publishLayer('stadiums', [
    buildStadium('Memorial Stadium', [-96.7056, 40.8206]),
    buildStadium('Memorial Stadium', [-82.8432, 34.6787]),
  ]);
  expect(await searchPlaces('memorial stadium')).toMatchObject([
    { detail: 'Stadium near Lincoln, NE' },
    { detail: 'Stadium near Clemson, SC' },
  ]);
});

it('finds the names of a new version of a layer', async () => {
  await publishLayer('national-parks', [buildPark('Zzz Reef')]);
  await searchPlaces('zzz');

  await publishLayer('national-parks', [buildPark('Zzz Dunes')]);

  expect(await searchPlaces('zzz')).toMatchObject([{ name: 'Zzz Dunes' }]);
});

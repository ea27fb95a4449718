import {
  buildArea,
  buildGridRecord,
  buildSquare,
  buildTfrRecord,
  TEST_SITE,
} from '@drone-pilot/test/support/builders/airspace-builders';
import { openStoreWithRecords } from '@drone-pilot/test/support/airspace-device';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { listTextOnlyTfrs, lookUpAirspace } from './airspace-queries';

const CURRENT_TIME = new Date(TEST_TIMESTAMP);
const PAST = '2027-01-01T00:00:00.000Z';

it('returns the grid cell at a position', async () => {
  const { matches } = await lookUpAirspace(
    await openStoreWithRecords([buildGridRecord(150)]),
    TEST_SITE,
  );
  expect(matches).toMatchObject([{ cell: { ceilingFt: 150, airportId: 'TST', hasLaanc: true } }]);
});

it('tells a layer with no match from one that is not loaded', async () => {
  const lookup = await lookUpAirspace(await openStoreWithRecords([buildArea()]), {
    lat: 30,
    lon: -90,
  });
  expect(lookup).toMatchObject({
    matches: [],
    layers: { 'special-use': { dataDate: '2027-01-01' }, tfr: null },
  });
});

it('finds an area within radiusNm that lies in the adjacent tile', async () => {
  const store = await openStoreWithRecords([
    buildArea({ geometry: buildSquare({ lat: 41.005, lon: -100.5 }, 0.1) }),
  ]);
  const { matches } = await lookUpAirspace(store, { lat: 40.995, lon: -100.5 }, 1);
  expect(matches).toHaveLength(1);
});

it('lists the text-only TFRs with the unparsed ones first', async () => {
  const store = await openStoreWithRecords([
    buildTfrRecord({ id: 'outlined' }),
    buildTfrRecord({ id: 'no geometry', areas: [] }),
    buildTfrRecord({ id: 'expired', areas: [], endsAt: PAST }),
    buildTfrRecord({ id: 'unparsed', isParsed: false }),
  ]);
  const tfrs = await listTextOnlyTfrs(store, CURRENT_TIME);
  expect(tfrs.map((tfr) => tfr.id)).toEqual(['unparsed', 'no geometry']);
});

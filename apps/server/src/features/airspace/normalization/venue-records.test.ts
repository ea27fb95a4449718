import { findMatches } from '@drone-pilot/domain/airspace/matches/airspace-match';
import { buildSourceFeature } from '@drone-pilot/test/support/builders/airspace-builders';
import { expect, it } from 'vitest';
import { normalizeLayer } from './normalize-layer';

const IOWA_CITY = [-91.5511, 41.6587];
const HONOLULU = [-157.817, 21.294];

function normalizeEvent(coordinates, GAME_DATE = '2026-10-31 04:00 UTC') {
  const properties = { VENUE: 'Listed field', GAME_DATE, END_DATE: '2026-10-31 09:00 UTC' };
  return normalizeLayer('stadium-events', [
    buildSourceFeature(properties, { type: 'Point', coordinates }),
  ]);
}

it('converts a kickoff at local midnight to a day without an announced time', async () => {
  const { records } = await normalizeEvent(IOWA_CITY);
  expect(records[0].events).toMatchObject([
    {
      startsAt: '2026-10-31T05:00:00.000Z',
      endsAt: '2026-11-01T05:00:00.000Z',
      isTimeAnnounced: false,
    },
  ]);
});

it.each(['2026-10-31 04:00 UTC', Date.UTC(2026, 9, 31, 4)])(
  'keeps an evening kickoff in Hawaii at %s',
  async (gameDate) => {
    const { records } = await normalizeEvent(HONOLULU, gameDate);
    expect(records[0].events).toMatchObject([
      { startsAt: '2026-10-31T04:00:00.000Z', isTimeAnnounced: true },
    ]);
  },
);

it('replaces only its own stadium in a lookup', async () => {
  const [lon, lat] = IOWA_CITY;
  const venues = await normalizeEvent(IOWA_CITY);
  const stadiums = await normalizeLayer('stadiums', [
    buildSourceFeature({ NAME: 'Next door' }, { type: 'Point', coordinates: [lon, lat + 0.0025] }),
    buildSourceFeature({ NAME: 'Former name' }, { type: 'Point', coordinates: IOWA_CITY }),
  ]);

  const matches = findMatches([...venues.records, ...stadiums.records], { lat, lon }, 0);

  expect(matches.map(({ area }) => area.name)).toEqual(['Listed field', 'Next door']);
});

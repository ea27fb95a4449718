import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { buildDrone } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { createFleetMatcher } from './fleet-matcher';

const FLEET = [
  buildDrone({ nickname: 'Alpha', model: 'Mavic 3', registration: 'FA3TEST001', serial: 'SN001' }),
  buildDrone({ nickname: 'Bravo', model: 'Mavic 3', registration: 'FA3TEST002' }),
  buildDrone({
    nickname: 'Wing',
    model: 'eBee X',
    type: 'fixedWing',
    registration: 'FA3TEST003',
    serial: 'SN003',
  }),
].map((drone, index) => ({ ...drone, id: `00000000-0000-4000-8000-00000000000${index}` }));

it.each([
  [{ droneSerial: 'sn001', droneModel: 'M3' }, 'Alpha'],
  [{ registration: 'fa3test002' }, 'Bravo'],
  [{ registration: 'FA3TEST002', droneModel: 'DJI Mavic 3' }, 'Bravo'],
  [{ droneName: 'Bravo', droneModel: 'Mavic 3' }, 'Bravo'],
  [{ droneModel: 'EBEE X' }, 'Wing'],
])('matches %j to %s', (cells, expectedNickname) => {
  expect(createFleetMatcher(FLEET)(cells).nickname).toBe(expectedNickname);
});

it.each([
  ['a model that two drones share', { droneModel: 'Mavic 3' }],
  ['a different serial', { droneModel: 'eBee X', droneSerial: 'SN999' }],
  ['a different registration', { droneModel: 'eBee X', registration: 'FA3TEST999' }],
  [
    'the same registration on a different model',
    { droneModel: 'Spark', registration: 'FA3TEST001' },
  ],
  ['no aircraft cells', {}],
])('matches no drone for %s', (_situation, cells) => {
  expect(createFleetMatcher(FLEET)(cells)).toBeNull();
});

it('fills an entry with the details of the matched drone', async () => {
  const { entries } = await parseCsvLines(['Date,Minutes,Drone', '2026-03-07,25,Wing'], {
    fleet: FLEET,
  });

  expect(entries).toMatchObject([
    {
      droneId: FLEET[2].id,
      droneModel: 'eBee X',
      droneType: 'fixedWing',
      registration: 'FA3TEST003',
    },
  ]);
});

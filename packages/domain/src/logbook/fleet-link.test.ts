import { buildDrone, buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { describe, expect, it } from 'vitest';
import { contradictsDrone, EMPTY_DRONE_DETAILS, getAircraftPrefill } from './fleet-link';

const DRONE = { ...buildDrone({ model: 'Mavic 3', registration: 'FA3NEW' }), id: 'drone-1' };

describe('getAircraftPrefill', () => {
  const entry = buildLog({ droneId: DRONE.id, registration: 'FA3OLD' });

  it('takes the current details of a drone in service', () => {
    expect(getAircraftPrefill(entry, [DRONE])).toMatchObject({
      droneId: DRONE.id,
      registration: 'FA3NEW',
    });
  });

  it('takes nothing from a retired drone', () => {
    expect(getAircraftPrefill(entry, [{ ...DRONE, retired: true }])).toEqual(EMPTY_DRONE_DETAILS);
  });

  it('drops only the link to a deleted drone', () => {
    expect(getAircraftPrefill(entry, [])).toMatchObject({ droneId: null, registration: 'FA3OLD' });
  });
});

describe('contradictsDrone', () => {
  it.each([
    [{ droneModel: 'Mini 4' }, true],
    [{ registration: 'FA3OTHER' }, true],
    [{ droneType: 'fixedWing' }, true],
    [{ droneModel: 'mavic 3 ' }, false],
  ])('for %j is %s', (update, expectedResult) => {
    expect(contradictsDrone(update, DRONE)).toBe(expectedResult);
  });

  it('is false for a registration that the drone lacks', () => {
    expect(contradictsDrone({ registration: 'FA3' }, { ...DRONE, registration: '' })).toBe(false);
  });
});

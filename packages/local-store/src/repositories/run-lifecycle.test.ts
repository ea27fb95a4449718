import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import { listItems } from '@drone-pilot/domain/checklists/run-progress';
import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { buildDefect } from '@drone-pilot/test/support/builders/maintenance-builders';
import {
  buildAnsweredRun,
  buildDrone,
  buildProfile,
} from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { describe, expect, it } from 'vitest';
import { findRecord, saveRecord } from '../records/record-repository';
import { saveRunCompletion, startRun } from './run-lifecycle';

async function openPilotStore(profile = buildProfile()) {
  const store = await openTestStore();
  await saveRecord(store, 'profile', PROFILE_ID, profile);
  return store;
}

describe.each(DRONE_TYPES)("a recreational pilot's %s run", (aircraft) => {
  async function listRunItems() {
    const store = await openPilotStore(buildProfile({ pilotCategory: 'recreational' }));
    return listItems(await findRecord(store, 'run', await startRun(store, { aircraft })));
  }

  it('does not cite Part 107', async () => {
    expect(JSON.stringify(await listRunItems())).not.toContain('107.');
  });

  it('has the items of the built-in template', async () => {
    const expectedKeys = listItems(getBuiltInTemplate(aircraft)).map(({ key }) => key);
    expect((await listRunItems()).map(({ key }) => key)).toEqual(expectedKeys);
  });
});

describe('saveRunCompletion', () => {
  const UNKNOWN_SITE = {
    briefing: null,
    areaPosition: null,
    metarSnapshot: null,
    defaultSiteName: '',
  };

  async function completeStoredRun(store, fields) {
    const [runId] = await addRecords(store, 'run', [{ ...buildAnsweredRun(), ...fields }]);
    await saveRunCompletion(store, runId, UNKNOWN_SITE);
    return findRecord(store, 'run', runId);
  }

  it('records a registration that was added after the start', async () => {
    const store = await openPilotStore();
    const [droneId] = await addRecords(store, 'drone', [
      buildDrone({ registration: 'FA3ADDED01' }),
    ]);
    expect((await completeStoredRun(store, { droneId })).registration).toBe('FA3ADDED01');
  });

  it('records that the drone is grounded', async () => {
    const store = await openPilotStore();
    const [droneId] = await addRecords(store, 'drone', [buildDrone()]);
    await addRecords(store, 'defect', [buildDefect({ droneId })]);
    expect((await completeStoredRun(store, { droneId })).aircraftAlerts).toMatchObject([
      { level: 'grounded', text: 'Cracked arm' },
    ]);
  });

  it('records a certificate number that changed after the start', async () => {
    const store = await openPilotStore(buildProfile({ certificateNumber: '4999999' }));
    expect((await completeStoredRun(store, {})).certificateNumber).toBe('4999999');
  });

  it('keeps the details of a deleted drone', async () => {
    const store = await openPilotStore();
    const aircraft = { droneId: store.generateId(), registration: 'FA3SOLD001' };
    expect(await completeStoredRun(store, aircraft)).toMatchObject(aircraft);
  });

  it('refuses answers that have expired', async () => {
    const store = await openPilotStore();
    store.clock.advanceTime(3 * HOUR_MS);
    await expect(completeStoredRun(store, {})).rejects.toThrow('unansweredItem');
  });
});

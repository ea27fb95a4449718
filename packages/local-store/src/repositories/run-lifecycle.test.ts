import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import { listItems } from '@drone-pilot/domain/checklists/run-progress';
import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { buildProfile } from '@drone-pilot/test/support/builders/record-builders';
import { openTestStore } from '@drone-pilot/test/support/test-store';
import { describe, expect, it } from 'vitest';
import { findRecord, saveRecord } from '../records/record-repository';
import { startRun } from './run-lifecycle';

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

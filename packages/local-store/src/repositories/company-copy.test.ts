import { randomUUID } from 'node:crypto';
import { listItems } from '@drone-pilot/domain/checklists/run-progress';
import { companyCopySchema } from '@drone-pilot/domain/company/company-fleet';
import { ZERO_USAGE } from '@drone-pilot/domain/fleet/drone-statistics';
import { getRunPrefill } from '@drone-pilot/domain/logbook/flight-log-prefill';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { buildDefect } from '@drone-pilot/test/support/builders/maintenance-builders';
import {
  buildAnsweredRun,
  buildChange,
  buildDrone,
  buildProfile,
} from '@drone-pilot/test/support/builders/record-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { beforeEach, describe, expect, it } from 'vitest';
import { findRecord, saveRecord } from '../records/record-repository';
import { COMPANY_COPY_PREFERENCE } from './company-copy';
import { savePreference } from './preference-repository';
import { saveRunCompletion, startRun } from './run-lifecycle';

const ITEM = { aircraftType: 'multirotor', sectionKey: 'crew', text: 'Vests are on' };
const DRONE_ID = randomUUID();
const COPY = companyCopySchema.parse({
  company: { id: randomUUID(), name: 'Ridge Survey' },
  planLapseDate: null,
  receivedAt: TEST_TIMESTAMP,
  checklistItems: [{ ...buildChange(), ...ITEM, createdAt: TEST_TIMESTAMP }],
  aircraft: [
    {
      drone: { ...buildChange(), ...buildDrone(), id: DRONE_ID },
      tasks: [],
      defects: [{ ...buildDefect({ droneId: DRONE_ID }), id: randomUUID() }],
      serviceEntries: [],
      loggedUsage: ZERO_USAGE,
      lastFlightDate: null,
    },
  ],
});

let store;
beforeEach(async () => {
  store = await openTestStore();
  await saveRecord(store, 'profile', PROFILE_ID, buildProfile());
  await savePreference(store, COMPANY_COPY_PREFERENCE, COPY);
});

async function hasCompanyItem(runId) {
  return listItems(await findRecord(store, 'run', runId)).some(({ text }) => text === ITEM.text);
}

describe.each([
  ['a company aircraft', { aircraft: COPY.aircraft[0].drone }, COPY.company.id, true],
  [
    'an own aircraft flown for the company',
    { aircraft: 'multirotor', isForCompany: true },
    COPY.company.id,
    true,
  ],
  [
    'another type flown for the company',
    { aircraft: 'vtol', isForCompany: true },
    COPY.company.id,
    false,
  ],
  ['a personal flight', { aircraft: 'multirotor' }, null, false],
] as const)('the run for %s', (_name, request, expectedCompanyId, expectedHasItem) => {
  it(`has the company item: ${expectedHasItem}`, async () => {
    expect(await hasCompanyItem(await startRun(store, request))).toBe(expectedHasItem);
  });

  it(`tags its log entry: ${expectedCompanyId !== null}`, async () => {
    const run = await findRecord(store, 'run', await startRun(store, request));
    expect(getRunPrefill(run).companyId).toBe(expectedCompanyId);
  });
});

it('keeps the company item in a run after the copy is erased', async () => {
  const runId = await startRun(store, { aircraft: COPY.aircraft[0].drone });
  await savePreference(store, COMPANY_COPY_PREFERENCE, null);
  expect(await hasCompanyItem(runId)).toBe(true);
});

it("keeps a company aircraft's grounding in a completed run after the copy is erased", async () => {
  const [runId] = await addRecords(store, 'run', [{ ...buildAnsweredRun(), droneId: DRONE_ID }]);
  const site = { briefing: null, areaPosition: null, metarSnapshot: null, defaultSiteName: '' };
  await saveRunCompletion(store, runId, site);

  await savePreference(store, COMPANY_COPY_PREFERENCE, null);

  const { aircraftAlerts } = await findRecord(store, 'run', runId);
  expect(aircraftAlerts).toMatchObject([{ level: 'grounded', text: 'Cracked arm' }]);
});

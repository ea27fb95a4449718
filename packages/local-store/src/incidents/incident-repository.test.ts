import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { companyCopySchema } from '@drone-pilot/domain/company/company-fleet';
import { ZERO_USAGE } from '@drone-pilot/domain/fleet/drone-statistics';
import { renderIncidentDocument } from '@drone-pilot/domain/incidents/incident-document';
import { buildBatteryUse } from '@drone-pilot/test/support/builders/battery-builders';
import { buildIncident } from '@drone-pilot/test/support/builders/incident-builders';
import {
  buildDefect,
  buildServiceEntry,
} from '@drone-pilot/test/support/builders/maintenance-builders';
import {
  buildAnsweredRun,
  buildChange,
  buildDrone,
  buildLog,
  buildProfile,
} from '@drone-pilot/test/support/builders/record-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { describe, expect, it } from 'vitest';
import { deleteRecord } from '../records/record-repository';
import { listDeletedAircraft } from '../repositories/aircraft-repository';
import { COMPANY_COPY_PREFERENCE } from '../repositories/company-copy';
import { savePreference } from '../repositories/preference-repository';
import { getIncidentRelations, listIncidents } from './incident-repository';

async function openStoreWithIncident() {
  const store = await openTestStore();
  const [droneId] = await addRecords(store, 'drone', [buildDrone()]);
  const run = buildAnsweredRun({ illness: { note: 'Mild cold' }, propellers: { note: 'New set' } });
  const [checklistRunId] = await addRecords(store, 'run', [
    completeRun(run, store.clock.getCurrentTime()),
  ]);
  const entry = buildLog({ checklistRunId, batteryUses: [buildBatteryUse(1)] });
  const [logId] = await addRecords(store, 'log', [entry]);
  await addRecords(store, 'incident', [
    buildIncident({ droneId, logId, description: '<b>Gutter' }),
  ]);
  return { store, droneId, logId };
}

async function renderDocument(store) {
  const [incident] = await listIncidents(store);
  const relations = await getIncidentRelations(store, incident);
  return renderIncidentDocument({
    ...relations,
    incident,
    profile: buildProfile(),
    currentDate: '2027-01-05',
  });
}

it.each([
  ['the escaped incident', '&#60;b&#62;Gutter'],
  ['the entry', 'Pack 1 (1 flight, 0:30)'],
  ['the checklist record', 'New set'],
])('puts %s in the document', async (_name, expectedText) => {
  const { store } = await openStoreWithIncident();

  expect(await renderDocument(store)).toContain(expectedText);
});

it('withholds IMSAFE answers from the document', async () => {
  const { store } = await openStoreWithIncident();

  expect(await renderDocument(store)).not.toContain('Mild cold');
});

it("puts a deleted drone's history in the document", async () => {
  const { store, droneId } = await openStoreWithIncident();
  await addRecords(store, 'serviceEntry', [buildServiceEntry({ droneId })]);

  await deleteRecord(store, 'drone', droneId);

  expect(await renderDocument(store)).toContain('Replaced the arm');
});

it('says in the document that a deleted entry is absent', async () => {
  const { store, logId } = await openStoreWithIncident();

  await deleteRecord(store, 'log', logId);

  expect(await renderDocument(store)).toContain('None is on record for this incident.');
});

it('lists a deleted drone that has only an incident', async () => {
  const { store, droneId } = await openStoreWithIncident();

  await deleteRecord(store, 'drone', droneId);

  expect(await listDeletedAircraft(store)).toMatchObject([{ droneId }]);
});

describe('an incident of a company aircraft', () => {
  async function openMemberStore() {
    const store = await openTestStore();
    const drone = { ...buildChange(), ...buildDrone() };
    const aircraft = {
      drone,
      tasks: [],
      defects: [{ ...buildDefect({ droneId: drone.id }), id: store.generateId() }],
      serviceEntries: [],
      loggedUsage: ZERO_USAGE,
      lastFlightDate: null,
    };
    const copy = companyCopySchema.parse({
      company: { id: store.generateId(), name: 'Ridge Survey' },
      planLapseDate: null,
      receivedAt: TEST_TIMESTAMP,
      checklistItems: [],
      aircraft: [aircraft],
    });
    await savePreference(store, COMPANY_COPY_PREFERENCE, copy);
    await addRecords(store, 'incident', [buildIncident({ droneId: drone.id })]);
    return store;
  }

  it('does not list the aircraft as deleted', async () => {
    expect(await listDeletedAircraft(await openMemberStore())).toEqual([]);
  });

  it.each([
    ["the company's open defect", 'Cracked arm'],
    ['the limits of the history', 'This is a company aircraft.'],
  ])('has %s in its document', async (_name, expectedText) => {
    expect(await renderDocument(await openMemberStore())).toContain(expectedText);
  });
});

import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { renderIncidentDocument } from '@drone-pilot/domain/incidents/incident-document';
import { buildBatteryUse } from '@drone-pilot/test/support/builders/battery-builders';
import { buildIncident } from '@drone-pilot/test/support/builders/incident-builders';
import { buildServiceEntry } from '@drone-pilot/test/support/builders/maintenance-builders';
import {
  buildAnsweredRun,
  buildDrone,
  buildLog,
  buildProfile,
} from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { expect, it } from 'vitest';
import { deleteRecord } from '../records/record-repository';
import { listDeletedAircraft } from '../repositories/aircraft-repository';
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

import { listIncidents } from '@drone-pilot/local-store/incidents/incident-repository';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { buildIncident } from '../../support/builders/incident-builders';
import { buildDrone } from '../../support/builders/record-builders';
import { launchApp, relaunchApp } from '../launch-app';
import { launchWithEntries, listSavedEntries } from '../logbook/logbook-fixtures';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton, pressControl, saveForm } from '../user-actions';

const INCIDENT_ID = '11111111-1111-4111-8111-111111111111';
const DRONE_ID = '22222222-2222-4222-8222-222222222222';
const INCIDENT_PATH = `/incident?id=${INCIDENT_ID}`;
const REPORTABLE_INCIDENT = buildIncident({ droneId: DRONE_ID, propertyDamageUsd: 900 });

async function launchWithIncident(path) {
  const device = await createSignedInDevice(async ({ store }) => {
    await saveRecord(store, 'drone', DRONE_ID, buildDrone());
    await saveRecord(store, 'incident', INCIDENT_ID, REPORTABLE_INCIDENT);
  });
  launchApp(device, path);
  return device;
}

it('records an incident with the details of its entry', async () => {
  const device = await launchWithEntries([{}]);
  await pressButton(/Test field/);
  await pressButton('Record an incident');
  await fillField('What happened', 'Hit a fence');

  await pressButton('Save');

  await screen.findByRole('button', { name: /Hit a fence/ });
  const [entry] = await listSavedEntries(device);
  expect(await listIncidents(device.store)).toMatchObject([
    { logId: entry.id, date: entry.date, locationName: 'Test field', droneModel: 'Mavic 3' },
  ]);
});

it('says that a report may be required until the damage is answered', async () => {
  await launchWithEntries([], '/incidents');

  await pressButton('Record an incident');

  expect(await screen.findByText(/^FAA report may be required by/)).toBeOnTheScreen();
});

it('says that a report is required as the cost is typed', async () => {
  await launchWithEntries([], '/edit-incident');
  await pressControl('radio', 'I know the cost');

  await fillField('Cost ($)', '501');

  expect(await screen.findByText(/^FAA report required by/)).toBeOnTheScreen();
});

it('keeps a report on Home until it is marked as filed', async () => {
  answerAlertsWith("I've filed it");
  await launchWithIncident('/');
  await pressButton(/FAA report overdue: it was due Mar 17, 2026/);

  await pressButton('Mark as filed');

  await screen.findByText(/^FAA report filed/);
  await pressButton('Close');
  await screen.findByRole('button', { name: 'Start checklist' });
  await waitFor(() => expect(screen.queryByText(/FAA report/)).toBeNull());
});

it("shares an incident that is opened from its aircraft's history", async () => {
  const { services } = await launchWithIncident(`/aircraft?id=${DRONE_ID}`);
  await pressButton(/Clipped a gutter/);

  await pressButton('Share as PDF');

  await waitFor(() =>
    expect(services.documents.sharePdf).toHaveBeenCalledWith(
      'incident-2026-03-07.pdf',
      expect.stringContaining('$900'),
    ),
  );
});

it('warns that the PDF may be incomplete if the sync fails', async () => {
  const alertSpy = answerAlertsWith('Cancel');
  const device = await launchWithIncident(INCIDENT_PATH);
  device.setOnline(false);

  await pressButton('Share as PDF');

  await waitFor(() => expect(alertSpy.mock.lastCall?.[0]).toBe('Flights may be missing'));
});

it('renders no string outside a Text, which React Native rejects', async () => {
  await launchWithIncident(INCIDENT_PATH);

  await screen.findByText('Edit incident');

  const elements = screen.root.findAll(
    ({ type, children }) => type !== 'Text' && children.some((child) => typeof child === 'string'),
  );
  expect(elements.length).toBe(0);
});

it('links to the FAA', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launchWithIncident(INCIDENT_PATH);

  await pressButton('Report at FAADroneZone');

  expect(openUrl).toHaveBeenCalledWith('https://faadronezone-access.faa.gov');
});

it('restores an earlier version', async () => {
  answerAlertsWith('Restore');
  const device = await launchWithIncident(INCIDENT_PATH);
  await pressButton('Edit incident');
  await fillField('Cost ($)', '90');
  await saveForm();
  await pressButton('Edit incident');

  await pressButton(/^Restore the version/);

  await waitFor(async () =>
    expect(await listIncidents(device.store)).toMatchObject([REPORTABLE_INCIDENT]),
  );
});

it('restores a deleted incident', async () => {
  answerAlertsWith('Delete');
  const device = await launchWithIncident('/incidents');
  await pressButton(/Clipped a gutter/);
  await pressButton('Delete incident');
  await screen.findByText('No incidents recorded');
  relaunchApp(device, '/recently-deleted');

  await pressButton(/^Restore Incident/);

  await waitFor(async () =>
    expect(await listIncidents(device.store)).toMatchObject([REPORTABLE_INCIDENT]),
  );
});

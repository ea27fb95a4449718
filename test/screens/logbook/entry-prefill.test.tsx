import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { DAY_MS, getLocalDate } from '@drone-pilot/domain/values/time';
import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAnsweredRun, buildDrone, buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { fillField, pressButton, saveForm } from '../user-actions';
import { launchWithEntries, listSavedEntries } from './logbook-fixtures';

const SITE_DETAILS = { lat: 37.5, lon: -122.25, jobReference: 'JOB-7' };
const QUARRY_ENTRY = { locationName: 'Quarry', notes: 'North face', ...SITE_DETAILS };

describe('Log again', () => {
  async function repeatQuarryEntry() {
    const device = await launchWithEntries([QUARRY_ENTRY], '/');
    await pressButton(/^Log again/);
    return device;
  }

  it('names the copied job and notes beside Save', async () => {
    await repeatQuarryEntry();

    expect(await screen.findByText('Job: JOB-7 · Notes: North face')).toBeOnTheScreen();
  });

  it('removes the copied coordinates and job when the location changes', async () => {
    const device = await repeatQuarryEntry();

    await fillField('Location', 'Beach');
    await saveForm();

    const [newEntry] = await listSavedEntries(device);
    expect(newEntry).toMatchObject({
      locationName: 'Beach',
      lat: null,
      lon: null,
      jobReference: '',
    });
  });

  it('keeps the details that Undo restored through further typing', async () => {
    const device = await repeatQuarryEntry();
    await fillField('Location', 'Quarry,');

    await pressButton('Undo');
    await fillField('Location', 'Quarry, south pit');
    await saveForm();

    const [newEntry] = await listSavedEntries(device);
    expect(newEntry).toMatchObject({ locationName: 'Quarry, south pit', ...SITE_DETAILS });
  });

  it('does not preselect a retired drone', async () => {
    const device = await createSignedInDevice(async ({ store }) => {
      const [droneId] = await addRecords(store, 'drone', [buildDrone({ retired: true })]);
      await addRecords(store, 'log', [buildLog({ droneId })]);
    });
    launchApp(device);

    await pressButton(/^Log again/);
    await saveForm();

    const [newEntry] = await listSavedEntries(device);
    expect(newEntry).toMatchObject({ droneId: null, droneModel: '' });
  });
});

it('cautions that a renamed entry keeps its coordinates', async () => {
  await launchWithEntries([QUARRY_ENTRY]);
  await pressButton(/^Quarry/);

  await fillField('Location', 'Beach');

  expect(screen.getByText(/^The coordinates are still those of “Quarry”/)).toBeOnTheScreen();
});

it('dates an entry that was abandoned five days ago today', async () => {
  const device = await createSignedInDevice();
  device.clock.advanceTime(-5 * DAY_MS);
  launchApp(device, '/log-entry');
  await fillField('Total flight time', '30');
  await waitFor(async () => expect(await listDraftKeys(device.store)).toHaveLength(1));
  device.clock.advanceTime(5 * DAY_MS);
  relaunchApp(device, '/logbook');

  await pressButton('Log a flight');
  await saveForm();

  expect(await listSavedEntries(device)).toMatchObject([
    { totalMinutes: 30, date: getLocalDate(device.clock.getCurrentTime()) },
  ]);
});

describe('an entry from a checklist', () => {
  async function openRunEntry(earlierEntries = []) {
    let runId;
    const device = await createSignedInDevice(async ({ store }) => {
      const run = completeRun(buildAnsweredRun(), store.clock.getCurrentTime());
      [runId] = await addRecords(store, 'run', [run]);
      await addRecords(store, 'log', earlierEntries);
    });
    launchApp(device, `/log-entry?runId=${runId}`);
  }

  it.each([
    ['Remote PIC time', []],
    ['PIC time', [buildLog({ picMinutes: 30 })]],
  ])('fills %s with the total, as the timer does', async (label, earlierEntries) => {
    await openRunEntry(earlierEntries);

    await fillField('Total flight time', '25');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('25');
  });

  it('clears the filled time when the pilot types the other PIC time', async () => {
    await openRunEntry();
    await fillField('Total flight time', '25');

    await fillField('PIC time', '25');

    expect(screen.getByLabelText('Remote PIC time')).toHaveDisplayValue('');
  });
});

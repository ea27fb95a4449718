import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import {
  deleteRecord,
  findRecord,
  updateRecord,
} from '@drone-pilot/local-store/records/record-repository';
import { saveDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { screen, waitFor } from '@testing-library/react-native';
import { buildDrone, buildLog } from '../../support/builders/record-builders';
import { TEST_TIMESTAMP } from '../../support/test-clock';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton, pressControl, saveForm } from '../user-actions';

const CUSTOM_ITEM = {
  aircraftType: 'multirotor',
  sectionKey: 'visual',
  text: 'Strobe',
  createdAt: TEST_TIMESTAMP,
};
const FORM_PATHS = {
  drone: '/drone',
  log: '/log-entry',
  customItem: '/custom-item',
  profile: '/edit-profile',
};

/** `changeRecord` writes behind the open form, as a sync does. */
async function createRecord(recordType, fields) {
  const device = await createSignedInDevice();
  device.setOnline(false);
  const { store } = device;
  const [id] = fields ? await addRecords(store, recordType, [fields]) : [PROFILE_ID];
  return {
    store,
    id,
    async openForm() {
      launchApp(device, `${FORM_PATHS[recordType]}?id=${id}`);
      await screen.findByRole('button', { name: 'Save' });
    },
    changeRecord: (update) =>
      updateRecord(store, recordType, id, (stored) => ({ ...stored, ...update })),
    readRecord: () => findRecord(store, recordType, id),
  };
}

it.each([
  ['drone', buildDrone(), { registration: 'FA3OTHER01' }, 'Serial number', 'serial'],
  ['log', buildLog(), { totalMinutes: 45 }, 'Location', 'locationName'],
  ['customItem', CUSTOM_ITEM, { sectionKey: 'environment' }, 'What to check', 'text'],
  ['profile', null, { certificateNumber: '4999999' }, 'Display name', 'displayName'],
])(
  'saves only the changed field of a %s',
  async (recordType, fields, remoteUpdate, label, fieldName) => {
    const { openForm, changeRecord, readRecord } = await createRecord(recordType, fields);
    await openForm();
    await changeRecord(remoteUpdate);

    await fillField(label, 'TYPED');
    await saveForm();

    expect(await readRecord()).toMatchObject({ ...remoteUpdate, [fieldName]: 'TYPED' });
  },
);

it('saves only the fields of a resumed draft', async () => {
  const { store, id, openForm, changeRecord, readRecord } = await createRecord(
    'drone',
    buildDrone(),
  );
  await saveDraft(store, `drone:${id}`, { serial: 'DRAFT1' });
  await openForm();
  await changeRecord({ registration: 'FA3OTHER01' });

  await saveForm();

  expect(await readRecord()).toMatchObject({ serial: 'DRAFT1', registration: 'FA3OTHER01' });
});

it('saves all details of a chosen fleet drone, also one that the form already showed', async () => {
  const { store, openForm, changeRecord, readRecord } = await createRecord(
    'log',
    buildLog({ droneModel: 'Mavic 3' }),
  );
  const [droneId] = await addRecords(store, 'drone', [buildDrone({ model: 'Mavic 3' })]);
  await openForm();
  await changeRecord({ droneModel: 'Mini 4' });

  await pressControl('radio', 'Work quad');
  await saveForm();

  expect(await readRecord()).toMatchObject({ droneId, droneModel: 'Mavic 3' });
});

it('restores the earlier version that the form still shows', async () => {
  answerAlertsWith('Restore');
  const { openForm, changeRecord, readRecord } = await createRecord(
    'log',
    buildLog({ totalMinutes: 90 }),
  );
  await changeRecord({ totalMinutes: 30 });
  await openForm();
  await screen.findByRole('button', { name: /^Restore the version/ });
  await changeRecord({ locationName: 'Quarry' });

  await pressButton(/^Restore the version/);

  await waitFor(async () =>
    expect(await readRecord()).toMatchObject({ totalMinutes: 90, locationName: 'Test field' }),
  );
});

describe('a merge with picMinutes greater than totalMinutes', () => {
  let record;
  beforeEach(async () => {
    record = await createRecord('log', buildLog({ totalMinutes: 60 }));
    await record.openForm();
    await record.changeRecord({ totalMinutes: 20 });
    await fillField('PIC time', '50');
    await pressButton('Save');
    await screen.findByText(/^Not saved. PIC time can't be more/);
  });

  it('shows the stored total', () => {
    expect(screen.getByLabelText('Total flight time')).toHaveDisplayValue('20');
  });

  it('saves after the pilot types the original total again', async () => {
    await fillField('Total flight time', '60');
    await saveForm();
    expect(await record.readRecord()).toMatchObject({ totalMinutes: 60, picMinutes: 50 });
  });
});

describe('a record that was deleted while its form was open', () => {
  let record;
  beforeEach(async () => {
    record = await createRecord('drone', buildDrone());
    await record.openForm();
    await deleteRecord(record.store, 'drone', record.id);
  });

  it('stays deleted after a save without a change', async () => {
    await saveForm();
    expect(await record.readRecord()).toBeNull();
  });

  it('is recreated by an edit', async () => {
    await fillField('Serial number', 'TYPED');
    await saveForm();
    expect(await record.readRecord()).toMatchObject(buildDrone({ serial: 'TYPED' }));
  });
});

it('warns if the draft cannot be stored', async () => {
  const device = await createSignedInDevice();
  launchApp(device, '/log-entry');
  const connection = device.databases.get(`${device.userId}.db`);
  const { executeStatement } = connection;
  connection.executeStatement = async (sql, parameters) => {
    if (/^insert .*"drafts"/.test(sql)) throw new Error('database or disk is full');
    return executeStatement(sql, parameters);
  };

  await fillField('Location', 'Quarry');

  expect(await screen.findByText(/^Couldn't keep a draft/)).toBeOnTheScreen();
});

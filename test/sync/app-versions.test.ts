import { updateAnswer } from '@drone-pilot/domain/checklists/run-transitions';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { listEarlierVersions } from '@drone-pilot/local-store/records/earlier-version-repository';
import {
  deleteRecord,
  findRecord,
  saveRecord,
  updateRecord,
} from '@drone-pilot/local-store/records/record-repository';
import { describe, expect, onTestFinished } from 'vitest';
import { buildAnsweredRun, buildChange, buildLog } from '../support/builders/record-builders';
import { TEST_TIMESTAMP } from '../support/test-clock';
import { createOlderTransport, upgradeStore } from './older-app';
import { backUpUser } from './server-backup';
import { createSyncFixture, findEntry, RECORD_ID, saveEntry, syncDevices } from './sync-fixture';

const { it, testServer } = await createSyncFixture();

function syncAsOlderApp(device) {
  return device.runSync(createOlderTransport(device.transport));
}

function editEntry({ store, clock }, update) {
  clock.advanceTime(MINUTE_MS);
  return updateRecord(store, 'log', RECORD_ID, (entry) => ({ ...entry, ...update }));
}

function syncWithFailingPush(device) {
  const pushChanges = () => Promise.reject(new Error('no response'));
  return device.runSync({ pushChanges }).catch(() => undefined);
}

async function pullFields(user) {
  return (await user.pullChanges()).json().changes[0].fields;
}

describe('a new record type', () => {
  const fields = {
    aircraftType: 'vtol',
    sectionKey: 'visual',
    text: 'Tilt',
    createdAt: TEST_TIMESTAMP,
  };
  const change = buildChange({ recordType: 'customItem', fields });

  it.for([fields, null])(
    'is left out of an older pull with fields %j',
    async (fields, { user }) => {
      await user.pushChanges([{ ...change, fields }]);
      const page = (await user.pullChanges({ recordTypes: ['log'] })).json();
      expect(page).toMatchObject({ changes: [], cursor: 1 });
    },
  );

  it('arrives after the upgrade', async ({ user, tablet }) => {
    await user.pushChanges([change]);
    await syncAsOlderApp(tablet);
    await upgradeStore(tablet.store);

    await tablet.runSync();

    expect(await findRecord(tablet.store, 'customItem', change.id)).toMatchObject(fields);
  });
});

describe('a new field', () => {
  /** The phone has the current app, and the tablet the older one. */
  async function syncNewField(phone, tablet) {
    await saveEntry(phone, { jobReference: 'J-7' });
    await phone.runSync();
    await syncAsOlderApp(tablet);
  }

  it('survives an edit that was pending during the upgrade', async ({ phone, tablet }) => {
    await syncNewField(phone, tablet);
    await editEntry(tablet, { notes: 'edited' });
    await upgradeStore(tablet.store);

    await syncDevices(tablet, phone);

    expect(await findEntry(phone)).toMatchObject({ notes: 'edited', jobReference: 'J-7' });
  });

  it('survives an edit between the upgrade and its first pull', async ({ phone, tablet }) => {
    await syncNewField(phone, tablet);
    await upgradeStore(tablet.store);
    await editEntry(tablet, { notes: 'edited' });

    await syncDevices(tablet, phone);

    expect(await findEntry(phone)).toMatchObject({ notes: 'edited', jobReference: 'J-7' });
  });

  it('reaches an upgraded device that pulls before it can push', async ({ phone, tablet }) => {
    await syncNewField(phone, tablet);
    await editEntry(tablet, { notes: 'edited' });
    await upgradeStore(tablet.store);

    await syncWithFailingPush(tablet);

    expect(await findEntry(tablet)).toMatchObject({ notes: 'edited', jobReference: 'J-7' });
  });

  it('can be cleared after an older edit', async ({ user, phone, tablet }) => {
    await syncNewField(phone, tablet);
    await editEntry(tablet, { notes: 'edited' });
    await syncAsOlderApp(tablet);
    await phone.runSync();
    await editEntry(phone, { jobReference: '' });

    await phone.runSync();

    expect(await pullFields(user)).toMatchObject({ jobReference: '' });
  });

  it('survives a restore after which the older app pushes first', async ({
    user,
    phone,
    tablet,
  }) => {
    const backup = await backUpUser(testServer.database, user.userId);
    await syncNewField(phone, tablet);
    await backup.restoreServer();
    await syncAsOlderApp(tablet);

    await phone.runSync();

    expect(await pullFields(user)).toMatchObject({ jobReference: 'J-7' });
  });

  it('survives a restore after which an older edit arrives first', async ({
    user,
    phone,
    tablet,
  }) => {
    const backup = await backUpUser(testServer.database, user.userId);
    await syncNewField(phone, tablet);
    await backup.restoreServer();
    await editEntry(tablet, { notes: 'edited' });
    await syncAsOlderApp(tablet);

    await phone.runSync();

    expect(await findEntry(phone)).toMatchObject({ notes: 'edited', jobReference: 'J-7' });
  });

  /** Leaves the server with an earlier version that the older app wrote. */
  async function syncTwoOlderEdits(tablet) {
    for (const notes of ['first', 'second']) {
      await editEntry(tablet, { notes });
      await syncAsOlderApp(tablet);
    }
  }

  // Version 1 sends this push after a restore.
  it('survives the push of a pulled earlier version without inheritedFields', async ({
    user,
    phone,
    tablet,
  }) => {
    await syncNewField(phone, tablet);
    await updateRecord(phone.store, 'log', RECORD_ID, (entry) => ({
      ...entry,
      jobReference: 'J-8',
    }));
    await syncTwoOlderEdits(tablet);
    await phone.runSync();
    const { updatedAt, changeId, fields } = (await user.pullChanges())
      .json()
      .logVersions.find((version) => version.fields.notes === 'first');

    await user.pushChanges([buildChange({ id: RECORD_ID, updatedAt, changeId, fields })]);

    expect(await pullFields(user)).toMatchObject({ notes: 'second', jobReference: 'J-8' });
  });

  it('has its inherited value in an earlier version of the older app', async ({
    phone,
    tablet,
  }) => {
    await syncNewField(phone, tablet);
    await syncTwoOlderEdits(tablet);

    await phone.runSync();

    const [newestVersion] = await listEarlierVersions(phone.store, 'log', RECORD_ID);
    expect(newestVersion.fields).toMatchObject({ notes: 'first', jobReference: 'J-7' });
  });

  it('survives a deletion that the older app undoes', async ({ user, phone, tablet }) => {
    await syncNewField(phone, tablet);
    await deleteRecord(tablet.store, 'log', RECORD_ID);
    await syncAsOlderApp(tablet);
    await saveEntry(tablet);

    await syncAsOlderApp(tablet);

    expect(await pullFields(user)).toMatchObject({ jobReference: 'J-7' });
  });

  it('survives an edit that an older server process stores', async ({ user, phone }) => {
    const pool = testServer.database.$client;
    await pool.query('alter table logs add column added_value text');
    onTestFinished(() => pool.query('alter table logs drop column added_value'));
    await saveEntry(phone);
    await phone.runSync();
    await pool.query(`update logs set added_value = 'kept'`);
    await editEntry(phone, { notes: 'edited' });

    await phone.runSync();

    const { rows } = await pool.query('select notes, added_value from logs where user_id = $1', [
      user.userId,
    ]);
    expect(rows).toEqual([{ notes: 'edited', added_value: 'kept' }]);
  });
});

describe('a value from a newer app', () => {
  const newerEntry = buildLog({ operationType: 'part108' });

  async function pullNewerRecord(user, device, recordType, fields) {
    const changes = [buildChange({ recordType, id: RECORD_ID, fields })];
    const page = { ...(await user.pullChanges()).json(), changes };
    await device.runSync({ pullChanges: async () => page });
  }

  async function capturePushedFields(device) {
    let pushedFields;
    await device.runSync({
      pushChanges(request) {
        pushedFields ??= request.changes[0].fields;
        return device.transport.pushChanges(request);
      },
    });
    return pushedFields;
  }

  it('reads as a neutral enum value', async ({ user, phone }) => {
    await pullNewerRecord(user, phone, 'log', newerEntry);
    expect(await findEntry(phone)).toMatchObject({ operationType: 'other' });
  });

  it('is pushed back with an edit of another field', async ({ user, phone }) => {
    await pullNewerRecord(user, phone, 'log', newerEntry);
    await editEntry(phone, { notes: 'edited' });
    expect(await capturePushedFields(phone)).toEqual({ ...newerEntry, notes: 'edited' });
  });

  it('is replaced by an edit of its own field', async ({ user, phone }) => {
    await pullNewerRecord(user, phone, 'log', newerEntry);
    await editEntry(phone, { operationType: 'training' });
    expect(await capturePushedFields(phone)).toMatchObject({ operationType: 'training' });
  });

  it('is pushed back when its deleted entry is restored', async ({ user, phone }) => {
    await pullNewerRecord(user, phone, 'log', newerEntry);
    const entry = await findEntry(phone);
    await deleteRecord(phone.store, 'log', RECORD_ID);

    await saveRecord(phone.store, 'log', RECORD_ID, entry);

    expect(await capturePushedFields(phone)).toEqual(newerEntry);
  });

  it('is readable in an earlier version', async ({ user, phone }) => {
    await pullNewerRecord(user, phone, 'log', newerEntry);
    await editEntry(phone, { notes: 'edited' });
    expect(await listEarlierVersions(phone.store, 'log', RECORD_ID)).toMatchObject([
      { fields: { operationType: 'other' } },
    ]);
  });

  it('is kept inside an edited checklist answer', async ({ user, phone }) => {
    const answer = { result: 'deferred', photoId: 'P-1' };
    await pullNewerRecord(user, phone, 'run', buildAnsweredRun({ airframe: answer }));

    await updateRecord(phone.store, 'run', RECORD_ID, (run) =>
      updateAnswer(run, 'airframe', { note: 'edited' }),
    );

    const { answers } = await capturePushedFields(phone);
    expect(answers.airframe).toMatchObject({ ...answer, note: 'edited' });
  });
});

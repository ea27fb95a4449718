import { MAX_ANSWER_NOTE_LENGTH } from '@drone-pilot/domain/checklists/checklist-run';
import {
  ACCOUNT_FULL_MESSAGE,
  MAX_ACCOUNT_BYTES,
  MAX_PAGE_BYTES,
  RECORD_TOO_LARGE_MESSAGE,
} from '@drone-pilot/domain/sync/size-limits';
import { MAX_NOTES_LENGTH } from '@drone-pilot/domain/values/text';
import { getLogbookTotals } from '@drone-pilot/local-store/repositories/log-repository';
import { fromKeys, times } from 'remeda';
import { describe, expect } from 'vitest';
import { buildChange, buildLog, buildRun } from '../support/builders/record-builders';
import { createSyncFixture } from './sync-fixture';

const { it, testServer } = await createSyncFixture();
const LATER_TIMESTAMP = '2027-01-05T19:00:00.000Z';

async function pushAndGetResult(user, change) {
  return (await user.pushChanges([change])).json().results[0];
}

describe('a pull of long notes', () => {
  const fields = buildLog({ notes: 'x'.repeat(MAX_NOTES_LENGTH), totalMinutes: 1 });
  const changes = times(250, () => buildChange({ fields }));

  it('has pages near MAX_PAGE_BYTES', async ({ user }) => {
    await user.pushChanges(changes);
    expect((await user.pullChanges()).body.length / MAX_PAGE_BYTES).toBeCloseTo(1, 1);
  });

  it('counts earlier versions toward the size of a page', async ({ user }) => {
    await user.pushChanges(changes);
    await user.pushChanges(
      changes.map(({ id }) => buildChange({ id, updatedAt: LATER_TIMESTAMP })),
    );
    expect((await user.pullChanges()).body.length / MAX_PAGE_BYTES).toBeCloseTo(1, 1);
  });

  it('delivers every entry', async ({ user, phone }) => {
    await user.pushChanges(changes);
    await phone.runSync();
    expect(await getLogbookTotals(phone.store, {})).toMatchObject({ flightMinutes: 250 });
  });
});

it.for([
  [200, { status: 'applied' }],
  [300, { status: 'rejected', reason: RECORD_TOO_LARGE_MESSAGE }],
])('answers a run with %i full notes with %j', async ([noteCount, expectedResult], { user }) => {
  const answer = { result: null, note: 'x'.repeat(MAX_ANSWER_NOTE_LENGTH), answeredAt: null };
  const answers = fromKeys(
    times(noteCount, (index) => `item-${index}`),
    () => answer,
  );
  const change = buildChange({ recordType: 'run', fields: buildRun({ answers }) });

  expect(await pushAndGetResult(user, change)).toEqual(expectedResult);
});

describe('a full account', () => {
  async function fillAccount(user) {
    const pool = testServer.database.$client;
    const changes = times(2, () => buildChange());
    await user.pushChanges(changes);
    await pool.query('update logs set byte_count = $2 where user_id = $1', [
      user.userId,
      MAX_ACCOUNT_BYTES / 2,
    ]);
    await pool.query('update users set sync_byte_count = $2 where id = $1', [
      user.userId,
      MAX_ACCOUNT_BYTES,
    ]);
    return changes;
  }

  it('rejects a new record', async ({ user }) => {
    await fillAccount(user);
    expect(await pushAndGetResult(user, buildChange())).toEqual({
      status: 'rejected',
      reason: ACCOUNT_FULL_MESSAGE,
    });
  });

  it('accepts a new record after a deletion', async ({ user }) => {
    const [{ id }] = await fillAccount(user);
    await user.pushChanges([buildChange({ id, updatedAt: LATER_TIMESTAMP, fields: null })]);
    expect(await pushAndGetResult(user, buildChange())).toEqual({ status: 'applied' });
  });
});

import { SYNC_PROTOCOL_VERSION } from '@drone-pilot/domain/sync/sync-protocol';
import { omit } from 'remeda';
import { expect } from 'vitest';
import { buildChange, buildLog } from '../support/builders/record-builders';
import { createSyncFixture, findEntry, RECORD_ID } from './sync-fixture';

const { it } = await createSyncFixture();
const olderFields = omit(buildLog({ notes: 'from an older app' }), ['jobReference']);

it('keeps the stored value of an omitted field', async ({ user, phone }) => {
  await user.pushChanges([
    buildChange({ id: RECORD_ID, fields: buildLog({ jobReference: 'J-7' }) }),
  ]);
  const updatedAt = '2027-01-06T00:00:00.000Z';
  await user.pushChanges([buildChange({ id: RECORD_ID, updatedAt, fields: olderFields })]);

  await phone.runSync();

  expect(await findEntry(phone)).toMatchObject({ notes: 'from an older app', jobReference: 'J-7' });
});

it('gives an omitted field of a new record its default', async ({ user }) => {
  await user.pushChanges([buildChange({ fields: olderFields })]);
  expect((await user.pullChanges()).json().changes[0].fields.jobReference).toBe('');
});

it('stores a pulled record that has an unknown field', async ({ user, phone }) => {
  const change = buildChange({ id: RECORD_ID, fields: { ...buildLog(), batteryCount: 2 } });
  const page = { ...(await user.pullChanges()).json(), changes: [change] };

  await phone.runSync({ pullChanges: async () => page });

  expect(await findEntry(phone)).toMatchObject(buildLog());
});

it.for([undefined, 0, SYNC_PROTOCOL_VERSION + 1])(
  'answers 400 for protocolVersion %s',
  async (protocolVersion, { user }) => {
    expect((await user.pullChanges({ protocolVersion })).statusCode).toBe(400);
  },
);

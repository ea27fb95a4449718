import { DAY_MS } from '@drone-pilot/domain/values/time';
import { expect } from 'vitest';
import { buildChange } from '../support/builders/record-builders';
import { createSyncFixture, findEntry, RECORD_ID, saveEntry, syncDevices } from './sync-fixture';

const { it } = await createSyncFixture();

it('applies an edit from a device whose clock is days behind', async ({ phone, tablet }) => {
  await saveEntry(phone);
  await syncDevices(phone, tablet);
  tablet.clock.advanceTime(-3 * DAY_MS);
  await saveEntry(tablet, { notes: 'edited' });

  await syncDevices(tablet, phone);

  expect(await findEntry(phone)).toMatchObject({ notes: 'edited' });
});

const lesserChange = buildChange({
  id: RECORD_ID,
  changeId: '11111111-0000-4000-8000-000000000000',
});
const greaterChange = buildChange({
  id: RECORD_ID,
  changeId: 'aaaaaaaa-0000-4000-8000-000000000000',
});

it.for([
  { order: 'first', changes: [greaterChange, lesserChange] },
  { order: 'last', changes: [lesserChange, greaterChange] },
])(
  'breaks a tie for the greater changeId when it arrives $order',
  async ({ changes }, { user }) => {
    for (const change of changes) await user.pushChanges([change]);
    expect((await user.pullChanges()).json().changes).toEqual([greaterChange]);
  },
);

it('does not clamp an updatedAt in the future', async ({ user }) => {
  const change = buildChange({ updatedAt: '2031-01-01T00:00:00.000Z' });
  await user.pushChanges([change]);
  expect((await user.pullChanges()).json().changes).toEqual([change]);
});

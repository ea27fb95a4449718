import { randomUUID } from 'node:crypto';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { findRecord, saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildProfile } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { createTestDevice } from '../test-device';
import { pressButton } from '../user-actions';
import { runSignedIn } from './account-fixtures';

/** Opens Profile setup, goes offline, runs `beforeSave`, saves, and returns the server's profile. */
async function completeSetupOffline(beforeSave?: (accountName: string) => Promise<unknown>) {
  const [device, accountName] = [createTestDevice(), randomUUID()];
  const store = await runSignedIn(device, accountName, async (session) => session.store);
  device.setOnline(false);
  launchApp(device);
  await screen.findByLabelText('Display name');
  await beforeSave?.(accountName);
  device.clock.advanceTime(2 * MINUTE_MS);
  await pressButton('Save');
  await screen.findByLabelText('Home tab');

  act(() => device.setOnline(true));
  await waitFor(async () =>
    expect(await findRecord(store, 'profile', PROFILE_ID)).toMatchObject({ syncStatus: 'synced' }),
  );
  return runSignedIn(createTestDevice(), accountName, (session) =>
    findRecord(session.store, 'profile', PROFILE_ID),
  );
}

it('syncs a profile that was set up offline', async () => {
  expect(await completeSetupOffline()).toMatchObject({ pilotCategory: 'part107' });
});

it('keeps the profile that another device created meanwhile', async () => {
  const expectedProfile = buildProfile({ trainingDate: '2026-01-15' });

  const profile = await completeSetupOffline((accountName) =>
    runSignedIn(createTestDevice(), accountName, async ({ store, syncScheduler }) => {
      await saveRecord(store, 'profile', PROFILE_ID, expectedProfile);
      await syncScheduler.requestSync();
    }),
  );

  expect(profile).toMatchObject(expectedProfile);
});

import { randomUUID } from 'node:crypto';
import { createFakeIdToken } from '@drone-pilot/dev-server/fakes/fake-google';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { createSessionController } from '@drone-pilot/mobile/src/session/session-controller';
import type { UserSession } from '@drone-pilot/mobile/src/session/user-session';
import { buildProfile } from '../support/builders/record-builders';
import { createTestDevice } from './test-device';

/**
 * Returns a device that is signed in to a new account with a profile, with the app not running.
 * `prepareAccount` can add records or call the API. Its writes are synced before this returns.
 */
export async function createSignedInDevice(
  prepareAccount?: (session: UserSession) => Promise<unknown>,
  device = createTestDevice(),
) {
  const accountName = `Pilot ${randomUUID()}`;
  const controller = createSessionController(device.services);
  await controller.signIn(createFakeIdToken(accountName));

  const session = controller.getState().session!;
  await saveRecord(session.store, 'profile', PROFILE_ID, buildProfile());
  await prepareAccount?.(session);
  await session.syncScheduler.requestSync();
  await controller.closeSession();
  return {
    ...device,
    accountName,
    userId: session.account.userId,
    apiClient: session.apiClient,
    store: session.store,
  };
}

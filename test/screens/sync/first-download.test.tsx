import { resetSyncState } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { createFakeIdToken } from '@drone-pilot/dev-server/fakes/fake-google';
import { createSessionController } from '@drone-pilot/mobile/src/session/session-controller';
import { screen } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { createTestDevice } from '../test-device';

const DOWNLOAD_TEXT = 'Still downloading your account';
const EMPTY_LOGBOOK_TEXT = 'No flights yet – tap + to log one';

describe('a second device whose first download is incomplete', () => {
  let device, removePullStub;
  beforeEach(async () => {
    const { accountName } = await createSignedInDevice();
    device = createTestDevice();
    removePullStub = device.stubResponse('/sync/pull', {}, 503);
    const controller = createSessionController(device.services);
    await controller.signIn(createFakeIdToken(accountName));
    await controller.closeSession();
  });

  it.each([
    ['/', 'Log your first flight'],
    ['/checklist', 'Add a drone'],
    ['/runs', 'No completed checklists yet'],
    ['/custom-items', 'No items of your own yet'],
    ['/logbook', EMPTY_LOGBOOK_TEXT],
    ['/recently-deleted', 'No recently deleted entries'],
    ['/jobs', 'No upcoming jobs'],
    ['/fleet', 'No drones yet'],
    ['/batteries', 'No batteries yet'],
    ['/incidents', 'No incidents recorded'],
  ])('shows the download on %s instead of "%s"', async (path, emptyText) => {
    launchApp(device, path);

    await screen.findByText(DOWNLOAD_TEXT);
    expect(screen.queryByText(emptyText)).toBeNull();
  });

  it('shows an empty logbook once the download completes', async () => {
    launchApp(device, '/logbook');
    await screen.findByText(DOWNLOAD_TEXT);

    removePullStub();

    expect(await screen.findByText(EMPTY_LOGBOOK_TEXT)).toBeOnTheScreen();
  });
});

it('shows the empty logbook of a new account that has never synced', async () => {
  const device = await createSignedInDevice();
  await resetSyncState(device.store);
  device.setOnline(false);

  launchApp(device, '/logbook');

  expect(await screen.findByText(EMPTY_LOGBOOK_TEXT)).toBeOnTheScreen();
});

import { resetSyncState } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { pressButton } from '../user-actions';

it('counts the waiting changes in the logbook', async () => {
  const device = await createSignedInDevice();
  device.setOnline(false);
  await addRecords(device.store, 'log', [buildLog(), buildLog()]);

  launchApp(device, '/logbook');

  expect(await screen.findByText('2 changes waiting to sync · Offline')).toBeOnTheScreen();
});

it('stops counting a change once the server has applied it', async () => {
  const device = await createSignedInDevice();
  device.setOnline(false);
  await addRecords(device.store, 'log', [buildLog()]);
  launchApp(device, '/logbook');
  await screen.findByText(/waiting to sync/);

  act(() => device.setOnline(true));

  await waitFor(() => expect(screen.queryAllByText(/waiting to sync/).length).toBe(0));
});

describe('a rejected entry', () => {
  beforeEach(async () => {
    const entry = buildLog({ locationName: 'Quarry', date: '2999-01-01' });
    launchApp(
      await createSignedInDevice(({ store }) => addRecords(store, 'log', [entry])),
      '/logbook',
    );
  });

  it('shows the reason', async () => {
    const expectedText = "Quarry · Jan 1, 2999 didn't sync. The date can't be in the future.";
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('marks its row', async () => {
    expect(await screen.findByText(/^Not synced: The date/)).toBeOnTheScreen();
  });

  it('opens for correction', async () => {
    await pressButton('Open');
    expect(await screen.findByLabelText('Location')).toHaveDisplayValue('Quarry');
  });
});

it('leads from an expired sign-in on Home to the sign-in button', async () => {
  const device = await createSignedInDevice();
  device.stubResponse('/sync/pull', { code: 'unauthenticated', message: 'session expired' }, 401);
  launchApp(device);

  await pressButton('Sign in again');

  expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
});

describe('with nothing pending', () => {
  const EXPIRED_BODY = { code: 'unauthenticated', message: 'session expired' };

  it.each([
    ['/', 503, {}, /^Couldn't sync.* Last synced \w/],
    ['/', 401, '<h1>Proxy</h1>', /^Couldn't sync/],
    ['/logbook', 503, {}, 'Sync failed, retrying'],
    ['/logbook', 503, {}, /^Last synced \w/],
    ['/logbook', 401, EXPIRED_BODY, /^Your sign-in has expired.* Last synced \w/],
  ])('%s answers a pull response %i %j with %s', async (path, statusCode, body, expectedText) => {
    const device = await createSignedInDevice();
    device.stubResponse('/sync/pull', body, statusCode);

    launchApp(device, path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the first download', () => {
  let device, rejectPull;
  afterEach(() => rejectPull?.(new Error('the test has ended')));
  beforeEach(async () => {
    device = await createSignedInDevice();
    await resetSyncState(device.store);
  });

  it('shows its progress', async () => {
    const { fetch, generateId } = device.services;
    const page = {
      epoch: generateId(),
      changes: [],
      logVersions: [],
      cursor: 1,
      currentVersion: 4,
    };
    device.stubResponse('/sync/pull', page);
    let pullCount = 0;
    device.services.fetch = (url, init) => {
      const isLaterPage = url.endsWith('/sync/pull') && ++pullCount > 1;
      return isLaterPage ? new Promise((_, reject) => (rejectPull = reject)) : fetch(url, init);
    };

    launchApp(device);

    expect(
      await screen.findByRole('progressbar', { name: 'Logbook download', value: { now: 25 } }),
    ).toBeOnTheScreen();
  });

  it('warns after an interruption until a retry completes it', async () => {
    const removeStub = device.stubResponse('/sync/pull', {}, 503);
    launchApp(device);
    await screen.findByText(/hasn't finished downloading/);
    removeStub();

    await waitFor(() =>
      expect(screen.queryAllByText(/logbook hasn't|your logbook…/).length).toBe(0),
    );
  });
});

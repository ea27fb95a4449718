import { SYNC_PROTOCOL_VERSION } from '@drone-pilot/domain/sync/sync-protocol';
import { createSyncTransport } from '@drone-pilot/mobile/src/api/sync-transport';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildChange, buildLog } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { openTab, returnToForeground } from '../user-actions';

function pushRemoteEntry({ apiClient, userId }, locationName) {
  const changes = [buildChange({ fields: buildLog({ locationName }) })];
  const request = { protocolVersion: SYNC_PROTOCOL_VERSION, userId, epoch: null, changes };
  return createSyncTransport(apiClient).pushChanges(request);
}

function reconnectDevice(device) {
  device.setOnline(false);
  device.setOnline(true);
}

function pullToRefresh() {
  screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
}

it.each([
  ['reconnect', reconnectDevice],
  ['foreground', returnToForeground],
  ['pull to refresh', pullToRefresh],
])('syncs on %s', async (_title, fireTrigger) => {
  const device = await createSignedInDevice();
  await pushRemoteEntry(device, 'Before launch');
  launchApp(device, '/logbook');
  await screen.findByText('Before launch');
  await pushRemoteEntry(device, 'After launch');

  act(() => fireTrigger(device));

  expect(await screen.findByText('After launch')).toBeOnTheScreen();
});

it('shows an entry that was pulled while the logbook was hidden', async () => {
  const device = await createSignedInDevice();
  launchApp(device, '/logbook');
  await screen.findByText(/^No flights yet/);
  await openTab('Home');
  await pushRemoteEntry(device, 'Quarry');
  act(returnToForeground);
  await screen.findByText('Quarry');

  await openTab('Logbook');

  expect(await screen.findByRole('button', { name: /^Quarry/ })).toBeOnTheScreen();
  expect(screen.queryByText(/^No flights yet/)).toBeNull();
});

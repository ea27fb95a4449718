import { deleteRecord } from '@drone-pilot/local-store/records/record-repository';
import { importLogs } from '@drone-pilot/local-store/repositories/log-import';
import {
  listLogImports,
  undoLogImport,
} from '@drone-pilot/local-store/repositories/log-import-history';
import { screen } from '@testing-library/react-native';
import { buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { pressButton, pressControl } from '../user-actions';

beforeEach(async () => {
  const device = await createSignedInDevice(async ({ store }) => {
    const [id] = await addRecords(store, 'log', [buildLog({ locationName: 'Quarry' })]);
    await deleteRecord(store, 'log', id);
    const entries = [{ ...buildLog({ locationName: 'Pier' }), id: store.generateId() }];
    await importLogs(store, { fileName: 'flights.csv', entries });
    await undoLogImport(store, (await listLogImports(store))[0].id);
  });
  launchApp(device, '/recently-deleted');
});

it('Recently deleted opens without the entries of an undone import', async () => {
  await screen.findByText('Quarry');

  expect(screen.queryByText('Pier')).not.toBeOnTheScreen();
});

it('restores an entry of an undone import from its own tab', async () => {
  await pressControl('tab', 'Undone imports');

  await pressButton(/^Restore Pier/);

  expect(await screen.findByText('The entry is back in your logbook.')).toBeOnTheScreen();
});

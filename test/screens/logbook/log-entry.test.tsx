import { deleteRecord, updateRecord } from '@drone-pilot/local-store/records/record-repository';
import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { relaunchApp } from '../launch-app';
import { answerAlertsWith, fillField, pressButton, saveForm } from '../user-actions';
import { pickDate } from './date-picker-actions';
import { launchWithEntries, listSavedEntries } from './logbook-fixtures';

async function openNewEntry() {
  const device = await launchWithEntries([]);
  await pressButton('Log a flight');
  return device;
}

async function openExistingEntry(overrides = {}) {
  const device = await launchWithEntries([{ locationName: 'Quarry', ...overrides }]);
  await pressButton(/^Quarry/);
  return device;
}

it('updates the totals after an edit', async () => {
  await openExistingEntry({ totalMinutes: 30 });
  await fillField('Total flight time', '120');

  await saveForm();

  expect(await screen.findByLabelText('Flight 2.0 hours')).toBeOnTheScreen();
});

it('deletes an entry after confirmation', async () => {
  answerAlertsWith('Delete');
  await openExistingEntry();

  await pressButton('Delete entry');

  expect(await screen.findByText('No flights yet – tap + to log one')).toBeOnTheScreen();
});

it('keeps an entry if the deletion is canceled', async () => {
  answerAlertsWith('Cancel');
  const device = await openExistingEntry();

  await pressButton('Delete entry');
  await pressButton('Close');

  expect(await listSavedEntries(device)).toHaveLength(1);
});

it.each(['90', '1:30', '1.5h'])('saves the duration %s as 90 minutes', async (text) => {
  const device = await openNewEntry();
  await fillField('Total flight time', text);

  await saveForm();

  expect(await listSavedEntries(device)).toMatchObject([{ totalMinutes: 90 }]);
});

it('rejects a decimal duration without a unit', async () => {
  await openNewEntry();
  await fillField('Total flight time', '1.5');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a time like 90, 1:30 or 1.5h.');
});

it('cautions about an implausible time', async () => {
  await openNewEntry();

  await fillField('Total flight time', '18:42');

  expect(screen.getByText(/^That's 18.7 hours/)).toBeOnTheScreen();
});

it('shortens the caution to one line while the keyboard is visible', async () => {
  await openNewEntry();

  await jest.mocked(useKeyboardState).withImplementation(
    (selectState) => selectState({ isVisible: true }),
    () => fillField('Total flight time', '18:42'),
  );

  expect(screen.getByText(/^That's 18.7 hours/)).toHaveProp('numberOfLines', 1);
});

it('reads an implausible time as minutes and seconds on request', async () => {
  const device = await openExistingEntry({ totalMinutes: 30, remotePicMinutes: 30 });
  await fillField('Total flight time', '18:42');

  await pressButton('Use 19 min');
  await saveForm();

  expect(await listSavedEntries(device)).toMatchObject([
    { totalMinutes: 19, remotePicMinutes: 19 },
  ]);
});

it('shortens PIC time with a total that it equaled', async () => {
  const device = await openExistingEntry({ totalMinutes: 30, remotePicMinutes: 30 });
  await fillField('Total flight time', '');
  await fillField('Total flight time', '20');

  await saveForm();

  expect(await listSavedEntries(device)).toMatchObject([{ picMinutes: 0, remotePicMinutes: 20 }]);
});

it('keeps a partial PIC time when the total changes', async () => {
  await openExistingEntry({ totalMinutes: 30, picMinutes: 4 });
  await fillField('Total flight time', '4');

  await fillField('Total flight time', '45');

  expect(screen.getByLabelText('PIC time')).toHaveDisplayValue('4');
});

it('saves the date from the native picker', async () => {
  const device = await openExistingEntry();
  await pickDate('Date', '2024-02-29');

  await saveForm();

  expect(await listSavedEntries(device)).toMatchObject([{ date: '2024-02-29' }]);
});

it('copies an older entry instead of editing it', async () => {
  await openExistingEntry({ totalMinutes: 30 });
  await pressButton('Log this again today');

  await saveForm();

  expect(await screen.findByLabelText('Flight 1.0 hours')).toBeOnTheScreen();
});

describe('optional fields', () => {
  it('are hidden in a new entry', async () => {
    await openNewEntry();
    await screen.findByLabelText('Notes');

    expect(screen.queryByLabelText('Job or case reference')).not.toBeOnTheScreen();
  });

  it('are shown in an entry that has one', async () => {
    await openExistingEntry({ startTime: '19:05' });

    expect(await screen.findByRole('button', { name: 'Start time' })).toHaveTextContent('7:05 PM');
  });

  it('are saved', async () => {
    const device = await openExistingEntry();
    await pressButton(/^More details/);
    fireEvent(screen.getByLabelText('Night flight'), 'valueChange', true);
    await fillField('Job or case reference', 'JOB-7');
    await fillField('Authorization reference', 'LAANC-1');

    await saveForm();

    expect(await listSavedEntries(device)).toMatchObject([
      { isNight: true, jobReference: 'JOB-7', authorizationReference: 'LAANC-1' },
    ]);
  });
});

describe('a half-typed entry', () => {
  async function killAppWhileTyping() {
    const device = await openNewEntry();
    await fillField('Location', 'Half typed');
    await waitFor(async () => expect(await listDraftKeys(device.store)).toHaveLength(1));
    relaunchApp(device);
  }

  it('resumes from Home after the app is killed', async () => {
    await killAppWhileTyping();

    await pressButton(/^Unsaved log entry/);

    expect(await screen.findByLabelText('Location')).toHaveDisplayValue('Half typed');
  });

  it('can be discarded', async () => {
    answerAlertsWith('Discard');
    await killAppWhileTyping();
    await pressButton(/^Unsaved log entry/);

    await pressButton('Discard');

    await waitFor(() => expect(screen.getByLabelText('Location')).toHaveDisplayValue(''));
  });
});

describe('an unsaved edit', () => {
  async function killAppWhileEditing() {
    const device = await openExistingEntry();
    await fillField('Location', 'Quarry, north pit');
    await waitFor(async () => expect(await listDraftKeys(device.store)).toHaveLength(1));
    relaunchApp(device);
    await screen.findByRole('button', { name: /^Unsaved edit/ });
    const [entry] = await listSavedEntries(device);
    return { store: device.store, entryId: entry!.id };
  }

  it('keeps a later change to another field', async () => {
    const { store, entryId } = await killAppWhileEditing();
    await act(() =>
      updateRecord(store, 'log', entryId, (fields) => ({ ...fields, notes: 'Gusty' })),
    );
    await pressButton(/^Unsaved edit/);

    await saveForm();

    expect(await listSavedEntries({ store })).toMatchObject([
      { locationName: 'Quarry, north pit', notes: 'Gusty' },
    ]);
  });

  it('can be discarded after its entry is deleted', async () => {
    const { store, entryId } = await killAppWhileEditing();
    await act(() => deleteRecord(store, 'log', entryId));
    await pressButton(/^Unsaved edit/);

    await pressButton('Discard changes');

    await waitFor(async () => expect(await listDraftKeys(store)).toEqual([]));
  });
});

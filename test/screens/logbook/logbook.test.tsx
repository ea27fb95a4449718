import { DAY_MS, getLocalDate } from '@drone-pilot/domain/values/time';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { times } from 'remeda';
import {
  answerAlertsWith,
  fillField,
  pressButton,
  pressControl,
  returnToForeground,
} from '../user-actions';
import { pickDate } from './date-picker-actions';
import { launchWithEntries } from './logbook-fixtures';

const ROOF_ENTRY = { locationName: 'Roof', date: '2024-03-07', totalMinutes: 30 };
const FARM_ENTRY = {
  locationName: 'Farm',
  date: '2024-05-20',
  totalMinutes: 60,
  droneType: 'fixedWing',
};
const ENTRIES = [ROOF_ENTRY, FARM_ENTRY];

it('loads the next page at the end of the list', async () => {
  await launchWithEntries(times(60, () => ROOF_ENTRY));
  await screen.findAllByText('Roof');

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  await waitFor(() => expect(screen.UNSAFE_getByType(FlashList).props.data.length).toBe(60));
});

it('offers the import in an empty logbook', async () => {
  await launchWithEntries([]);

  expect(await screen.findByRole('button', { name: 'Import a logbook' })).toBeOnTheScreen();
});

describe('filters', () => {
  it('limits the list and the totals to a search', async () => {
    await launchWithEntries(ENTRIES);

    await fillField('Search flights', 'roof');

    expect(await screen.findByLabelText('Flight 0.5 hours')).toBeOnTheScreen();
    expect(screen.queryByText('Farm')).not.toBeOnTheScreen();
  });

  it('limits the list and the totals to a date range', async () => {
    await launchWithEntries(ENTRIES);
    await pressButton('Filter by date');

    await pickDate('From', '2024-05-20');

    expect(await screen.findByLabelText('Flight 1.0 hours')).toBeOnTheScreen();
    expect(screen.queryByText('Roof')).not.toBeOnTheScreen();
  });

  it('applies a preset date range', async () => {
    await launchWithEntries([ROOF_ENTRY, { date: getLocalDate(new Date()), totalMinutes: 120 }]);
    await pressButton('Filter by date');

    await pressControl('checkbox', 'Last 30 days');

    expect(await screen.findByLabelText('Flight 2.0 hours')).toBeOnTheScreen();
  });

  it('counts a preset from today after weeks in the background', async () => {
    const device = await launchWithEntries([{ date: getLocalDate(new Date()) }]);
    await pressButton('Filter by date');
    device.clock.advanceTime(40 * DAY_MS);
    await act(async () => returnToForeground());

    await pressControl('checkbox', 'Last 30 days');

    expect(await screen.findByLabelText('Flight 0.0 hours')).toBeOnTheScreen();
  });

  it('reports a reversed date range', async () => {
    await launchWithEntries(ENTRIES);
    await pressButton('Filter by date');
    await pickDate('From', '2024-05-20');

    await pickDate('To', '2024-05-19');

    expect(
      await screen.findByText("The end date can't be before the start date."),
    ).toBeOnTheScreen();
  });

  it('removes a search that matches nothing', async () => {
    await launchWithEntries(ENTRIES);
    await fillField('Search flights', 'bridge');

    await pressButton('Remove filters');

    expect(await screen.findByText('Roof')).toBeOnTheScreen();
  });
});

describe('chart', () => {
  async function openChartEndingOn(date) {
    await pressButton('Filter by date');
    await pickDate('To', date);
    await pressButton('Hours per month');
  }

  it('shows the hours of a month', async () => {
    await launchWithEntries(ENTRIES);

    await openChartEndingOn('2024-12-31');

    expect(await screen.findByLabelText('May 2024: 1.0 hours')).toBeOnTheScreen();
  });

  it('ends at the current month after weeks in the background', async () => {
    const device = await launchWithEntries(ENTRIES);
    await pressButton('Hours per month');
    await screen.findByRole('button', { name: 'Earlier months' });
    device.clock.advanceTime(40 * DAY_MS);

    await act(async () => returnToForeground());

    const month = format(device.clock.getCurrentTime(), 'MMM yyyy');
    expect(await screen.findByLabelText(`${month}: 0.0 hours`)).toBeOnTheScreen();
  });

  it('pages to earlier months', async () => {
    await launchWithEntries(ENTRIES);
    await openChartEndingOn('2025-12-31');

    await pressButton('Earlier months');

    expect(await screen.findByLabelText('Mar 2024: 0.5 hours')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  async function waitForSharedText(shareMock) {
    await waitFor(() => expect(shareMock).toHaveBeenCalled());
    return shareMock.mock.calls[0][1];
  }

  async function printLogbook() {
    await pressButton('More actions');
    await pressButton(/^Print logbook/);
  }

  it.each([
    [/^Export these flights/, ['Farm']],
    [/^Export all flights/, ['Farm', 'Roof']],
  ])('with a filter, %s exports %j as CSV', async (buttonName, expectedLocations) => {
    const { services } = await launchWithEntries(ENTRIES);
    await pressControl('checkbox', 'Fixed-wing');

    await pressButton('Export CSV');
    await pressButton(buttonName);

    const csvText = await waitForSharedText(services.documents.shareCsv);
    expect(csvText.match(/Farm|Roof/g)).toEqual(expectedLocations);
  });

  it('reports a failed export', async () => {
    const alertSpy = answerAlertsWith('OK');
    const { services } = await launchWithEntries(ENTRIES);
    services.documents.shareCsv.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export CSV');

    await waitFor(() =>
      expect(alertSpy).toHaveBeenCalledWith("Couldn't export", expect.any(String)),
    );
  });

  it('prints only the filtered entries', async () => {
    const { services } = await launchWithEntries(ENTRIES);
    await pressControl('checkbox', 'Fixed-wing');

    await printLogbook();

    const html = await waitForSharedText(services.documents.sharePdf);
    expect(html.match(/Farm|Roof/g)).toEqual(['Farm']);
  });

  it('refuses to print an empty logbook', async () => {
    const alertSpy = answerAlertsWith('OK');
    await launchWithEntries([]);

    await printLogbook();

    await waitFor(() =>
      expect(alertSpy).toHaveBeenCalledWith('Nothing to print', expect.any(String)),
    );
  });
});

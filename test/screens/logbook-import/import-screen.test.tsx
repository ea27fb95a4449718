import { listRecentLogs } from '@drone-pilot/local-store/repositories/log-repository';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildDrone } from '../../support/builders/record-builders';
import { buildXlsxBytes } from '../../support/builders/xlsx-builder';
import { addRecords } from '../../support/test-store';
import { launchApp, relaunchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, pressButton, pressControl } from '../user-actions';

const CSV_TEXT = [
  'Date,Location,Aircraft,Duration (min)',
  '2026-03-07,Café pier,Mavic 3,30',
  '2026-03-08,Quarry,Mini 4 Pro,60',
  '2026-03-09,Orchard,Mavic 3,0',
].join('\n');

let device;
beforeEach(async () => {
  device = await createSignedInDevice(({ store }) => addRecords(store, 'drone', [buildDrone()]));
  device.setOnline(false);
  launchApp(device, '/import');
});

async function chooseFile(content, encoding = 'utf8') {
  const bytes = new Uint8Array(Buffer.from(content, encoding));
  device.services.documents.pickFile.mockResolvedValue({
    name: 'flights.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
  });
  await pressButton('Choose a file');
}

/** Presses Import and returns the entries of the logbook, newest first. */
async function confirmImport() {
  await pressButton(/^Import \d/);
  await screen.findByText(/^Added \d/);
  return listRecentLogs(device.store, 10);
}

it.each(['New entries: 2', 'Flight 1.5 hours'])('previews %j', async (expectedLabel) => {
  await chooseFile(CSV_TEXT);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('names the file while it is read', async () => {
  device.services.documents.pickFile.mockResolvedValue({
    name: 'flights.xlsx',
    sizeBytes: 1,
    readBytes: () => new Promise(() => {}),
  });

  await pressButton('Choose a file');

  expect(await screen.findByText('Reading flights.xlsx…')).toBeOnTheScreen();
});

it('lists a problem with its row and column', async () => {
  await chooseFile(CSV_TEXT);

  expect(await screen.findByText('Row 4 · Duration (min)')).toBeOnTheScreen();
});

it('decodes UTF-8 with a byte order mark', async () => {
  await chooseFile(`\uFEFF${CSV_TEXT}`);

  expect(await confirmImport()).toMatchObject([
    { locationName: 'Quarry' },
    { locationName: 'Café pier' },
  ]);
});

it('links the matching fleet drone', async () => {
  await chooseFile(CSV_TEXT);

  expect(await confirmImport()).toMatchObject([
    { droneModel: 'Mini 4 Pro', droneId: null },
    { droneModel: 'Mavic 3', droneId: expect.any(String), registration: 'FA3TEST001' },
  ]);
});

it('applies a chosen operation type to every entry', async () => {
  await chooseFile(CSV_TEXT);

  await pressControl('radio', 'Training');

  expect(await confirmImport()).toMatchObject([
    { operationType: 'training' },
    { operationType: 'training' },
  ]);
});

it('counts the entries of an imported file as duplicates', async () => {
  await chooseFile(CSV_TEXT);
  await confirmImport();

  await chooseFile(CSV_TEXT);

  expect(await screen.findByLabelText('Duplicates: 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

describe('a likely duplicate', () => {
  beforeEach(async () => {
    await chooseFile('Date,Minutes,Notes\n2026-03-07,30,Gusty');
    await confirmImport();
    await chooseFile('Date,Minutes,Notes\n2026-03-07,30,Calm\n2026-03-08,10,');
  });

  it('is left out by default', async () => {
    await screen.findByLabelText('Likely duplicates: 1');

    expect(await confirmImport()).toHaveLength(2);
  });

  it('is imported on request', async () => {
    await pressControl('checkbox', 'Add anyway');

    expect(await confirmImport()).toHaveLength(3);
  });
});

describe("a company's file", () => {
  const COMPANY_ID = '33333333-3333-4333-8333-333333333333';

  beforeEach(async () => {
    await chooseFile(
      [
        'Pilot,Date,Total (min),PIC (min),Remote PIC (min),Company ID',
        `Pilot A,2026-03-07,30,0,0,${COMPANY_ID}`,
        `Pilot B,2026-03-07,45,0,0,${COMPANY_ID}`,
      ].join('\n'),
    );
    await pressControl('checkbox', 'Pilot B');
  });

  it("gives the chosen pilot's flights without their tag", async () => {
    expect(await confirmImport()).toMatchObject([{ totalMinutes: 45, companyId: null }]);
  });

  it('keeps the tags on request', async () => {
    fireEvent(await screen.findByLabelText('Keep company tags'), 'valueChange', true);
    await waitFor(() => expect(screen.getByRole('button', { name: /^Import \d/ })).toBeEnabled());

    expect(await confirmImport()).toMatchObject([{ companyId: COMPANY_ID }]);
  });
});

it('warns that PIC and remote PIC time are counted twice', async () => {
  await chooseFile('Date,Minutes,PIC,Remote PIC\n2026-03-07,30,30,30');

  expect(await screen.findByText(/^In 1 entry, PIC and remote PIC/)).toBeOnTheScreen();
});

it('says that a date was filled down', async () => {
  await chooseFile('Date,Minutes\n2026-03-07,30\n,20');

  expect(await screen.findByLabelText('Rows filled down: 1')).toBeOnTheScreen();
});

it('imports the chosen sheet of a workbook', async () => {
  const flightRows = [
    ['Date', 'Minutes'],
    [{ format: 'date', days: 46088 }, 25],
  ];
  await chooseFile(buildXlsxBytes({ Batteries: [['Serial']], Flights: flightRows }));

  await pressButton('Flights');

  expect(await confirmImport()).toMatchObject([{ date: '2026-03-07', totalMinutes: 25 }]);
});

it('undoes an import after the app restarts', async () => {
  await chooseFile(CSV_TEXT);
  await confirmImport();
  relaunchApp(device, '/import');
  answerAlertsWith('Undo import');

  await pressButton('Undo import of flights.csv');

  await waitFor(() => expect(screen.queryAllByText('flights.csv').length).toBe(0));
  expect(await listRecentLogs(device.store, 10)).toEqual([]);
});

it('asks for the unit of an ambiguous duration', async () => {
  await chooseFile('Date,Duration\n2026-03-07,2');

  await pressControl('radio', 'Hours');

  expect(await confirmImport()).toMatchObject([{ totalMinutes: 120 }]);
});

it('imports a file with unknown headers through column mapping', async () => {
  await chooseFile('Flown on,Airborne\n2026-03-07,25');

  await pressButton(/^Date/);
  await pressControl('radio', /^Flown on/);
  await pressButton(/^Flight time/);
  await pressControl('radio', /^Airborne/);
  await pressButton('Show preview');

  expect(await confirmImport()).toMatchObject([{ date: '2026-03-07', totalMinutes: 25 }]);
});

it('imports only the aircraft marked as drones from a crewed logbook', async () => {
  await chooseFile('Date,Aircraft,Hours,SIC\n2026-03-07,C172,2,0\n2026-03-08,Air 3,0.5,0');

  await pressControl('checkbox', 'Air 3');

  expect(await confirmImport()).toMatchObject([{ droneModel: 'Air 3', totalMinutes: 30 }]);
});

it.each(['latin1', 'utf16le'])(
  'says how to save a file that is encoded as %s',
  async (encoding) => {
    await chooseFile(CSV_TEXT, encoding);

    expect(await screen.findByRole('alert', { name: /“CSV UTF-8”/ })).toBeOnTheScreen();
  },
);

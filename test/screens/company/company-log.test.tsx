import { getLocalDate } from '@drone-pilot/domain/values/time';
import { screen, waitFor } from '@testing-library/react-native';
import Papa from 'papaparse';
import { launchApp, relaunchApp } from '../launch-app';
import { pressButton, pressControl } from '../user-actions';
import { callApi, createCompany, MEMBER_NAME, reportPlanStatus } from './company-accounts';

let company, member;
beforeEach(async () => {
  company = await createCompany();
  member = await company.addMember([
    { locationName: 'Quarry', totalMinutes: 60, date: getLocalDate(new Date()) },
    {
      locationName: 'Pipeline',
      totalMinutes: 30,
      date: '2020-05-01',
      droneType: 'vtol',
      notes: 'Gusty',
    },
    { locationName: 'Desk', isSimulator: true },
    { locationName: 'Backyard', companyId: null },
  ]);
  launchApp(company.owner, '/company/log');
  await screen.findByLabelText('Flight 1.5 hours');
});

it.each([
  ['VTOL hybrid', 'Flight 0.5 hours'],
  ['Multirotor', 'Flight 1.0 hours'],
])('with the %s chip, totals %s', async (chipLabel, expectedTotal) => {
  await pressControl('checkbox', chipLabel);
  expect(await screen.findByLabelText(expectedTotal)).toBeOnTheScreen();
});

it('shows no totals of the previous filter while the new ones load', async () => {
  await pressControl('checkbox', 'VTOL hybrid');
  expect(screen.getByLabelText('Flight unknown hours')).toBeOnTheScreen();
});

it('retries failed totals', async () => {
  const removeStub = company.owner.stubResponse(
    `${company.path}/log/totals`,
    { code: 'rate_limited', message: '' },
    429,
  );
  await pressControl('checkbox', 'VTOL hybrid');
  await screen.findByText(/^Couldn't load the totals/);
  removeStub();

  await pressButton('Try again');

  expect(await screen.findByLabelText('Flight 0.5 hours')).toBeOnTheScreen();
});

it('says that a lapsed plan hides later flights', async () => {
  await reportPlanStatus(company.checkoutUrl, 'pastDue');
  relaunchApp(company.owner, '/company/log');
  expect(await screen.findByText(/^Your plan is past due.* flights up to/)).toBeOnTheScreen();
});

it('totals a date range', async () => {
  await pressButton('All dates');
  await pressControl('checkbox', 'Last 30 days');
  expect(await screen.findByLabelText('Flight 1.0 hours')).toBeOnTheScreen();
});

it('shows the hours of each pilot', async () => {
  await pressButton('Hours per pilot');
  expect(await screen.findByRole('radio', { name: new RegExp(MEMBER_NAME) })).toHaveTextContent(
    /1\.5 h/,
  );
});

it('filters the rows and totals by pilot', async () => {
  await pressButton('Hours per pilot');
  await pressControl('radio', /Test pilot/);
  expect(await screen.findByText('No flights match these filters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flight 0.0 hours')).toBeOnTheScreen();
});

it('opens an entry read-only', async () => {
  await pressButton(/Pipeline/);
  expect(await screen.findByText('Gusty')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

it('exports the tagged entries with their pilot', async () => {
  const { shareCsvChunks } = company.owner.services.documents;

  await pressButton('Export CSV');

  await waitFor(() => expect(shareCsvChunks).toHaveBeenCalled());
  let csvText = '';
  for await (const chunk of shareCsvChunks.mock.calls[0][1]) csvText += chunk;
  expect(Papa.parse(csvText, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Pilot: MEMBER_NAME, Location: 'Quarry' },
    { Pilot: MEMBER_NAME, Location: 'Pipeline' },
    { Pilot: MEMBER_NAME, Location: 'Desk' },
  ]);
});

it('removes the loaded data when the server reports that access has ended', async () => {
  await callApi(company.owner, 'PUT', `${company.path}/owner`, { pilotId: member.userId });

  await pressControl('tab', 'Simulator');

  expect(await screen.findByText('You no longer have access')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Flight 1.5 hours')).not.toBeOnTheScreen();
});

import { formatCompanyCode } from '@drone-pilot/domain/company/company';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton, turnSwitchOn } from '../user-actions';
import { callApi, createCompany, reportPlanStatus, startCheckout } from './company-accounts';

it('opens the checkout URL with a reference', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launchApp(await createSignedInDevice(), '/company');
  await pressButton('Create');
  await fillField('Company name', 'Ridge Survey');

  await pressButton('Continue to checkout');

  await screen.findByText('Activating…');
  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/\?reference=[\w-]{32}$/));
});

it('asks for a company name', async () => {
  launchApp(await createSignedInDevice(), '/create-company');
  await pressButton('Continue to checkout');
  expect(await screen.findByText('Enter a name of at least 2 characters.')).toBeOnTheScreen();
});

it('rechecks a checkout until the website reports the payment', async () => {
  const { owner, checkoutUrl } = await startCheckout();
  launchApp(owner, '/company');
  await screen.findByText('Activating…');

  await reportPlanStatus(checkoutUrl, 'active');

  expect(await screen.findByRole('button', { name: 'Company log' })).toBeOnTheScreen();
});

it.each([
  ['pastDue', 'Payment past due'],
  ['cancelled', 'Plan canceled'],
])('explains a first payment that is %s', async (planStatus, expectedTitle) => {
  const { owner, checkoutUrl } = await startCheckout();
  await reportPlanStatus(checkoutUrl, planStatus);
  launchApp(owner, '/company');
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('offers Create again after a checkout is discarded', async () => {
  answerAlertsWith('Discard');
  launchApp((await startCheckout()).owner, '/company');
  await pressButton('Discard checkout');
  expect(await screen.findByRole('button', { name: 'Create' })).toBeOnTheScreen();
});

it('sends a request to a company found by name', async () => {
  const { name } = await createCompany();
  launchApp(await createSignedInDevice(), '/company');
  await pressButton('Join');
  await fillField('Company name', name.toUpperCase());

  await pressButton(`Request to join ${name}`);

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

it('shares the training date with a request', async () => {
  const company = await createCompany();
  const pilot = await createSignedInDevice();
  launchApp(pilot, await company.createInvitePath());
  await turnSwitchOn('Share my training date');

  await pressButton('Request to join');

  await screen.findByText('Waiting for approval');
  await callApi(company.owner, 'POST', `${company.path}/pilots/${pilot.userId}/approve`);
  const { activeCompany } = await callApi(pilot, 'GET', '/companies/status');
  expect(activeCompany.sharesTrainingDate).toBe(true);
});

it('distinguishes two companies of one name by their codes', async () => {
  const company = await createCompany();
  const sameNameCompany = await createCompany(company.name);
  launchApp(await createSignedInDevice(), '/join-company');

  await fillField('Company name', company.name);

  expect(await screen.findByText(`Code ${formatCompanyCode(company)}`)).toBeOnTheScreen();
  expect(screen.getByText(`Code ${formatCompanyCode(sameNameCompany)}`)).toBeOnTheScreen();
});

describe('a pilot with a tagged flight that the company cannot see', () => {
  let company, pilot;
  beforeEach(async () => {
    company = await createCompany();
    pilot = await company.addApplicant([
      { locationName: 'Quarry', date: '2026-03-01' },
      { locationName: 'Backyard', companyId: null },
    ]);
    await callApi(pilot, 'DELETE', `${company.path}/join-request`);
  });

  async function requestFromSearch() {
    launchApp(pilot, '/join-company');
    await fillField('Company name', company.name);
    await pressButton(`Request to join ${company.name}`);
  }

  async function requestFromInvite() {
    launchApp(pilot, await company.createInvitePath());
    await pressButton('Request to join');
  }

  it.each([
    ['search', requestFromSearch],
    ['an invite', requestFromInvite],
  ])('is told of that flight in a request from %s', async (_title, sendRequest) => {
    const alertSpy = answerAlertsWith('Send request');
    await sendRequest();
    await screen.findByText('Waiting for approval');
    expect(alertSpy.mock.lastCall[1]).toContain('\n\nMar 1, 2026 · Quarry\n\n');
  });

  it('is told that the flights are unknown if the sync fails', async () => {
    const alertSpy = answerAlertsWith('Send request');
    pilot.stubResponse('/sync/pull', { code: 'internal_error', message: '' }, 500);

    await requestFromInvite();

    await screen.findByText('Waiting for approval');
    expect(alertSpy.mock.lastCall[1]).toContain("couldn't sync");
  });

  it('sends no request after Cancel', async () => {
    const alertSpy = answerAlertsWith('Cancel');

    await requestFromInvite();

    await waitFor(() => expect(alertSpy).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Request to join', disabled: false });
    expect((await callApi(company.owner, 'GET', company.path)).requests).toEqual([]);
  });
});

it('withdraws a request', async () => {
  const company = await createCompany();
  launchApp(await company.addApplicant(), '/company');
  await pressButton(`Withdraw request to ${company.name}`);
  await waitFor(() => expect(screen.queryAllByText('Waiting for approval').length).toBe(0));
});

describe('a member who is offline', () => {
  beforeEach(async () => {
    const member = await (await createCompany()).addMember();
    launchApp(member, '/company');
    await screen.findByRole('button', { name: 'Leave' });
    act(() => member.setOnline(false));
  });

  it('cannot press Leave', () => {
    expect(screen.getByRole('button', { name: 'Leave' })).toBeDisabled();
  });

  it('sees that company actions need a signal', () => {
    expect(screen.getByText(/^You're offline. Company actions/)).toBeOnTheScreen();
  });
});

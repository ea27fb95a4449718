import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton } from '../user-actions';
import { createCompany, reportPlanStatus, startCheckout } from './company-accounts';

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

  it('sees that company actions need a connection', () => {
    expect(screen.getByText(/^You're offline. Company actions/)).toBeOnTheScreen();
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { launchApp } from '../launch-app';
import { answerAlertsWith, fillField, pressButton } from '../user-actions';
import { callApi, createCompany, MEMBER_NAME } from './company-accounts';

const MEMBER_ROW_NAME = new RegExp(`^${MEMBER_NAME}`);

let company;
beforeEach(async () => {
  company = await createCompany();
});

it('lists an approved pilot as a member', async () => {
  await company.addApplicant();
  launchApp(company.owner, '/company');
  await pressButton(`Approve ${MEMBER_NAME}`);
  expect(await screen.findByRole('button', { name: MEMBER_ROW_NAME })).toBeOnTheScreen();
});

it('removes a declined request', async () => {
  await company.addApplicant();
  launchApp(company.owner, '/company');
  await pressButton(`Decline ${MEMBER_NAME}`);
  await waitFor(() => expect(screen.queryAllByText(MEMBER_NAME).length).toBe(0));
});

it('explains why a withdrawn request cannot be approved', async () => {
  const applicant = await company.addApplicant();
  const alertSpy = answerAlertsWith('OK');
  launchApp(company.owner, '/company');
  await screen.findByText(MEMBER_NAME);
  await callApi(applicant, 'DELETE', `${company.path}/join-request`);

  await pressButton(`Approve ${MEMBER_NAME}`);

  await waitFor(() =>
    expect(alertSpy).toHaveBeenCalledWith("Couldn't approve", expect.stringContaining('withdrew')),
  );
});

it('removes a member', async () => {
  await company.addMember();
  answerAlertsWith('Remove');
  launchApp(company.owner, '/company');
  await pressButton(MEMBER_ROW_NAME);

  await pressButton('Remove from company');

  await screen.findByRole('heading', { name: 'Members' });
  await waitFor(() => expect(screen.queryAllByText(MEMBER_NAME).length).toBe(0));
});

it('warns that a removed member can still change their flights', async () => {
  await company.addMember();
  const alertSpy = answerAlertsWith('Cancel');
  launchApp(company.owner, '/company');
  await pressButton(MEMBER_ROW_NAME);

  await pressButton('Remove from company');

  expect(alertSpy.mock.lastCall[1]).toContain('they can still edit, untag or delete them');
});

it('offers Leave after a transfer of ownership', async () => {
  await company.addMember();
  answerAlertsWith('Transfer');
  launchApp(company.owner, '/company');
  await pressButton(MEMBER_ROW_NAME);

  await pressButton('Transfer ownership');

  expect(await screen.findByRole('button', { name: 'Leave' })).toBeOnTheScreen();
});

it('offers Create after the company is deleted', async () => {
  answerAlertsWith('Delete');
  launchApp(company.owner, '/company');
  await pressButton('Delete company');
  expect(await screen.findByRole('button', { name: 'Create' })).toBeOnTheScreen();
});

it('passes the invite link to the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  launchApp(company.owner, '/company');
  await pressButton('Create invite link');

  await pressButton('Share link');

  await waitFor(() =>
    expect(shareSpy).toHaveBeenCalledWith({
      message: expect.stringMatching(/\/invite\/[\w-]{32}$/),
    }),
  );
});

it('confirms an invite by email', async () => {
  launchApp(company.owner, '/company');
  await fillField('Invite by email', 'pilot@example.com');
  await pressButton('Send invite');
  expect(
    await screen.findByText('An invite is on its way to pilot@example.com.'),
  ).toBeOnTheScreen();
});

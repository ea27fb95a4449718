import { DAY_MS, getLocalDate, getUtcDate } from '@drone-pilot/domain/values/time';
import { screen } from '@testing-library/react-native';
import { createCompany, MEMBER_NAME, reportPlanStatus } from '../screens/company/company-accounts';
import { launchApp, relaunchApp } from '../screens/launch-app';
import { answerAlertsWith, pressButton } from '../screens/user-actions';

/** A member with flights on two consecutive dates leaves on the first of them. */
async function leaveWithTaggedFlights() {
  const company = await createCompany();
  // Local noon of the UTC date: in every time zone, the server accepts a flight on the next date.
  const leaveTime = new Date(`${getUtcDate(new Date())}T12:00`);
  const member = await company.addMember([
    { locationName: 'Before leaving', date: getLocalDate(leaveTime) },
    { locationName: 'After leaving', date: getLocalDate(new Date(leaveTime.getTime() + DAY_MS)) },
  ]);
  member.clock.advanceTime(leaveTime.getTime() - member.clock.getCurrentTime().getTime());
  answerAlertsWith('Leave');
  launchApp(member, '/company');
  await pressButton('Leave');
  await screen.findByRole('button', { name: 'Join' });
  return { member, owner: company.owner };
}

it('acceptance check 8: after leaving, tagged flights remain in the personal log', async () => {
  const { member } = await leaveWithTaggedFlights();

  relaunchApp(member, '/logbook');

  expect(await screen.findAllByText(/^(Before|After) leaving$/)).toHaveLength(2);
});

it('acceptance check 8: after leaving, the company log shows flights up to the leave date', async () => {
  const { owner } = await leaveWithTaggedFlights();

  relaunchApp(owner, '/company/log');

  expect(await screen.findByText('Before leaving')).toBeOnTheScreen();
  expect(screen.queryByText('After leaving')).not.toBeOnTheScreen();
});

it('acceptance check 9: a cancelled plan disables Approve and shows a plan notice', async () => {
  const company = await createCompany();
  await company.addApplicant();
  await reportPlanStatus(company.checkoutUrl, 'cancelled');

  launchApp(company.owner, '/company');

  expect(await screen.findByRole('button', { name: `Approve ${MEMBER_NAME}` })).toBeDisabled();
  expect(screen.getByText(/^Your plan is canceled/)).toBeOnTheScreen();
});

import { getUtcDate } from '@drone-pilot/domain/values/time';
import { savePreference } from '@drone-pilot/local-store/repositories/preference-repository';
import { COMPANY_STATUS_PREFERENCE } from '@drone-pilot/mobile/src/session/stored-company-status';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton } from '../user-actions';
import { callApi, createCompany, MEMBER_NAME } from './company-accounts';

let company;
beforeEach(async () => {
  company = await createCompany();
});

async function addDeclinedPilot() {
  const pilot = await company.addApplicant();
  await callApi(company.owner, 'POST', `${company.path}/pilots/${pilot.userId}/decline`);
  return pilot;
}

it.each([
  [/^Member of Aerial/, () => company.addMember()],
  [/^Owner of Aerial/, () => company.owner],
  ['Your request to join is pending', () => company.addApplicant()],
  ['Create or join a team', () => createSignedInDevice()],
])('shows %s on More', async (expectedText, createDevice) => {
  launchApp(await createDevice(), '/more');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each(['/', '/company'])('tells a declined pilot on %s', async (path) => {
  launchApp(await addDeclinedPilot(), path);
  expect(await screen.findByText(/declined your request to join/)).toBeOnTheScreen();
});

it('removes a dismissed notice', async () => {
  launchApp(await addDeclinedPilot(), '/company');
  await pressButton('Dismiss');
  await waitFor(() => expect(screen.queryAllByText(/declined your request/).length).toBe(0));
});

it('drops the ownership error of Delete account after a transfer', async () => {
  await company.addMember();
  answerAlertsWith('Transfer');
  launchApp(company.owner, '/delete-account');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete my account');
  await pressButton('Open Company');
  await pressButton(new RegExp(`^${MEMBER_NAME}`));
  await pressButton('Transfer ownership');
  await screen.findByRole('button', { name: 'Leave' });

  act(() => router.back());

  await screen.findByRole('button', { name: 'Delete my account' });
  expect(screen.queryByText(/^You own a company/)).not.toBeOnTheScreen();
});

describe('a device that knows of a leave that the restored server lacks', () => {
  function storeLeave(store) {
    const { id, name } = company;
    const leftAt = new Date();
    return savePreference(store, COMPANY_STATUS_PREFERENCE, {
      activeCompany: null,
      requestedCompanies: [],
      formerCompanies: [{ id, name, leaveDate: getUtcDate(leftAt), leftAt: leftAt.toISOString() }],
      checkout: null,
    });
  }

  it('reports it before it pushes notes', async () => {
    await createSignedInDevice(async (session) => {
      await callApi(session, 'PUT', `${company.path}/join-request`);
      await callApi(
        company.owner,
        'POST',
        `${company.path}/pilots/${session.account.userId}/approve`,
      );
      await storeLeave(session.store);
      await addRecords(session.store, 'log', [
        buildLog({ companyId: company.id, notes: 'Private' }),
      ]);
    });

    expect((await callApi(company.owner, 'GET', `${company.path}/log`)).rows).toMatchObject([
      { areNotesWithheld: true, entry: { notes: '' } },
    ]);
  });

  it('reports it before it refreshes the status', async () => {
    const member = await company.addMember();
    await storeLeave(member.store);

    launchApp(member, '/company');

    await waitFor(async () =>
      expect((await callApi(member, 'GET', '/companies/status')).activeCompany).toBeNull(),
    );
  });
});

import { getUtcDate } from '@drone-pilot/domain/values/time';
import { findPreference } from '@drone-pilot/local-store/repositories/preference-repository';
import { COMPANY_STATUS_PREFERENCE } from '@drone-pilot/mobile/src/session/stored-company-status';
import { screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import { listSavedEntries } from '../logbook/logbook-fixtures';
import { fillField, pressButton, pressControl, saveForm } from '../user-actions';
import { callApi, createCompany } from './company-accounts';

let company;
beforeEach(async () => {
  company = await createCompany();
});

function waitForStoredStatus({ store }) {
  return waitFor(async () =>
    expect(await findPreference(store, COMPANY_STATUS_PREFERENCE)).not.toBeNull(),
  );
}

it('tags a flight after an offline restart', async () => {
  const member = await company.addMember();
  launchApp(member, '/logbook');
  await waitForStoredStatus(member);
  screen.unmount();
  member.setOnline(false);
  launchApp(member, '/logbook');
  await pressButton('Log a flight');
  await fillField('Total flight time', '30');

  await pressControl('radio', company.name);
  await saveForm();

  expect(await listSavedEntries(member)).toMatchObject([{ companyId: company.id }]);
});

it('names the company that can see a tagged entry', async () => {
  launchApp(await company.addMember(), '/log-entry');
  await pressControl('radio', company.name);
  expect(
    await screen.findByText(new RegExp(`^${company.name} can see this entry`)),
  ).toBeOnTheScreen();
});

it('offers no tag to a pilot whose request is pending', async () => {
  const applicant = await company.addApplicant();
  launchApp(applicant, '/log-entry');
  await screen.findByLabelText('Total flight time');
  await waitForStoredStatus(applicant);
  expect(screen.queryByText('Company tag')).not.toBeOnTheScreen();
});

it.each([
  [
    'the pilot left',
    (member) =>
      callApi(member, 'POST', `${company.path}/leave`, { leaveDate: getUtcDate(new Date()) }),
  ],
  ['the company was deleted', () => callApi(company.owner, 'DELETE', company.path)],
])('keeps the tag of an entry that is edited after %s', async (_title, endMembership) => {
  const member = await company.addMember([{ locationName: 'Quarry' }]);
  await endMembership(member);
  launchApp(member, '/logbook');
  await pressButton(/Quarry/);

  await fillField('Notes', 'Edited');
  await saveForm();

  expect(await listSavedEntries(member)).toMatchObject([
    { companyId: company.id, notes: 'Edited' },
  ]);
});

import { randomUUID } from 'node:crypto';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { savePreference } from '@drone-pilot/local-store/repositories/preference-repository';
import { COMPANY_STATUS_PREFERENCE } from '@drone-pilot/mobile/src/session/stored-company-status';
import { screen } from '@testing-library/react-native';
import { buildLog, buildRun } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { launchApp } from '../launch-app';
import { launchWithEntries, listSavedEntries } from '../logbook/logbook-fixtures';
import { createSignedInDevice } from '../test-account';
import { fillField, pressButton, saveForm } from '../user-actions';

it('lists the last three flights, newest first', async () => {
  const entries = [2, 4, 1, 3].map((day) => ({
    date: `2024-03-0${day}`,
    locationName: `Site ${day}`,
  }));
  await launchWithEntries(entries, '/');

  const titles = await screen.findAllByText(/^Site \d/);

  expect(titles.map((title) => title.props.children)).toEqual(['Site 4', 'Site 3', 'Site 2']);
});

it('lists a first flight after it is saved', async () => {
  await launchWithEntries([], '/');
  await pressButton(/^Log your first flight/);
  await fillField('Location', 'Quarry');
  await fillField('Total flight time', '30');

  await saveForm();

  expect(await screen.findByRole('button', { name: /^Quarry/ })).toBeOnTheScreen();
});

it('resumes an interrupted checklist', async () => {
  launchApp(await createSignedInDevice(({ store }) => addRecords(store, 'run', [buildRun()])));

  await pressButton(/^Multirotor checklist/);

  expect(await screen.findByLabelText(/^Pass: Airframe/)).toBeOnTheScreen();
});

describe('Log again', () => {
  it('saves a repeat flight for today in 2 taps, within the limit of 3', async () => {
    const repeatedFields = { locationName: 'Quarry', totalMinutes: 30, remotePicMinutes: 30 };
    const device = await launchWithEntries([repeatedFields], '/');

    await pressButton(/^Log again/);
    await pressButton('Save');

    await screen.findByLabelText('Flight 1.0 hours');
    const [newEntry] = await listSavedEntries(device);
    expect(newEntry).toMatchObject({
      ...repeatedFields,
      date: getLocalDate(device.clock.getCurrentTime()),
    });
  });

  const company = { id: randomUUID(), name: 'Test company', isOwner: false };

  it.each([
    ['keeps the company tag of an active member', company, company.id],
    ['drops the company tag of a former member', null, null],
  ])('%s while offline', async (_title, activeCompany, expectedCompanyId) => {
    const device = await createSignedInDevice(async ({ store }) => {
      await addRecords(store, 'log', [buildLog({ companyId: company.id })]);
      await savePreference(store, COMPANY_STATUS_PREFERENCE, {
        activeCompany,
        requestedCompanies: [],
        formerCompanies: [],
        checkout: null,
      });
    });
    device.setOnline(false);
    launchApp(device);
    await pressButton(/^Log again/);

    await saveForm();

    const companyIds = (await listSavedEntries(device)).map((entry) => entry.companyId);
    expect(companyIds).toEqual([expectedCompanyId, company.id]);
  });
});

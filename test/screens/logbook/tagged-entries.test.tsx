import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCompany } from '../company/company-accounts';
import { launchApp } from '../launch-app';
import { fillField, pressButton, pressControl, saveForm } from '../user-actions';
import { listSavedEntries } from './logbook-fixtures';

const TAGGED_ENTRY = {
  locationName: 'Quarry',
  totalMinutes: 60,
  lat: 37.5,
  lon: -122.25,
  jobReference: 'JOB-7',
};
const PERSONAL_ENTRY = {
  locationName: 'Park',
  date: '2026-01-01',
  totalMinutes: 30,
  companyId: null,
};

let company;
let member;
beforeEach(async () => {
  company = await createCompany();
  member = await company.addMember([TAGGED_ENTRY, PERSONAL_ENTRY]);
});

/** Waits for the company's name on the tagged row, which shows that the membership is stored. */
async function launchAsMember(path) {
  launchApp(member, path);
  await screen.findAllByText(company.name);
}

it('carries no tag, coordinates or job into a timed flight on a later day', async () => {
  await launchAsMember('/');
  await pressButton('Take off');
  await pressButton('Land');
  await pressButton('Finish and log');
  await fillField('Location', 'Beach');

  await saveForm();

  const [newEntry] = await listSavedEntries(member);
  expect(newEntry).toMatchObject({
    locationName: 'Beach',
    companyId: null,
    lat: null,
    jobReference: '',
  });
});

it('shows a copied tag beside Save', async () => {
  await launchAsMember('/');

  await pressButton(/^Log again/);

  const tagSwitch = await screen.findByLabelText(`Tag to ${company.name}`);
  // toBeChecked does not recognize Android's native switch.
  expect(tagSwitch).toHaveProp(Platform.OS === 'android' ? 'on' : 'value', true);
});

it('removes the tag with the switch beside Save', async () => {
  await launchAsMember('/logbook');
  await pressButton(/^Quarry/);

  fireEvent(await screen.findByLabelText(`Tag to ${company.name}`), 'valueChange', false);
  await saveForm();

  expect(await listSavedEntries(member)).toMatchObject([{ companyId: null }, { companyId: null }]);
});

it('names the company on the row of a tagged entry', async () => {
  await launchAsMember('/logbook');

  expect(await screen.findByRole('button', { name: /^Quarry/ })).toHaveTextContent(
    new RegExp(company.name),
  );
});

it('filters by the company tag', async () => {
  await launchAsMember('/logbook');

  await pressControl('checkbox', company.name);

  expect(await screen.findByLabelText('Flight 1.0 hours')).toBeOnTheScreen();
});

it('filters by the absence of a tag', async () => {
  await launchAsMember('/logbook');

  await pressControl('checkbox', 'Personal');

  expect(await screen.findByLabelText('Flight 0.5 hours')).toBeOnTheScreen();
});

import { getLocalDate, HOUR_MS } from '@drone-pilot/domain/values/time';
import { findCompanyCopy } from '@drone-pilot/local-store/repositories/company-copy';
import { NO_DRONE_ID } from '@drone-pilot/mobile/src/features/briefing/use-briefing-drone';
import { screen, waitFor } from '@testing-library/react-native';
import { buildDefect } from '../../support/builders/maintenance-builders';
import { buildLog } from '../../support/builders/record-builders';
import { TEST_TIMESTAMP } from '../../support/test-clock';
import { addRecords } from '../../support/test-store';
import { addJob } from '../jobs/job-device';
import { launchApp, relaunchApp } from '../launch-app';
import { listSavedEntries } from '../logbook/logbook-fixtures';
import {
  answerAlertsWith,
  fillField,
  pressButton,
  pressControl,
  saveForm,
  turnSwitchOn,
} from '../user-actions';
import { callApi, createCompany } from './company-accounts';

const ITEM = {
  aircraftType: 'multirotor',
  sectionKey: 'visual',
  text: 'Vests are on',
  createdAt: TEST_TIMESTAMP,
};
const DISCLOSURE_PATTERN = /^The owner of .* will see this checklist/;

let company;
let droneId;
let member;
beforeEach(async () => {
  company = await createCompany();
  droneId = await company.addAircraft();
  await company.addRecord('defect', buildDefect({ droneId }));
  await company.addRecord('customItem', ITEM);
  member = await company.addMember();
  launchApp(member, '/company');
  await waitFor(async () => expect(await findCompanyCopy(member.store)).not.toBeNull());
});

function relaunchOffline(path) {
  screen.unmount();
  member.setOnline(false);
  launchApp(member, path);
}

describe('a log entry, offline', () => {
  beforeEach(async () => {
    relaunchOffline('/logbook');
    await pressButton('Log a flight');
    await fillField('Total flight time', '30');
    await pressControl('radio', 'Mapper (company)');
  });

  it('takes the details and the tag of a company aircraft', async () => {
    await saveForm();
    expect(await listSavedEntries(member)).toMatchObject([
      { droneId, companyId: company.id, droneModel: 'Mavic 3', registration: 'FA3TEST001' },
    ]);
  });

  it('loses that tag with the aircraft', async () => {
    await pressControl('radio', 'Not in my fleet');
    await saveForm();
    expect(await listSavedEntries(member)).toMatchObject([{ companyId: null }]);
  });
});

describe('the checklist picker, offline', () => {
  beforeEach(() => {
    member.clock.advanceTime(3 * HOUR_MS);
    relaunchOffline('/checklist');
  });

  it('shows that a company aircraft is grounded', async () => {
    expect(await screen.findByRole('radio', { name: 'Grounded: Cracked arm' })).toBeOnTheScreen();
  });

  it('shows the age of the copy', async () => {
    expect(await screen.findByText(/^Company data updated 3 h/)).toBeOnTheScreen();
  });

  describe('after starting a run for a company aircraft', () => {
    beforeEach(async () => {
      await pressControl('radio', /^Mapper/);
      await pressButton('Start Multirotor checklist');
      await screen.findByRole('button', { name: 'Discard checklist' });
    });

    it('asks the company item', () => {
      expect(screen.getByText(ITEM.text)).toBeOnTheScreen();
    });

    it('says that the owner will see the run', () => {
      expect(screen.getByText(DISCLOSURE_PATTERN)).toBeOnTheScreen();
    });
  });
});

describe('a job of a member without an own drone', () => {
  beforeEach(async () => {
    screen.unmount();
    launchApp(member, await addJob(member));
    await screen.findByRole('radio', { name: 'Mapper (company)' });
  });

  it('is not flown for the company by default', () => {
    expect(screen.getByRole('radio', { name: 'Not in my fleet' })).toBeChecked();
  });

  it('says that the owner will see the run of a company aircraft', async () => {
    await pressControl('radio', 'Mapper (company)');
    expect(await screen.findByText(DISCLOSURE_PATTERN)).toBeOnTheScreen();
  });

  it('can be made personal again', async () => {
    await pressControl('radio', 'Mapper (company)');
    await screen.findByText(DISCLOSURE_PATTERN);

    await pressControl('radio', 'Not in my fleet');

    await waitFor(() => expect(screen.queryByText(DISCLOSURE_PATTERN)).not.toBeOnTheScreen());
  });
});

it('briefs no drone if the route says so, although a company aircraft was flown last', async () => {
  screen.unmount();
  await addRecords(member.store, 'log', [buildLog({ droneId })]);
  launchApp(member, `/briefing?lat=37.7545&lon=-122.2208&droneId=${NO_DRONE_ID}`);
  expect(await screen.findByRole('radio', { name: 'Not in my fleet' })).toBeChecked();
});

it('erases the copy of a removed pilot at the next launch', async () => {
  const leaveDate = getLocalDate(member.clock.getCurrentTime());
  const path = `${company.path}/pilots/${member.userId}/remove`;
  await callApi(company.owner, 'POST', path, { leaveDate });
  relaunchApp(member, '/logbook');
  await waitFor(async () => expect(await findCompanyCopy(member.store)).toBeNull());
});

it('erases the copy after the pilot leaves', async () => {
  answerAlertsWith('Leave');
  await pressButton('Leave');
  await waitFor(async () => expect(await findCompanyCopy(member.store)).toBeNull());
});

it('erases the copy of a deleted company at the next launch', async () => {
  await callApi(company.owner, 'DELETE', company.path);
  relaunchApp(member, '/logbook');
  await waitFor(async () => expect(await findCompanyCopy(member.store)).toBeNull());
});

it('shares the training date from the Company screen', async () => {
  await turnSwitchOn('Share my training date');
  await waitFor(async () => {
    const { activeCompany } = await callApi(member, 'GET', '/companies/status');
    expect(activeCompany.sharesTrainingDate).toBe(true);
  });
});

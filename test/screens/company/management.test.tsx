import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { findCompanyCopy } from '@drone-pilot/local-store/repositories/company-copy';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildDefect } from '../../support/builders/maintenance-builders';
import { buildAnsweredRun } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { fillField, pressButton, pressControl, turnSwitchOn } from '../user-actions';
import { createCompany, MEMBER_NAME, pushRecord, reportPlanStatus } from './company-accounts';

let company;
let droneId;
beforeEach(async () => {
  company = await createCompany();
  droneId = await company.addAircraft();
});

async function readSharedHtml() {
  const { sharePdf } = company.owner.services.documents;
  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  return sharePdf.mock.calls[0][1];
}

describe('the overview', () => {
  it('lists a grounded aircraft', async () => {
    await company.addRecord('defect', buildDefect({ droneId }));
    launchApp(company.owner, '/company');
    expect(await screen.findByRole('button', { name: 'Grounded: Cracked arm' })).toBeOnTheScreen();
  });

  it('lists a lapsed registration', async () => {
    await company.addAircraft({ registrationExpiryDate: '2025-01-31' });
    launchApp(company.owner, '/company');
    expect(await screen.findByText('Registration lapsed after Jan 31, 2025.')).toBeOnTheScreen();
  });

  it("shows this month's hours", async () => {
    const date = getLocalDate(company.owner.clock.getCurrentTime());
    await company.addMember([{ date, totalMinutes: 90 }]);
    launchApp(company.owner, '/company');
    expect(await screen.findByLabelText('Hours 1.5')).toBeOnTheScreen();
  });

  it('shows the training of a member without consent as not shared', async () => {
    await company.addMember();
    launchApp(company.owner, '/company');
    const row = await screen.findByRole('button', { name: MEMBER_NAME });
    expect(within(row).getByText('Training: not shared')).toBeOnTheScreen();
  });

  it('lists a pilot below a new minimum', async () => {
    launchApp(company.owner, '/company');
    await pressButton(/^Minimum flying/);
    await fillField('Flights', '3');
    await pressButton('Save');
    expect(
      await screen.findByText('Below minimum: 0.0 h · 0 flights in 90 days'),
    ).toBeOnTheScreen();
  });
});

describe('in a wide window', () => {
  beforeEach(() => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 1280, height: 800, scale: 1, fontScale: 1 });
  });

  it.each([
    ['/company', /Last flight: Mar 7, 2026/],
    ['/company/log', /Location: Test field/],
  ])('%s has table rows', async (pathname, name) => {
    await company.addMember([{}]);
    launchApp(company.owner, pathname);
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('the fleet', () => {
  it('adds an aircraft', async () => {
    launchApp(company.owner, '/company/fleet');
    await pressButton('Add drone');
    await fillField('Nickname', 'Thermal');
    await fillField('Model', 'Custom');
    await fillField('Weight (g)', '900');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Thermal/ })).toBeOnTheScreen();
  });

  it("counts a member's hours toward a new task", async () => {
    await company.addMember([{ droneId, totalMinutes: 180 }]);
    launchApp(company.owner, `/company/aircraft?droneId=${droneId}`);
    await pressButton('Add task');
    await fillField('What to do', 'Inspect motors');
    await fillField('Flight hours', '2');
    await turnSwitchOn('Never done on this drone');

    await pressButton('Save');

    expect(await screen.findByText('1.0 h over')).toBeOnTheScreen();
  });

  it('grounds an aircraft with a defect', async () => {
    launchApp(company.owner, `/company/aircraft?droneId=${droneId}`);
    await pressButton('Record defect');
    await fillField("What's wrong", 'Loose motor');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Grounded' })).toBeOnTheScreen();
  });

  it('clears a defect with a service entry', async () => {
    await company.addRecord('defect', buildDefect({ droneId }));
    launchApp(company.owner, `/company/aircraft?droneId=${droneId}`);
    await pressButton('Log service');
    await turnSwitchOn('Cracked arm');
    await fillField('Work done', 'Replaced the arm');

    await pressButton('Save');

    expect(await screen.findByText(/Cleared: Cracked arm/)).toBeOnTheScreen();
  });

  it('restores the text of a closed form', async () => {
    launchApp(company.owner, '/company/fleet');
    await pressButton('Add drone');
    await fillField('Nickname', 'Thermal');
    await pressButton('Close');

    await pressButton('Add drone');

    expect(await screen.findByDisplayValue('Thermal')).toBeOnTheScreen();
  });

  it('retires an aircraft', async () => {
    launchApp(company.owner, `/company/aircraft?droneId=${droneId}`);
    await pressButton('Edit drone');

    await pressButton('Retire company drone');

    expect(await screen.findByText(/retired/i)).toBeOnTheScreen();
  });

  it('opens from the Company screen offline', async () => {
    launchApp(company.owner, '/company');
    await waitFor(async () => expect(await findCompanyCopy(company.owner.store)).not.toBeNull());
    screen.unmount();
    company.owner.setOnline(false);
    launchApp(company.owner, '/company');

    await pressButton(/^Company fleet/);

    expect(await screen.findByRole('button', { name: /^Mapper/ })).toBeOnTheScreen();
  });

  it('is picked for a checklist without a notice that the owner will see it', async () => {
    launchApp(company.owner, '/checklist');

    await pressControl('radio', /^Mapper/);

    expect(screen.queryByText(/will see this checklist/)).toBeNull();
  });

  it('is read-only with a lapsed plan', async () => {
    await reportPlanStatus(company.checkoutUrl, 'cancelled');
    launchApp(company.owner, `/company/aircraft?droneId=${droneId}`);
    await screen.findByText(/plan has lapsed/);
    expect(screen.queryAllByRole('button', { name: /Log service|Add task|Edit drone/ })).toEqual(
      [],
    );
  });
});

it('adds a company checklist item', async () => {
  launchApp(company.owner, '/company/items');
  await pressButton('Add item');
  await fillField('What to check', 'Vests are on');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: /^Vests are on/ })).toBeOnTheScreen();
});

describe('a No-go run', () => {
  beforeEach(async () => {
    const currentTime = company.owner.clock.getCurrentTime();
    const run = buildAnsweredRun(
      { propellers: { result: 'fail', note: 'Chipped tip' } },
      currentTime.toISOString(),
    );
    const fields = completeRun({ ...run, droneId, companyId: company.id }, currentTime);
    await pushRecord(await company.addMember(), 'run', fields);
  });

  it('is printed from the overview', async () => {
    launchApp(company.owner, '/company');
    await pressButton(/^No-go/);
    await pressButton('Share record');
    expect(await readSharedHtml()).toContain('Chipped tip');
  });

  it("opens from its aircraft's history", async () => {
    launchApp(company.owner, `/company/aircraft?droneId=${droneId}`);
    await pressButton(/^Failed check/);
    expect(await screen.findByRole('button', { name: 'Share record' })).toBeOnTheScreen();
  });
});

it("shares the insurer's report", async () => {
  const date = getLocalDate(company.owner.clock.getCurrentTime());
  await company.addMember([{ date, droneId, totalMinutes: 90 }]);
  launchApp(company.owner, '/company/report');
  await screen.findByText('1.5 h · 1 flight');

  await pressButton('Share as PDF');

  expect(await readSharedHtml()).toContain('<b>1.5</b> Flight hours');
});

import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { screen } from '@testing-library/react-native';
import { createDeviceWithAirspace, SAMPLE_POSITIONS } from '../airspace/map-actions';
import { launchApp } from '../launch-app';
import { completeRun } from '../run-actions';
import { fillField, pressButton } from '../user-actions';
import { addJob, buildCurrentAuthorization, JOB_POSITION } from './job-device';

let device;
beforeEach(async () => {
  device = await createDeviceWithAirspace();
  Object.assign(device.location, { permission: 'granted', position: JOB_POSITION });
});

async function startRunFromJob(authorization = buildCurrentAuthorization()) {
  launchApp(device, await addJob(device, { authorization }));
  await pressButton('Start checklist');
  await screen.findByLabelText('Items answered');
}

it("applies the job's authorization to its run", async () => {
  await startRunFromJob();

  expect(await screen.findByText(/^Your authorization: up to 150 ft/)).toBeOnTheScreen();
});

it("fills the log entry with the job's site and references", async () => {
  await startRunFromJob();
  await completeRun();

  await pressButton('Log this flight');

  await screen.findByDisplayValue('Roof survey');
  expect(screen.getAllByText(/PO-77.*LAANC-1/)).not.toHaveLength(0);
});

it('keeps an authorization that starts soon after the checklist in the log entry', async () => {
  await startRunFromJob(buildCurrentAuthorization(0.25));
  await completeRun();

  await pressButton('Log this flight');

  expect(await screen.findByText(/PO-77.*LAANC-1/)).toBeOnTheScreen();
});

it('says in the timer that the authorization has ended', async () => {
  await startRunFromJob();
  await completeRun();
  device.clock.advanceTime(2.5 * HOUR_MS);

  await pressButton('Start timer');

  expect(await screen.findByText(/^Your authorization ended at/)).toBeOnTheScreen();
});

it("says that yesterday's authorization does not apply", async () => {
  await startRunFromJob(buildCurrentAuthorization(-24));

  expect(
    await screen.findByText("Your authorization doesn't cover this site and time."),
  ).toBeOnTheScreen();
});

it('applies a height that is edited in the run', async () => {
  await startRunFromJob();
  await pressButton(/Details/);

  await fillField('Approved height (ft)', '100');

  expect(await screen.findByText(/^Your authorization:\sup to 100 ft/)).toBeOnTheScreen();
});

it("labels the job's site as manually chosen without location access", async () => {
  device.location.permission = 'denied';

  await startRunFromJob();

  expect(await screen.findByText(/Site chosen manually/)).toBeOnTheScreen();
});

describe("away from the job's site", () => {
  beforeEach(async () => {
    device.location.position = SAMPLE_POSITIONS.sfo;
    await startRunFromJob();
  });

  it('says how far away the pilot is', async () => {
    expect(await screen.findByText(/^You're 1\d\.\d NM from Roof survey/)).toBeOnTheScreen();
  });

  it('briefs where the pilot stands, without the authorization', async () => {
    expect(
      await screen.findByText('Authorization needed. No instant LAANC approval.'),
    ).toBeOnTheScreen();
  });

  it('keeps the authorization out of the log entry', async () => {
    await completeRun();

    await pressButton('Log this flight');

    await screen.findByRole('button', { name: 'Save' });
    expect(screen.queryAllByText(/LAANC-1/).length).toBe(0);
  });
});

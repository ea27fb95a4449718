import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { HOUR_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { listJobs } from '@drone-pilot/local-store/jobs/job-repository';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { preferences } from '@drone-pilot/local-store/schema/key-value-tables';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import {
  buildNotamReport,
  buildWeather,
  SITE_POSITION,
} from '../../support/builders/briefing-builders';
import { buildProfile } from '../../support/builders/record-builders';
import {
  createDeviceWithAirspace,
  launchMap,
  pressMap,
  SAMPLE_POSITIONS,
} from '../airspace/map-actions';
import { launchApp, relaunchApp } from '../launch-app';
import { pickDate } from '../logbook/date-picker-actions';
import { answerAlertsWith, fillField, pressButton, pressControl, saveForm } from '../user-actions';
import { addJob, buildCurrentAuthorization, createWindowFromNow, JOB_POSITION } from './job-device';

let device;
beforeEach(async () => {
  device = await createDeviceWithAirspace();
});

function listStoredJobs(group) {
  return listJobs(device.store, group, { limit: 10 });
}

/** Waits until the device's preferences, which hold baselines and reports, contain `texts`. */
function waitForPreferences(...texts: string[]) {
  return waitFor(async () => {
    const rows = await device.store.database.runQuery((executor) =>
      executor.select().from(preferences),
    );
    expect(texts.filter((text) => !JSON.stringify(rows).includes(text))).toEqual([]);
  });
}

describe('saving', () => {
  it('saves a point of the map', async () => {
    await launchMap(device, JOB_POSITION);
    pressMap(JOB_POSITION);

    await pressButton('Save as job');

    await screen.findByText('Set the time');
    expect(await listStoredJobs('unscheduled')).toMatchObject([{ position: JOB_POSITION }]);
  });

  it('saves a found address from its pin', async () => {
    await launchMap(device);
    await fillField('Search places', '621 Magnolia Ave');
    await pressButton(/^Find this address/);

    await pressButton('Save as job');

    await screen.findByText('Set the time');
    expect((await listStoredJobs('unscheduled'))[0].address).toMatch(/^621 Magnolia Ave/);
  });

  it('saves a briefing with its window', async () => {
    const window = createWindowFromNow(24);
    launchApp(device, `/briefing?lat=37.7&lon=-122.2&${new URLSearchParams(window)}`);

    await pressButton('Save as job');

    await screen.findByText('Directions');
    expect(await listStoredJobs('upcoming')).toMatchObject([{ window }]);
  });

  it('asks for the site of a blank job', async () => {
    launchApp(device, '/job');

    await pressButton('Save');

    expect(await screen.findByText('Pick the site.')).toBeOnTheScreen();
  });
});

it('calls jobs planned flights for a recreational pilot', async () => {
  await saveRecord(
    device.store,
    'profile',
    PROFILE_ID,
    buildProfile({ pilotCategory: 'recreational' }),
  );
  launchApp(device, '/more');

  await pressButton(/^Planned flights/);

  expect(await screen.findByText('No upcoming planned flights')).toBeOnTheScreen();
});

it('finds a job offline', async () => {
  await addJob(device, { window: null });
  await launchMap(device);
  act(() => device.setOnline(false));

  await fillField('Search places', 'roof');

  expect(await screen.findByRole('button', { name: /^Roof survey/ })).toBeOnTheScreen();
});

it('shows the status of the next job on Home', async () => {
  await addJob(device, { position: SAMPLE_POSITIONS.activeTfr, window: createWindowFromNow(24) });

  launchApp(device);

  expect(await screen.findByText(/^Don't fly here: TFR/)).toBeOnTheScreen();
});

it('says in the list that the NOTAMs of a saved site are unknown', async () => {
  await addJob(device, { window: null });
  launchApp(device, '/jobs');

  await pressControl('tab', 'No date');

  expect(await screen.findByText(/^Unknown: NOTAMs/)).toBeOnTheScreen();
});

it('says in the list what is unchecked for a job after the next 10', async () => {
  for (let index = 0; index < 10; index++) await addJob(device);
  await addJob(device, { name: 'Bridge', window: createWindowFromNow(24) });

  launchApp(device, '/jobs');

  await screen.findByText(/Open it to check its weather and NOTAMs/);
  expect(screen.getByRole('button', { name: /^Bridge/ })).toHaveTextContent(/Open it to check/);
});

it("says in the list that the next job's weather is below the minimums", async () => {
  await addJob(device, { position: SITE_POSITION });
  device.stubResponse('/weather/report', {
    ...buildWeather({ visib: 1, obsTime: Math.floor(Date.now() / SECOND_MS) }),
    fetchedAt: new Date().toISOString(),
  });

  launchApp(device, '/jobs');

  expect(await screen.findByText(/^Below Part 107 weather minimums/)).toBeOnTheScreen();
});

it('says in the list that saved NOTAMs are unknown without a connection', async () => {
  launchApp(device, await addJob(device, { window: null }));
  await screen.findByText(/NOTAMs from/);
  act(() => device.setOnline(false));

  act(() => router.push('/jobs'));
  await pressControl('tab', 'No date');

  expect(await screen.findByText(/^Unknown: NOTAMs.*Open it/)).toBeOnTheScreen();
});

describe('a NOTAM that arrives after the job was viewed', () => {
  beforeEach(async () => {
    device.setOnline(false);
    launchApp(device, await addJob(device, { window: createWindowFromNow(24) }));
    await waitForPreferences('job-baseline');
    screen.unmount();
    device.setOnline(true);
    device.stubResponse('/notams/search', {
      ...buildNotamReport([
        {
          fullText: '',
          startsAt: new Date().toISOString(),
          area: { center: JOB_POSITION, radiusNm: 1 },
        },
      ]),
      center: JOB_POSITION,
      fetchedAt: new Date().toISOString(),
    });
    launchApp(device);
  });

  it('is named on Home', async () => {
    expect(await screen.findByText(/^Worse since you last looked: .*01\/001/)).toBeOnTheScreen();
  });

  it('is named in the list of jobs', async () => {
    await screen.findByText(/^Worse since/);

    act(() => router.push('/jobs'));

    await screen.findByRole('tab', { name: 'Upcoming' });
    expect(await screen.findByText(/^Drone activity: NOTAM/)).toBeOnTheScreen();
  });

  it('leaves Home once the job is viewed again', async () => {
    await pressButton(/Worse since/);
    await waitForPreferences('"key":"NMS_ID_1"');

    act(() => router.back());

    await waitFor(() => expect(screen.queryAllByText(/^Worse since/).length).toBe(0));
  });
});

it('has the reports of a job that was never opened, offline and with their age', async () => {
  const jobPath = await addJob(device, { window: createWindowFromNow(24) });
  launchApp(device, '/logbook');
  await waitForPreferences('/forecast/hourly', '/weather/report', '/notams/search');
  act(() => device.setOnline(false));
  device.clock.advanceTime(3.5 * HOUR_MS);

  relaunchApp(device, jobPath);

  expect(
    await screen.findByText(
      'On this device: forecast from 3 h ago, weather from 3 h ago, NOTAMs from 3 h ago.',
    ),
  ).toBeOnTheScreen();
});

it('opens directions to the position', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  launchApp(device, await addJob(device));

  await pressButton('Directions');

  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('37.754500,-122.220800'));
});

it('repeats a job on another day without its authorization', async () => {
  launchApp(device, await addJob(device, { authorization: buildCurrentAuthorization() }));
  await pressButton('Repeat on another day');
  await pickDate('Date', '2099-06-01');

  await saveForm();

  expect(await listStoredJobs('upcoming')).toMatchObject([
    { authorization: { reference: 'LAANC-1' } },
    { name: 'Roof survey', authorization: null },
  ]);
});

it('needs a new authorization after a move to another day', async () => {
  launchApp(device, await addJob(device, { authorization: buildCurrentAuthorization() }));
  await pressButton(/^Briefing and forecast/);
  await screen.findByRole('button', { name: 'Start Multirotor checklist' });
  act(() => router.setParams(createWindowFromNow(24)));

  await pressButton('Move the job to this time');

  expect(await screen.findByText('Enter your authorization')).toBeOnTheScreen();
});

it('deletes a job', async () => {
  await addJob(device);
  answerAlertsWith('Delete');
  launchApp(device, '/jobs');
  await pressButton(/^Roof survey/);

  await pressButton('Delete job');

  expect(await screen.findByText('No upcoming jobs')).toBeOnTheScreen();
});

import { DAY_MS, HOUR_MS } from '@drone-pilot/domain/values/time';
import { screen } from '@testing-library/react-native';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { buildForecastReport } from '../../support/builders/forecast-builders';
import { buildDrone } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { createDeviceWithAirspace } from '../airspace/map-actions';
import { launchApp, relaunchApp } from '../launch-app';
import { pressButton, pressControl } from '../user-actions';

const SITE_ZONE = 'America/Chicago';
const BRIEFING_PATH = '/briefing?lat=38.5&lon=-91';
const FORECAST_PATH = '/forecast/hourly';

let device;
beforeEach(async () => {
  device = await createDeviceWithAirspace();
});

function addDrone(overrides = {}) {
  return addRecords(device.store, 'drone', [buildDrone({ maxWindKt: 20, ...overrides })]);
}

function formatTestDay(pattern) {
  return formatInTimeZone(device.clock.getCurrentTime().getTime() + 3 * DAY_MS, SITE_ZONE, pattern);
}

function getTestDayTimestamp(timeOfDay) {
  return fromZonedTime(`${formatTestDay('yyyy-MM-dd')}T${timeOfDay}`, SITE_ZONE).toISOString();
}

/** Serves a fair week, apart from gusts of 30 kt at 3 PM on the test day. */
function stubForecast(ageMs = 0) {
  const currentMs = device.clock.getCurrentTime().getTime();
  const report = buildForecastReport();
  const hours = report.forecast.hours.map((hour, index) => {
    const startsAt = new Date((Math.floor(currentMs / HOUR_MS) + index) * HOUR_MS).toISOString();
    return { ...hour, startsAt, gustKt: startsAt === getTestDayTimestamp('15:00') ? 30 : 8 };
  });
  const issuedAt = new Date(currentMs - ageMs).toISOString();
  device.stubResponse(FORECAST_PATH, { ...report, forecast: { issuedAt, hours } });
}

function getWindowPath(startTimeOfDay, endTimeOfDay) {
  return `${BRIEFING_PATH}&startsAt=${getTestDayTimestamp(startTimeOfDay)}&endsAt=${getTestDayTimestamp(endTimeOfDay)}`;
}

it('names the good and the poor hours of a day', async () => {
  await addDrone();
  stubForecast();

  launchApp(device, BRIEFING_PATH);

  expect(
    await screen.findByLabelText(/Good, \d AM to 3 PM\. Poor: wind, 3 PM to 4 PM/),
  ).toBeOnTheScreen();
});

it('briefs the hour that the pilot taps', async () => {
  await addDrone();
  stubForecast();
  launchApp(device, BRIEFING_PATH);
  await pressButton(new RegExp(`^${formatTestDay('EEE d MMM')}\\.`));

  await pressButton(/^3 PM/);

  expect(
    await screen.findByText(/^Forecast wind: Gusts to 30 kt at the surface, above the 20 kt/),
  ).toBeOnTheScreen();
});

it("shows a lengthened window in the site's time zone", async () => {
  launchApp(device, getWindowPath('14:00', '15:00'));

  await pressControl('radio', '2 h');

  expect(await screen.findByText(/2:00 PM to 4:00 PM C[SD]T$/)).toBeOnTheScreen();
});

it('says that a future briefing can still change', async () => {
  launchApp(device, getWindowPath('14:00', '15:00'));

  expect(await screen.findAllByText(/^New TFRs and NOTAMs can still be issued/)).not.toHaveLength(
    0,
  );
});

it('returns from a window to now', async () => {
  launchApp(device, getWindowPath('14:00', '15:00'));

  await pressButton('Brief now');

  expect(screen.queryByText(/2:00 PM to 3:00 PM/)).toBeNull();
});

it('uses the drone of the droneId parameter', async () => {
  await addDrone({ nickname: 'Heavy lifter', maxWindKt: 40 });
  const [droneId] = await addDrone({ nickname: 'Mini', maxWindKt: 15 });
  stubForecast();

  launchApp(device, `${getWindowPath('15:00', '16:00')}&droneId=${droneId}`);

  expect(await screen.findByText(/^Gusts .* 15 kt limit of Mini/)).toBeOnTheScreen();
});

it.each([
  ['lat=37.8716&lon=-122.2727', /Restricted: TFR/],
  ['lat=38.16&lon=-122.45', /: stadium event/],
])('marks the upcoming restriction at %s', async (query, expectedLabel) => {
  await addDrone();

  launchApp(device, `/briefing?${query}`);

  expect(await screen.findAllByLabelText(expectedLabel)).not.toHaveLength(0);
});

it('labels the development forecast as a sample, with its issue time', async () => {
  launchApp(device, BRIEFING_PATH);

  expect(await screen.findByText(/^Sample forecast, issued .*C[SD]T/)).toBeOnTheScreen();
});

it('shows the saved forecast with its age offline after a restart', async () => {
  stubForecast();
  launchApp(device, BRIEFING_PATH);
  await screen.findByText(/^National Weather Service forecast, issued/);
  device.setOnline(false);
  device.clock.advanceTime(14 * HOUR_MS);

  relaunchApp(device, BRIEFING_PATH);

  expect(await screen.findByText(/^Saved forecast, issued 14 h ago/)).toBeOnTheScreen();
});

it('rates no hour as good if the forecast is days old', async () => {
  await addDrone();
  stubForecast(3 * DAY_MS);

  launchApp(device, BRIEFING_PATH);
  await screen.findByText(/^This forecast was issued 3 days ago/);

  expect(screen.queryAllByLabelText(/Good, /)).toHaveLength(0);
});

it('says that no forecast is saved offline', async () => {
  device.setOnline(false);

  launchApp(device, BRIEFING_PATH);

  expect(await screen.findByText(/^No forecast is saved for this site/)).toBeOnTheScreen();
});

it('says that a place has no forecast', async () => {
  device.stubResponse(FORECAST_PATH, { ...buildForecastReport(), forecast: null });

  launchApp(device, BRIEFING_PATH);

  expect(await screen.findByText(/has no forecast for this place/)).toBeOnTheScreen();
});

it('loads the forecast on Retry after a failure', async () => {
  const restoreResponse = device.stubResponse(
    FORECAST_PATH,
    { code: 'source_unavailable', message: '' },
    503,
  );
  launchApp(device, BRIEFING_PATH);
  await screen.findByText('The forecast is unavailable right now.');
  restoreResponse();

  await pressButton('Try again');

  expect(await screen.findByText(/forecast, issued/)).toBeOnTheScreen();
});

it('opens the form of a drone without a wind limit', async () => {
  await addDrone({ maxWindKt: null });
  launchApp(device, BRIEFING_PATH);

  await pressButton('Add limit');

  expect(await screen.findByDisplayValue('Work quad')).toBeOnTheScreen();
});

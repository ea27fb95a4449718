import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { screen } from '@testing-library/react-native';
import { buildForecastReport } from '../../support/builders/forecast-builders';
import { buildProfile } from '../../support/builders/record-builders';
import { launchApp } from '../launch-app';
import { createLocatedDevice, stubMetar } from '../weather/located-device';

const BRIEFING_PATH = '/briefing?lat=37.6189&lon=-122.375';

function createPilotDevice(pilotCategory) {
  return createLocatedDevice(({ store }) =>
    saveRecord(store, 'profile', PROFILE_ID, buildProfile({ pilotCategory, trainingDate: null })),
  );
}

it.each([
  ['part107', '2 SM at the station. Part 107 needs 3 SM from where you stand.'],
  ['recreational', '2 SM at the station. Fly only if you can keep the drone in sight.'],
  ['recreational', 'Cloud at 400 ft above the station. Stay below it and keep the drone in sight.'],
])('describes an observation to a %s pilot as "%s"', async (pilotCategory, expectedText) => {
  const device = await createPilotDevice(pilotCategory);
  stubMetar(device, {
    icaoId: 'KSFO',
    rawOb: 'KSFO 2SM OVC004',
    obsTime: Math.floor(device.clock.getCurrentTime().getTime() / 1000),
    visib: 2,
    clouds: [{ cover: 'OVC', base: 400 }],
  });

  launchApp(device, BRIEFING_PATH);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [{ visibilitySm: 2 }, 'Down to 2 SM. Fly only if you can keep the drone in sight.'],
  [{ weatherTypes: ['fog'] }, 'Fog is possible. Fly only if you can keep the drone in sight.'],
  [{ ceilingFt: 400 }, 'Down to 400 ft. Stay below it and keep the drone in sight.'],
])('describes the forecast %j to a recreational pilot as "%s"', async (overrides, expectedText) => {
  const device = await createPilotDevice('recreational');
  const currentTime = device.clock.getCurrentTime();
  const firstHourMs = Math.floor(currentTime.getTime() / HOUR_MS) * HOUR_MS;
  const report = buildForecastReport();
  const hours = report.forecast.hours.map((hour, index) => ({
    ...hour,
    ...overrides,
    startsAt: new Date(firstHourMs + index * HOUR_MS).toISOString(),
  }));
  const forecast = { issuedAt: currentTime.toISOString(), hours };
  device.stubResponse('/forecast/hourly', { ...report, forecast });

  launchApp(device, `${BRIEFING_PATH}&startsAt=${hours[48].startsAt}&endsAt=${hours[49].startsAt}`);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('does not ask a recreational pilot to share a Part 107 training date', async () => {
  launchApp(await createPilotDevice('recreational'), '/join-company');

  await screen.findByLabelText('Company name');
  expect(screen.queryByText(/Part 107/)).toBeNull();
});

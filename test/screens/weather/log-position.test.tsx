import { screen } from '@testing-library/react-native';
import { launchApp } from '../launch-app';
import { createSignedInDevice } from '../test-account';
import { answerAlertsWith, fillField, pressButton } from '../user-actions';
import { createLocatedDevice } from './located-device';

const COORDINATES = '37.6189, -122.3750';

it('fills an empty location with the nearest place name', async () => {
  launchApp(await createLocatedDevice(), '/log-entry');
  await pressButton('Use current position');
  expect(await screen.findByDisplayValue('Millbrae, CA')).toBeOnTheScreen();
});

it('keeps a typed location name', async () => {
  launchApp(await createLocatedDevice(), '/log-entry');
  await fillField('Location', 'North lot');
  await pressButton('Use current position');
  await screen.findByText(COORDINATES);
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('North lot');
});

it('adds the coordinates offline', async () => {
  const device = await createLocatedDevice();
  device.setOnline(false);
  launchApp(device, '/log-entry');
  await pressButton('Use current position');
  expect(await screen.findByText(COORDINATES)).toBeOnTheScreen();
});

it('removes the coordinates', async () => {
  launchApp(await createLocatedDevice(), '/log-entry');
  await pressButton('Use current position');
  await pressButton('Remove coordinates');
  expect(screen.queryByText(COORDINATES)).not.toBeOnTheScreen();
});

it('explains the use of location before the first system prompt', async () => {
  const alertSpy = answerAlertsWith('Continue');
  launchApp(await createSignedInDevice(), '/log-entry');
  await pressButton('Use current position');
  await screen.findByText(COORDINATES);
  expect(alertSpy.mock.calls[0][1]).toContain('airspace and weather');
});

it('does not style the confirmation of the explanation as destructive', async () => {
  const alertSpy = answerAlertsWith('Continue');
  launchApp(await createSignedInDevice(), '/log-entry');
  await pressButton('Use current position');
  await screen.findByText(COORDINATES);
  expect(alertSpy.mock.calls[0][2]).toContainEqual(
    expect.objectContaining({ text: 'Continue', style: 'default' }),
  );
});

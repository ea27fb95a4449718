import { AppServicesContext } from '@drone-pilot/mobile/src/app-services';
import { DateTimeInput } from '@drone-pilot/mobile/src/forms/date-time-input';
import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { render, screen } from '@testing-library/react-native';
import { createTestDevice } from '../test-device';
import { pressButton } from '../user-actions';

it('opens the time picker with a 12-hour clock', async () => {
  render(
    <AppServicesContext value={createTestDevice().services}>
      <DateTimeInput mode="time" label="Start time" value="14:30" onChange={jest.fn()} />
    </AppServicesContext>,
  );

  await pressButton('Start time');

  expect(screen.UNSAFE_getByType(DateTimePicker).props.is24Hour).toBe(false);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../user-actions';

/** Opens the date field `label` and sends the event of the platform's native picker for `date`. */
export async function pickDate(label: string, date: string) {
  await pressButton(label);
  // The Material picker reports a day as its UTC midnight. SwiftUI reports a local time on that day.
  const [handlerName, time] =
    Platform.OS === 'android'
      ? ['onDateSelected', Date.parse(`${date}T00:00Z`)]
      : ['onDateChange', Date.parse(`${date}T00:00`)];
  const nativePickers = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && handlerName in node.props,
  );
  fireEvent(nativePickers.at(-1)!, handlerName, { nativeEvent: { date: time } });
}

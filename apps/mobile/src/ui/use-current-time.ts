import { getLocalDate, MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppServices } from '../app-services';

type TimeComparison = (previousTime: Date, time: Date, intervalMs: number) => boolean;

/** The tolerance keeps the focus event that follows a mount from rendering the screen again. */
const isNearlySameTime: TimeComparison = (previousTime, time, intervalMs) =>
  Math.abs(time.getTime() - previousTime.getTime()) < intervalMs / 10;

const isSameDate: TimeComparison = (previousTime, time) =>
  getLocalDate(previousTime) === getLocalDate(time);

/**
 * Returns the clock's time, and keeps the previous one while `isEquivalent` is true for the two.
 * `useFocusEffect` would render the caller a second time after it mounts.
 */
function useClockTime(intervalMs: number, isEquivalent: TimeComparison): Date {
  const { clock } = useAppServices();
  const navigation = useNavigation();
  const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);
  useEffect(() => {
    function updateTime(): void {
      if (!navigation.isFocused()) return;
      const time = clock.getCurrentTime();
      setCurrentTime((previousTime) =>
        isEquivalent(previousTime, time, intervalMs) ? previousTime : time,
      );
    }
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    const removeFocusListener = navigation.addListener('focus', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
      removeFocusListener();
    };
  }, [clock, navigation, intervalMs, isEquivalent]);
  return currentTime;
}

/**
 * Returns the clock's time. While the screen has the focus, it is updated every `intervalMs` and on
 * return to the foreground.
 */
export function useCurrentTime(intervalMs = 10 * SECOND_MS): Date {
  return useClockTime(intervalMs, isNearlySameTime);
}

/** Returns today's date in the device's time zone. */
export function useCurrentDate(): string {
  return getLocalDate(useClockTime(MINUTE_MS, isSameDate));
}

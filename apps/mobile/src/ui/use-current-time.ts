import { getLocalDate, MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useAppServices } from '../app-services';

/**
 * Returns the clock's time. While the screen has the focus, it is updated every `intervalMs` and on
 * return to the foreground.
 */
export function useCurrentTime(intervalMs = 10 * SECOND_MS): Date {
  const { clock } = useAppServices();
  const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setCurrentTime(clock.getCurrentTime());
      updateTime();
      const timer = setInterval(updateTime, intervalMs);
      const subscription = AppState.addEventListener('change', updateTime);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    }, [clock, intervalMs]),
  );
  return currentTime;
}

/** Returns today's date in the device's time zone. */
export function useCurrentDate(): string {
  return getLocalDate(useCurrentTime(MINUTE_MS));
}

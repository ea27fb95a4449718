import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppServices } from '../app-services';

/** Returns the clock's time, updated every `intervalMs` and on return to the foreground. */
export function useCurrentTime(intervalMs = 10 * SECOND_MS): Date {
  const { clock } = useAppServices();
  const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);
  useEffect(() => {
    const updateTime = (): void => setCurrentTime(clock.getCurrentTime());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);
  return currentTime;
}

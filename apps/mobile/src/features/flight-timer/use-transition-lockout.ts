import type { FlightTimer } from '@drone-pilot/domain/flight-timer/flight-timer';
import { getAgeMs } from '@drone-pilot/domain/values/time';
import { useEffect, useState } from 'react';
import { useAppServices } from '../../app-services';

const LOCKOUT_MS = 800;

/**
 * True for LOCKOUT_MS after a takeoff or landing. The buttons change at that moment, so the second
 * tap of a double tap would otherwise press a different one.
 */
export function useTransitionLockout(timer: FlightTimer | null): boolean {
  const { clock } = useAppServices();
  const transitionAt = timer?.takeoffAt ?? timer?.lastLandingAt ?? null;
  // A transition can also mount the calling component, so a recent one starts locked.
  const [releasedTransitionAt, setReleasedTransitionAt] = useState(() =>
    transitionAt && getAgeMs(transitionAt, clock.getCurrentTime()) >= LOCKOUT_MS
      ? transitionAt
      : null,
  );
  useEffect(() => {
    const timeout = setTimeout(() => setReleasedTransitionAt(transitionAt), LOCKOUT_MS);
    return () => clearTimeout(timeout);
  }, [transitionAt]);
  return transitionAt !== releasedTransitionAt;
}

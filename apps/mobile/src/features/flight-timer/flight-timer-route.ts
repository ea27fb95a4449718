import { router } from 'expo-router';

/** `runId` is the checklist run that a new timer is linked to. */
export function openFlightTimer(params: { runId?: string } = {}): void {
  router.navigate({ pathname: '/flight-timer', params });
}

import type { BatteryReference } from '@drone-pilot/domain/batteries/battery-use';
import { createFlightTimer } from '@drone-pilot/domain/flight-timer/create-flight-timer';
import { recordTakeoff, type FlightTimer } from '@drone-pilot/domain/flight-timer/flight-timer';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { listFlyableDrones } from '@drone-pilot/local-store/repositories/company-copy';
import {
  findFlightTimer,
  findLinkableRun,
  updateFlightTimer,
} from '@drone-pilot/local-store/repositories/flight-timer-repository';
import { findLastRealFlight } from '@drone-pilot/local-store/repositories/log-repository';
import { useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getLocalQueryOptions, useLocalMutation, useLocalQuery } from '../../session/local-queries';
import { useActiveCompany } from '../company/use-active-company';
import { useProfile } from '../profile/profile-context';

const TIMER_QUERY_KEY = ['flight-timer'];
const ERROR_TITLE = "Couldn't update the timer";

/** Returns the next state of the timer, or null to remove it. */
type TimerTransition = (timer: FlightTimer, currentTime: Date) => FlightTimer | null;

/** The data is null while nothing is being timed. */
export function useFlightTimer(): UseQueryResult<FlightTimer | null> {
  return useLocalQuery(['draft'], TIMER_QUERY_KEY, findFlightTimer);
}

/** Returns the function that applies a transition to the stored timer, if there is one. */
export function useTimerTransition(): (transition: TimerTransition) => void {
  const queryClient = useQueryClient();
  const { queryKey } = getLocalQueryOptions(['draft'], TIMER_QUERY_KEY);
  return useLocalMutation(ERROR_TITLE, async (store, transition: TimerTransition) => {
    const currentTime = store.clock.getCurrentTime();
    const updateTimer = (timer?: FlightTimer | null): FlightTimer | null =>
      timer ? transition(timer, currentTime) : null;

    // An optimistic update, since the write can be queued behind a sync.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<FlightTimer | null>(queryKey, updateTimer);
    try {
      await updateFlightTimer(store, updateTimer);
    } catch (error) {
      await queryClient.invalidateQueries({ queryKey });
      throw error;
    }
  }).mutate;
}

/** Returns the function that builds a new timer, linked to `runId` or the day's last run. */
function useTimerFactory(runId?: string): (store: LocalStore) => Promise<FlightTimer> {
  const profile = useProfile();
  const activeCompanyId = useActiveCompany()?.id ?? null;
  return async (store) => {
    const currentTime = store.clock.getCurrentTime();
    const run = await findLinkableRun(store, runId);
    const lastEntry = await findLastRealFlight(store);
    const drones = await listFlyableDrones(store);
    return createFlightTimer({ profile, run, lastEntry, drones, activeCompanyId }, currentTime);
  };
}

/** The timer that the first takeoff would create. */
export function useNewTimer(runId?: string): UseQueryResult<FlightTimer> {
  return useLocalQuery(['run', 'log', 'drone'], ['new-timer', runId], useTimerFactory(runId));
}

/** Records a takeoff. The first one creates the timer, with the result of `getFirstBatteries`. */
export function useTakeoff(
  runId?: string,
  getFirstBatteries: () => BatteryReference[] = () => [],
): UseMutationResult<void, Error, void> {
  const createTimer = useTimerFactory(runId);
  return useLocalMutation(ERROR_TITLE, async (store) => {
    const currentTime = store.clock.getCurrentTime();
    const newTimer = { ...(await createTimer(store)), batteries: getFirstBatteries() };
    await updateFlightTimer(store, (timer) => recordTakeoff(timer ?? newTimer, currentTime));
  });
}

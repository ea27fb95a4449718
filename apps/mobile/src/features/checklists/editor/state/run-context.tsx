import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import {
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { createRequiredContext } from '../../../../create-required-context';
import { showErrorAlert } from '../../../../platform/error-alert';
import { useUserSession } from '../../../../session/user-session';
import { createRunController, type RunController, type RunState } from './run-controller';
import { useRunSite } from './use-run-site';

export const [RunControllerContext, useRunController] =
  createRequiredContext<RunController>('RunControllerContext');

/** Renders again only when the result changes. It must be a primitive or a part of the state. */
export function useRunState<Value>(selectValue: (state: RunState) => Value): Value {
  const { subscribe, getState } = useRunController();
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}

/** Connects the controller of `initialRun` to the site, to sync and to the app's lifecycle. */
export function RunProvider({
  initialRun,
  children,
}: PropsWithChildren<{ initialRun: ChecklistRun }>): ReactNode {
  const { store, syncScheduler } = useUserSession();
  const [controller] = useState(() =>
    createRunController(store, initialRun, (error) =>
      showErrorAlert("Couldn't save the checklist", error),
    ),
  );

  const authorization = useSyncExternalStore(
    controller.subscribe,
    () => controller.getState().run.authorization,
  );
  const site = useRunSite({ ...initialRun, authorization });
  useLayoutEffect(() => controller.setSite(site), [controller, site]);

  useEffect(
    () =>
      store.events.subscribe(({ topic, origin }) => {
        if (topic === 'run' && origin === 'sync') void controller.reloadRun();
      }),
    [controller, store],
  );

  useEffect(() => {
    // The last write wins, so another device's answers must arrive before the first edit here.
    void syncScheduler.requestSync();
    const saveAndSync = (): void => void controller.flushUpdates().then(syncScheduler.requestSync);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') saveAndSync();
    });
    return () => {
      subscription.remove();
      saveAndSync();
    };
  }, [controller, syncScheduler]);

  return <RunControllerContext value={controller}>{children}</RunControllerContext>;
}

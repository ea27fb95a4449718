import { onlineManager } from '@tanstack/react-query';
import {
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useAppServices } from '../app-services';
import { createRequiredContext } from '../create-required-context';
import {
  createSessionController,
  type SessionController,
  type SessionState,
} from './session-controller';

const [SessionControllerContext, useSessionController] = createRequiredContext<SessionController>(
  'SessionControllerContext',
);
export { useSessionController };

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const services = useAppServices();
  const [controller] = useState(() => createSessionController(services));
  useEffect(() => {
    void controller.restoreSession();
    void controller.retryRevocation();
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
      if (isOnline) void controller.retryRevocation();
    });
    return () => {
      unsubscribeFromNetwork();
      void controller.closeSession();
    };
  }, [controller]);
  return <SessionControllerContext value={controller}>{children}</SessionControllerContext>;
}

export function useSessionState(): SessionState {
  const controller = useSessionController();
  return useSyncExternalStore(controller.subscribe, controller.getState);
}

import type { ReactNode } from 'react';
import { AppServicesContext, type AppServices } from './app-services';
import { AppRouter } from './navigation/app-router';
import { SingleInstanceGate } from './platform/single-instance-gate';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <AppServicesContext value={services}>
      <SingleInstanceGate>
        <AppRouter context={routeContext} />
      </SingleInstanceGate>
    </AppServicesContext>
  );
}

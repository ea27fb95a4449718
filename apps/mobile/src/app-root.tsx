import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppServicesContext, type AppServices } from './app-services';
import { SingleInstanceGate } from './platform/single-instance-gate';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <AppServicesContext value={services}>
      <SingleInstanceGate>
        <ExpoRoot context={routeContext} />
      </SingleInstanceGate>
    </AppServicesContext>
  );
}

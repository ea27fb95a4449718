import { AppServicesContext } from '@drone-pilot/mobile/src/app-services';
import { AppRouter } from '@drone-pilot/mobile/src/navigation/app-router';
import { render, screen } from '@testing-library/react-native';
// The router must load first. Its testing library replaces the link listener of expo-linking.
import 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import type { TestDevice } from './test-device';

/**
 * Renders the whole app at `path`, with real timers and the real route files.
 * If `path` is null, the router asks the native modules for the launch URL.
 */
export function launchApp(device: TestDevice, path: string | null = '/') {
  render(
    <AppServicesContext value={device.services}>
      <AppRouter context={getMockContext('apps/mobile/src/app')} location={path ?? undefined} />
    </AppServicesContext>,
  );
}

/** Ends the running app and launches it on `device`, which can be a different one. */
export function relaunchApp(device: TestDevice, path = '/') {
  screen.unmount();
  launchApp(device, path);
}

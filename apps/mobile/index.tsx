import { googleClientIdsSchema } from '@drone-pilot/domain/api/google-client-ids';
import { secureUrlSchema } from '@drone-pilot/domain/api/secure-url';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { createApiClient } from './src/api/api-client';
import { AppRoot } from './src/app-root';
import { reportCrash, startCrashReporting } from './src/platform/crash-reporting/crash-reporting';
import { createDeviceServices } from './src/platform/device-services';
import { createGoogleSignInButton } from './src/platform/google-sign-in';
import { registerServiceWorker } from './src/platform/service-worker';

startCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerServiceWorker().catch(reportCrash);

// The server serves the web app itself, so a browser uses its own origin.
const configuredUrl =
  Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_API_URL;
const apiUrl = secureUrlSchema.safeParse(configuredUrl).data;
if (!apiUrl)
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https or localhost URL, received ${configuredUrl}`,
  );

const deviceServices = createDeviceServices();
const { sendRequest } = createApiClient({
  apiUrl,
  fetch: deviceServices.fetch,
  getSessionToken: () => null,
});
const services = {
  ...deviceServices,
  apiUrl,
  reportCrash,
  basemapUrl: process.env.EXPO_PUBLIC_BASEMAP_URL,
  GoogleSignInButton: createGoogleSignInButton(() =>
    sendRequest('/google-client-ids', { responseSchema: googleClientIdsSchema }),
  ),
};

function ProductionApp(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(ProductionApp);

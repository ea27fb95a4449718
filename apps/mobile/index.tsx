import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { AppRoot } from './src/app-root';
import { createDeviceServices } from './src/platform/device-services';
import { createGoogleSignInButton } from './src/platform/google-sign-in';

// Expo inlines each variable at build time, so each must be written out in full.
const environment = z
  .object({ apiUrl: z.url(), webClientId: z.string().min(1), iosClientId: z.string().optional() })
  .parse({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  });

const services = {
  ...createDeviceServices(),
  apiUrl: environment.apiUrl,
  basemapUrl: process.env.EXPO_PUBLIC_BASEMAP_URL,
  GoogleSignInButton: createGoogleSignInButton(environment),
};

function ProductionApp(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(ProductionApp);

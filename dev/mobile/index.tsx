import { AppRoot } from '@drone-pilot/mobile/src/app-root';
import { createDeviceServices } from '@drone-pilot/mobile/src/platform/device-services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FakeGoogleSignInButton } from './fake-google-sign-in-button';
import { createSampleSiteServices } from './sample-site';

/** The server runs on Metro's host. An exported web app has no Metro, and the server serves it. */
function getApiUrl(): string {
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${metroHost ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  ...createSampleSiteServices(deviceServices.location),
  apiUrl: getApiUrl(),
  basemapUrl: process.env.EXPO_PUBLIC_BASEMAP_URL,
  GoogleSignInButton: FakeGoogleSignInButton,
};

function DevelopmentApp(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(DevelopmentApp);

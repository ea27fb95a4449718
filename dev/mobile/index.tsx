import { AppRoot } from '@drone-pilot/mobile/src/app-root';
import { createDeviceServices } from '@drone-pilot/mobile/src/platform/device-services';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { FakeGoogleSignInButton } from './fake-google-sign-in-button';

// The server runs on the same machine as Metro.
const metroHost = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname } = new URL(`http://${metroHost ?? 'localhost'}`);

const services = {
  ...createDeviceServices(),
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  basemapUrl: process.env.EXPO_PUBLIC_BASEMAP_URL,
  GoogleSignInButton: FakeGoogleSignInButton,
};

function DevelopmentApp(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(DevelopmentApp);

import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { LocationService } from '../app-services';

export const location: LocationService = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,

  // In a browser, expo-location drops the fixes of a watch whose ID differs from the browser's.
  watchPosition(onFix, onError) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        onFix({ position: { lat: latitude, lon: longitude }, accuracyMeters: accuracy }),
      onError,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};

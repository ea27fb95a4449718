import { SECOND_MS } from '@drone-pilot/domain/values/time';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import type { LocationPermission, LocationService } from '../app-services';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: SECOND_MS,
  // Otherwise each automatic retry would show Android's "turn on location" dialog.
  mayShowUserSettingsDialog: false,
};

const DRIVING_SPEED_METERS_PER_SECOND = 30;

/** Android reports an expired "Only this time" grant as denied, with `canAskAgain`. */
function convertPermission({
  granted,
  canAskAgain,
}: Location.LocationPermissionResponse): LocationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const location: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),

  async requestPermission() {
    const permission = convertPermission(await Location.requestForegroundPermissionsAsync());
    if (permission === 'granted' && Platform.OS === 'android') {
      // Offers to turn on location services. If the pilot declines, the next watch gets no fix.
      await Location.enableNetworkProviderAsync().catch(() => undefined);
    }
    return permission;
  },

  watchPosition(onFix, onError) {
    let isFirstFix = true;
    const subscription = Location.watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp }) => {
      // The first fix can come from the system's cache, and the device may have moved since then.
      // Later timestamps are ignored, because the device's clock can differ from GPS time.
      const ageSeconds = isFirstFix ? Math.max(0, Date.now() - timestamp) / SECOND_MS : 0;
      isFirstFix = false;
      onFix({
        position: { lat: coords.latitude, lon: coords.longitude },
        accuracyMeters: (coords.accuracy ?? 0) + ageSeconds * DRIVING_SPEED_METERS_PER_SECOND,
      });
    }).catch(onError);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },

  openSettings: () => Linking.openSettings(),
};
